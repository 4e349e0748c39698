import correct from '../../assets/sounds/correct.wav';
import finish from '../../assets/sounds/finish.wav';
import wrong from '../../assets/sounds/wrong.wav';
import type {SoundId} from './SoundPlayer';

export const SOUND_ASSETS: Record<SoundId, number> = {correct, wrong, finish};
