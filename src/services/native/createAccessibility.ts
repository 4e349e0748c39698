import {AccessibilityInfo} from 'react-native';
import type {Accessibility} from '../Accessibility';

/** Caches both settings, because `AccessibilityInfo` reads them only asynchronously. */
export function createAccessibility(): Accessibility {
    const listeners = new Set<() => void>();
    let isScreenReaderEnabled = false;
    let isReduceMotionEnabled = false;

    function setScreenReaderEnabled(isEnabled: boolean): void {
        isScreenReaderEnabled = isEnabled;
        listeners.forEach(listener => listener());
    }

    function setReduceMotionEnabled(isEnabled: boolean): void {
        isReduceMotionEnabled = isEnabled;
        listeners.forEach(listener => listener());
    }

    AccessibilityInfo.isScreenReaderEnabled().then(setScreenReaderEnabled);
    AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotionEnabled);
    AccessibilityInfo.addEventListener('screenReaderChanged', setScreenReaderEnabled);
    AccessibilityInfo.addEventListener('reduceMotionChanged', setReduceMotionEnabled);

    return {
        isScreenReaderEnabled: () => isScreenReaderEnabled,
        isReduceMotionEnabled: () => isReduceMotionEnabled,
        addListener: listener => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        announceText: text => AccessibilityInfo.announceForAccessibility(text),
    };
}
