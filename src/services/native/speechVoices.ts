import Tts, {type Voice} from 'react-native-tts';
import type {Language} from '../../entities/Language';
import {SPEECH_LOCALES} from '../speechLocales';

// These share the language subtag 'zh' with Mandarin.
const CANTONESE_LOCALES = ['zh-HK', 'zh-MO'];

/** Rejects when the device has no speech engine. */
async function getVoices(language: Language): Promise<Voice[]> {
    await Tts.getInitStatus();
    const voices = await Tts.voices();
    return voices.filter(
        voice => voice.language.split('-')[0] === language && !CANTONESE_LOCALES.includes(voice.language),
    );
}

/** Android also lists voices that its engine would download or stream. iOS sets neither flag. */
function isVoiceInstalled(voice: Voice): boolean {
    return !voice.notInstalled && !voice.networkConnectionRequired;
}

export async function hasInstalledVoice(language: Language): Promise<boolean> {
    const voices = await getVoices(language).catch(() => []);
    return voices.some(isVoiceInstalled);
}

/** Prefers an installed voice, then the region in SPEECH_LOCALES. Rejects when `language` has no voice. */
export async function selectVoice(language: Language): Promise<void> {
    const voices = await getVoices(language);
    if (voices.length === 0) {
        throw new Error(`No voice for language: ${language}`);
    }
    const candidates = voices.some(isVoiceInstalled) ? voices.filter(isVoiceInstalled) : voices;
    const bestVoice = candidates.find(voice => voice.language === SPEECH_LOCALES[language]) ?? candidates[0];
    // Selecting by locale gets the system's default voice for it; the iOS list includes novelty voices.
    await Tts.setDefaultLanguage(bestVoice.language);
}
