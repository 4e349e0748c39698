import type {CardsQuestion} from '../../entities/Question';
import {findAnswer, type PuzzleAnswer} from './PuzzleAnswer';

const MAX_MISS_COUNT = 1;

type CardsState = {
    /** One per matched pair. */
    answers: PuzzleAnswer[];
    /** The unmatched cards that are face up: none, the first card of a turn, or a mismatched two. */
    faceUpIndexes: number[];
    /** The cards that were face up in an earlier turn. */
    seenIndexes: number[];
    /** By food id: the mismatches that began with one of its cards although the other had been seen. */
    missCounts: Partial<Record<string, number>>;
};

type CardsAction = {type: 'flipCard'; cardIndex: number} | {type: 'clearMismatch'};

export const INITIAL_CARDS_STATE: CardsState = {answers: [], faceUpIndexes: [], seenIndexes: [], missCounts: {}};

export function hasMismatch({faceUpIndexes}: CardsState): boolean {
    return faceUpIndexes.length === 2;
}

export function isCardFaceUp(state: CardsState, cardIndex: number, {cardFoodIds}: CardsQuestion): boolean {
    return state.faceUpIndexes.includes(cardIndex) || findAnswer(state.answers, cardFoodIds[cardIndex]) !== undefined;
}

function finishTurn(state: CardsState, secondIndex: number, {cardFoodIds}: CardsQuestion): CardsState {
    const [firstIndex] = state.faceUpIndexes;
    const foodId = cardFoodIds[firstIndex];
    const missCount = state.missCounts[foodId] ?? 0;

    if (cardFoodIds[secondIndex] === foodId) {
        const answer = {foodId, isCorrect: missCount <= MAX_MISS_COUNT};
        return {...state, answers: [...state.answers, answer], faceUpIndexes: []};
    }
    const wasPartnerSeen = state.seenIndexes.some(index => index !== firstIndex && cardFoodIds[index] === foodId);
    return {
        ...state,
        faceUpIndexes: [firstIndex, secondIndex],
        seenIndexes: [...new Set([...state.seenIndexes, firstIndex, secondIndex])],
        missCounts: wasPartnerSeen ? {...state.missCounts, [foodId]: missCount + 1} : state.missCounts,
    };
}

function flipCard(state: CardsState, cardIndex: number, question: CardsQuestion): CardsState {
    if (isCardFaceUp(state, cardIndex, question)) {
        return state;
    }
    if (state.faceUpIndexes.length === 1) {
        return finishTurn(state, cardIndex, question);
    }
    return {...state, faceUpIndexes: [cardIndex]};
}

export function reduceCards(state: CardsState, action: CardsAction, question: CardsQuestion): CardsState {
    switch (action.type) {
        case 'flipCard':
            return flipCard(state, action.cardIndex, question);
        case 'clearMismatch':
            return hasMismatch(state) ? {...state, faceUpIndexes: []} : state;
    }
}
