import {LANGUAGES, type Language} from '../entities/Language';

/** Returns the first supported language among the BCP 47 `languageTags`, ignoring script and region, or English. */
export function getDeviceLanguage(languageTags: string[]): Language {
    const supportedLanguages = languageTags.flatMap(tag => LANGUAGES.filter(code => code === tag.split('-')[0]));
    return supportedLanguages[0] ?? 'en';
}
