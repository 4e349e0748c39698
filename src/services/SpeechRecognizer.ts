import type {Language} from '../entities/Language';

export const LISTEN_TIMEOUT_MS = 5000;

/** 'noMatch' covers silence, the timeout and every recogniser error without a code of its own. */
export type RecognitionError = 'permissionDenied' | 'unsupportedLanguage' | 'network' | 'noMatch' | 'cancelled';

/** `transcripts` holds every alternative of the last result, best first, and is never empty. */
export type RecognitionResult = {transcripts: string[]} | {error: RecognitionError};

export interface SpeechRecognizer {
    /** Listens for at most LISTEN_TIMEOUT_MS, then releases the microphone. Never rejects. */
    startListening(language: Language): Promise<RecognitionResult>;
    /** Releases the microphone; a pending `startListening` resolves with the error 'cancelled'. */
    cancelListening(): void;
}
