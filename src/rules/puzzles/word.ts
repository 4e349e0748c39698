import type {WordQuestion} from '../../entities/Question';
import type {PuzzleAnswer} from './PuzzleAnswer';

/** Indexes into the question's `tiles` and `slots`. */
export type Placement = {tileIndex: number; slotIndex: number};

type WordState = {
    /** Empty until every slot is filled. */
    answers: PuzzleAnswer[];
    /** Oldest first. */
    placements: Placement[];
};

export type WordAction = {type: 'placeTile' | 'removeTile'; tileIndex: number} | {type: 'undoPlacement'};

export const INITIAL_WORD_STATE: WordState = {answers: [], placements: []};

function isTilePlaced({placements}: WordState, tileIndex: number): boolean {
    return placements.some(placement => placement.tileIndex === tileIndex);
}

/** Compares texts, so tiles with the same letter are interchangeable. */
export function isPlacementCorrect({tileIndex, slotIndex}: Placement, {tiles, slots}: WordQuestion): boolean {
    return tiles[tileIndex] === slots[slotIndex].text;
}

export function getEmptySlotIndexes({placements}: WordState, {slots}: WordQuestion): number[] {
    const filledIndexes = placements.map(placement => placement.slotIndex);
    return [...slots.keys()].filter(slotIndex => !slots[slotIndex].isPrefilled && !filledIndexes.includes(slotIndex));
}

function placeTile(state: WordState, tileIndex: number, question: WordQuestion): WordState {
    if (isTilePlaced(state, tileIndex)) {
        return state;
    }
    const [slotIndex, ...remainingIndexes] = getEmptySlotIndexes(state, question);
    const placements = [...state.placements, {tileIndex, slotIndex}];
    if (remainingIndexes.length > 0) {
        return {...state, placements};
    }
    const isCorrect = placements.every(placement => isPlacementCorrect(placement, question));
    return {answers: [{foodId: question.targetId, isCorrect}], placements};
}

export function reduceWord(state: WordState, action: WordAction, question: WordQuestion): WordState {
    if (state.answers.length > 0) {
        return state;
    }
    switch (action.type) {
        case 'placeTile':
            return placeTile(state, action.tileIndex, question);
        case 'removeTile':
            return {...state, placements: state.placements.filter(({tileIndex}) => tileIndex !== action.tileIndex)};
        case 'undoPlacement':
            return {...state, placements: state.placements.slice(0, -1)};
    }
}
