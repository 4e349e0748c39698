import {createSelector} from '@reduxjs/toolkit';
import {FOODS} from '../data/foods';
import type {FoodStat} from '../entities/FoodStat';
import type {LevelKey, Track} from '../entities/Level';
import type {LevelProgress} from '../entities/LevelProgress';
import type {ModeId} from '../entities/QuizMode';
import type {RootState} from './createStore';

const CATALOG_FOOD_IDS = new Set(FOODS.map(food => food.id));

export function selectModeBestStars(state: RootState, modeId: ModeId): number {
    return state.modeBests.find(best => best.modeId === modeId)?.bestStars ?? 0;
}

/** One record per level of `track`, in level order. */
export const selectTrackProgress = createSelector(
    [(state: RootState) => state.levelProgress, (_: RootState, track: Track) => track],
    (levelProgress, track): LevelProgress[] => levelProgress.filter(record => record.track === track),
);

/** Counts both tracks. */
export function selectClearedLevelCount(state: RootState): number {
    return state.levelProgress.filter(record => record.clearedAt !== null).length;
}

/** The first uncleared level of a track, or its last level when all are cleared. */
export const selectCurrentLevel = createSelector([selectTrackProgress], (records): LevelKey => {
    const {track, number} = records.find(record => record.clearedAt === null) ?? records[records.length - 1];
    return {track, number};
});

export function selectContinueLevel(state: RootState): LevelKey {
    return selectCurrentLevel(state, state.profile.lastPlayedTrack);
}

/** True when the latest session of this launch is the one that unlocked `level`. */
export function selectIsNewlyUnlocked(state: RootState, level: LevelKey): boolean {
    const clearedAt = selectTrackProgress(state, level.track).find(
        ({number}) => number === level.number - 1,
    )?.clearedAt;
    return Boolean(clearedAt) && clearedAt === state.liveSession?.session.endedAt;
}

/** One record per catalog food that was a target. Records of foods outside the catalog stay in storage only. */
export const selectFoodStats = createSelector([(state: RootState) => state.foodStats], (foodStats): FoodStat[] =>
    foodStats.filter(stat => CATALOG_FOOD_IDS.has(stat.foodId)),
);
