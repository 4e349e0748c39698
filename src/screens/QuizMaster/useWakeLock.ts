import {useEffect} from 'react';
import {useServices} from '../../services/useServices';

/** Keeps the screen on while the caller is mounted. */
export function useWakeLock(): void {
    const {wakeLock} = useServices();

    useEffect(() => {
        wakeLock.acquireLock();
        return () => wakeLock.releaseLock();
    }, [wakeLock]);
}
