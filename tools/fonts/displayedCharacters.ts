import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {CATEGORIES} from '../../src/data/categories';
import {FOODS} from '../../src/data/foods';
import {GROUP_NAMES} from '../../src/data/groups';
import {LANGUAGE_NAMES} from '../../src/data/languages';
import type {Language} from '../../src/entities/Language';

type Translations = string | {[key: string]: Translations};

const LOCALES_DIRECTORY = path.join(__dirname, '../../src/locales');

function flattenTranslations(translations: Translations): string[] {
    return typeof translations === 'string' ? [translations] : Object.values(translations).flatMap(flattenTranslations);
}

function readLocaleStrings(language: Language): string[] {
    return readdirSync(LOCALES_DIRECTORY, {recursive: true, encoding: 'utf8'})
        .filter(relativePath => path.basename(relativePath) === `${language}.json`)
        .map(relativePath => readFileSync(path.join(LOCALES_DIRECTORY, relativePath), 'utf8'))
        .flatMap(json => flattenTranslations(JSON.parse(json)));
}

/** The distinct characters that the app draws in the bundled font of `language`. */
export function getDisplayedCharacters(language: Language): string[] {
    const foodNames = FOODS.map(food => food.names[language]);
    const strings = [
        ...foodNames,
        // Word Puzzle tiles are upper case.
        ...foodNames.map(name => name.toUpperCase()),
        ...CATEGORIES.map(category => category.names[language]),
        ...Object.values(GROUP_NAMES).map(names => names[language]),
        LANGUAGE_NAMES[language],
        ...readLocaleStrings(language),
    ];
    return [...new Set(strings.join(''))];
}
