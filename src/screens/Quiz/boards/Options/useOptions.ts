import {useState} from 'react';
import type {OptionState} from '../../../../components/play/optionState';
import type {OptionQuestion} from '../../../../entities/Question';
import {getCorrectOptionIds} from '../../../../rules/questions';
import type {BoardProps} from '../BoardProps';

export type Option = {foodId: string; optionIndex: number; state: OptionState; onSelect: () => void};

/** A question is answered by the first wrong selection, or once all of its correct options are selected. */
export function useOptions(props: BoardProps<OptionQuestion>): Option[] {
    const {question, phase, isPaused, removedOptionIds, onAnswer} = props;
    const [selectedIds, setSelectedIds] = useState<string[]>([]);
    const correctIds = getCorrectOptionIds(question);

    function selectOption(foodId: string): void {
        if (isPaused) {
            return;
        }
        const nextSelectedIds = [...selectedIds, foodId];
        const isCorrect = correctIds.includes(foodId);
        const isPartialAnswer = isCorrect && correctIds.some(correctId => !nextSelectedIds.includes(correctId));
        // `isPaused` is stale for a tap in the same frame as a pause, which the session rejects.
        const isAccepted = isPartialAnswer || onAnswer(question.targetId, isCorrect);
        if (isAccepted) {
            setSelectedIds(nextSelectedIds);
        }
    }

    function getOptionState(foodId: string): OptionState {
        if (selectedIds.includes(foodId)) {
            return correctIds.includes(foodId) ? 'correct' : 'wrong';
        }
        if (phase === 'feedback') {
            return correctIds.includes(foodId) ? 'revealed' : 'dimmed';
        }
        return removedOptionIds.includes(foodId) ? 'dimmed' : 'idle';
    }

    return question.optionIds.map((foodId, optionIndex) => ({
        foodId,
        optionIndex,
        state: getOptionState(foodId),
        onSelect: () => selectOption(foodId),
    }));
}
