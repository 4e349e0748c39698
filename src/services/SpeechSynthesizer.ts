import type {Language} from '../entities/Language';

/** `rate` is a multiple of the normal speed, from 0.5 to 1.5. */
export type Utterance = {text: string; language: Language; rate: number};

export interface SpeechSynthesizer {
    /**
     * Replaces the current utterance. Resolves when the utterance finishes, fails, is replaced or is stopped, and at
     * once when `language` has no voice. Never rejects and never stays pending.
     */
    speakText(utterance: Utterance): Promise<void>;
    /**
     * Also drops an utterance that is still waiting for the speech engine. Resolves when the engine has stopped. Never
     * rejects and never stays pending.
     */
    stopSpeaking(): Promise<void>;
    hasVoice(language: Language): Promise<boolean>;
}
