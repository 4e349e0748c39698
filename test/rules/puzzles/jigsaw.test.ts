import type {JigsawQuestion} from '../../../src/entities/Question';
import {INITIAL_JIGSAW_STATE, type JigsawAction, reduceJigsaw} from '../../../src/rules/puzzles/jigsaw';

const question: JigsawQuestion = {
    kind: 'jigsaw',
    targetId: 'apple',
    rowCount: 2,
    columnCount: 2,
    trayPieceIndexes: [2, 0, 3, 1],
};

function applyActions(...actions: JigsawAction[]) {
    return actions.reduce((state, action) => reduceJigsaw(state, action, question), INITIAL_JIGSAW_STATE);
}

function createDrops(pieceIndexes: number[]): JigsawAction[] {
    return pieceIndexes.map(pieceIndex => ({type: 'dropPiece', pieceIndex, distanceToSlot: 0}));
}

it.each([
    {distanceToSlot: 24, expectedIndexes: [1]},
    {distanceToSlot: 24.1, expectedIndexes: []},
])('places $expectedIndexes after a drop $distanceToSlot dp from the slot', ({distanceToSlot, expectedIndexes}) => {
    expect(applyActions({type: 'dropPiece', pieceIndex: 1, distanceToSlot}).placedIndexes).toEqual(expectedIndexes);
});

it('places the selected piece when its slot is tapped', () => {
    const state = applyActions({type: 'selectPiece', pieceIndex: 2}, {type: 'tapSlot', slotIndex: 2});

    expect(state).toMatchObject({placedIndexes: [2], selectedIndex: null});
});

it('keeps the piece selected when another slot is tapped', () => {
    const state = applyActions({type: 'selectPiece', pieceIndex: 2}, {type: 'tapSlot', slotIndex: 0});

    expect(state).toEqual({answers: [], placedIndexes: [], selectedIndex: 2, wrongSlotIndex: 0});
});

it('ignores a slot while no piece is selected', () => {
    expect(applyActions({type: 'tapSlot', slotIndex: 0})).toBe(INITIAL_JIGSAW_STATE);
});

it('does not select a placed piece', () => {
    expect(applyActions(...createDrops([1]), {type: 'selectPiece', pieceIndex: 1}).selectedIndex).toBeNull();
});

it('counts a piece once', () => {
    expect(applyActions(...createDrops([1, 1, 1, 1]))).toMatchObject({answers: [], placedIndexes: [1]});
});

it('answers correctly when every piece is placed', () => {
    expect(applyActions(...createDrops([3, 1, 0, 2])).answers).toEqual([{foodId: 'apple', isCorrect: true}]);
});

it('counts a skip as a miss, even if the last piece is dropped afterwards', () => {
    const state = applyActions(...createDrops([0, 1, 2]), {type: 'skipPicture'}, ...createDrops([3]));

    expect(state.answers).toEqual([{foodId: 'apple', isCorrect: false}]);
});
