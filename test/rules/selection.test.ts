import {getSelectionWeight, pickTargets} from '../../src/rules/selection';
import {createSeededRandom} from '../fakes/createSeededRandom';
import {createFood, createFoods, getIds} from '../fixtures/createFood';
import {createFoodStat} from '../fixtures/createFoodStat';
import {createPlan} from '../fixtures/createPlan';

it.each([
    [0, 0, 2],
    [0, 2, 2.5],
    [2, 2, 1.5],
])('weights a food with %i correct answers of %i at %d', (correct, seen, expectedWeight) => {
    expect(getSelectionWeight(createFoodStat('apple', {correct, seen}))).toBe(expectedWeight);
});

it('picks a food in proportion to its weight', () => {
    const foods = createFoods(['known', 'missed']);
    const stats = [createFoodStat('known', {correct: 8, seen: 8}), createFoodStat('missed', {correct: 0, seen: 8})];
    const plan = createPlan({questionCount: 1});
    const getRandom = createSeededRandom(1);

    const targets = Array.from({length: 2000}, () => pickTargets(foods, plan, stats, getRandom)[0]);

    // The weights are 1.2 and 2.8.
    expect(targets.filter(food => food.id === 'missed').length / 2000).toBeCloseTo(0.7, 1);
});

it('picks each food once when fewer are eligible than requested', () => {
    const targets = pickTargets(createFoods(['apple', 'fig', 'pear']), createPlan(), [], createSeededRandom(1));

    expect(getIds(targets).sort()).toEqual(['apple', 'fig', 'pear']);
});

it('fills a short pool with harder foods, easiest first', () => {
    const foods = [createFood('quince', {difficulty: 3}), createFood('fig', {difficulty: 2}), createFood('apple')];

    const targets = pickTargets(foods, createPlan({canExceedCap: true, questionCount: 2}), [], createSeededRandom(1));

    expect(getIds(targets)).toEqual(['apple', 'fig']);
});

it('picks no confusable foods for a board while the pool has others', () => {
    const oranges = createFoods(['orange', 'mandarin', 'kumquat', 'clementine'], {confusionSet: 'orange'});
    const plan = createPlan({modeIds: ['matchConnect'], questionCount: 3});

    const targets = pickTargets([...oranges, ...createFoods(['fig', 'pear'])], plan, [], createSeededRandom(1));

    expect(getIds(targets)).toEqual(expect.arrayContaining(['fig', 'pear']));
});
