import type {Accessibility} from './Accessibility';
import type {AppLifecycle} from './AppLifecycle';
import type {DeviceLocale} from './DeviceLocale';
import type {KeyValueStorage} from './KeyValueStorage';
import type {Permissions} from './Permissions';
import type {SoundPlayer} from './SoundPlayer';
import type {SpeechRecognizer} from './SpeechRecognizer';
import type {SpeechSynthesizer} from './SpeechSynthesizer';
import type {WakeLock} from './WakeLock';

/** Every device capability that the app uses. Each entry point builds one and passes it to `initializeApp`. */
export type Services = {
    storage: KeyValueStorage;
    speechRecognizer: SpeechRecognizer;
    speechSynthesizer: SpeechSynthesizer;
    soundPlayer: SoundPlayer;
    permissions: Permissions;
    appLifecycle: AppLifecycle;
    locale: DeviceLocale;
    wakeLock: WakeLock;
    accessibility: Accessibility;
    /** Milliseconds since the Unix epoch. */
    getTime: () => number;
    /** A uniform value in [0, 1). */
    getRandom: () => number;
    createId: () => string;
};
