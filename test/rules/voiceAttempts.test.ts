import {getFood} from '../../src/data/foods';
import {INITIAL_VOICE_STATE, reduceVoiceState, type VoiceAction} from '../../src/rules/voiceAttempts';

function createResultAction(...transcripts: string[]): VoiceAction {
    return {type: 'judgeTranscripts', transcripts, food: getFood('apple'), language: 'en'};
}

function createErrorAction(error): VoiceAction {
    return {type: 'reportError', error};
}

/** Starts one attempt for each of `endActions`. */
function runAttempts(...endActions: VoiceAction[]) {
    const actions = endActions.flatMap((action): VoiceAction[] => [{type: 'startAttempt'}, action]);
    return actions.reduce(reduceVoiceState, INITIAL_VOICE_STATE);
}

it('accepts the name in any alternative, and keeps that alternative', () => {
    const state = runAttempts(createResultAction('a pool', 'an apple'));

    expect(state).toEqual({status: 'correct', failedAttemptCount: 0, transcript: 'an apple'});
});

it('keeps the best alternative of a failed attempt', () => {
    const state = runAttempts(createResultAction('pineapple', 'pine'));

    expect(state).toEqual({status: 'missed', failedAttemptCount: 1, transcript: 'pineapple'});
});

it('accepts the name on the second attempt', () => {
    expect(runAttempts(createResultAction('pear'), createResultAction('apple')).status).toBe('correct');
});

it('reveals the answer after two failed attempts', () => {
    const state = runAttempts(createResultAction('pear'), createErrorAction('noMatch'));

    expect(state).toEqual({status: 'revealed', failedAttemptCount: 2, transcript: null});
});

it('ignores a third attempt', () => {
    const state = runAttempts(createResultAction('pear'), createResultAction('plum'), createResultAction('apple'));

    expect(state.status).toBe('revealed');
});

it.each([
    ['cancelled', 'ready', 0],
    ['permissionDenied', 'permissionDenied', 0],
    ['unsupportedLanguage', 'unsupportedLanguage', 0],
    ['noMatch', 'missed', 1],
    ['network', 'network', 1],
])('the error %s leads to the status %s with %i failed attempts', (error, status, failedAttemptCount) => {
    expect(runAttempts(createErrorAction(error))).toEqual({status, failedAttemptCount, transcript: null});
});

it.each([
    ['first', [createErrorAction('network')], 'ready'],
    ['last', [createErrorAction('noMatch'), createErrorAction('network')], 'revealed'],
])('dismisses a network error of the %s attempt', (_, endActions, expectedStatus) => {
    const state = reduceVoiceState(runAttempts(...endActions), {type: 'dismissError'});

    expect(state.status).toBe(expectedStatus);
});

it('ignores a result outside an attempt', () => {
    expect(reduceVoiceState(INITIAL_VOICE_STATE, createResultAction('apple'))).toBe(INITIAL_VOICE_STATE);
});

it.each(['requestingPermission', 'permissionDenied', 'correct'] as const)('starts no attempt when %s', status => {
    const state = reduceVoiceState({...INITIAL_VOICE_STATE, status}, {type: 'startAttempt'});

    expect(state.status).toBe(status);
});
