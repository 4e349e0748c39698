import {findAnswer, type PuzzleAnswer} from './PuzzleAnswer';

export type ConnectColumn = 'name' | 'picture';

export type ConnectItem = {column: ConnectColumn; foodId: string};

/** The food id at each end of a line. */
export type Connection = Record<ConnectColumn, string>;

export type ConnectState = {
    /** One per name that has had a line. That name is then joined to its own picture, also after a wrong line. */
    answers: PuzzleAnswer[];
    selectedItem: ConnectItem | null;
    /** Moves are ignored while it shows. */
    wrongConnection: Connection | null;
};

export type ConnectAction =
    | {type: 'selectItem' | 'tapItem'; item: ConnectItem}
    | {type: 'connectItems'; source: ConnectItem; target: ConnectItem}
    | {type: 'clearMistake'};

export const INITIAL_CONNECT_STATE: ConnectState = {answers: [], selectedItem: null, wrongConnection: null};

export function isItemAvailable({answers, wrongConnection}: ConnectState, {foodId}: ConnectItem): boolean {
    return wrongConnection === null && !findAnswer(answers, foodId);
}

function selectItem(state: ConnectState, item: ConnectItem): ConnectState {
    return isItemAvailable(state, item) ? {...state, selectedItem: item} : state;
}

function connectItems(state: ConnectState, source: ConnectItem, target: ConnectItem): ConnectState {
    if (source.column === target.column || !isItemAvailable(state, source) || !isItemAvailable(state, target)) {
        return state;
    }
    const [name, picture] = source.column === 'name' ? [source, target] : [target, source];
    const isCorrect = name.foodId === picture.foodId;
    return {
        answers: [...state.answers, {foodId: name.foodId, isCorrect}],
        selectedItem: null,
        wrongConnection: isCorrect ? null : {name: name.foodId, picture: picture.foodId},
    };
}

export function reduceConnect(state: ConnectState, action: ConnectAction): ConnectState {
    switch (action.type) {
        case 'selectItem':
            return selectItem(state, action.item);
        case 'tapItem':
            return state.selectedItem && state.selectedItem.column !== action.item.column
                ? connectItems(state, state.selectedItem, action.item)
                : selectItem(state, action.item);
        case 'connectItems':
            return connectItems(state, action.source, action.target);
        case 'clearMistake':
            return {...state, wrongConnection: null};
    }
}
