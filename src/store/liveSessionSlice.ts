import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {getMode} from '../data/modes';
import type {DuelSide} from '../entities/DuelResult';
import {formatTimestamp} from '../entities/formatTimestamp';
import type {LiveSession} from '../entities/LiveSession';
import {getDuelWinner} from '../rules/scoring';
import {getCurrentQuestion, getUnansweredTargetIds, isSessionUnfinished} from '../rules/sessionState';
import {addSoloAnswer, applyHint, applySessionResult, openSession, resetProgress, type AnswerPayload} from './actions';

type TimedAction = PayloadAction<{timeMs: number}>;

function appendAnswer(live: LiveSession, {foodId, isCorrect, timeMs}: AnswerPayload): void {
    // The system clock can be set back during a question.
    const ms = Math.max(0, timeMs - live.answerStartTimeMs);
    live.session.answers.push({foodId, correct: isCorrect, ms});
    live.answerStartTimeMs = timeMs;
    if (getUnansweredTargetIds(live).length === 0) {
        live.phase = 'feedback';
    }
}

/** Screens dispatch the thunks, which add the time and check the conditions that concern several slices. */
export const liveSessionSlice = createSlice({
    name: 'liveSession',
    initialState: null as LiveSession | null,
    reducers: {
        showNextQuestion(live, {payload}: TimedAction) {
            if (live?.session.status === 'active') {
                live.questionIndex += 1;
                live.phase = 'answering';
                live.removedOptionIds = [];
                live.answerStartTimeMs = payload.timeMs;
            }
        },
        markSessionPaused(live, {payload}: TimedAction) {
            if (live?.session.status === 'active') {
                live.session.status = 'paused';
                live.pauseStartTimeMs = payload.timeMs;
            }
        },
        markSessionResumed(live, {payload}: TimedAction) {
            if (live?.session.status === 'paused') {
                live.session.status = 'active';
                live.answerStartTimeMs += payload.timeMs - live.pauseStartTimeMs;
            }
        },
        markSessionAbandoned(live, {payload}: TimedAction) {
            if (live && isSessionUnfinished(live.session)) {
                live.session.status = 'abandoned';
                live.session.endedAt = formatTimestamp(payload.timeMs);
            }
        },
        addDuelAnswer(live, {payload}: PayloadAction<AnswerPayload & {side: DuelSide}>) {
            if (live) {
                live.duelScores[payload.side] += 1;
                appendAnswer(live, payload);
            }
        },
        markAnswerRevealed(live) {
            if (live?.session.status === 'active' && getCurrentQuestion(live).kind === 'host') {
                live.phase = 'feedback';
            }
        },
        addTeamPoints(live, {payload}: PayloadAction<{teamIndex: number; scoreDelta: number}>) {
            if (live?.session.status === 'active') {
                const team = live.teams[payload.teamIndex];
                team.score = Math.max(0, team.score + payload.scoreDelta);
            }
        },
    },
    extraReducers: builder =>
        builder
            .addCase(openSession, (_, {payload}) => payload.liveSession)
            .addCase(addSoloAnswer, (live, {payload}) => {
                if (live) {
                    appendAnswer(live, payload);
                }
            })
            .addCase(applyHint, (live, {payload}) => {
                live?.removedOptionIds.push(payload.removedOptionId);
            })
            .addCase(applySessionResult, (live, {payload}) => {
                if (!live) {
                    return;
                }
                const {session, duelScores} = live;
                session.status = 'finished';
                session.endedAt = formatTimestamp(payload.timeMs);
                session.coinsEarned = payload.result.coinsEarned;
                if (getMode(session.modeId).kind === 'multiplayer') {
                    live.duelResult = {
                        sessionId: session.id,
                        scoreLeft: duelScores.left,
                        scoreRight: duelScores.right,
                        winner: getDuelWinner(duelScores),
                    };
                }
            })
            .addCase(resetProgress, live => {
                if (!live) {
                    return;
                }
                live.isPersisted = false;
                if (isSessionUnfinished(live.session)) {
                    live.session.status = 'abandoned';
                }
            }),
});

export const {
    showNextQuestion,
    markSessionPaused,
    markSessionResumed,
    markSessionAbandoned,
    addDuelAnswer,
    markAnswerRevealed,
    addTeamPoints,
} = liveSessionSlice.actions;
