import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {useFoodLabels} from '../../hooks/useFoodLabels';
import {useScreenSize} from '../../hooks/useScreenSize';
import {useSpeech} from '../../hooks/useSpeech';
import {useThrottledPress} from '../../hooks/useThrottledPress';
import {isLastQuestion} from '../../rules/sessionState';
import {useServices} from '../../services/useServices';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {markAnswerRevealed} from '../../store/liveSessionSlice';
import {selectCurrentTargetId, selectIsFeedbackPhase, selectLiveSession} from '../../store/sessionSelectors';
import {advanceQuestion} from '../../store/sessionThunks';
import {useHostActionQueue} from './useHostActionQueue';

/** Reveal and Next. */
export function HostButtons(): ReactElement {
    const {t} = useTranslation();
    const dispatch = useAppDispatch();
    const {gap} = useScreenSize();
    const {accessibility, narrator} = useServices();
    const {narratePhrases} = useSpeech();
    const getFoodLabels = useFoodLabels();
    const targetId = useAppSelector(selectCurrentTargetId);
    const isRevealed = useAppSelector(selectIsFeedbackPhase);
    const isLastFood = useAppSelector(state => isLastQuestion(selectLiveSession(state)));

    function revealName(): void {
        const {name} = getFoodLabels(targetId);
        dispatch(markAnswerRevealed());
        accessibility.announceText(name.text);
        narratePhrases([name]);
    }

    function showNextFood(): void {
        narrator.stopSpeaking();
        dispatch(advanceQuestion());
    }

    const {lastPendingAction, enqueueAction} = useHostActionQueue({reveal: revealName, next: showNextFood});
    const handleNextPress = useThrottledPress(() => enqueueAction('next'));
    const willShowNextFood = lastPendingAction === 'next' && !isLastFood;
    const willBeRevealed = lastPendingAction === 'reveal' || (isRevealed && !willShowNextFood);

    // Next's hue waits for `isRevealed`, so that the first frame of a press recolours only Reveal.
    return (
        <View style={[styles.row, {gap}]}>
            <Button
                label={t('master.reveal')}
                icon="eye"
                hue="green"
                isDisabled={willBeRevealed}
                onPress={() => enqueueAction('reveal')}
                style={styles.button}
            />
            <Button
                label={t('master.next')}
                icon="arrow-right"
                hue={isRevealed ? 'green' : undefined}
                onPress={handleNextPress}
                style={styles.button}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row'},
    button: {flex: 1},
});
