import type {DuelSide} from '../../entities/DuelResult';
import type {Hue} from '../../styles/colors';

export const SIDE_HUES: Record<DuelSide, Hue> = {left: 'red', right: 'blue'};
