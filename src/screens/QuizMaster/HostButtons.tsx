import {type ReactElement, useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Grid} from '../../components/Grid';
import {useFoodLabels} from '../../hooks/useFoodLabels';
import {useSpeech} from '../../hooks/useSpeech';
import {useStableHandler} from '../../hooks/useStableHandler';
import {useThrottledPress} from '../../hooks/useThrottledPress';
import {useServices} from '../../services/useServices';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {markAnswerRevealed} from '../../store/liveSessionSlice';
import {showNextFood} from '../../store/masterThunks';
import {selectCurrentTargetId, selectLiveSession} from '../../store/sessionSelectors';

export function HostButtons(): ReactElement {
    const {t} = useTranslation();
    const dispatch = useAppDispatch();
    const {accessibility} = useServices();
    const {narratePhrases} = useSpeech();
    const getFoodLabels = useFoodLabels();
    const {name} = getFoodLabels(useAppSelector(selectCurrentTargetId));
    const isRevealed = useAppSelector(state => selectLiveSession(state).phase === 'feedback');
    // A tap disables Reveal, or takes the green off Next, at once. The other button follows with the picture.
    const deferredIsRevealed = useDeferredValue(isRevealed);
    const canReveal = !isRevealed && !deferredIsRevealed;
    const isNextPrimary = isRevealed && deferredIsRevealed;
    const handleNext = useThrottledPress(() => dispatch(showNextFood()));

    const handleReveal = useStableHandler(() => {
        dispatch(markAnswerRevealed());
        accessibility.announceText(name.text);
        narratePhrases([name]);
    });

    return (
        <Grid columnCount={2}>
            <Button label={t('master.reveal')} icon="eye" hue="green" isDisabled={!canReveal} onPress={handleReveal} />
            <Button
                label={t('master.next')}
                icon="arrow-right"
                hue={isNextPrimary ? 'green' : undefined}
                onPress={handleNext}
            />
        </Grid>
    );
}
