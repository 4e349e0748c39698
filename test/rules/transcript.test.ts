import {FOODS, getFood} from '../../src/data/foods';
import type {Food} from '../../src/entities/Food';
import {LANGUAGES, type Language} from '../../src/entities/Language';
import {createNamePattern, matchesFoodName, normalizeTranscript} from '../../src/rules/transcript';
import {createFood} from '../fixtures/createFood';

const SENTENCE_TEMPLATES: Record<Language, string[]> = {
    en: ['NAME', 'NAME!', 'the NAME', "It's a NAME.", 'Um, I think this is an NAME?', 'some NAME, please'],
    ja: ['NAME', 'NAME。', 'NAMEです', 'これは NAME だよ！', 'えっと、NAMEかな？'],
    ko: ['NAME', 'NAME.', 'NAME이에요', 'NAME요!', '이건 NAME입니다', 'NAME야'],
    zh: ['NAME', 'NAME。', '这是NAME', '這是一個NAME！', '是NAME吧？'],
    es: ['NAME', '¡NAME!', 'la NAME', 'Es un NAME.', '¿Son unas NAME?', 'creo que es el NAME'],
    fr: ['NAME', 'NAME !', 'l’NAME', "C'est une NAME.", 'ce sont des NAME', 'euh… de la NAME'],
};

function getSpokenNames(food: Food, language: Language) {
    return [food.names[language], ...food.acceptedSpoken[language]];
}

function createSentences(name: string, language: Language) {
    return SENTENCE_TEMPLATES[language].map(template => template.replace('NAME', name));
}

describe('normalizeTranscript', () => {
    it.each([
        ['case', 'APPLE', 'apple'],
        ['Latin accents', 'piña à l’été', 'pinaalete'],
        ['ligatures', 'Œil ﬁg', 'oeilfig'],
        ['full-width Latin letters', 'ｋｉｗｉ', 'kiwi'],
        ['half-width katakana', 'ﾊﾞﾅﾅ', 'ばなな'],
        ['katakana', 'リンゴ', 'りんご'],
        ['a long vowel mark after katakana', 'キューリ', 'きゅうり'],
        ['a long vowel mark after hiragana', 'ぶどー', 'ぶどう'],
        ['punctuation and spaces', ' ¡chou-fleur ! ', 'choufleur'],
    ])('folds %s', (_, transcript, expectedText) => {
        expect(normalizeTranscript(transcript)).toBe(expectedText);
    });

    it.each([
        ['dakuten and handakuten', 'ばぱは'],
        ['Hangul syllables', '딸기'],
        ['Han characters', '苹果'],
    ])('preserves %s', (_, transcript) => {
        expect(normalizeTranscript(transcript)).toBe(transcript);
    });
});

describe('matchesFoodName', () => {
    it.each<[string, Language]>([
        ['¡Manzana!', 'es'],
        ['la manzana', 'es'],
        ["It's an apple.", 'en'],
        ['林檎', 'ja'],
        ['リンゴ', 'ja'],
        ['りんご。', 'ja'],
        ['蘋果', 'zh'],
        ['사과예요', 'ko'],
        ['esa es una manzana', 'es'],
        ['这个叫苹果', 'zh'],
        ['一块苹果呢', 'zh'],
        ['사과네요', 'ko'],
        ['사과인데요', 'ko'],
        ['りんごでーす', 'ja'],
        ['りんごじゃん', 'ja'],
        ['apple apple', 'en'],
        ["Apple! It's an apple", 'en'],
    ])('accepts "%s" for apple in %s', (transcript, language) => {
        expect(matchesFoodName(transcript, getFood('apple'), language)).toBe(true);
    });

    it('accepts an elided article', () => {
        expect(matchesFoodName('l’ananas', createFood('Ananas'), 'fr')).toBe(true);
    });

    it('accepts a name that starts with the letters of an article', () => {
        expect(matchesFoodName('la laitue', createFood('Laitue'), 'fr')).toBe(true);
    });

    it('rejects a part of the name', () => {
        expect(matchesFoodName('straw', getFood('strawberry'), 'en')).toBe(false);
    });

    it.each<[string, Language]>([
        ['pineapple', 'en'],
        ['pomme de terre', 'fr'],
        ["it's not an apple", 'en'],
        ['apple banana orange', 'en'],
    ])('rejects "%s", which only contains the name', (transcript, language) => {
        expect(matchesFoodName(transcript, getFood('apple'), language)).toBe(false);
    });

    it('rejects a name without its dakuten', () => {
        expect(matchesFoodName('ふとう', createFood('ぶどう'), 'ja')).toBe(false);
    });

    it('rejects the name in another language', () => {
        expect(matchesFoodName('apple', getFood('apple'), 'es')).toBe(false);
    });

    it.each(['', ' ?! ', "it's a"])('rejects "%s", which has no name', transcript => {
        expect(matchesFoodName(transcript, getFood('apple'), 'en')).toBe(false);
    });
});

describe.each(LANGUAGES)('name matching over the catalog in %s', language => {
    it('accepts every name and alternative, alone and in a sentence', () => {
        const rejectedTranscripts = FOODS.flatMap(food =>
            getSpokenNames(food, language)
                .flatMap(name => createSentences(name, language))
                .filter(transcript => !matchesFoodName(transcript, food, language)),
        );

        expect(rejectedTranscripts).toEqual([]);
    });

    it("rejects another food's name unless it is in acceptedSpoken", () => {
        const catalogNames = FOODS.flatMap(food => getSpokenNames(food, language)).map(normalizeTranscript);

        const falseMatches = FOODS.flatMap(food => {
            const ownNames = getSpokenNames(food, language).map(normalizeTranscript);
            const namePattern = createNamePattern(food, language);
            return catalogNames
                .filter(name => !ownNames.includes(name) && namePattern.test(name))
                .map(name => `${name} for ${food.id}`);
        });

        expect(falseMatches).toEqual([]);
    });
});
