import type {Track} from '../entities/Level';
import type {Hue} from './colors';

export const TRACK_HUES: Record<Track, Hue> = {image: 'red', voice: 'purple'};
