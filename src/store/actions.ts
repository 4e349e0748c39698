import {createAction} from '@reduxjs/toolkit';
import type {LiveSession} from '../entities/LiveSession';
import type {SessionConfig} from '../entities/SessionConfig';
import type {SessionHistory} from '../entities/SessionHistory';
import type {SessionResult} from '../entities/SessionResult';

// Each action here changes several slices at once, and so causes one storage write.

export type AnswerPayload = {foodId: string; isCorrect: boolean; timeMs: number};

export const resetProgress = createAction('progress/reset');

/** `history` holds every earlier session, including the live session that this one replaces. */
export const openSession = createAction<{liveSession: LiveSession; history: SessionHistory}>('session/open');

/** `isRated` is true when the answer enters the difficulty window. */
export const addSoloAnswer = createAction<AnswerPayload & {isRated: boolean}>('session/addSoloAnswer');

export const applyHint = createAction<{removedOptionId: string}>('session/applyHint');

/** `isCounted` is true when the session adds to `finishedSessionCount`. */
export const applySessionResult = createAction<{
    config: SessionConfig;
    result: SessionResult;
    isCounted: boolean;
    timeMs: number;
}>('session/applyResult');
