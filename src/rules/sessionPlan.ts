import type {CategoryId} from '../entities/Category';
import type {Level} from '../entities/Level';
import type {Profile} from '../entities/Profile';
import type {QuizMode} from '../entities/QuizMode';
import type {ModeSessionConfig} from '../entities/SessionConfig';
import type {SessionPlan, TargetCriteria} from '../entities/SessionPlan';
import {isBeginner} from './difficulty';
import {isSoloMode} from './modes';

export const DUEL_QUESTION_COUNT = 10;

/** The profile fields that determine which foods are eligible. */
export type CriteriaProfile = Pick<Profile, 'targetLanguage' | 'finishedSessionCount' | 'freePlayDifficultyMax'>;

export function getModeCriteria(
    mode: QuizMode,
    categoryId: CategoryId | null,
    profile: CriteriaProfile,
): TargetCriteria {
    return {
        modeIds: [mode.id],
        categoryId,
        language: profile.targetLanguage,
        difficultyCap: isBeginner(profile) ? 1 : profile.freePlayDifficultyMax,
        canExceedCap: !isSoloMode(mode) && !isBeginner(profile),
        excludedFoodIds: [],
    };
}

export function planModeSession(mode: QuizMode, config: ModeSessionConfig, profile: Profile): SessionPlan {
    return {
        ...getModeCriteria(mode, config.categoryId, profile),
        questionCount: mode.kind === 'multiplayer' ? DUEL_QUESTION_COUNT : config.questionCount,
    };
}

export function planLevelSession(level: Level, profile: Profile): SessionPlan {
    return {
        modeIds: level.modeIds,
        categoryId: null,
        language: profile.targetLanguage,
        difficultyCap: isBeginner(profile) ? 1 : level.difficultyMax,
        canExceedCap: false,
        excludedFoodIds: [],
        questionCount: level.questionCount,
    };
}

/** Plans Quiz Master's Keep Playing. A cap of 1 orders the remaining foods easiest first. */
export function planContinuation(plan: SessionPlan, shownFoodIds: string[]): SessionPlan {
    return {...plan, difficultyCap: 1, excludedFoodIds: shownFoodIds};
}
