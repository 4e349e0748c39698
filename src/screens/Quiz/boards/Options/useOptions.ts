import type {OptionState} from '../../../../components/play/optionState';
import {useDeferredStates} from '../../../../components/play/useDeferredStates';
import type {OptionQuestion} from '../../../../entities/Question';
import {INITIAL_OPTIONS_STATE, reduceOptions} from '../../../../rules/puzzles/options';
import {getCorrectOptionIds} from '../../../../rules/questions';
import type {BoardProps} from '../BoardProps';
import {useBoardReducer} from '../useBoardReducer';

export type Option = {foodId: string; optionIndex: number; state: OptionState; onSelect: (foodId: string) => void};

type BoardOptions = {
    /** The value for OptionStatesContext. */
    states: OptionState[];
    /** Until the feedback phase, each `state` is deferred and follows `states` one render later. */
    options: Option[];
};

export function useOptions(props: BoardProps<OptionQuestion>): BoardOptions {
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

    const states = question.optionIds.map(getOptionState);
    const deferredStates = useDeferredStates(states, phase === 'feedback');
    const options = question.optionIds.map((foodId, optionIndex) => ({
        foodId,
        optionIndex,
        state: deferredStates[optionIndex],
        onSelect: selectOption,
    }));

    return {states, options};
}
