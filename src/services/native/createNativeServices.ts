// Installs crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {getLocales} from 'react-native-localize';
import {v4 as createUuid} from 'uuid';
import type {Services} from '../Services';
import {createAccessibility} from './createAccessibility';
import {createAppLifecycle} from './createAppLifecycle';
import {createPermissions} from './createPermissions';
import {createSoundPlayer} from './createSoundPlayer';
import {createSpeechRecognizer} from './createSpeechRecognizer';
import {createSpeechSynthesizer} from './createSpeechSynthesizer';

// Renaming the database would lose every player's progress.
const DATABASE_NAME = 'peekaberry';

export function createNativeServices(): Services {
    const permissions = createPermissions();

    return {
        storage: createAsyncStorage(DATABASE_NAME),
        speechRecognizer: createSpeechRecognizer(),
        speechSynthesizer: createSpeechSynthesizer(),
        soundPlayer: createSoundPlayer(),
        permissions,
        appLifecycle: createAppLifecycle(permissions.isRequestPending),
        accessibility: createAccessibility(),
        locale: {getLanguageTags: () => getLocales().map(locale => locale.languageTag)},
        wakeLock: {acquireLock: activateKeepAwake, releaseLock: deactivateKeepAwake},
        getTime: Date.now,
        getRandom: Math.random,
        createId: () => createUuid(),
    };
}
