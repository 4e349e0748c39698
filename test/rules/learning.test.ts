import {getAccuracyPercent, getMostMissedStats, isFoodLearned, sortAlbumFoods} from '../../src/rules/learning';
import {createFood} from '../fixtures/createFood';
import {createFoodStat} from '../fixtures/createFoodStat';

it.each([
    [2, 2, false],
    [3, 3, true],
    [3, 5, false],
    [7, 10, true],
])('with %i correct answers of %i, learned is %s', (correct, seen, expectedIsLearned) => {
    expect(isFoodLearned(createFoodStat('apple', {correct, seen}))).toBe(expectedIsLearned);
});

it('does not count an unseen food as learned', () => {
    expect(isFoodLearned(undefined)).toBe(false);
});

it('weights the accuracy by answer, not by food', () => {
    const stats = [createFoodStat('apple', {correct: 1, seen: 1}), createFoodStat('kiwi', {correct: 3, seen: 5})];

    expect(getAccuracyPercent(stats)).toBe(67);
});

it('sorts an album easiest first and otherwise keeps the catalog order', () => {
    const foods = [
        createFood('quince', {difficulty: 3}),
        createFood('pear', {difficulty: 1}),
        createFood('apple', {difficulty: 1}),
    ];

    expect(sortAlbumFoods(foods).map(food => food.id)).toEqual(['pear', 'apple', 'quince']);
});

describe('getMostMissedStats', () => {
    function getMostMissedIds(...stats) {
        return getMostMissedStats(stats).map(stat => stat.foodId);
    }

    it('orders foods by miss count', () => {
        const foodIds = getMostMissedIds(
            createFoodStat('apple', {correct: 0, seen: 1}),
            createFoodStat('kiwi', {correct: 2, seen: 5}),
        );

        expect(foodIds).toEqual(['kiwi', 'apple']);
    });

    it('breaks a tie by the lower correct count', () => {
        const foodIds = getMostMissedIds(
            createFoodStat('apple', {correct: 2, seen: 4}),
            createFoodStat('kiwi', {correct: 0, seen: 2}),
        );

        expect(foodIds).toEqual(['kiwi', 'apple']);
    });

    it('omits a food without a miss', () => {
        expect(getMostMissedIds(createFoodStat('apple', {correct: 1, seen: 1}))).toEqual([]);
    });

    it('omits a food that has since been learned', () => {
        expect(getMostMissedIds(createFoodStat('apple', {correct: 7, seen: 10}))).toEqual([]);
    });

    it('returns at most five foods', () => {
        const stats = [...'abcdef'].map(foodId => createFoodStat(foodId, {correct: 0, seen: 1}));

        expect(getMostMissedStats(stats)).toHaveLength(5);
    });
});
