import {selectIsNewlyUnlocked} from '../../src/store/progressSelectors';
import {createClearedLevels} from '../fixtures/createClearedLevels';
import {createLevelConfig, launchStore, playSession} from './storeHelpers';

jest.mock('../../src/data/foods', () => require('../fixtures/syntheticCatalog'));

it.each([
    ['the first clear', [], true],
    ['a replay', [2], false],
])('after %s of level 1, tells whether level 2 is newly unlocked', async (_, starCounts, expectedValue) => {
    const {store} = await launchStore({levelProgress: createClearedLevels('image', starCounts)});

    playSession(store, createLevelConfig('image', 1), 10);

    expect(selectIsNewlyUnlocked(store.getState(), {track: 'image', number: 2})).toBe(expectedValue);
});
