import {createSelector} from '@reduxjs/toolkit';
import {FOODS} from '../data/foods';
import {getLevel} from '../data/levels';
import {getMode} from '../data/modes';
import type {CategoryId} from '../entities/Category';
import type {ModeId} from '../entities/QuizMode';
import type {SessionConfig} from '../entities/SessionConfig';
import type {SessionPlan} from '../entities/SessionPlan';
import {getEligibleFoods} from '../rules/eligibility';
import {getModeCriteria, planLevelSession, planModeSession, type CriteriaProfile} from '../rules/sessionPlan';
import type {RootState} from './createStore';
import {selectTargetLanguage} from './profileSelectors';

type ModeAvailability = {isPlayable: boolean; eligibleCount: number};

// Setup stays mounted during play, and an answer changes the profile but none of these fields.
const selectCriteriaProfile = createSelector(
    [
        selectTargetLanguage,
        (state: RootState) => state.profile.finishedSessionCount,
        (state: RootState) => state.profile.freePlayDifficultyMax,
    ],
    (targetLanguage, finishedSessionCount, freePlayDifficultyMax): CriteriaProfile => ({
        targetLanguage,
        finishedSessionCount,
        freePlayDifficultyMax,
    }),
);

export const selectModeAvailability = createSelector(
    [
        selectCriteriaProfile,
        (_state: RootState, modeId: ModeId) => modeId,
        (_state: RootState, _modeId: ModeId, categoryId: CategoryId | null) => categoryId,
    ],
    (profile, modeId, categoryId): ModeAvailability => {
        const mode = getMode(modeId);
        const eligibleCount = getEligibleFoods(FOODS, getModeCriteria(mode, categoryId, profile)).length;
        return {isPlayable: eligibleCount >= mode.minItems, eligibleCount};
    },
);

export function selectSessionPlan({profile}: RootState, config: SessionConfig): SessionPlan {
    return config.kind === 'level'
        ? planLevelSession(getLevel(config), profile)
        : planModeSession(getMode(config.modeId), config, profile);
}
