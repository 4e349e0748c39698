import {getBoardSizes, getSequenceLengths, partitionTargets} from '../../src/rules/boardPartition';
import {createAcceptedSpoken, createFood, createFoods, getIds} from '../fixtures/createFood';

it.each([
    [3, [3]],
    [5, [5]],
    [6, [3, 3]],
    [11, [3, 4, 4]],
    [20, [5, 5, 5, 5]],
])('splits %i targets into boards of %j', (targetCount, expectedSizes) => {
    expect(getBoardSizes(targetCount)).toEqual(expectedSizes);
});

it.each([
    [3, [3]],
    [4, [2, 2]],
    [5, [2, 3]],
    [9, [2, 3, 4]],
    [10, [2, 2, 3, 3]],
    [20, [2, 2, 3, 3, 3, 3, 4]],
])('splits %i targets into sequences of %j', (targetCount, expectedLengths) => {
    expect(getSequenceLengths(targetCount)).toEqual(expectedLengths);
});

it('puts confusable foods on different boards', () => {
    const foods = [
        createFood('orange', {confusionSet: 'orange'}),
        createFood('fig'),
        createFood('mandarin', {confusionSet: 'orange'}),
        createFood('pear'),
        createFood('plum'),
    ];

    const boards = partitionTargets(foods, [2, 3], 'en');

    expect(boards.map(getIds)).toEqual([
        ['orange', 'fig'],
        ['mandarin', 'pear', 'plum'],
    ]);
});

it('separates a food from two others that are confusable only with it', () => {
    const currant = createFood('currant', {acceptedSpoken: createAcceptedSpoken({en: ['cranberry', 'gooseberry']})});

    const boards = partitionTargets([...createFoods(['cranberry', 'gooseberry', 'fig']), currant], [2, 2], 'en');

    expect(boards.map(getIds)).toEqual([
        ['currant', 'fig'],
        ['cranberry', 'gooseberry'],
    ]);
});
