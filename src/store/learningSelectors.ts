import {createSelector} from '@reduxjs/toolkit';
import {getCategoryFoods} from '../data/foods';
import type {CategoryId} from '../entities/Category';
import {isFoodLearned} from '../rules/learning';
import type {RootState} from './createStore';
import {selectClearedLevelCount, selectFoodStats} from './progressSelectors';

export type CategoryProgress = {learnedCount: number; foodCount: number};

export const selectLearnedFoodIds = createSelector(
    [selectFoodStats],
    (foodStats): Set<string> => new Set(foodStats.filter(isFoodLearned).map(stat => stat.foodId)),
);

export const selectCategoryProgress = createSelector(
    [selectLearnedFoodIds, (_state: RootState, categoryId: CategoryId) => categoryId],
    (learnedFoodIds, categoryId): CategoryProgress => {
        const foods = getCategoryFoods(categoryId);
        return {learnedCount: foods.filter(food => learnedFoodIds.has(food.id)).length, foodCount: foods.length};
    },
);

export function selectHasProgress(state: RootState): boolean {
    return selectFoodStats(state).length > 0 || selectClearedLevelCount(state) > 0;
}
