import type {Language} from '../../src/entities/Language';
import {
    LISTEN_TIMEOUT_MS,
    type RecognitionError,
    type RecognitionResult,
    type SpeechRecognizer,
} from '../../src/services/SpeechRecognizer';

type Attempt = {result: RecognitionResult; delayMs: number; isCancellable: boolean};

const TIMEOUT_ATTEMPT: Attempt = {result: {error: 'noMatch'}, delayMs: LISTEN_TIMEOUT_MS, isCancellable: true};

/** Each `startListening` call consumes one scripted attempt, in order. With none left, it times out. */
export class FakeSpeechRecognizer implements SpeechRecognizer {
    /** The language of each `startListening` call. */
    readonly requestedLanguages: Language[] = [];
    private readonly attempts: Attempt[] = [];
    private cancelAttempt: (() => void) | null = null;

    get isListening() {
        return this.cancelAttempt !== null;
    }

    startListening(language: Language) {
        this.requestedLanguages.push(language);
        const attempt = this.attempts.shift() ?? TIMEOUT_ATTEMPT;
        return attempt.delayMs === 0 ? Promise.resolve(attempt.result) : this.waitForResult(attempt);
    }

    cancelListening() {
        this.cancelAttempt?.();
        this.cancelAttempt = null;
    }

    /** Scripts one attempt; `transcripts` are its alternatives. */
    scriptTranscripts(...transcripts: string[]) {
        this.attempts.push({result: {transcripts}, delayMs: 0, isCancellable: true});
    }

    scriptError(error: RecognitionError) {
        this.attempts.push({result: {error}, delayMs: 0, isCancellable: true});
    }

    scriptTimeout() {
        this.attempts.push(TIMEOUT_ATTEMPT);
    }

    /** Scripts one attempt whose result arrives after `delayMs`, even after `cancelListening`. */
    scriptLateTranscripts(delayMs: number, ...transcripts: string[]) {
        this.attempts.push({result: {transcripts}, delayMs, isCancellable: false});
    }

    private waitForResult({result, delayMs, isCancellable}: Attempt) {
        return new Promise<RecognitionResult>(resolve => {
            const timer = setTimeout(() => {
                if (this.cancelAttempt === cancelAttempt) {
                    this.cancelAttempt = null;
                }
                resolve(result);
            }, delayMs);

            function cancelAttempt() {
                if (isCancellable) {
                    clearTimeout(timer);
                    resolve({error: 'cancelled'});
                }
            }
            this.cancelAttempt = cancelAttempt;
        });
    }
}
