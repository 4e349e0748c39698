import {type ReactElement, useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FoodImage} from '../../../../components/FoodImage';
import {Reaction} from '../../../../components/motion/Reaction';
import {PicturePanel} from '../../../../components/PicturePanel';
import type {Outcome} from '../../../../entities/Outcome';
import type {VoiceQuestion} from '../../../../entities/Question';
import {hasAttemptsLeft, isBlockingError, type AttemptStatus} from '../../../../rules/voiceAttempts';
import type {BoardProps} from '../BoardProps';
import {Instruction} from '../Instruction';
import {AttemptControls} from './AttemptControls';
import {BlockingErrorView} from './BlockingErrorView';
import {TranscriptBubble} from './TranscriptBubble';
import {useSpokenStatus} from './useSpokenStatus';
import {useVoiceAttempts} from './useVoiceAttempts';

const OUTCOMES: Partial<Record<AttemptStatus, Outcome>> = {correct: 'correct', missed: 'wrong', revealed: 'wrong'};

export function VoiceBoard(props: BoardProps<VoiceQuestion>): ReactElement {
    const {question, imageStyle, isPaused} = props;
    const {t} = useTranslation();
    const [state, dispatchVoice] = useVoiceAttempts(props);
    const {status, failedAttemptCount, transcript} = state;
    const isSpeakerDisabled = useDeferredValue(status === 'listening');

    useSpokenStatus(status, isPaused);

    if (isBlockingError(status)) {
        return (
            <BlockingErrorView
                error={status}
                canRetry={hasAttemptsLeft(state)}
                onDismiss={() => dispatchVoice({type: 'dismissError'})}
            />
        );
    }

    const outcome = OUTCOMES[status] ?? null;

    return (
        <>
            <Instruction question={question} isSpeakerDisabled={isSpeakerDisabled} />
            <View style={styles.filled}>
                <Reaction outcome={outcome} style={styles.filled}>
                    <PicturePanel hue={status === 'correct' ? 'green' : 'purple'} label={t('play.promptLabel.picture')}>
                        {size => <FoodImage foodId={question.targetId} variant={imageStyle} size={size} />}
                    </PicturePanel>
                </Reaction>
                {outcome && <TranscriptBubble transcript={transcript} outcome={outcome} />}
            </View>
            <AttemptControls
                foodId={question.targetId}
                status={status}
                attemptNumber={failedAttemptCount + 1}
                onSpeak={() => dispatchVoice({type: 'startAttempt'})}
            />
        </>
    );
}

const styles = StyleSheet.create({
    filled: {flex: 1},
});
