import {FOODS} from '../../src/data/foods';
import {createClearedLevels} from '../fixtures/createClearedLevels';
import {createFoodStat} from '../fixtures/createFoodStat';

const CORRECT_COUNTS = [6, 3, 5, 1, 4];

/** A player who has learned two foods in five and cleared three levels. */
export const LEARNER_RECORDS = {
    foodStats: FOODS.map((food, foodIndex) =>
        createFoodStat(food.id, {correct: CORRECT_COUNTS[foodIndex % CORRECT_COUNTS.length], seen: 6}),
    ),
    levelProgress: createClearedLevels('image', [3, 2, 2]),
};
