import {createOddOneQuestion, createSameQuestion} from '../../src/factories/groupQuestions';
import {createFood, createFoods, createNames} from '../fixtures/createFood';
import {createContext} from './createContext';

const CITRUS_FOODS = createFoods(['kumquat', 'mandarin', 'orange'], {group: 'citrus', confusionSet: 'orange'});
const ROOTS = createFoods(['beet', 'carrot', 'potato'], {group: 'root', categoryId: 'vegetables'});

describe('Find the Same', () => {
    it('matches the target with two foods of its group, even confusable ones', () => {
        const {matchIds} = createSameQuestion(CITRUS_FOODS[0], createContext([...CITRUS_FOODS, ...ROOTS]));

        expect(matchIds.sort()).toEqual(['mandarin', 'orange']);
    });

    it.each(['tropical', 'other'] as const)('offers no %s food as a distractor for citrus', group => {
        const context = createContext([...CITRUS_FOODS, ...ROOTS, createFood('ambiguous', {group})]);

        expect(createSameQuestion(CITRUS_FOODS[0], context).optionIds).not.toContain('ambiguous');
    });
});

describe('Find the Odd One', () => {
    it('shows the target with three foods of a group in its category', () => {
        const target = createFood('apple', {group: 'pome'});

        const {optionIds} = createOddOneQuestion(target, createContext([...ROOTS, ...CITRUS_FOODS]));

        expect(optionIds.sort()).toEqual(['apple', 'kumquat', 'mandarin', 'orange']);
    });

    it('uses another group when a member shares its name with the target', () => {
        const target = createFood('apple', {group: 'pome', names: createNames('orange')});

        expect(createOddOneQuestion(target, createContext([...ROOTS, ...CITRUS_FOODS])).groupId).toBe('root');
    });
});
