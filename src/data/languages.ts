import type {LocalizedText} from '../entities/Language';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: LocalizedText = {
    en: 'English',
    ja: '日本語',
    ko: '한국어',
    zh: '中文',
    es: 'Español',
    fr: 'Français',
};
