import type {CardsQuestion, PhotoQuestion, SameQuestion} from '../../src/entities/Question';
import {getCorrectOptionIds, getFoodIds, getRemovableOptionIds} from '../../src/rules/questions';

const PHOTO: PhotoQuestion = {kind: 'photo', targetId: 'fig', optionIds: ['kiwi', 'fig', 'pear', 'plum']};
const SAME: SameQuestion = {
    kind: 'same',
    targetId: 'lime',
    optionIds: ['lemon', 'pear', 'orange', 'plum'],
    matchIds: ['lemon', 'orange'],
    groupId: 'citrus',
};
const CARDS: CardsQuestion = {kind: 'cards', targetIds: ['fig', 'kiwi'], cardFoodIds: ['kiwi', 'fig', 'fig', 'kiwi']};

it.each([
    {question: PHOTO, expectedIds: ['fig', 'kiwi', 'pear', 'plum']},
    {question: SAME, expectedIds: ['lime', 'lemon', 'pear', 'orange', 'plum']},
    {question: CARDS, expectedIds: ['fig', 'kiwi']},
])('lists each food of a $question.kind question once', ({question, expectedIds}) => {
    expect(getFoodIds(question)).toEqual(expectedIds);
});

it.each([
    {question: PHOTO, expectedIds: ['fig']},
    {question: SAME, expectedIds: ['lemon', 'orange']},
])('lists the correct options of a $question.kind question', ({question, expectedIds}) => {
    expect(getCorrectOptionIds(question)).toEqual(expectedIds);
});

it.each([
    {question: PHOTO, removedIds: [], expectedIds: ['kiwi', 'pear', 'plum']},
    {question: PHOTO, removedIds: ['kiwi', 'pear'], expectedIds: []},
    {question: SAME, removedIds: [], expectedIds: ['pear', 'plum']},
    {question: SAME, removedIds: ['pear'], expectedIds: []},
    {question: CARDS, removedIds: [], expectedIds: []},
])('lets a hint remove $expectedIds from a $question.kind question after $removedIds', testCase => {
    expect(getRemovableOptionIds(testCase.question, testCase.removedIds)).toEqual(testCase.expectedIds);
});
