import {readFileSync} from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';
import {LANGUAGES} from '../../src/entities/Language';
import {FONT_FAMILIES, LOGO_FONT_FAMILY} from '../../src/styles/fonts';
import {getDisplayedCharacters} from '../../tools/fonts/displayedCharacters';

const LANGUAGE_FONTS = LANGUAGES.flatMap(language =>
    [...new Set(Object.values(FONT_FAMILIES[language]))].map(fontFamily => ({language, fontFamily})),
);

// Subsetting a font to a character that it lacks yields the same bytes as subsetting it to no character.
async function findMissingCharacters(fontFamily: string, characters: string[]) {
    const font = readFileSync(path.join(__dirname, '../../assets/fonts', `${fontFamily}.ttf`));
    const emptySubset = await subsetFont(font, '');
    const subsets = await Promise.all(characters.map(character => subsetFont(font, character)));
    return characters.filter((_, index) => subsets[index].equals(emptySubset));
}

describe('the fonts that `npm run fonts` generates', () => {
    it.each(LANGUAGE_FONTS)('$fontFamily has every visible character of $language', async ({language, fontFamily}) => {
        const visibleCharacters = getDisplayedCharacters(language).filter(character => /\S/.test(character));

        expect(await findMissingCharacters(fontFamily, visibleCharacters)).toEqual([]);
    });

    it('the logo font has every character of the app name', async () => {
        expect(await findMissingCharacters(LOGO_FONT_FAMILY, [...'Peekaberry'])).toEqual([]);
    });

    it('a subset omits a character that its language does not use', async () => {
        expect(await findMissingCharacters(FONT_FAMILIES.zh.medium, ['苹', '鑫'])).toEqual(['鑫']);
    });
});
