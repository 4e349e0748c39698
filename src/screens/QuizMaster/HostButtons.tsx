import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Grid} from '../../components/Grid';
import {useFoodLabels} from '../../hooks/useFoodLabels';
import {useSpeech} from '../../hooks/useSpeech';
import {useServices} from '../../services/useServices';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {revealAnswer, showNextFood} from '../../store/masterThunks';
import {selectCurrentTargetId, selectLiveSession} from '../../store/sessionSelectors';

/** A second press of Next within this interval is a double tap, which would skip a food. */
const DOUBLE_TAP_INTERVAL_MS = 300;

export function HostButtons(): ReactElement {
    const {t} = useTranslation();
    const dispatch = useAppDispatch();
    const {accessibility, getTime} = useServices();
    const {narratePhrases} = useSpeech();
    const getFoodLabels = useFoodLabels();
    const {name} = getFoodLabels(useAppSelector(selectCurrentTargetId));
    const isRevealed = useAppSelector(state => selectLiveSession(state).phase === 'feedback');
    const lastAdvanceTimeRef = useRef(0);

    function handleReveal(): void {
        dispatch(revealAnswer());
        accessibility.announceText(name.text);
        narratePhrases([name]);
    }

    function handleNext(): void {
        if (Math.abs(getTime() - lastAdvanceTimeRef.current) > DOUBLE_TAP_INTERVAL_MS) {
            lastAdvanceTimeRef.current = getTime();
            dispatch(showNextFood());
        }
    }

    return (
        <Grid columnCount={2}>
            <Button label={t('master.reveal')} icon="eye" hue="green" isDisabled={isRevealed} onPress={handleReveal} />
            <Button
                label={t('master.next')}
                icon="arrow-right"
                hue={isRevealed ? 'green' : undefined}
                onPress={handleNext}
            />
        </Grid>
    );
}
