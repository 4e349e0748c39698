import {createReducer} from '@reduxjs/toolkit';
import {LEVELS} from '../data/levels';
import {formatTimestamp} from '../entities/formatTimestamp';
import type {LevelProgress} from '../entities/LevelProgress';
import type {SessionResult} from '../entities/SessionResult';
import {isSameLevel, resolveLevelProgress} from '../rules/levels';
import {applySessionResult, resetProgress} from './actions';

const INITIAL_LEVEL_PROGRESS = resolveLevelProgress(LEVELS, []);

function mergeResult(record: LevelProgress, result: SessionResult, timeMs: number): LevelProgress {
    return {
        ...record,
        bestStars: Math.max(record.bestStars, result.starCount),
        clearedAt: record.clearedAt ?? (result.isLevelCleared ? formatTimestamp(timeMs) : null),
    };
}

export const levelProgressReducer = createReducer(INITIAL_LEVEL_PROGRESS, builder =>
    builder
        .addCase(applySessionResult, (records, {payload: {config, result, timeMs}}) => {
            if (config.kind !== 'level') {
                return records;
            }
            return resolveLevelProgress(
                LEVELS,
                records.map(record => (isSameLevel(record, config) ? mergeResult(record, result, timeMs) : record)),
            );
        })
        .addCase(resetProgress, () => INITIAL_LEVEL_PROGRESS),
);
