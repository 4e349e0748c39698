import type {Accessibility} from '../../src/services/Accessibility';

/** The interface's methods are arrow functions because the app passes them unbound. */
export class FakeAccessibility implements Accessibility {
    readonly announcements: string[] = [];
    private readonly listeners = new Set<() => void>();
    private readonly settings = {screenReader: false, reduceMotion: false};

    isScreenReaderEnabled = () => this.settings.screenReader;

    isReduceMotionEnabled = () => this.settings.reduceMotion;

    addListener = (listener: () => void) => {
        this.listeners.add(listener);
        return () => {
            this.listeners.delete(listener);
        };
    };

    announceText = (text: string) => {
        this.announcements.push(text);
    };

    setScreenReaderEnabled(isEnabled: boolean) {
        this.settings.screenReader = isEnabled;
        this.listeners.forEach(listener => listener());
    }

    setReduceMotionEnabled(isEnabled: boolean) {
        this.settings.reduceMotion = isEnabled;
        this.listeners.forEach(listener => listener());
    }
}
