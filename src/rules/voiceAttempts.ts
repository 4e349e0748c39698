import type {Food} from '../entities/Food';
import type {Language} from '../entities/Language';
import {matchesFoodName} from './transcript';

export const MAX_ATTEMPT_COUNT = 2;

/** A recognition error whose explanation replaces the question. */
export type BlockingError = 'permissionDenied' | 'unsupportedLanguage' | 'network';

/** 'missed' follows a failed attempt that was not the last. 'correct' and 'revealed' are final. */
export type AttemptStatus = 'ready' | 'requestingPermission' | 'listening' | 'missed' | 'correct' | 'revealed';

export type VoiceStatus = AttemptStatus | BlockingError;

export type VoiceState = {
    status: VoiceStatus;
    failedAttemptCount: number;
    /** The matching or else the best transcript of the latest attempt; null when it had none. */
    transcript: string | null;
};

export type VoiceAction =
    | {type: 'requestPermission'}
    | {type: 'resolvePermission'; isGranted: boolean}
    | {type: 'startAttempt'}
    | {type: 'judgeTranscripts'; transcripts: string[]; food: Food; language: Language}
    | {type: 'reportError'; error: BlockingError | 'noMatch' | 'cancelled'}
    | {type: 'dismissError'};

export const INITIAL_VOICE_STATE: VoiceState = {status: 'ready', failedAttemptCount: 0, transcript: null};

export function isBlockingError(status: VoiceStatus): status is BlockingError {
    return status === 'permissionDenied' || status === 'unsupportedLanguage' || status === 'network';
}

export function canStartAttempt(status: VoiceStatus): boolean {
    return status === 'ready' || status === 'missed';
}

export function hasAttemptsLeft({failedAttemptCount}: VoiceState): boolean {
    return failedAttemptCount < MAX_ATTEMPT_COUNT;
}

function failAttempt(state: VoiceState, transcript: string | null): VoiceState {
    const nextState = {...state, failedAttemptCount: state.failedAttemptCount + 1, transcript};
    return {...nextState, status: hasAttemptsLeft(nextState) ? 'missed' : 'revealed'};
}

function reduceListeningState(state: VoiceState, action: VoiceAction): VoiceState {
    if (action.type === 'judgeTranscripts') {
        const {transcripts, food, language} = action;
        const transcript = transcripts.find(candidate => matchesFoodName(candidate, food, language));
        return transcript ? {...state, status: 'correct', transcript} : failAttempt(state, transcripts[0]);
    }
    if (action.type !== 'reportError') {
        return state;
    }
    switch (action.error) {
        case 'cancelled':
            return {...state, status: 'ready'};
        case 'noMatch':
            return failAttempt(state, null);
        case 'network':
            return {...failAttempt(state, null), status: 'network'};
        case 'permissionDenied':
        case 'unsupportedLanguage':
            return {...state, status: action.error};
    }
}

/** The attempts at one voice question. An action that is invalid in the current status is ignored. */
export function reduceVoiceState(state: VoiceState, action: VoiceAction): VoiceState {
    const {status} = state;
    if (status === 'listening') {
        return reduceListeningState(state, action);
    }
    if (action.type === 'startAttempt' && canStartAttempt(status)) {
        return {...state, status: 'listening', transcript: null};
    }
    if (action.type === 'requestPermission' && status === 'ready') {
        return {...state, status: 'requestingPermission'};
    }
    if (action.type === 'resolvePermission' && (status === 'requestingPermission' || status === 'permissionDenied')) {
        return {...state, status: action.isGranted ? 'ready' : 'permissionDenied'};
    }
    if (action.type === 'dismissError' && (status === 'network' || status === 'unsupportedLanguage')) {
        return {...state, status: hasAttemptsLeft(state) ? 'ready' : 'revealed'};
    }
    return state;
}
