import {SOUND_ASSETS} from '../../src/services/soundAssets';
import type {SoundPlayer} from '../../src/services/SoundPlayer';

/** Decodes every sound once, as the phone's player does. */
export function createBrowserSoundPlayer(): SoundPlayer {
    const audioContext = new AudioContext();

    async function loadBuffer(url: string): Promise<AudioBuffer> {
        const response = await fetch(url);
        return audioContext.decodeAudioData(await response.arrayBuffer());
    }

    // Vite resolves an asset import to a URL, where Metro resolves it to a number.
    const buffers = Object.fromEntries(
        Object.entries(SOUND_ASSETS).map(([soundId, asset]) => [soundId, loadBuffer(String(asset))]),
    );

    return {
        async playSound(soundId) {
            const source = new AudioBufferSourceNode(audioContext, {buffer: await buffers[soundId]});
            source.connect(audioContext.destination);
            source.start();
        },
    };
}
