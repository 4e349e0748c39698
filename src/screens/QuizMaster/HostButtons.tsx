import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Grid} from '../../components/Grid';
import {useFoodLabels} from '../../hooks/useFoodLabels';
import {useSpeech} from '../../hooks/useSpeech';
import {useServices} from '../../services/useServices';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {markAnswerRevealed} from '../../store/liveSessionSlice';
import {showNextFood} from '../../store/masterThunks';
import {selectCurrentTargetId, selectLiveSession} from '../../store/sessionSelectors';
import {useThrottledPress} from './useThrottledPress';

export function HostButtons(): ReactElement {
    const {t} = useTranslation();
    const dispatch = useAppDispatch();
    const {accessibility} = useServices();
    const {narratePhrases} = useSpeech();
    const getFoodLabels = useFoodLabels();
    const {name} = getFoodLabels(useAppSelector(selectCurrentTargetId));
    const isRevealed = useAppSelector(state => selectLiveSession(state).phase === 'feedback');
    const handleNext = useThrottledPress(() => dispatch(showNextFood()));

    function handleReveal(): void {
        dispatch(markAnswerRevealed());
        accessibility.announceText(name.text);
        narratePhrases([name]);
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
