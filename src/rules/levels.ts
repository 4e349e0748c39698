import type {LevelKey} from '../entities/Level';
import type {LevelProgress} from '../entities/LevelProgress';

export function isSameLevel(first: LevelKey, second: LevelKey): boolean {
    return first.track === second.track && first.number === second.number;
}

/** Returns one record per level. The first level of a track and each level after a cleared one are unlocked. */
export function resolveLevelProgress(levels: LevelKey[], records: LevelProgress[]): LevelProgress[] {
    const clearedLevels = levels.filter(level =>
        records.some(record => isSameLevel(record, level) && record.clearedAt !== null),
    );
    return levels.map(({track, number}) => {
        const record = records.find(candidate => isSameLevel(candidate, {track, number}));
        const isReached = clearedLevels.some(level => level.track === track && level.number >= number - 1);
        return {
            track,
            number,
            unlocked: number === 1 || isReached || (record?.unlocked ?? false),
            bestStars: record?.bestStars ?? 0,
            clearedAt: record?.clearedAt ?? null,
        };
    });
}
