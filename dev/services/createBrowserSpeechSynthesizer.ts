import type {Language} from '../../src/entities/Language';
import type {SpeechSynthesizer} from '../../src/services/SpeechSynthesizer';

function findVoice(language: Language): SpeechSynthesisVoice | undefined {
    return speechSynthesis.getVoices().find(voice => voice.localService && voice.lang.split(/[-_]/)[0] === language);
}

export function createBrowserSpeechSynthesizer(): SpeechSynthesizer {
    // Chromium starts loading its voices on the first call.
    speechSynthesis.getVoices();

    return {
        async speakText({text, language, rate}) {
            speechSynthesis.cancel();
            const voice = findVoice(language);
            if (!voice) {
                return;
            }
            await new Promise(resolve => {
                const utterance = new SpeechSynthesisUtterance(text);
                speechSynthesis.speak(Object.assign(utterance, {voice, rate, onend: resolve, onerror: resolve}));
            });
        },
        stopSpeaking: async () => speechSynthesis.cancel(),
        hasVoice: async language => findVoice(language) !== undefined,
    };
}
