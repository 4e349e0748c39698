import {getDuelWinner, getStarCount} from '../../src/rules/scoring';

it.each([
    [0, 10, 0],
    [4, 10, 0],
    [5, 10, 1],
    [6, 10, 1],
    [7, 10, 2],
    [8, 10, 2],
    [9, 10, 3],
    [10, 10, 3],
    [13, 15, 2],
    [0, 0, 0],
])('awards %i correct answers of %i with %i stars', (correctCount, questionCount, expectedStarCount) => {
    expect(getStarCount(correctCount, questionCount)).toBe(expectedStarCount);
});

it.each([
    [6, 4, 'left'],
    [4, 6, 'right'],
    [5, 5, 'tie'],
])('judges a duel of %i to %i as %s', (left, right, expectedWinner) => {
    expect(getDuelWinner({left, right})).toBe(expectedWinner);
});
