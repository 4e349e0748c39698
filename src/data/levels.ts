import type {Level, LevelKey} from '../entities/Level';
import {isSameLevel} from '../rules/levels';

const PASS_PERCENT = 70;

const LEVEL_ROWS: Omit<Level, 'passPercent'>[] = [
    {track: 'image', number: 1, difficultyMax: 1, questionCount: 10, modeIds: ['findPhoto']},
    {track: 'image', number: 2, difficultyMax: 1, questionCount: 10, modeIds: ['whatIsThis']},
    {track: 'image', number: 3, difficultyMax: 1, questionCount: 10, modeIds: ['whatIsThis', 'findPhoto', 'shadow']},
    {track: 'image', number: 4, difficultyMax: 2, questionCount: 10, modeIds: ['whatIsThis', 'findPhoto']},
    {track: 'image', number: 5, difficultyMax: 2, questionCount: 10, modeIds: ['closeUp', 'shadow']},
    {track: 'image', number: 6, difficultyMax: 2, questionCount: 10, modeIds: ['findSame', 'findOddOne', 'whatIsThis']},
    {track: 'image', number: 7, difficultyMax: 3, questionCount: 10, modeIds: ['whatIsThis', 'findPhoto', 'closeUp']},
    {
        track: 'image',
        number: 8,
        difficultyMax: 3,
        questionCount: 15,
        modeIds: ['whatIsThis', 'findPhoto', 'findSame', 'findOddOne', 'closeUp', 'shadow'],
    },
    {track: 'voice', number: 1, difficultyMax: 1, questionCount: 5, modeIds: ['sayOutLoud']},
    {track: 'voice', number: 2, difficultyMax: 1, questionCount: 8, modeIds: ['sayOutLoud']},
    {track: 'voice', number: 3, difficultyMax: 1, questionCount: 10, modeIds: ['sayOutLoud']},
    {track: 'voice', number: 4, difficultyMax: 2, questionCount: 8, modeIds: ['sayOutLoud']},
    {track: 'voice', number: 5, difficultyMax: 2, questionCount: 10, modeIds: ['sayOutLoud']},
    {track: 'voice', number: 6, difficultyMax: 2, questionCount: 12, modeIds: ['sayOutLoud']},
    {track: 'voice', number: 7, difficultyMax: 3, questionCount: 12, modeIds: ['sayOutLoud']},
    {track: 'voice', number: 8, difficultyMax: 3, questionCount: 15, modeIds: ['sayOutLoud']},
];

export const LEVELS: Level[] = LEVEL_ROWS.map(row => ({...row, passPercent: PASS_PERCENT}));

export function getLevel(key: LevelKey): Level {
    const level = LEVELS.find(candidate => isSameLevel(candidate, key));
    if (!level) {
        throw new Error(`Unknown level: track ${key.track}, number ${key.number}`);
    }
    return level;
}

/** Returns undefined for the last level of a track. */
export function findNextLevel({track, number}: LevelKey): Level | undefined {
    return LEVELS.find(level => isSameLevel(level, {track, number: number + 1}));
}
