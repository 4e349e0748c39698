import type {Language} from '../entities/Language';

/** The BCP 47 tag that speech engines get for each language. They reject script subtags such as zh-Hans-CN. */
export const SPEECH_LOCALES: Record<Language, string> = {
    en: 'en-US',
    ja: 'ja-JP',
    ko: 'ko-KR',
    zh: 'zh-CN',
    es: 'es-ES',
    fr: 'fr-FR',
};
