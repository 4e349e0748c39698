import {getPassCount} from '../../src/rules/passCount';

it.each([
    [5, 4],
    [8, 6],
    [10, 7],
    [12, 9],
    [15, 11],
])('a level of %i questions needs %i correct answers', (questionCount, expectedCount) => {
    expect(getPassCount(questionCount, 70)).toBe(expectedCount);
});
