import {useSyncExternalStore} from 'react';
import {useServices} from '../services/useServices';

export function useIsReduceMotionEnabled(): boolean {
    const {accessibility} = useServices();
    return useSyncExternalStore(accessibility.addListener, accessibility.isReduceMotionEnabled);
}

export function useIsScreenReaderEnabled(): boolean {
    const {accessibility} = useServices();
    return useSyncExternalStore(accessibility.addListener, accessibility.isScreenReaderEnabled);
}
