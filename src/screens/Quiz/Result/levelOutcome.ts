import {findNextLevel, getLevel} from '../../../data/levels';
import type {Level} from '../../../entities/Level';
import type {SessionConfig} from '../../../entities/SessionConfig';
import type {SessionResult} from '../../../entities/SessionResult';
import {getPassCount} from '../../../rules/passCount';

export type LevelOutcome =
    | {kind: 'failed'; passCount: number}
    | {kind: 'cleared'; level: Level; nextLevel: Level}
    | {kind: 'trackComplete'; level: Level};

/** Null in free play. */
export function getLevelOutcome(config: SessionConfig, result: SessionResult): LevelOutcome | null {
    if (config.kind !== 'level') {
        return null;
    }
    const level = getLevel(config);
    if (!result.isLevelCleared) {
        return {kind: 'failed', passCount: getPassCount(result.totalCount, level.passPercent)};
    }
    const nextLevel = findNextLevel(level);
    return nextLevel ? {kind: 'cleared', level, nextLevel} : {kind: 'trackComplete', level};
}
