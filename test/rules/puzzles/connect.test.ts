import {type ConnectItem, INITIAL_CONNECT_STATE, reduceConnect} from '../../../src/rules/puzzles/connect';

const appleName: ConnectItem = {column: 'name', foodId: 'apple'};
const applePicture: ConnectItem = {column: 'picture', foodId: 'apple'};
const kiwiName: ConnectItem = {column: 'name', foodId: 'kiwi'};
const kiwiPicture: ConnectItem = {column: 'picture', foodId: 'kiwi'};

function tapItems(items: ConnectItem[], initialState = INITIAL_CONNECT_STATE) {
    return items.reduce((state, item) => reduceConnect(state, {type: 'tapItem', item}), initialState);
}

it.each([
    {source: appleName, target: applePicture, isCorrect: true},
    {source: applePicture, target: appleName, isCorrect: true},
    {source: appleName, target: kiwiPicture, isCorrect: false},
    {source: kiwiPicture, target: appleName, isCorrect: false},
])('answers the name with isCorrect $isCorrect for a line from a $source.column', ({source, target, isCorrect}) => {
    const state = reduceConnect(INITIAL_CONNECT_STATE, {type: 'connectItems', source, target});

    expect(state.answers).toEqual([{foodId: 'apple', isCorrect}]);
});

it('ignores a line within one column', () => {
    const state = reduceConnect(INITIAL_CONNECT_STATE, {type: 'connectItems', source: appleName, target: kiwiName});

    expect(state).toBe(INITIAL_CONNECT_STATE);
});

it('connects a tapped name and a tapped picture', () => {
    expect(tapItems([appleName, applePicture])).toEqual({
        answers: [{foodId: 'apple', isCorrect: true}],
        selectedItem: null,
        wrongConnection: null,
    });
});

it('moves the selection on a tap in the same column', () => {
    expect(tapItems([appleName, kiwiName])).toMatchObject({answers: [], selectedItem: kiwiName});
});

it('replaces the selection without connecting when a drag starts in the other column', () => {
    const state = reduceConnect(tapItems([appleName]), {type: 'selectItem', item: kiwiPicture});

    expect(state).toMatchObject({answers: [], selectedItem: kiwiPicture});
});

it('ignores a picture that already has its line', () => {
    expect(tapItems([appleName, applePicture, kiwiName, applePicture]).answers).toHaveLength(1);
});

it('ignores moves while a wrong line shows', () => {
    const state = tapItems([appleName, kiwiPicture]);

    expect(tapItems([kiwiName, kiwiPicture], state)).toBe(state);
});

it('keeps the picture of a wrong line available to its own name', () => {
    const state = reduceConnect(tapItems([appleName, kiwiPicture]), {type: 'clearMistake'});

    expect(tapItems([kiwiName, kiwiPicture], state).answers[1]).toEqual({foodId: 'kiwi', isCorrect: true});
});
