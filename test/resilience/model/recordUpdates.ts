import type {LevelKey} from '../../../src/entities/Level';
import type {ModeId} from '../../../src/entities/QuizMode';
import type {ExpectedRecords, ExpectedSession} from './ExpectedRecords';

const MAX_SESSION_COUNT = 20;

export function addSession(records: ExpectedRecords, session: ExpectedSession) {
    records.sessions.push(session);
    if (records.sessions.length > MAX_SESSION_COUNT) {
        records.sessions.shift();
        const sessionIds = records.sessions.map(({id}) => id);
        records.duelResults = records.duelResults.filter(result => sessionIds.includes(result.sessionId));
        records.masterTeams = records.masterTeams.filter(team => sessionIds.includes(team.sessionId));
    }
}

export function abandonUnfinishedSessions({sessions}: ExpectedRecords) {
    for (const session of sessions) {
        if (session.status !== 'finished') {
            session.status = 'abandoned';
        }
    }
}

export function addFoodAnswer({foodStats}: ExpectedRecords, foodId: string, isCorrect: boolean) {
    let stat = foodStats.find(candidate => candidate.foodId === foodId);
    if (!stat) {
        stat = {foodId, seen: 0, correct: 0};
        foodStats.push(stat);
    }
    stat.seen += 1;
    stat.correct += isCorrect ? 1 : 0;
}

export function addModeResult({modeBests}: ExpectedRecords, modeId: ModeId, starCount: number, correctCount: number) {
    let best = modeBests.find(candidate => candidate.modeId === modeId);
    if (!best) {
        best = {modeId, bestStars: 0, bestCorrect: 0, plays: 0};
        modeBests.push(best);
    }
    best.bestStars = Math.max(best.bestStars, starCount);
    best.bestCorrect = Math.max(best.bestCorrect, correctCount);
    best.plays += 1;
}

export function addLevelResult({levelProgress}: ExpectedRecords, {track, number}: LevelKey, starCount: number) {
    const trackLevels = levelProgress.filter(record => record.track === track);
    const level = trackLevels[number - 1];
    level.bestStars = Math.max(level.bestStars, starCount);
    // Two stars and a clear both need 70%.
    if (starCount >= 2) {
        level.clearedAt ??= new Date().toISOString();
        for (const reachedLevel of trackLevels.slice(0, number + 1)) {
            reachedLevel.unlocked = true;
        }
    }
}
