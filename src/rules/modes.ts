import type {QuizMode} from '../entities/QuizMode';

export function isSoloMode({kind}: QuizMode): boolean {
    return kind !== 'multiplayer' && kind !== 'host';
}
