import {useReducer} from 'react';
import type {Question} from '../../../entities/Question';
import {useReportAfterPaint} from '../../../hooks/useReportAfterPaint';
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

    function reportAnswers(answers: PuzzleAnswer[]): void {
        answers.forEach(answer => onAnswer(answer.foodId, answer.isCorrect));
    }

    useReportAfterPaint(state.answers, reportAnswers, isPaused);

    function dispatchUnlessPaused(action: Action): void {
        if (!isPaused) {
            dispatch(action);
        }
    }

    return [state, dispatchUnlessPaused];
}
