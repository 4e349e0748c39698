type Note = {frequencyHz: number; startSeconds: number; durationSeconds: number};

export type SoundDefinition = {
    notes: Note[];
    /** Amplitude of each harmonic, starting with the fundamental. */
    harmonicAmplitudes: number[];
    /** The largest absolute sample value after normalisation, below 1. */
    peakAmplitude: number;
};

export const SAMPLE_RATE = 22050;

const ATTACK_SECONDS = 0.008;

/** Starts and ends at 0, so a note never clicks. */
function getEnvelope(elapsedSeconds: number, durationSeconds: number): number {
    if (elapsedSeconds <= 0 || elapsedSeconds >= durationSeconds) {
        return 0;
    }
    const attack = Math.min(1, elapsedSeconds / ATTACK_SECONDS);
    const decay = (1 - elapsedSeconds / durationSeconds) ** 3;
    return attack * decay;
}

function getNoteSample(note: Note, harmonicAmplitudes: number[], timeSeconds: number): number {
    const elapsedSeconds = timeSeconds - note.startSeconds;
    const phase = 2 * Math.PI * note.frequencyHz * elapsedSeconds;
    const wave = harmonicAmplitudes.reduce(
        (sum, amplitude, index) => sum + amplitude * Math.sin(phase * (index + 1)),
        0,
    );
    return wave * getEnvelope(elapsedSeconds, note.durationSeconds);
}

export function renderSound({notes, harmonicAmplitudes, peakAmplitude}: SoundDefinition): number[] {
    const durationSeconds = Math.max(...notes.map(note => note.startSeconds + note.durationSeconds));
    const samples = Array.from({length: Math.ceil(durationSeconds * SAMPLE_RATE)}, (_, index) =>
        notes.reduce((sum, note) => sum + getNoteSample(note, harmonicAmplitudes, index / SAMPLE_RATE), 0),
    );
    const maxAmplitude = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
    return samples.map(sample => (sample / maxAmplitude) * peakAmplitude);
}
