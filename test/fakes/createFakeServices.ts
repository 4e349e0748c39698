import type {RecordKey} from '../../src/entities/StoredRecords';
import type {Services} from '../../src/services/Services';
import {createSeededRandom} from './createSeededRandom';
import {FakeAccessibility} from './FakeAccessibility';
import {FakeAppLifecycle} from './FakeAppLifecycle';
import {FakePermissions} from './FakePermissions';
import {FakeSoundPlayer} from './FakeSoundPlayer';
import {FakeSpeechRecognizer} from './FakeSpeechRecognizer';
import {FakeSpeechSynthesizer} from './FakeSpeechSynthesizer';
import {FakeStorage} from './FakeStorage';
import {FakeWakeLock} from './FakeWakeLock';

export type FakeServiceOptions = {
    /** The initial storage contents, such as `{profile: {coins: 1}}`. */
    records?: Partial<Record<RecordKey, unknown>>;
    languageTags?: string[];
};

export type FakeServices = ReturnType<typeof createFakeServices>;

/** To simulate a relaunch, load the app again with the same services. `getTime` follows Jest's fake timers. */
export function createFakeServices({records, languageTags = ['en-US']}: FakeServiceOptions = {}) {
    let idCount = 0;
    return {
        storage: new FakeStorage(records),
        speechRecognizer: new FakeSpeechRecognizer(),
        speechSynthesizer: new FakeSpeechSynthesizer(),
        soundPlayer: new FakeSoundPlayer(),
        permissions: new FakePermissions(),
        appLifecycle: new FakeAppLifecycle(),
        locale: {getLanguageTags: () => languageTags},
        wakeLock: new FakeWakeLock(),
        accessibility: new FakeAccessibility(),
        getTime: () => Date.now(),
        getRandom: createSeededRandom(1),
        createId: () => `id-${++idCount}`,
    } satisfies Services;
}
