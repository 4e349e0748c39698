import type {Difficulty} from '../entities/Food';
import type {Profile} from '../entities/Profile';
import type {ModeId} from '../entities/QuizMode';
import type {SessionConfig} from '../entities/SessionConfig';
import {getScorePercent} from './scoring';

const BEGINNER_SESSION_COUNT = 3;
const WINDOW_SIZE = 20;
const RAISE_MIN_PERCENT = 70;
const KEEP_MIN_PERCENT = 50;

const RAISED_DIFFICULTY: Record<Difficulty, Difficulty> = {1: 2, 2: 3, 3: 3};
const LOWERED_DIFFICULTY: Record<Difficulty, Difficulty> = {1: 1, 2: 1, 3: 2};

// These modes can be solved without knowing the food.
const UNRATED_MODE_IDS: ModeId[] = ['jigsaw', 'cardMatching'];

export function isBeginner(profile: Pick<Profile, 'finishedSessionCount'>): boolean {
    return profile.finishedSessionCount < BEGINNER_SESSION_COUNT;
}

/** True when the answers of a solo session with this `config` enter the difficulty window. */
export function isRatedSession(config: SessionConfig): boolean {
    return config.kind === 'mode' && !UNRATED_MODE_IDS.includes(config.modeId);
}

export function appendOutcome(outcomes: boolean[], isCorrect: boolean): boolean[] {
    return [...outcomes, isCorrect].slice(-WINDOW_SIZE);
}

/** `profile.finishedSessionCount` includes the session that has just finished. */
export function getAdjustedDifficulty(profile: Profile): Difficulty {
    const {freePlayDifficultyMax: difficulty, recentAnswerOutcomes: outcomes} = profile;
    if (isBeginner(profile) || outcomes.length < WINDOW_SIZE) {
        return difficulty;
    }
    const scorePercent = getScorePercent(outcomes.filter(isCorrect => isCorrect).length, outcomes.length);
    if (scorePercent >= RAISE_MIN_PERCENT) {
        return RAISED_DIFFICULTY[difficulty];
    }
    return scorePercent >= KEEP_MIN_PERCENT ? difficulty : LOWERED_DIFFICULTY[difficulty];
}
