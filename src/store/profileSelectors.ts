import type {Language} from '../entities/Language';
import type {Profile} from '../entities/Profile';
import type {RootState} from './createStore';

export function selectProfile(state: RootState): Profile {
    return state.profile;
}

export function selectCoins(state: RootState): number {
    return state.profile.coins;
}

export function selectTargetLanguage(state: RootState): Language {
    return state.profile.targetLanguage;
}

export function selectUiLanguage(state: RootState): Language {
    return state.profile.uiLanguage;
}
