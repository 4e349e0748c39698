import type {SessionHistory} from '../entities/SessionHistory';

/** Keeps the latest `maxSessionCount` sessions with their duel results and teams. */
export function trimHistory(history: SessionHistory, maxSessionCount: number): SessionHistory {
    // Under the limit nothing is removed, so a corrupt `sessions` record does not delete the other two.
    if (history.sessions.length <= maxSessionCount) {
        return history;
    }
    const sessions = history.sessions.slice(-maxSessionCount);
    const sessionIds = new Set(sessions.map(session => session.id));
    return {
        sessions,
        duelResults: history.duelResults.filter(result => sessionIds.has(result.sessionId)),
        masterTeams: history.masterTeams.filter(team => sessionIds.has(team.sessionId)),
    };
}
