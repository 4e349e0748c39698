import {createSelector} from '@reduxjs/toolkit';
import type {LiveSession} from '../entities/LiveSession';
import type {SessionHistory} from '../entities/SessionHistory';
import {SCHEMA_VERSION, type StoredRecords} from '../entities/StoredRecords';
import type {RootState} from './createStore';

function selectPersistedSession({liveSession}: RootState): LiveSession | null {
    return liveSession?.isPersisted ? liveSession : null;
}

const selectSessions = createSelector(
    [(state: RootState) => state.history.sessions, (state: RootState) => selectPersistedSession(state)?.session],
    (sessions, liveRecord) => sessions.concat(liveRecord ?? []),
);

const selectDuelResults = createSelector(
    [(state: RootState) => state.history.duelResults, (state: RootState) => selectPersistedSession(state)?.duelResult],
    (duelResults, liveResult) => duelResults.concat(liveResult ?? []),
);

const selectMasterTeams = createSelector(
    [(state: RootState) => state.history.masterTeams, (state: RootState) => selectPersistedSession(state)?.teams],
    (masterTeams, liveTeams) => masterTeams.concat(liveTeams ?? []),
);

/** The earlier sessions followed by the live one. */
export function selectFullHistory(state: RootState): SessionHistory {
    return {
        sessions: selectSessions(state),
        duelResults: selectDuelResults(state),
        masterTeams: selectMasterTeams(state),
    };
}

/** A record keeps its identity until its inputs change. */
export function selectStoredRecords(state: RootState): StoredRecords {
    const {profile, levelProgress, modeBests, foodStats} = state;
    return {schemaVersion: SCHEMA_VERSION, profile, levelProgress, modeBests, foodStats, ...selectFullHistory(state)};
}
