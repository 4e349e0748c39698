import type {SequenceQuestion} from '../../entities/Question';
import {findAnswer, type PuzzleAnswer} from './PuzzleAnswer';

export type SequenceState = {
    /** One per recalled position. The position then holds its own food, also after a wrong tap. */
    answers: PuzzleAnswer[];
    /** The position that the preview shows: -1 before the first food, and the sequence's length after the last. */
    previewIndex: number;
    /** The picture that was just tapped out of order. Taps are ignored while it shows. */
    wrongFoodId: string | null;
};

type SequenceAction =
    {type: 'finishPreviewStep'; previewIndex: number} | {type: 'tapPicture'; foodId: string} | {type: 'clearMistake'};

export const INITIAL_SEQUENCE_STATE: SequenceState = {answers: [], previewIndex: -1, wrongFoodId: null};

export function isPreviewFinished({previewIndex}: SequenceState, {targetIds}: SequenceQuestion): boolean {
    return previewIndex >= targetIds.length;
}

function tapPicture(state: SequenceState, foodId: string, question: SequenceQuestion): SequenceState {
    if (!isPreviewFinished(state, question) || state.wrongFoodId !== null || findAnswer(state.answers, foodId)) {
        return state;
    }
    const expectedId = question.targetIds[state.answers.length];
    const isCorrect = foodId === expectedId;
    return {
        ...state,
        answers: [...state.answers, {foodId: expectedId, isCorrect}],
        wrongFoodId: isCorrect ? null : foodId,
    };
}

export function reduceSequence(
    state: SequenceState,
    action: SequenceAction,
    question: SequenceQuestion,
): SequenceState {
    switch (action.type) {
        case 'finishPreviewStep':
            return action.previewIndex === state.previewIndex
                ? {...state, previewIndex: state.previewIndex + 1}
                : state;
        case 'tapPicture':
            return tapPicture(state, action.foodId, question);
        case 'clearMistake':
            return {...state, wrongFoodId: null};
    }
}
