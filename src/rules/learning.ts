import {DIFFICULTIES, type Food} from '../entities/Food';
import type {FoodStat} from '../entities/FoodStat';
import {getScorePercent} from './scoring';

export const LEARNED_MIN_CORRECT_COUNT = 3;
export const LEARNED_MIN_PERCENT = 70;
const MOST_MISSED_MAX_COUNT = 5;

/** `stat` is undefined for a food that was never a target. */
export function isFoodLearned(stat: FoodStat | undefined): boolean {
    return (
        stat !== undefined &&
        stat.correct >= LEARNED_MIN_CORRECT_COUNT &&
        getScorePercent(stat.correct, stat.seen) >= LEARNED_MIN_PERCENT
    );
}

export function getMissCount(stat: FoodStat): number {
    return stat.seen - stat.correct;
}

/** The rounded share of correct answers over all `stats`. */
export function getAccuracyPercent(stats: FoodStat[]): number {
    const correctCount = stats.reduce((sum, stat) => sum + stat.correct, 0);
    const answerCount = stats.reduce((sum, stat) => sum + stat.seen, 0);
    return Math.round(getScorePercent(correctCount, answerCount));
}

/** The missed foods that are not learned yet, by descending miss count and then by ascending correct count. */
export function getMostMissedStats(stats: FoodStat[]): FoodStat[] {
    return stats
        .filter(stat => getMissCount(stat) > 0 && !isFoodLearned(stat))
        .sort((first, second) => getMissCount(second) - getMissCount(first) || first.correct - second.correct)
        .slice(0, MOST_MISSED_MAX_COUNT);
}

/** Easiest first; foods of one difficulty keep their order. */
export function sortAlbumFoods(foods: Food[]): Food[] {
    return DIFFICULTIES.flatMap(difficulty => foods.filter(food => food.difficulty === difficulty));
}
