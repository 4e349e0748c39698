import type {LevelProgress} from '../../src/entities/LevelProgress';
import type {ModeBest} from '../../src/entities/ModeBest';
import storedRecords from '../fixtures/storedRecordsV1.json';
import type {ExpectedRecords} from './model/ExpectedRecords';

/** A returning player's records. The session history is full, so that each new session trims it. */
export function createInitialRecords(coins: number): ExpectedRecords {
    const sessionIds = Array.from({length: 20}, (_, sessionIndex) => `initial-${sessionIndex}`);
    return {
        schemaVersion: 1,
        profile: {coins, finishedSessionCount: 20, targetLanguage: 'ja'},
        levelProgress: storedRecords.levelProgress as LevelProgress[],
        modeBests: storedRecords.modeBests as ModeBest[],
        foodStats: storedRecords.foodStats.map(({foodId, seen, correct}) => ({foodId, seen, correct})),
        sessions: sessionIds.map(id => ({...storedRecords.sessions[0], id, status: 'finished'})),
        duelResults: sessionIds.map(sessionId => ({...storedRecords.duelResults[0], sessionId})),
        masterTeams: sessionIds.map(sessionId => ({...storedRecords.masterTeams[0], sessionId})),
    };
}
