import {useCallback} from 'react';
import type {SoundId} from '../services/SoundPlayer';
import {useServices} from '../services/useServices';
import {useAppSelector} from '../store/hooks';
import {selectProfile} from '../store/profileSelectors';

/** Returns a function that plays a sound effect when sound is on. */
export function useSound(): (soundId: SoundId) => void {
    const {soundPlayer} = useServices();
    const isSoundOn = useAppSelector(state => selectProfile(state).soundOn);

    return useCallback(
        soundId => {
            if (isSoundOn) {
                soundPlayer.playSound(soundId);
            }
        },
        [isSoundOn, soundPlayer],
    );
}
