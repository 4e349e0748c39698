import type {JigsawQuestion} from '../../entities/Question';
import type {PuzzleAnswer} from './PuzzleAnswer';

const SNAP_DISTANCE = 24;

/** A piece belongs in the slot with its own index. */
export type JigsawState = {
    /** Empty until the picture is completed or skipped. */
    answers: PuzzleAnswer[];
    placedIndexes: number[];
    selectedIndex: number | null;
    /** The slot that was just tapped with another slot's piece selected. */
    wrongSlotIndex: number | null;
};

export type JigsawAction =
    | {type: 'selectPiece'; pieceIndex: number}
    | {type: 'dropPiece'; pieceIndex: number; distanceToSlot: number}
    | {type: 'tapSlot'; slotIndex: number}
    | {type: 'clearMistake'}
    | {type: 'skipPicture'};

export const INITIAL_JIGSAW_STATE: JigsawState = {
    answers: [],
    placedIndexes: [],
    selectedIndex: null,
    wrongSlotIndex: null,
};

function selectPiece(state: JigsawState, pieceIndex: number): JigsawState {
    const isUnchanged = state.selectedIndex === pieceIndex && state.wrongSlotIndex === null;
    if (isUnchanged || state.placedIndexes.includes(pieceIndex)) {
        return state;
    }
    return {...state, selectedIndex: pieceIndex, wrongSlotIndex: null};
}

function placePiece(state: JigsawState, pieceIndex: number, question: JigsawQuestion): JigsawState {
    if (state.placedIndexes.includes(pieceIndex)) {
        return state;
    }
    const placedIndexes = [...state.placedIndexes, pieceIndex];
    const isComplete = placedIndexes.length === question.trayPieceIndexes.length;
    const answers = isComplete ? [{foodId: question.targetId, isCorrect: true}] : [];
    return {answers, placedIndexes, selectedIndex: null, wrongSlotIndex: null};
}

function tapSlot(state: JigsawState, slotIndex: number, question: JigsawQuestion): JigsawState {
    if (state.selectedIndex === null) {
        return state;
    }
    if (state.selectedIndex !== slotIndex) {
        return {...state, wrongSlotIndex: slotIndex};
    }
    return placePiece(state, slotIndex, question);
}

export function reduceJigsaw(state: JigsawState, action: JigsawAction, question: JigsawQuestion): JigsawState {
    if (state.answers.length > 0) {
        return state;
    }
    switch (action.type) {
        case 'selectPiece':
            return selectPiece(state, action.pieceIndex);
        case 'dropPiece':
            return action.distanceToSlot <= SNAP_DISTANCE ? placePiece(state, action.pieceIndex, question) : state;
        case 'tapSlot':
            return tapSlot(state, action.slotIndex, question);
        case 'clearMistake':
            return {...state, wrongSlotIndex: null};
        case 'skipPicture':
            return {...state, answers: [{foodId: question.targetId, isCorrect: false}]};
    }
}
