import type {SoundId, SoundPlayer} from '../../src/services/SoundPlayer';

export class FakeSoundPlayer implements SoundPlayer {
    readonly playedSoundIds: SoundId[] = [];

    playSound(soundId: SoundId) {
        this.playedSoundIds.push(soundId);
    }
}
