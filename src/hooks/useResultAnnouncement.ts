import {useEffect, useEffectEvent} from 'react';
import {useServices} from '../services/useServices';
import {useSound} from './useSound';

/** On mount, plays the finish sound and announces a result screen's `headline` to a screen reader. */
export function useResultAnnouncement(headline: string): void {
    const {accessibility} = useServices();
    const playSound = useSound();

    const announceResult = useEffectEvent(() => {
        playSound('finish');
        accessibility.announceText(headline);
    });

    useEffect(() => announceResult(), []);
}
