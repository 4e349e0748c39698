import type {Food} from '../../src/entities/Food';
import type {SessionPlan} from '../../src/entities/SessionPlan';
import {getEligibleFoods} from '../../src/rules/eligibility';
import {createFood, createFoods, getIds} from '../fixtures/createFood';
import {createPlan} from '../fixtures/createPlan';

const CITRUS_FOODS = createFoods(['lemon', 'lime', 'orange'], {group: 'citrus'});

function getEligibleIds(foods: Food[], planOverrides: Partial<SessionPlan>) {
    return getIds(getEligibleFoods(foods, createPlan(planOverrides)));
}

it('excludes foods of another category', () => {
    const foods = [createFood('apple'), createFood('peanut', {categoryId: 'nuts'})];

    expect(getEligibleIds(foods, {categoryId: 'nuts'})).toEqual(['peanut']);
});

it('excludes foods above the difficulty cap', () => {
    const foods = [createFood('fig', {difficulty: 2}), createFood('quince', {difficulty: 3})];

    expect(getEligibleIds(foods, {difficultyCap: 2})).toEqual(['fig']);
});

it('excludes foods without a recognisable outline from Shadow Quiz', () => {
    const foods = [createFood('banana'), createFood('orange', {isShadowTarget: false})];

    expect(getEligibleIds(foods, {modeIds: ['shadow']})).toEqual(['banana']);
});

it('excludes names of more than 10 tiles from Word Puzzle, not counting separators', () => {
    const foods = createFoods(['strawberry', 'bell pepper', 'pomegranate']);

    expect(getEligibleIds(foods, {modeIds: ['wordPuzzle']})).toEqual(['strawberry', 'bell pepper']);
});

describe.each(['findSame', 'findOddOne'] as const)('%s', modeId => {
    it('accepts two groups of three foods', () => {
        const foods = [...CITRUS_FOODS, ...createFoods(['beet', 'carrot', 'potato'], {group: 'root'})];

        expect(getEligibleIds(foods, {modeIds: [modeId]})).toHaveLength(6);
    });

    it('has no target when only one group has three foods', () => {
        const foods = [...CITRUS_FOODS, ...createFoods(['beet', 'carrot'], {group: 'root'})];

        expect(getEligibleIds(foods, {modeIds: [modeId]})).toEqual([]);
    });

    it('has no target when the two groups overlap', () => {
        const foods = [...CITRUS_FOODS, ...createFoods(['banana', 'mango', 'papaya'], {group: 'tropical'})];

        expect(getEligibleIds(foods, {modeIds: [modeId]})).toEqual([]);
    });
});
