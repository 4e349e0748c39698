import {AppState} from 'react-native';
import type {AppLifecycle} from '../AppLifecycle';

export function createAppLifecycle(isPermissionRequestPending: () => boolean): AppLifecycle {
    return {
        addListener: listener => {
            const subscription = AppState.addEventListener('change', state => {
                // While the permission dialog is open, Android reports 'background' and iOS reports 'inactive'.
                if (state === 'active' || (state === 'background' && !isPermissionRequestPending())) {
                    listener(state);
                }
            });
            return () => subscription.remove();
        },
    };
}
