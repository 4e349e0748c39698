import {writeFileSync} from 'node:fs';
import path from 'node:path';
import type {SoundId} from '../../src/services/SoundPlayer';
import {encodeWav} from './encodeWav';
import {renderSound, SAMPLE_RATE, type SoundDefinition} from './renderSound';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/sounds');

const PITCH_HZ = {C4: 261.63, E4: 329.63, C5: 523.25, E5: 659.26, G5: 783.99, C6: 1046.5, E6: 1318.51};

const SOUNDS: Record<SoundId, SoundDefinition> = {
    correct: {
        notes: [
            {frequencyHz: PITCH_HZ.G5, startSeconds: 0, durationSeconds: 0.22},
            {frequencyHz: PITCH_HZ.C6, startSeconds: 0.07, durationSeconds: 0.28},
            {frequencyHz: PITCH_HZ.E6, startSeconds: 0.14, durationSeconds: 0.45},
        ],
        harmonicAmplitudes: [1, 0.3, 0.08, 0.05],
        peakAmplitude: 0.6,
    },
    // A phone speaker barely reproduces these fundamentals, so the second and third harmonics carry the pitch.
    wrong: {
        notes: [
            {frequencyHz: PITCH_HZ.E4, startSeconds: 0, durationSeconds: 0.24},
            {frequencyHz: PITCH_HZ.C4, startSeconds: 0.14, durationSeconds: 0.36},
        ],
        harmonicAmplitudes: [1, 0.45, 0.15],
        peakAmplitude: 0.45,
    },
    finish: {
        notes: [
            {frequencyHz: PITCH_HZ.C5, startSeconds: 0, durationSeconds: 0.3},
            {frequencyHz: PITCH_HZ.E5, startSeconds: 0.12, durationSeconds: 0.3},
            {frequencyHz: PITCH_HZ.G5, startSeconds: 0.24, durationSeconds: 0.3},
            {frequencyHz: PITCH_HZ.C6, startSeconds: 0.36, durationSeconds: 0.4},
            {frequencyHz: PITCH_HZ.G5, startSeconds: 0.6, durationSeconds: 0.24},
            {frequencyHz: PITCH_HZ.E5, startSeconds: 0.72, durationSeconds: 0.9},
            {frequencyHz: PITCH_HZ.C6, startSeconds: 0.72, durationSeconds: 0.9},
        ],
        harmonicAmplitudes: [1, 0.5, 0.3, 0.15, 0.06],
        peakAmplitude: 0.75,
    },
};

for (const [soundId, definition] of Object.entries(SOUNDS)) {
    const wav = encodeWav(renderSound(definition), SAMPLE_RATE);
    writeFileSync(path.join(OUTPUT_DIRECTORY, `${soundId}.wav`), wav);
    console.log(`${soundId}.wav: ${wav.length} bytes`);
}
