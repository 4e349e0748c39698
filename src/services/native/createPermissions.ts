import {Platform} from 'react-native';
import {
    check,
    openSettings,
    PERMISSIONS,
    request,
    RESULTS,
    type Permission,
    type PermissionStatus,
} from 'react-native-permissions';
import type {Permissions} from '../Permissions';

type NativePermissions = Permissions & {isRequestPending(): boolean};

/** Stops at the first refusal, so iOS shows no second dialog after a denied one. */
async function isMicrophoneGranted(getStatus: (permission: Permission) => Promise<PermissionStatus>): Promise<boolean> {
    const requiredPermissions =
        Platform.OS === 'ios'
            ? [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION]
            : [PERMISSIONS.ANDROID.RECORD_AUDIO];

    for (const permission of requiredPermissions) {
        if ((await getStatus(permission)) !== RESULTS.GRANTED) {
            return false;
        }
    }
    return true;
}

export function createPermissions(): NativePermissions {
    let pendingRequest: Promise<boolean> | undefined;

    return {
        checkMicrophone: () => isMicrophoneGranted(check),
        requestMicrophone: () => {
            // Android denies a second request while its dialog is open, so concurrent callers share one.
            pendingRequest ??= isMicrophoneGranted(request).finally(() => {
                pendingRequest = undefined;
            });
            return pendingRequest;
        },
        isRequestPending: () => pendingRequest !== undefined,
        openSettings: () => openSettings('application'),
    };
}
