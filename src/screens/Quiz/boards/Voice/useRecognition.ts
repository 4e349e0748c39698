import {useEffect, type Dispatch} from 'react';
import type {Food} from '../../../../entities/Food';
import type {VoiceAction} from '../../../../rules/voiceAttempts';
import {useServices} from '../../../../services/useServices';
import {useAppSelector} from '../../../../store/hooks';
import {selectTargetLanguage} from '../../../../store/profileSelectors';

/** Holds the microphone only while `isListening` is true and the caller is mounted. A later result is discarded. */
export function useRecognition(food: Food, isListening: boolean, dispatchVoice: Dispatch<VoiceAction>): void {
    const {speechRecognizer, narrator} = useServices();
    const language = useAppSelector(selectTargetLanguage);

    useEffect(() => {
        if (!isListening) {
            return undefined;
        }
        let isPending = true;

        async function runAttempt(): Promise<void> {
            await narrator.stopSpeaking();
            if (!isPending) {
                return;
            }
            const result = await speechRecognizer.startListening(language);
            if (isPending) {
                isPending = false;
                dispatchVoice(
                    'error' in result
                        ? {type: 'reportError', error: result.error}
                        : {type: 'judgeTranscripts', transcripts: result.transcripts, food, language},
                );
            }
        }

        runAttempt();

        return () => {
            if (isPending) {
                isPending = false;
                speechRecognizer.cancelListening();
                dispatchVoice({type: 'reportError', error: 'cancelled'});
            }
        };
    }, [isListening, food, language, speechRecognizer, narrator, dispatchVoice]);
}
