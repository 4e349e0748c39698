import {CATEGORIES} from '../../src/data/categories';
import {FOODS} from '../../src/data/foods';
import {GROUP_NAMES} from '../../src/data/groups';
import {LANGUAGE_NAMES} from '../../src/data/languages';
import type {Language} from '../../src/entities/Language';
import {RESOURCES} from '../../src/locales/resources';

type Translations = string | {[key: string]: Translations};

function flattenTranslations(translations: Translations): string[] {
    return typeof translations === 'string' ? [translations] : Object.values(translations).flatMap(flattenTranslations);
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
        ...flattenTranslations(RESOURCES[language]),
    ];
    return [...new Set(strings.join(''))];
}
