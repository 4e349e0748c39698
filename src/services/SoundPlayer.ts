export type SoundId = 'correct' | 'wrong' | 'finish';

export interface SoundPlayer {
    /** Restarts the sound when it is already playing. */
    playSound(soundId: SoundId): void;
}
