import type {WordQuestion} from '../../../src/entities/Question';
import {INITIAL_WORD_STATE, reduceWord} from '../../../src/rules/puzzles/word';
import {getWordSlots} from '../../../src/rules/spelling';

function createQuestion(name: string, tileTexts: string): WordQuestion {
    return {kind: 'word', targetId: 'food', slots: getWordSlots(name), tiles: [...tileTexts]};
}

function placeTiles(question: WordQuestion, tileIndexes: number[], initialState = INITIAL_WORD_STATE) {
    return tileIndexes.reduce(
        (state, tileIndex) => reduceWord(state, {type: 'placeTile', tileIndex}, question),
        initialState,
    );
}

const banana = createQuestion('Banana', 'aaannb');

it.each([
    [[5, 0, 3, 1, 4, 2]],
    [[5, 0, 4, 2, 3, 1]],
    [[5, 1, 3, 0, 4, 2]],
    [[5, 1, 4, 2, 3, 0]],
    [[5, 2, 3, 0, 4, 1]],
    [[5, 2, 4, 1, 3, 0]],
])('accepts "banana" with its repeated letters in tile order %j', tileIndexes => {
    expect(placeTiles(banana, tileIndexes).answers).toEqual([{foodId: 'food', isCorrect: true}]);
});

it('judges a full arrangement that misspells the name as wrong', () => {
    expect(placeTiles(banana, [0, 1, 2, 3, 4, 5]).answers).toEqual([{foodId: 'food', isCorrect: false}]);
});

it('does not judge an arrangement with an empty slot', () => {
    expect(placeTiles(banana, [0, 1, 2, 3, 4]).answers).toEqual([]);
});

it('judges a short name while its distractor tiles are unplaced', () => {
    expect(placeTiles(createQuestion('苹果', '果香苹西'), [2, 0]).answers).toEqual([{foodId: 'food', isCorrect: true}]);
});

it('skips a prefilled slot', () => {
    const {placements} = placeTiles(createQuestion('Bok choy', 'bokchoy'), [0, 1, 2, 3]);

    expect(placements.map(placement => placement.slotIndex)).toEqual([0, 1, 2, 4]);
});

it('places a tile only once', () => {
    expect(placeTiles(banana, [5, 5]).placements).toEqual([{tileIndex: 5, slotIndex: 0}]);
});

it('fills the slot of a removed tile first', () => {
    const state = reduceWord(placeTiles(banana, [3, 0]), {type: 'removeTile', tileIndex: 3}, banana);

    expect(placeTiles(banana, [5], state).placements.at(-1)).toEqual({tileIndex: 5, slotIndex: 0});
});

it('undoes the latest placement', () => {
    const state = reduceWord(placeTiles(banana, [5, 0]), {type: 'undoPlacement'}, banana);

    expect(state.placements).toEqual([{tileIndex: 5, slotIndex: 0}]);
});

it('keeps a judged arrangement', () => {
    const judgedState = placeTiles(banana, [0, 1, 2, 3, 4, 5]);

    expect(reduceWord(judgedState, {type: 'undoPlacement'}, banana)).toBe(judgedState);
});
