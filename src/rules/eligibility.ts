import type {Food} from '../entities/Food';
import type {Language} from '../entities/Language';
import type {ModeId} from '../entities/QuizMode';
import type {TargetCriteria} from '../entities/SessionPlan';
import {canContrastGroups, findContrastGroup, getPlayableGroups, type FoodGroup} from './groups';
import {getSolutionTiles} from './spelling';

const MAX_TILE_COUNT = 10;

/** The foods that meet `criteria` before the requirements of its modes apply. */
export function getFoodPool(foods: Food[], criteria: TargetCriteria): Food[] {
    const {categoryId, difficultyCap, canExceedCap, excludedFoodIds} = criteria;
    return foods.filter(
        food =>
            (categoryId === null || food.categoryId === categoryId) &&
            (canExceedCap || food.difficulty <= difficultyCap) &&
            !excludedFoodIds.includes(food.id),
    );
}

/** `groups` holds the playable groups of the pool. */
export function isModeTarget(food: Food, modeId: ModeId, groups: FoodGroup[], language: Language): boolean {
    switch (modeId) {
        case 'shadow':
            return food.isShadowTarget;
        case 'wordPuzzle':
            return getSolutionTiles(food.names[language]).length <= MAX_TILE_COUNT;
        case 'findSame':
            return groups.some(({id}) => id === food.group) && groups.some(({id}) => canContrastGroups(id, food.group));
        case 'findOddOne':
            return findContrastGroup(food, groups, language) !== undefined;
        default:
            return true;
    }
}

/** The foods that can be a target in at least one of the modes of `criteria`. */
export function getEligibleFoods(foods: Food[], criteria: TargetCriteria): Food[] {
    const pool = getFoodPool(foods, criteria);
    const groups = getPlayableGroups(pool);
    return pool.filter(food => criteria.modeIds.some(modeId => isModeTarget(food, modeId, groups, criteria.language)));
}
