import type {OptionQuestion} from '../../entities/Question';
import {getCorrectOptionIds} from '../questions';
import type {PuzzleAnswer} from './PuzzleAnswer';

type OptionsState = {selectedIds: string[]; answers: PuzzleAnswer[]};

type OptionsAction = {type: 'selectOption'; foodId: string};

export const INITIAL_OPTIONS_STATE: OptionsState = {selectedIds: [], answers: []};

/** A question is answered by the first wrong selection, or once all of its correct options are selected. */
export function reduceOptions(state: OptionsState, {foodId}: OptionsAction, question: OptionQuestion): OptionsState {
    if (state.answers.length > 0 || state.selectedIds.includes(foodId)) {
        return state;
    }
    const selectedIds = [...state.selectedIds, foodId];
    const correctIds = getCorrectOptionIds(question);
    const isCorrect = correctIds.includes(foodId);
    if (isCorrect && selectedIds.length < correctIds.length) {
        return {...state, selectedIds};
    }
    return {selectedIds, answers: [{foodId: question.targetId, isCorrect}]};
}
