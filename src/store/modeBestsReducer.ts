import {createReducer} from '@reduxjs/toolkit';
import type {ModeBest} from '../entities/ModeBest';
import {applySessionResult, resetProgress} from './actions';

export const modeBestsReducer = createReducer<ModeBest[]>([], builder =>
    builder
        .addCase(applySessionResult, (modeBests, {payload: {config, result}}) => {
            if (config.kind !== 'mode') {
                return;
            }
            const {starCount, correctCount} = result;
            const best = modeBests.find(({modeId}) => modeId === config.modeId);
            if (best) {
                best.bestStars = Math.max(best.bestStars, starCount);
                best.bestCorrect = Math.max(best.bestCorrect, correctCount);
                best.plays += 1;
            } else {
                modeBests.push({modeId: config.modeId, bestStars: starCount, bestCorrect: correctCount, plays: 1});
            }
        })
        .addCase(resetProgress, () => []),
);
