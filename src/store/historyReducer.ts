import {createReducer} from '@reduxjs/toolkit';
import type {SessionHistory} from '../entities/SessionHistory';
import {trimHistory} from '../rules/sessionHistory';
import {openSession, resetProgress} from './actions';

/** Includes the live session. */
const MAX_STORED_SESSION_COUNT = 20;

const EMPTY_HISTORY: SessionHistory = {sessions: [], duelResults: [], masterTeams: []};

/** Holds the sessions before the live one. */
export const historyReducer = createReducer(EMPTY_HISTORY, builder =>
    builder
        .addCase(openSession, (_, {payload}) => trimHistory(payload.history, MAX_STORED_SESSION_COUNT - 1))
        .addCase(resetProgress, () => EMPTY_HISTORY),
);
