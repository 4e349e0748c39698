import type {DuelResult} from '../../../src/entities/DuelResult';
import type {FoodStat} from '../../../src/entities/FoodStat';
import {TRACKS} from '../../../src/entities/Level';
import type {LevelProgress} from '../../../src/entities/LevelProgress';
import type {MasterTeam} from '../../../src/entities/MasterTeam';
import type {ModeBest} from '../../../src/entities/ModeBest';
import type {Profile} from '../../../src/entities/Profile';
import type {Session} from '../../../src/entities/Session';

export type ExpectedSession = Pick<Session, 'id' | 'status' | 'coinsEarned'> & {
    answers: {foodId: string; correct: boolean}[];
};

/** The fields of the stored records that the model predicts. */
export type ExpectedRecords = {
    schemaVersion: number;
    profile: Pick<Profile, 'coins' | 'finishedSessionCount' | 'targetLanguage'>;
    levelProgress: LevelProgress[];
    modeBests: ModeBest[];
    foodStats: Omit<FoodStat, 'lastSeen'>[];
    sessions: ExpectedSession[];
    duelResults: Omit<DuelResult, 'winner'>[];
    masterTeams: MasterTeam[];
};

export function createFirstRunRecords(): ExpectedRecords {
    return {
        schemaVersion: 1,
        profile: {coins: 10, finishedSessionCount: 0, targetLanguage: 'en'},
        levelProgress: TRACKS.flatMap(track =>
            [1, 2, 3, 4, 5, 6, 7, 8].map(number => ({
                track,
                number,
                unlocked: number === 1,
                bestStars: 0,
                clearedAt: null,
            })),
        ),
        modeBests: [],
        foodStats: [],
        sessions: [],
        duelResults: [],
        masterTeams: [],
    };
}
