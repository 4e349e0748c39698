import {findNextLevel, LEVELS} from '../../src/data/levels';
import type {AppStore} from '../../src/store/createStore';
import {selectClearedLevelCount, selectContinueLevel, selectTrackProgress} from '../../src/store/progressSelectors';
import {createClearedLevels} from '../fixtures/createClearedLevels';
import {createLevelConfig, launchSession, launchStore, playSession} from './storeHelpers';

jest.mock('../../src/data/foods', () => require('../fixtures/syntheticCatalog'));

const IMAGE_LEVEL_1 = createLevelConfig('image', 1);

function getUnlockedLevels(store: AppStore) {
    const records = store.getState().levelProgress.filter(record => record.unlocked);
    return records.map(({track, number}) => `${track} ${number}`);
}

function clearAllLevels(store: AppStore) {
    LEVELS.forEach(level => playSession(store, createLevelConfig(level.track, level.number), level.questionCount));
}

it.each([
    [6, ['image 1', 'voice 1']],
    [7, ['image 1', 'image 2', 'voice 1']],
])('after %i correct of 10 on Image level 1, %j are unlocked', async (correctCount, expectedLevels) => {
    const {store} = await launchStore();

    playSession(store, IMAGE_LEVEL_1, correctCount);

    expect(getUnlockedLevels(store)).toEqual(expectedLevels);
});

it('keeps a level cleared, with its best stars, after a failed replay', async () => {
    const [clearedLevel] = createClearedLevels('image', [3]);
    const {store} = await launchStore({levelProgress: [clearedLevel]});

    playSession(store, IMAGE_LEVEL_1, 5);

    expect(selectTrackProgress(store.getState(), 'image')[0]).toEqual(clearedLevel);
});

it("records a level's stars in its progress, not in the mode bests", async () => {
    const {store} = await launchStore();

    playSession(store, IMAGE_LEVEL_1, 8);

    expect(selectTrackProgress(store.getState(), 'image')[0].bestStars).toBe(2);
    expect(store.getState().modeBests).toEqual([]);
});

it('clears all 16 levels in order', async () => {
    const {store} = await launchStore();

    clearAllLevels(store);

    expect(selectClearedLevelCount(store.getState())).toBe(16);
});

it.each([
    [7, 8],
    [8, undefined],
])('follows Image level %i with level %s', (number, expectedNumber) => {
    expect(findNextLevel({track: 'image', number})?.number).toBe(expectedNumber);
});

describe('Continue Level', () => {
    it('is the first uncleared level', async () => {
        const {store} = await launchStore();

        playSession(store, IMAGE_LEVEL_1, 10);

        expect(selectContinueLevel(store.getState())).toEqual({track: 'image', number: 2});
    });

    it('is on the last played track', async () => {
        const {store} = await launchSession(createLevelConfig('voice', 1));

        expect(selectContinueLevel(store.getState())).toEqual({track: 'voice', number: 1});
    });

    it('is level 8 when the track is cleared', async () => {
        const {store} = await launchStore();

        clearAllLevels(store);

        expect(selectContinueLevel(store.getState())).toEqual({track: 'voice', number: 8});
    });
});
