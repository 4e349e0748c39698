import type {FoodStat} from '../entities/FoodStat';
import {getScorePercent} from './scoring';

const LEARNED_MIN_CORRECT_COUNT = 3;
const LEARNED_MIN_PERCENT = 70;

/** `stat` is undefined for a food that was never a target. */
export function isFoodLearned(stat: FoodStat | undefined): boolean {
    return (
        stat !== undefined &&
        stat.correct >= LEARNED_MIN_CORRECT_COUNT &&
        getScorePercent(stat.correct, stat.seen) >= LEARNED_MIN_PERCENT
    );
}
