import {useEffect, useEffectEvent, useReducer} from 'react';
import type {Question} from '../../../entities/Question';
import type {PuzzleAnswer} from '../../../rules/puzzles/PuzzleAnswer';
import type {BoardProps} from './BoardProps';

/** Runs a board's reducer, drops its actions during a pause and passes its answers to `onAnswer`. */
export function useBoardReducer<BoardQuestion extends Question, State extends {answers: PuzzleAnswer[]}, Action>(
    {question, isPaused, onAnswer}: BoardProps<BoardQuestion>,
    reduceBoard: (state: State, action: Action, question: BoardQuestion) => State,
    initialState: State,
): [State, (action: Action) => void] {
    const [state, dispatch] = useReducer(
        (currentState: State, action: Action) => reduceBoard(currentState, action, question),
        initialState,
    );
    const reportAnswers = useEffectEvent(() =>
        state.answers.forEach(answer => onAnswer(answer.foodId, answer.isCorrect)),
    );

    // The timeout lets the tapped item paint before the store, the storage write and the banner do their work.
    // The session ignores a repeated answer, so reporting all of them again on resume is safe, and loses none to a pause.
    useEffect(() => {
        if (isPaused) {
            return undefined;
        }
        const timeoutId = setTimeout(() => reportAnswers(), 0);
        return () => clearTimeout(timeoutId);
    }, [state.answers, isPaused]);

    function dispatchUnlessPaused(action: Action): void {
        if (!isPaused) {
            dispatch(action);
        }
    }

    return [state, dispatchUnlessPaused];
}
