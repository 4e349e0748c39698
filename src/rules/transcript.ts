import {toHiragana, toKatakana} from 'wanakana';
import type {Food} from '../entities/Food';
import type {Language} from '../entities/Language';
import {TRANSCRIPT_AFFIXES} from './transcriptAffixes';

// This block excludes the dakuten (U+3099) and the handakuten (U+309A), which distinguish Japanese words.
const LATIN_DIACRITICS = /[\u0300-\u036f]/g;
const NON_ALPHANUMERIC = /[^\p{L}\p{N}]/gu;

// toHiragana expands the long vowel mark only after katakana, so hiragana input is converted to katakana first.
function foldKana(text: string): string {
    return toHiragana(toKatakana(text, {passRomaji: true}), {passRomaji: true});
}

/** Folds width, case, Latin accents, ligatures and kana, and keeps only letters and digits. */
export function normalizeTranscript(transcript: string): string {
    const foldedText = transcript
        .normalize('NFKD')
        .replace(LATIN_DIACRITICS, '')
        .normalize('NFC')
        .toLowerCase()
        .replace(/œ/g, 'oe')
        .replace(/æ/g, 'ae')
        .replace(NON_ALPHANUMERIC, '');
    return foldKana(foldedText);
}

// Normalised text has no regular expression metacharacters, so it needs no escaping.
function createAlternation(phrases: string[]): string {
    return `(?:${phrases.map(normalizeTranscript).join('|')})`;
}

/** Matches a whole normalised transcript that names `food` once or twice, with only the affixes of `language`. */
export function createNamePattern(food: Food, language: Language): RegExp {
    const {prefixes, determiners, suffixes} = TRANSCRIPT_AFFIXES[language];
    const prefix = createAlternation([...prefixes, ...determiners]);
    const name = createAlternation([food.names[language], ...food.acceptedSpoken[language]]);
    const suffix = createAlternation(suffixes);
    // The repeat includes the suffixes: 파파야 (papaya) must not match as 파 (green onion) twice plus the suffix 야.
    return new RegExp(`^${prefix}*(${name}${suffix}*)(?:${prefix}*\\1)?$`);
}

export function matchesFoodName(transcript: string, food: Food, language: Language): boolean {
    return createNamePattern(food, language).test(normalizeTranscript(transcript));
}
