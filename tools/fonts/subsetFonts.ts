import {copyFile, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';
import {LANGUAGES} from '../../src/entities/Language';
import {FONT_FAMILIES} from '../../src/styles/fonts';
import {getDisplayedCharacters} from './displayedCharacters';

type SourceFont = {postScriptName: string; packageName: string; filePath: string};

const PACKAGES_DIRECTORY = path.join(__dirname, '../../node_modules/@expo-google-fonts');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/fonts');

const PRINTABLE_ASCII = Array.from({length: 0x7f - 0x20}, (_, index) => String.fromCharCode(0x20 + index));

// The OpenType name records that hold the licence description and its URL.
const LICENSE_NAME_IDS = [13, 14];

const SOURCE_FONTS: SourceFont[] = [
    {postScriptName: 'Fredoka-Medium', packageName: 'fredoka', filePath: '500Medium/Fredoka_500Medium.ttf'},
    {postScriptName: 'Fredoka-SemiBold', packageName: 'fredoka', filePath: '600SemiBold/Fredoka_600SemiBold.ttf'},
    {postScriptName: 'Fredoka-Bold', packageName: 'fredoka', filePath: '700Bold/Fredoka_700Bold.ttf'},
    {
        postScriptName: 'RoundedMplus1c-Bold',
        packageName: 'm-plus-rounded-1c',
        filePath: '700Bold/MPLUSRounded1c_700Bold.ttf',
    },
    {postScriptName: 'Jua-Regular', packageName: 'jua', filePath: '400Regular/Jua_400Regular.ttf'},
    {postScriptName: 'NotoSansSC-Bold', packageName: 'noto-sans-sc', filePath: '700Bold/NotoSansSC_700Bold.ttf'},
];

function getSubsetCharacters(fontFamily: string): string[] {
    const languages = LANGUAGES.filter(language => Object.values(FONT_FAMILIES[language]).includes(fontFamily));
    return [...PRINTABLE_ASCII, ...languages.flatMap(getDisplayedCharacters)];
}

async function writeSubset({postScriptName, packageName, filePath}: SourceFont): Promise<void> {
    const sourceFont = await readFile(path.join(PACKAGES_DIRECTORY, packageName, filePath));
    const text = getSubsetCharacters(postScriptName).join('');
    const subset = await subsetFont(sourceFont, text, {preserveNameIds: LICENSE_NAME_IDS});
    await writeFile(path.join(OUTPUT_DIRECTORY, `${postScriptName}.ttf`), subset);
    console.log(`${postScriptName}.ttf: ${Math.round(subset.length / 1000)} kB`);
}

async function copyLicense({packageName}: SourceFont): Promise<void> {
    await copyFile(
        path.join(PACKAGES_DIRECTORY, packageName, 'LICENSE_FONT'),
        path.join(OUTPUT_DIRECTORY, `OFL-${packageName}.txt`),
    );
}

async function subsetFonts(): Promise<void> {
    for (const sourceFont of SOURCE_FONTS) {
        await writeSubset(sourceFont);
        await copyLicense(sourceFont);
    }
}

subsetFonts();
