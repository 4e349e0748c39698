import {useEffect, useEffectEvent, useReducer} from 'react';
import type {Question} from '../../../../entities/Question';
import type {PuzzleAnswer} from '../../../../rules/puzzles/PuzzleAnswer';
import type {BoardProps} from '../BoardProps';

/** Runs a puzzle's reducer, drops its actions during a pause and passes its answers to `onAnswer`. */
export function usePuzzle<PuzzleQuestion extends Question, State extends {answers: PuzzleAnswer[]}, Action>(
    {question, isPaused, onAnswer}: BoardProps<PuzzleQuestion>,
    reducePuzzle: (state: State, action: Action, question: PuzzleQuestion) => State,
    initialState: State,
): [State, (action: Action) => void] {
    const [state, dispatch] = useReducer(
        (currentState: State, action: Action) => reducePuzzle(currentState, action, question),
        initialState,
    );
    const reportAnswer = useEffectEvent(onAnswer);

    // The session rejects an answer that arrives in the same frame as a pause, and ignores a repeated one. Reporting
    // all of them again on resume keeps the board finishable.
    useEffect(() => {
        if (!isPaused) {
            state.answers.forEach(({foodId, isCorrect}) => reportAnswer(foodId, isCorrect));
        }
    }, [state.answers, isPaused]);

    function dispatchUnlessPaused(action: Action): void {
        if (!isPaused) {
            dispatch(action);
        }
    }

    return [state, dispatchUnlessPaused];
}
