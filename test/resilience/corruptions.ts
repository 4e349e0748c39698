import fc from 'fast-check';
import {RECORD_KEYS, type RecordKey} from '../../src/entities/StoredRecords';
import {createFirstRunRecords, type ExpectedRecords} from './model/ExpectedRecords';

/** A change to one stored record, with a predictable result. */
export type Corruption = {key: RecordKey} & (
    | {type: 'truncateText'}
    | {type: 'replaceText'; text: string}
    | {type: 'insertEntry'; text: string}
    | {type: 'replaceField'; text: string; fieldName: string; defaultValue: number}
);

const COUNT_FIELDS = [
    {key: 'profile', fieldName: 'coins', defaultValue: 10},
    {key: 'profile', fieldName: 'finishedSessionCount', defaultValue: 0},
    {key: 'levelProgress', fieldName: 'bestStars', defaultValue: 0},
    {key: 'modeBests', fieldName: 'plays', defaultValue: 0},
    {key: 'foodStats', fieldName: 'correct', defaultValue: 0},
    {key: 'sessions', fieldName: 'coinsEarned', defaultValue: 0},
    {key: 'masterTeams', fieldName: 'score', defaultValue: 0},
] as const;

const keyArbitrary = fc.constantFrom(...RECORD_KEYS);

/** Valid JSON that is invalid as a record, as a list entry and as a count. */
const invalidValueArbitrary = fc.constantFrom('null', '-1', '1.5', '"7"', 'true', '{}', '[[]]');

export const corruptionArbitrary: fc.Arbitrary<Corruption> = fc.oneof(
    fc.record({type: fc.constant('truncateText'), key: keyArbitrary}),
    fc.record({type: fc.constant('replaceText'), key: keyArbitrary, text: invalidValueArbitrary}),
    fc.record({type: fc.constant('insertEntry'), key: keyArbitrary, text: invalidValueArbitrary}),
    fc
        .tuple(fc.constantFrom(...COUNT_FIELDS), invalidValueArbitrary)
        .map(([field, text]): Corruption => ({type: 'replaceField', text, ...field})),
);

function replaceCountField(recordText: string, fieldName: string, valueText: string) {
    return recordText.replace(new RegExp(`(?<="${fieldName}":)\\d+(?=[,}])`, 'g'), valueText);
}

export function corruptText(recordText: string, corruption: Corruption) {
    switch (corruption.type) {
        case 'truncateText':
            return recordText.slice(0, -1);
        case 'replaceText':
            return corruption.text;
        case 'insertEntry':
            return recordText.replace(/^\[/, `[${corruption.text},`);
        case 'replaceField':
            return replaceCountField(recordText, corruption.fieldName, corruption.text);
    }
}

/** The value that a launch must recover for the record that `corruption` changed. */
export function getRecoverableRecord(records: ExpectedRecords, corruption: Corruption) {
    const record = records[corruption.key];
    switch (corruption.type) {
        case 'truncateText':
        case 'replaceText':
            return createFirstRunRecords()[corruption.key];
        case 'insertEntry':
            return record;
        case 'replaceField':
            return JSON.parse(
                replaceCountField(JSON.stringify(record), corruption.fieldName, `${corruption.defaultValue}`),
            );
    }
}
