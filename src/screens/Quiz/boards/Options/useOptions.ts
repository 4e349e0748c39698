import type {OptionState} from '../../../../components/play/optionState';
import type {OptionQuestion} from '../../../../entities/Question';
import {INITIAL_OPTIONS_STATE, reduceOptions} from '../../../../rules/puzzles/options';
import {getCorrectOptionIds} from '../../../../rules/questions';
import type {BoardProps} from '../BoardProps';
import {useBoardReducer} from '../useBoardReducer';

export type Option = {foodId: string; optionIndex: number; state: OptionState; onSelect: (foodId: string) => void};

export function useOptions(props: BoardProps<OptionQuestion>): Option[] {
    const {question, phase, removedOptionIds} = props;
    const [{selectedIds}, dispatch] = useBoardReducer(props, reduceOptions, INITIAL_OPTIONS_STATE);
    const correctIds = getCorrectOptionIds(question);

    function getOptionState(foodId: string): OptionState {
        if (selectedIds.includes(foodId)) {
            return correctIds.includes(foodId) ? 'correct' : 'wrong';
        }
        if (phase === 'feedback') {
            return correctIds.includes(foodId) ? 'revealed' : 'dimmed';
        }
        return removedOptionIds.includes(foodId) ? 'dimmed' : 'idle';
    }

    function selectOption(foodId: string): void {
        dispatch({type: 'selectOption', foodId});
    }

    return question.optionIds.map((foodId, optionIndex) => ({
        foodId,
        optionIndex,
        state: getOptionState(foodId),
        onSelect: selectOption,
    }));
}
