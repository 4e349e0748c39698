import {useEffect, useEffectEvent} from 'react';
import {useAnnouncement} from './useAnnouncement';
import {useSound} from './useSound';

/** On mount, plays the finish sound and announces a result screen's `headline` to a screen reader. */
export function useResultAnnouncement(headline: string): void {
    const playSound = useSound();
    const playFinishSound = useEffectEvent(() => playSound('finish'));

    useEffect(() => playFinishSound(), []);
    useAnnouncement(headline);
}
