import fc from 'fast-check';
import {DUEL_SIDES} from '../../src/entities/DuelResult';
import {LANGUAGES} from '../../src/entities/Language';
import {TRACKS} from '../../src/entities/Level';
import {MODE_IDS} from '../../src/entities/QuizMode';
import {RECORD_KEYS, type RecordKey} from '../../src/entities/StoredRecords';
import {corruptionArbitrary, type Corruption} from './corruptions';
import type {Step} from './Step';

/** One app process, from its launch to its kill. */
export type Launch = {
    /** Applied to storage before the launch. */
    corruptions: Corruption[];
    readFailures: {key: RecordKey; rejectionCount: number}[];
    steps: Step[];
    /** The kill follows this many writes, or the last step if that comes first. */
    writeLimit: number;
};

export type Scenario = {initialCoinCount: number; launches: Launch[]};

// Only 1:1 and Quiz Master write `duelResults` and `masterTeams`, so they get extra weight.
const modeIdArbitrary = fc.constantFrom(...MODE_IDS, 'duelFindPhoto', 'quizMaster', 'quizMaster');

const startArbitrary = fc.oneof(
    {weight: 3, arbitrary: fc.record({type: fc.constant('startMode'), modeId: modeIdArbitrary})},
    {weight: 1, arbitrary: fc.record({type: fc.constant('startCurrentLevel'), track: fc.constantFrom(...TRACKS)})},
);

const answerArbitrary = fc.record({
    type: fc.constant('answerTarget'),
    isCorrect: fc.constantFrom(true, true, true, false),
    side: fc.constantFrom(...DUEL_SIDES),
});

const playStepArbitrary = fc.oneof(answerArbitrary, fc.record({type: fc.constantFrom('advanceQuestion', 'buyHint')}));

const menuStepArbitrary = fc.oneof(
    fc.record({
        type: fc.constantFrom('pauseSession', 'resumeSession', 'restartSession', 'abandonSession', 'resetProgress'),
    }),
    fc.record({type: fc.constant('changeLanguage'), targetLanguage: fc.constantFrom(...LANGUAGES)}),
);

/** With uniform weights, almost no session would reach its finish. */
const stepGroupArbitrary = fc.oneof(
    {weight: 20, arbitrary: answerArbitrary.map((answer): Step[] => [answer, {type: 'advanceQuestion'}])},
    {weight: 4, arbitrary: fc.array(fc.constant<Step>({type: 'buyHint'}), {minLength: 1, maxLength: 3})},
    {weight: 2, arbitrary: fc.array(playStepArbitrary, {minLength: 1, maxLength: 3})},
    {
        weight: 2,
        arbitrary: playStepArbitrary.map((step): Step[] => [{type: 'pauseSession'}, step, {type: 'resumeSession'}]),
    },
    {weight: 1, arbitrary: menuStepArbitrary.map(step => [step])},
);

const playArbitrary = fc.array(stepGroupArbitrary, {maxLength: 24, size: 'max'}).map(stepGroups => stepGroups.flat());

const retryArbitrary = playArbitrary.map((steps): Step[] => [{type: 'restartSession'}, ...steps]);

const sessionArbitrary = fc
    .tuple(startArbitrary, playArbitrary, fc.array(retryArbitrary, {maxLength: 1}))
    .map(([start, steps, retries]): Step[] => [start, ...steps, ...retries.flat()]);

const readFailureArbitrary = fc.record({key: fc.constantFrom(...RECORD_KEYS), rejectionCount: fc.constantFrom(1, 2)});

const launchArbitrary: fc.Arbitrary<Launch> = fc.record({
    corruptions: fc.array(corruptionArbitrary, {maxLength: 2}),
    readFailures: fc.uniqueArray(readFailureArbitrary, {maxLength: 3, selector: ({key}) => key}),
    steps: fc.array(sessionArbitrary, {maxLength: 4}).map(sessions => sessions.flat()),
    writeLimit: fc.oneof(fc.constant(Infinity), fc.nat(30)),
});

export const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.record({
    // A low balance puts hints at the limit of what the player can pay.
    initialCoinCount: fc.constantFrom(1, 2, 3),
    launches: fc.array(launchArbitrary, {minLength: 1, maxLength: 12}),
});
