import {type Dispatch, useEffect} from 'react';
import type {VoiceAction, VoiceStatus} from '../../../../rules/voiceAttempts';
import {useServices} from '../../../../services/useServices';
import {useAppDispatch} from '../../../../store/hooks';
import {resumeSession} from '../../../../store/sessionThunks';

/** Requests a missing permission on mount, and resumes the question once the system settings have granted it. */
export function useMicrophonePermission(status: VoiceStatus, dispatchVoice: Dispatch<VoiceAction>): void {
    const dispatch = useAppDispatch();
    const {permissions, appLifecycle} = useServices();

    useEffect(() => {
        async function requestMissingPermission(): Promise<void> {
            if (!(await permissions.checkMicrophone())) {
                dispatchVoice({type: 'requestPermission'});
                dispatchVoice({type: 'resolvePermission', isGranted: await permissions.requestMicrophone()});
            }
        }
        requestMissingPermission();
    }, [permissions, dispatchVoice]);

    useEffect(() => {
        if (status !== 'permissionDenied') {
            return undefined;
        }
        return appLifecycle.addListener(async lifecycleState => {
            if (lifecycleState === 'active' && (await permissions.checkMicrophone())) {
                dispatchVoice({type: 'resolvePermission', isGranted: true});
                // Opening the system settings sent the app to the background, which paused the session.
                dispatch(resumeSession());
            }
        });
    }, [status, appLifecycle, permissions, dispatchVoice, dispatch]);
}
