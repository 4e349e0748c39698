import {selectModeAvailability} from '../../src/store/setupSelectors';
import {answerFirstTarget, launchSession, launchStore, QUIZ_CONFIG} from './storeHelpers';

jest.mock('../../src/data/foods', () => require('../fixtures/syntheticCatalog'));

it.each([
    ['whatIsThis', null, 0, {isPlayable: true, eligibleCount: 20}],
    ['whatIsThis', 'berries', 3, {isPlayable: true, eligibleCount: 4}],
    ['findOddOne', 'fruits', 0, {isPlayable: true, eligibleCount: 8}],
    ['findOddOne', 'berries', 0, {isPlayable: false, eligibleCount: 0}],
    ['findSame', 'berries', 0, {isPlayable: false, eligibleCount: 0}],
    ['duelFindPhoto', 'berries', 0, {isPlayable: false, eligibleCount: 4}],
    ['duelFindPhoto', 'berries', 3, {isPlayable: true, eligibleCount: 12}],
] as const)(
    '%s in category %s after %i sessions is %j',
    async (modeId, categoryId, finishedSessionCount, expectedAvailability) => {
        const {store} = await launchStore({profile: {finishedSessionCount}});

        expect(selectModeAvailability(store.getState(), modeId, categoryId)).toEqual(expectedAvailability);
    },
);

it('returns the same availability object after an answer', async () => {
    const {store} = await launchSession(QUIZ_CONFIG);
    const initialAvailability = selectModeAvailability(store.getState(), 'whatIsThis', null);

    answerFirstTarget(store, true);

    expect(selectModeAvailability(store.getState(), 'whatIsThis', null)).toBe(initialAvailability);
});
