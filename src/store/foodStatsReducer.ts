import {createReducer} from '@reduxjs/toolkit';
import type {FoodStat} from '../entities/FoodStat';
import {formatTimestamp} from '../entities/formatTimestamp';
import {addSoloAnswer, resetProgress} from './actions';

export const foodStatsReducer = createReducer<FoodStat[]>([], builder =>
    builder
        .addCase(addSoloAnswer, (foodStats, {payload: {foodId, isCorrect, timeMs}}) => {
            const correctIncrement = isCorrect ? 1 : 0;
            const lastSeen = formatTimestamp(timeMs);
            const stat = foodStats.find(candidate => candidate.foodId === foodId);
            if (stat) {
                stat.seen += 1;
                stat.correct += correctIncrement;
                stat.lastSeen = lastSeen;
            } else {
                foodStats.push({foodId, seen: 1, correct: correctIncrement, lastSeen});
            }
        })
        .addCase(resetProgress, () => []),
);
