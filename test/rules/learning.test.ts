import {isFoodLearned} from '../../src/rules/learning';

it.each([
    [2, 2, false],
    [3, 3, true],
    [3, 5, false],
    [7, 10, true],
])('with %i correct answers of %i, learned is %s', (correct, seen, expectedIsLearned) => {
    expect(isFoodLearned({foodId: 'apple', correct, seen, lastSeen: '2027-01-01T00:00:00.000Z'})).toBe(
        expectedIsLearned,
    );
});

it('does not count an unseen food as learned', () => {
    expect(isFoodLearned(undefined)).toBe(false);
});
