import type {LiveSession} from '../entities/LiveSession';
import type {Question} from '../entities/Question';
import type {Session} from '../entities/Session';
import {getTargetIds} from './questions';

export function isSessionUnfinished({status}: Session): boolean {
    return status === 'active' || status === 'paused';
}

export function getCurrentQuestion({questions, questionIndex}: LiveSession): Question {
    return questions[questionIndex];
}

export function isLastQuestion({questions, questionIndex}: LiveSession): boolean {
    return questionIndex === questions.length - 1;
}

export function getUnansweredTargetIds(liveSession: LiveSession): string[] {
    const answeredIds = liveSession.session.answers.map(answer => answer.foodId);
    return getTargetIds(getCurrentQuestion(liveSession)).filter(id => !answeredIds.includes(id));
}

/** The targets up to the current question, and those of the sessions that this one continues. */
export function getShownTargetIds({excludedFoodIds, questions, questionIndex}: LiveSession): string[] {
    return [...excludedFoodIds, ...questions.slice(0, questionIndex + 1).flatMap(getTargetIds)];
}

/** Counts the answered targets. Quiz Master records no answers, so there it counts the revealed and skipped ones. */
export function getCompletedTargetCount(live: LiveSession): number {
    const openTargetCount = live.phase === 'feedback' ? 0 : getUnansweredTargetIds(live).length;
    return getShownTargetIds(live).length - live.excludedFoodIds.length - openTargetCount;
}
