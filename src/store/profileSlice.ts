import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {getMode} from '../data/modes';
import {formatTimestamp} from '../entities/formatTimestamp';
import {
    createProfileSchema,
    INITIAL_PROFILE_PROGRESS,
    MAX_VOICE_RATE,
    MIN_VOICE_RATE,
    type Profile,
    type Settings,
} from '../entities/Profile';
import {appendOutcome, getAdjustedDifficulty} from '../rules/difficulty';
import {isSoloMode} from '../rules/modes';
import {HINT_COST} from '../rules/scoring';
import {addSoloAnswer, applyHint, applySessionResult, openSession, resetProgress} from './actions';

function adjustDifficulty(profile: Profile): void {
    const difficulty = getAdjustedDifficulty(profile);
    if (difficulty !== profile.freePlayDifficultyMax) {
        profile.freePlayDifficultyMax = difficulty;
        profile.recentAnswerOutcomes = [];
    }
}

export const profileSlice = createSlice({
    name: 'profile',
    // Redux requires an initial state; loadStore always preloads the real profile.
    initialState: v.parse(createProfileSchema('en', formatTimestamp(0)), {}),
    reducers: {
        changeSettings(profile, {payload}: PayloadAction<Partial<Settings>>) {
            Object.assign(profile, payload);
            profile.voiceRate = Math.min(Math.max(profile.voiceRate, MIN_VOICE_RATE), MAX_VOICE_RATE);
        },
    },
    extraReducers: builder =>
        builder
            .addCase(openSession, (profile, {payload}) => {
                const {config} = payload.liveSession;
                if (config.kind === 'level') {
                    profile.lastPlayedTrack = config.track;
                }
            })
            .addCase(addSoloAnswer, (profile, {payload}) => {
                if (payload.isRated) {
                    profile.recentAnswerOutcomes = appendOutcome(profile.recentAnswerOutcomes, payload.isCorrect);
                }
            })
            .addCase(applyHint, profile => {
                profile.coins -= HINT_COST;
            })
            .addCase(applySessionResult, (profile, {payload: {config, result, isCounted}}) => {
                profile.coins += result.coinsEarned;
                profile.finishedSessionCount += isCounted ? 1 : 0;
                if (config.kind === 'mode' && isSoloMode(getMode(config.modeId))) {
                    adjustDifficulty(profile);
                }
            })
            .addCase(resetProgress, profile => ({...profile, ...INITIAL_PROFILE_PROGRESS})),
});

export const {changeSettings} = profileSlice.actions;
