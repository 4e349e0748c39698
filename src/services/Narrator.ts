import type {SpeechSynthesizer, Utterance} from './SpeechSynthesizer';

/** Speaks several utterances in a row. The app has one, so that any new speech cancels the rest of a sequence. */
export interface Narrator {
    /** Resolves when the sequence ends, is replaced or is stopped. */
    speakSequence(utterances: Utterance[]): Promise<void>;
    /** Resolves when the latest sequence has resolved. */
    waitForSequence(): Promise<void>;
    /** Resolves once the speech has stopped. */
    stopSpeaking(): Promise<void>;
}

export function createNarrator(speechSynthesizer: SpeechSynthesizer): Narrator {
    let currentSequenceId = 0;
    let latestSequence = Promise.resolve();

    async function speakUtterances(utterances: Utterance[], sequenceId: number): Promise<void> {
        for (const utterance of utterances) {
            if (sequenceId === currentSequenceId) {
                await speechSynthesizer.speakText(utterance);
            }
        }
    }

    return {
        speakSequence(utterances) {
            currentSequenceId += 1;
            latestSequence = speakUtterances(utterances, currentSequenceId);
            return latestSequence;
        },
        waitForSequence: () => latestSequence,
        stopSpeaking() {
            currentSequenceId += 1;
            return speechSynthesizer.stopSpeaking();
        },
    };
}
