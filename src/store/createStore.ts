import {
    combineReducers,
    configureStore,
    type Store,
    type ThunkAction,
    type ThunkDispatch,
    type UnknownAction,
} from '@reduxjs/toolkit';
import type {Services} from '../services/Services';
import {foodStatsReducer} from './foodStatsReducer';
import {historyReducer} from './historyReducer';
import {levelProgressReducer} from './levelProgressReducer';
import {liveSessionSlice} from './liveSessionSlice';
import {modeBestsReducer} from './modeBestsReducer';
import {profileSlice} from './profileSlice';
import {protectedKeysReducer} from './protectedKeysReducer';

const rootReducer = combineReducers({
    profile: profileSlice.reducer,
    levelProgress: levelProgressReducer,
    modeBests: modeBestsReducer,
    foodStats: foodStatsReducer,
    history: historyReducer,
    liveSession: liveSessionSlice.reducer,
    protectedKeys: protectedKeysReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};

export function createStore(services: Services, preloadedState: RootState): AppStore {
    return configureStore({
        reducer: rootReducer,
        preloadedState,
        // Both checks traverse the whole state on every action, which delays tap feedback in debug builds.
        middleware: getDefaultMiddleware =>
            getDefaultMiddleware({thunk: {extraArgument: services}, immutableCheck: false, serializableCheck: false}),
    });
}
