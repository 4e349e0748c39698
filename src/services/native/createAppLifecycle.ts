import {AppState, Platform} from 'react-native';
import type {AppLifecycle} from '../AppLifecycle';

export function createAppLifecycle(isPermissionRequestPending: () => boolean): AppLifecycle {
    return {
        addListener: listener => {
            const subscription = AppState.addEventListener('change', state => {
                // While the permission dialog is open, Android reports 'background' and iOS reports 'inactive'.
                const isPermissionDialog = Platform.OS === 'android' && isPermissionRequestPending();
                if (state === 'active' || (state === 'background' && !isPermissionDialog)) {
                    listener(state);
                }
            });
            return () => subscription.remove();
        },
    };
}
