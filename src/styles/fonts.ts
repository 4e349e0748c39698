import type {Language} from '../entities/Language';

export type FontWeight = 'medium' | 'semibold';

const LATIN_FONT_FAMILIES = {medium: 'Fredoka-Medium', semibold: 'Fredoka-SemiBold'};

/** Each value is both a PostScript name, which iOS resolves, and a file name in assets/fonts, which Android resolves. */
export const FONT_FAMILIES: Record<Language, Record<FontWeight, string>> = {
    en: LATIN_FONT_FAMILIES,
    ja: {medium: 'RoundedMplus1c-Bold', semibold: 'RoundedMplus1c-Bold'},
    ko: {medium: 'Jua-Regular', semibold: 'Jua-Regular'},
    zh: {medium: 'NotoSansSC-Bold', semibold: 'NotoSansSC-Bold'},
    es: LATIN_FONT_FAMILIES,
    fr: LATIN_FONT_FAMILIES,
};

export const LOGO_FONT_FAMILY = 'Fredoka-Bold';
