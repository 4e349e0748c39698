import type {Track} from '../../src/entities/Level';
import type {ModeId} from '../../src/entities/QuizMode';
import type {ModeSessionConfig, SessionConfig} from '../../src/entities/SessionConfig';
import {getTargetIds} from '../../src/rules/questions';
import type {AppStore} from '../../src/store/createStore';
import {loadStore} from '../../src/store/loadStore';
import {selectCurrentQuestion, selectLiveSession} from '../../src/store/sessionSelectors';
import {advanceQuestion, recordAnswer, startSession} from '../../src/store/sessionThunks';
import {createFakeServices, type FakeServiceOptions} from '../fakes/createFakeServices';

export function createModeConfig(modeId: ModeId, overrides: Partial<ModeSessionConfig> = {}): SessionConfig {
    return {kind: 'mode', modeId, categoryId: null, imageStyle: 'toy', questionCount: 10, ...overrides};
}

export function createLevelConfig(track: Track, number: number): SessionConfig {
    return {kind: 'level', track, number};
}

export const QUIZ_CONFIG = createModeConfig('whatIsThis');

export async function launchStore(records: FakeServiceOptions['records'] = {}) {
    const services = createFakeServices({records});
    return {store: await loadStore(services), services, storage: services.storage};
}

export async function launchSession(config: SessionConfig, records: FakeServiceOptions['records'] = {}) {
    const app = await launchStore(records);
    app.store.dispatch(startSession(config));
    return app;
}

export function getLiveSession(store: AppStore) {
    return selectLiveSession(store.getState());
}

export function getCurrentTargetIds(store: AppStore) {
    return getTargetIds(selectCurrentQuestion(store.getState()));
}

export function answerFirstTarget(store: AppStore, isCorrect: boolean) {
    return store.dispatch(recordAnswer(getCurrentTargetIds(store)[0], isCorrect));
}

/** Answers every target, the first `correctCount` correctly, and stays in the last question's feedback phase. */
export function answerAllTargets(store: AppStore, correctCount: number) {
    getLiveSession(store).session.questionIds.forEach((foodId, answerIndex) => {
        store.dispatch(advanceQuestion());
        store.dispatch(recordAnswer(foodId, answerIndex < correctCount));
    });
}

export function playSession(store: AppStore, config: SessionConfig, correctCount: number) {
    store.dispatch(startSession(config));
    answerAllTargets(store, correctCount);
    store.dispatch(advanceQuestion());
}
