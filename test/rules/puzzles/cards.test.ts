import type {CardsQuestion} from '../../../src/entities/Question';
import {INITIAL_CARDS_STATE, reduceCards} from '../../../src/rules/puzzles/cards';

const question: CardsQuestion = {
    kind: 'cards',
    targetIds: ['apple', 'kiwi', 'pear'],
    cardFoodIds: ['apple', 'kiwi', 'pear', 'apple', 'kiwi', 'pear'],
};

function flipCards(cardIndexes: number[]) {
    return cardIndexes.reduce(
        (state, cardIndex) => reduceCards(state, {type: 'flipCard', cardIndex}, question),
        INITIAL_CARDS_STATE,
    );
}

it('answers a food when both of its cards are flipped in one turn', () => {
    expect(flipCards([0, 3])).toMatchObject({answers: [{foodId: 'apple', isCorrect: true}], faceUpIndexes: []});
});

it('does not match a card with itself', () => {
    expect(flipCards([0, 0])).toMatchObject({answers: [], faceUpIndexes: [0]});
});

it('keeps a mismatch face up', () => {
    expect(flipCards([0, 1])).toMatchObject({answers: [], faceUpIndexes: [0, 1]});
});

it('turns a mismatch face down when a third card is flipped', () => {
    expect(flipCards([0, 1, 3])).toMatchObject({answers: [], faceUpIndexes: [3]});
});

it('ignores a matched card', () => {
    expect(flipCards([0, 3, 0]).faceUpIndexes).toEqual([]);
});

it.each([
    {cardIndexes: [0, 1], expectedIndexes: []},
    {cardIndexes: [0, 1, 2], expectedIndexes: [2]},
])('leaves $expectedIndexes face up when clearMismatch follows $cardIndexes', ({cardIndexes, expectedIndexes}) => {
    const state = reduceCards(flipCards(cardIndexes), {type: 'clearMismatch'}, question);

    expect(state.faceUpIndexes).toEqual(expectedIndexes);
});

it.each([
    {history: 'mismatches with an unseen partner', cardIndexes: [0, 1, 2, 4, 0, 5, 1, 2, 0, 3], isCorrect: true},
    {history: 'one miss of a seen partner', cardIndexes: [0, 1, 3, 2, 0, 3], isCorrect: true},
    {history: 'two misses of a seen partner', cardIndexes: [0, 1, 3, 2, 0, 1, 3, 0], isCorrect: false},
])('answers with isCorrect $isCorrect after $history', ({cardIndexes, isCorrect}) => {
    expect(flipCards(cardIndexes).answers).toEqual([{foodId: 'apple', isCorrect}]);
});
