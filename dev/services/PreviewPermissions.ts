import type {Permissions} from '../../src/services/Permissions';

export type PreviewPermissions = Permissions & {
    setIsDenied: (isDenied: boolean) => void;
    /** While true, the permission is undetermined and a request stays pending. */
    setIsAsking: (isAsking: boolean) => void;
};

export function createPreviewPermissions(): PreviewPermissions {
    let isGranted = true;
    let isDetermined = true;
    let resolveRequest: (() => void) | undefined;

    return {
        checkMicrophone: async () => isDetermined && isGranted,
        async requestMicrophone() {
            if (!isDetermined) {
                await new Promise<void>(resolve => {
                    resolveRequest = resolve;
                });
            }
            return isGranted;
        },
        openSettings: () => console.info('A phone opens its system settings here.'),
        setIsDenied(isDenied) {
            isGranted = !isDenied;
        },
        setIsAsking(isAsking) {
            isDetermined = !isAsking;
            resolveRequest?.();
        },
    };
}
