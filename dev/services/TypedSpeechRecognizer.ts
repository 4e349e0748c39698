import {
    LISTEN_TIMEOUT_MS,
    type RecognitionError,
    type RecognitionResult,
    type SpeechRecognizer,
} from '../../src/services/SpeechRecognizer';
import {createEmitter} from './Emitter';

/** Typing one of these texts ends the attempt with its error. */
const ERRORS_BY_TEXT = new Map<string, RecognitionError>([
    ['', 'noMatch'],
    ['/network', 'network'],
    ['/unsupported', 'unsupportedLanguage'],
]);

export type TypedSpeechRecognizer = SpeechRecognizer & {
    isListening: () => boolean;
    addListener: (listener: () => void) => () => void;
    submitText: (text: string) => void;
};

export function createTypedSpeechRecognizer(): TypedSpeechRecognizer {
    const {addListener, emitEvent} = createEmitter();
    let resolveAttempt: ((result: RecognitionResult) => void) | null = null;
    let timeoutId = 0;

    function finishAttempt(result: RecognitionResult): void {
        window.clearTimeout(timeoutId);
        resolveAttempt?.(result);
        resolveAttempt = null;
        emitEvent();
    }

    return {
        addListener,
        isListening: () => resolveAttempt !== null,
        startListening: () =>
            new Promise(resolve => {
                resolveAttempt = resolve;
                timeoutId = window.setTimeout(() => finishAttempt({error: 'noMatch'}), LISTEN_TIMEOUT_MS);
                emitEvent();
            }),
        cancelListening: () => finishAttempt({error: 'cancelled'}),
        submitText(text) {
            const error = ERRORS_BY_TEXT.get(text);
            finishAttempt(error ? {error} : {transcripts: [text]});
        },
    };
}
