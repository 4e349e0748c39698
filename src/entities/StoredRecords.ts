import type {FoodStat} from './FoodStat';
import type {LevelProgress} from './LevelProgress';
import type {ModeBest} from './ModeBest';
import type {Profile} from './Profile';
import type {SessionHistory} from './SessionHistory';

export const SCHEMA_VERSION = 1;

/** Each property is one JSON value in storage, under the property's name. */
export type StoredRecords = SessionHistory & {
    schemaVersion: number;
    profile: Profile;
    levelProgress: LevelProgress[];
    modeBests: ModeBest[];
    foodStats: FoodStat[];
};

export type RecordKey = keyof StoredRecords;

export const RECORD_KEYS: RecordKey[] = [
    'schemaVersion',
    'profile',
    'levelProgress',
    'modeBests',
    'foodStats',
    'sessions',
    'duelResults',
    'masterTeams',
];
