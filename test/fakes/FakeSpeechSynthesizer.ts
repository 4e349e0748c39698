import type {Language} from '../../src/entities/Language';
import type {SpeechSynthesizer, Utterance} from '../../src/services/SpeechSynthesizer';

/** Has a voice for every language and finishes each utterance at once, unless scripted otherwise. */
export class FakeSpeechSynthesizer implements SpeechSynthesizer {
    /** Every utterance that had a voice. */
    readonly utterances: Utterance[] = [];
    private readonly missingVoices = new Set<Language>();
    private isHoldingUtterances = false;
    private resolveUtterance: (() => void) | null = null;

    get spokenTexts() {
        return this.utterances.map(utterance => utterance.text);
    }

    get isSpeaking() {
        return this.resolveUtterance !== null;
    }

    async speakText(utterance: Utterance) {
        this.finishUtterance();
        if (this.missingVoices.has(utterance.language)) {
            return;
        }
        this.utterances.push(utterance);
        if (this.isHoldingUtterances) {
            await new Promise<void>(resolve => {
                this.resolveUtterance = resolve;
            });
        }
    }

    async stopSpeaking() {
        this.finishUtterance();
    }

    async hasVoice(language: Language) {
        return !this.missingVoices.has(language);
    }

    /** Keeps each later utterance pending until it is finished, replaced or stopped. */
    holdUtterances() {
        this.isHoldingUtterances = true;
    }

    finishUtterance() {
        this.resolveUtterance?.();
        this.resolveUtterance = null;
    }

    removeVoice(language: Language) {
        this.missingVoices.add(language);
    }
}
