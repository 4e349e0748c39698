import {v4 as createUuid} from 'uuid';
import type {Accessibility} from '../../src/services/Accessibility';
import type {LifecycleState} from '../../src/services/AppLifecycle';
import type {KeyValueStorage} from '../../src/services/KeyValueStorage';
import type {Services} from '../../src/services/Services';
import {createBrowserSoundPlayer} from './createBrowserSoundPlayer';
import {createBrowserSpeechSynthesizer} from './createBrowserSpeechSynthesizer';
import {createEmitter, type Emitter} from './Emitter';
import {createPreviewPermissions, type PreviewPermissions} from './PreviewPermissions';
import {createTypedSpeechRecognizer, type TypedSpeechRecognizer} from './TypedSpeechRecognizer';

export type PreviewServices = Services & {
    speechRecognizer: TypedSpeechRecognizer;
    permissions: PreviewPermissions;
    appLifecycle: Emitter<LifecycleState>;
};

function createStorage(): KeyValueStorage {
    return {
        getItem: async key => localStorage.getItem(key),
        setMany: async entries => Object.entries(entries).forEach(([key, text]) => localStorage.setItem(key, text)),
    };
}

function createAppLifecycle(): Emitter<LifecycleState> {
    const emitter = createEmitter<LifecycleState>();
    document.addEventListener('visibilitychange', () => emitter.emitEvent(document.hidden ? 'background' : 'active'));
    return emitter;
}

function createAccessibility(): Accessibility {
    const reduceMotionQuery = matchMedia('(prefers-reduced-motion: reduce)');

    return {
        isScreenReaderEnabled: () => false,
        isReduceMotionEnabled: () => reduceMotionQuery.matches,
        addListener(listener) {
            reduceMotionQuery.addEventListener('change', listener);
            return () => reduceMotionQuery.removeEventListener('change', listener);
        },
        announceText: () => {},
    };
}

export function createPreviewServices(): PreviewServices {
    return {
        storage: createStorage(),
        speechRecognizer: createTypedSpeechRecognizer(),
        speechSynthesizer: createBrowserSpeechSynthesizer(),
        soundPlayer: createBrowserSoundPlayer(),
        permissions: createPreviewPermissions(),
        appLifecycle: createAppLifecycle(),
        locale: {getLanguageTags: () => [...navigator.languages]},
        wakeLock: {acquireLock: () => {}, releaseLock: () => {}},
        accessibility: createAccessibility(),
        getTime: () => Date.now(),
        getRandom: Math.random,
        createId: createUuid,
    };
}
