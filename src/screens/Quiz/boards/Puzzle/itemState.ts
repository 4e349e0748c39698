import type {Outcome} from '../../../../entities/Outcome';
import type {PuzzleAnswer} from '../../../../rules/puzzles/PuzzleAnswer';

/** The state of a tile, piece, name or picture. It is 'revealed' when the app solved it after a miss. */
export type ItemState = 'idle' | 'selected' | 'revealed' | Outcome;

export const ITEM_HUES = {selected: 'blue', revealed: 'yellow', correct: 'green', wrong: 'red'} as const;

export function getAnsweredState({isCorrect}: PuzzleAnswer): 'correct' | 'revealed' {
    return isCorrect ? 'correct' : 'revealed';
}

export function getItemOutcome(state: ItemState): Outcome | null {
    return state === 'correct' || state === 'wrong' ? state : null;
}
