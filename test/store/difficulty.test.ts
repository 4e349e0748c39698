import {getDifficulties} from '../fixtures/syntheticCatalog';
import {
    createLevelConfig,
    createModeConfig,
    getLiveSession,
    launchSession,
    launchStore,
    playSession,
    QUIZ_CONFIG,
} from './storeHelpers';

jest.mock('../../src/data/foods', () => require('../fixtures/syntheticCatalog'));

const LONG_QUIZ_CONFIG = createModeConfig('whatIsThis', {questionCount: 20});

it.each([
    {config: LONG_QUIZ_CONFIG, finishedSessionCount: 2, expectedDifficulties: [1]},
    {config: LONG_QUIZ_CONFIG, finishedSessionCount: 3, expectedDifficulties: [1, 2]},
    {config: createLevelConfig('image', 8), finishedSessionCount: 2, expectedDifficulties: [1]},
    {config: createLevelConfig('image', 8), finishedSessionCount: 3, expectedDifficulties: [1, 2, 3]},
])(
    'draws difficulties $expectedDifficulties for a $config.kind after $finishedSessionCount sessions',
    async ({config, finishedSessionCount, expectedDifficulties}) => {
        const {store} = await launchSession(config, {profile: {finishedSessionCount, freePlayDifficultyMax: 2}});

        const difficulties = getDifficulties(getLiveSession(store).session.questionIds);

        expect(new Set(difficulties)).toEqual(new Set(expectedDifficulties));
    },
);

it.each([
    {cap: 2, correctCount: 14, expectedCap: 3},
    {cap: 2, correctCount: 13, expectedCap: 2},
    {cap: 2, correctCount: 10, expectedCap: 2},
    {cap: 2, correctCount: 9, expectedCap: 1},
    {cap: 3, correctCount: 20, expectedCap: 3},
    {cap: 1, correctCount: 0, expectedCap: 1},
])('sets cap $cap to $expectedCap after $correctCount correct of 20', async ({cap, correctCount, expectedCap}) => {
    const {store} = await launchStore({profile: {finishedSessionCount: 2, freePlayDifficultyMax: cap}});

    playSession(store, LONG_QUIZ_CONFIG, correctCount);

    expect(store.getState().profile.freePlayDifficultyMax).toBe(expectedCap);
});

it('keeps the cap before the third finished session', async () => {
    const {store} = await launchStore({profile: {finishedSessionCount: 1}});

    playSession(store, LONG_QUIZ_CONFIG, 20);

    expect(store.getState().profile.freePlayDifficultyMax).toBe(1);
});

it('keeps the cap until the window holds 20 answers', async () => {
    const {store} = await launchStore({profile: {finishedSessionCount: 3}});

    playSession(store, QUIZ_CONFIG, 10);

    expect(store.getState().profile.freePlayDifficultyMax).toBe(1);
});

it('judges only the last 20 answers', async () => {
    const {store} = await launchStore({
        profile: {finishedSessionCount: 3, recentAnswerOutcomes: Array(20).fill(false)},
    });

    playSession(store, LONG_QUIZ_CONFIG, 14);

    expect(store.getState().profile.freePlayDifficultyMax).toBe(2);
});

it('empties the window when the cap changes', async () => {
    const {store} = await launchStore({profile: {finishedSessionCount: 3}});

    playSession(store, LONG_QUIZ_CONFIG, 20);

    expect(store.getState().profile.recentAnswerOutcomes).toEqual([]);
});

it.each([
    ['Jigsaw', createModeConfig('jigsaw')],
    ['Card Matching', createModeConfig('cardMatching')],
    ['a level', createLevelConfig('image', 1)],
])('keeps the answers of %s out of the window', async (_name, config) => {
    const {store} = await launchStore();

    playSession(store, config, 10);

    expect(store.getState().profile.recentAnswerOutcomes).toEqual([]);
});
