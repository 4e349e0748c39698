import {FOODS} from '../../src/data/foods';
import {createFoodStat} from '../fixtures/createFoodStat';

const CORRECT_COUNTS = [6, 3, 5, 1, 4];

/** A player who has learned two foods in five and cleared three levels. */
export const LEARNER_RECORDS = {
    foodStats: FOODS.map((food, foodIndex) =>
        createFoodStat(food.id, {correct: CORRECT_COUNTS[foodIndex % CORRECT_COUNTS.length], seen: 6}),
    ),
    levelProgress: [1, 2, 3].map(number => ({track: 'image', number, clearedAt: '2027-01-01T00:00:00.000Z'})),
};
