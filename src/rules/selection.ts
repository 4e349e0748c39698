import type {Food} from '../entities/Food';
import type {FoodStat} from '../entities/FoodStat';
import type {ModeId} from '../entities/QuizMode';
import type {SessionPlan} from '../entities/SessionPlan';
import {takeDistinctFoods} from './confusion';
import {getEligibleFoods} from './eligibility';
import type {RandomSource} from './random';

const MULTI_TARGET_MODE_IDS: ModeId[] = ['cardMatching', 'matchConnect', 'sequenceOrder'];

/** From 1 for a food that is always answered correctly to 3 for one that is always missed; 2 for an unseen food. */
export function getSelectionWeight(stat: FoodStat | undefined): number {
    const {correct, seen} = stat ?? {correct: 0, seen: 0};
    return 1 + 2 * (1 - (correct + 1) / (seen + 2));
}

/**
 * Sorting by `random ** (1 / weight)` is weighted sampling without replacement (Efraimidis-Spirakis). Foods above the
 * difficulty cap come last, easiest first.
 */
function rankEligibleFoods(foods: Food[], plan: SessionPlan, foodStats: FoodStat[], getRandom: RandomSource): Food[] {
    const statsByFoodId = new Map(foodStats.map(stat => [stat.foodId, stat]));
    return getEligibleFoods(foods, plan)
        .map(food => ({
            food,
            excessDifficulty: Math.max(0, food.difficulty - plan.difficultyCap),
            sortKey: getRandom() ** (1 / getSelectionWeight(statsByFoodId.get(food.id))),
        }))
        .sort((first, second) => first.excessDifficulty - second.excessDifficulty || second.sortKey - first.sortKey)
        .map(({food}) => food);
}

/** Returns min(`plan.questionCount`, eligible) different foods. */
export function pickTargets(foods: Food[], plan: SessionPlan, foodStats: FoodStat[], getRandom: RandomSource): Food[] {
    const rankedFoods = rankEligibleFoods(foods, plan, foodStats, getRandom);
    if (!plan.modeIds.some(modeId => MULTI_TARGET_MODE_IDS.includes(modeId))) {
        return rankedFoods.slice(0, plan.questionCount);
    }
    // These targets share boards, so confusable foods are used only when the pool has no others.
    const distinctFoods = takeDistinctFoods(rankedFoods, plan.questionCount, plan.language);
    const remainingFoods = rankedFoods.filter(food => !distinctFoods.includes(food));
    return [...distinctFoods, ...remainingFoods].slice(0, plan.questionCount);
}
