import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {CREDITS} from '../../../src/screens/Settings/About/credits';

const FONTS_DIRECTORY = path.join(__dirname, '../../../assets/fonts');
const licenseFileNames = readdirSync(FONTS_DIRECTORY).filter(fileName => fileName.startsWith('OFL-'));

it.each(licenseFileNames)('credits the copyright holder of %s', fileName => {
    const licenseText = readFileSync(path.join(FONTS_DIRECTORY, fileName), 'utf8');

    expect(CREDITS.filter(credit => licenseText.startsWith(credit.copyright))).toHaveLength(1);
});
