import {useDeferredValue} from 'react';

/**
 * Turns true one deferred render after `flag`, and false together with it. A control must be enabled without delay,
 * since a touch that starts on a disabled control is lost.
 */
export function useDeferredFlag(flag: boolean): boolean {
    return useDeferredValue(flag) && flag;
}
