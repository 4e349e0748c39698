import {readdirSync, readFileSync} from 'node:fs';
import {version} from '../../package.json';
import {LANGUAGES} from '../../src/entities/Language';

const FONT_FILE_NAMES = readdirSync('assets/fonts').filter(fileName => fileName.endsWith('.ttf'));

it.each(FONT_FILE_NAMES)('registers %s in Info.plist', fileName => {
    expect(readFileSync('ios/Peekaberry/Info.plist', 'utf8')).toContain(`<string>fonts/${fileName}</string>`);
});

it('gives both iOS configurations the version in package.json', () => {
    const project = readFileSync('ios/Peekaberry.xcodeproj/project.pbxproj', 'utf8');

    expect(project.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([version, version]);
});

it.each(LANGUAGES)('has both iOS permission texts in %s', language => {
    const localization = language === 'zh' ? 'zh-Hans' : language;

    const strings = readFileSync(`ios/Peekaberry/${localization}.lproj/InfoPlist.strings`, 'utf8');

    expect(strings.match(/NS\w+/g)).toEqual(['NSMicrophoneUsageDescription', 'NSSpeechRecognitionUsageDescription']);
});
