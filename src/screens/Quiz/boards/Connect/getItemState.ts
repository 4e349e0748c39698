import type {ConnectItem, ConnectState} from '../../../../rules/puzzles/connect';
import {findAnswer} from '../../../../rules/puzzles/PuzzleAnswer';
import {getAnsweredState, type ItemState} from '../Puzzle/itemState';

export function getItemState(state: ConnectState, {column, foodId}: ConnectItem): ItemState {
    const {answers, selectedItem, wrongConnection} = state;
    if (wrongConnection?.[column] === foodId) {
        return 'wrong';
    }
    const answer = findAnswer(answers, foodId);
    if (answer) {
        return getAnsweredState(answer);
    }
    return selectedItem?.column === column && selectedItem.foodId === foodId ? 'selected' : 'idle';
}
