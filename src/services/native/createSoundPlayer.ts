import {Image, Platform} from 'react-native';
import Sound from 'react-native-sound';
import {SOUND_ASSETS} from '../soundAssets';
import type {SoundId, SoundPlayer} from '../SoundPlayer';

function loadSound(soundId: SoundId): Sound {
    // The constructor takes only a string, although its types also accept an asset number.
    return new Sound(Image.resolveAssetSource(SOUND_ASSETS[soundId]).uri);
}

export function createSoundPlayer(): SoundPlayer {
    // On iOS the library pairs mixWithOthers with a Bluetooth option that the Playback category rejects.
    const mixWithOthers = Platform.OS === 'android';
    Sound.setCategory('Playback', mixWithOthers);

    const sounds: Record<SoundId, Sound> = {
        correct: loadSound('correct'),
        wrong: loadSound('wrong'),
        finish: loadSound('finish'),
    };

    return {
        playSound: soundId => {
            const sound = sounds[soundId];
            // `play()` does nothing during playback.
            sound.stop(() => sound.play());
        },
    };
}
