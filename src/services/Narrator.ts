import type {SpeechSynthesizer, Utterance} from './SpeechSynthesizer';

/** Speaks several utterances in a row. The app has one, so that any new speech cancels the rest of a sequence. */
export interface Narrator {
    /** Resolves when the sequence ends, is replaced or is stopped. */
    speakSequence(utterances: Utterance[]): Promise<void>;
    stopSpeaking(): void;
}

export function createNarrator(speechSynthesizer: SpeechSynthesizer): Narrator {
    let currentSequenceId = 0;

    return {
        async speakSequence(utterances) {
            currentSequenceId += 1;
            const sequenceId = currentSequenceId;
            for (const utterance of utterances) {
                if (sequenceId === currentSequenceId) {
                    await speechSynthesizer.speakText(utterance);
                }
            }
        },
        stopSpeaking() {
            currentSequenceId += 1;
            speechSynthesizer.stopSpeaking();
        },
    };
}
