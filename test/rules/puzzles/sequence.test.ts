import type {SequenceQuestion} from '../../../src/entities/Question';
import {INITIAL_SEQUENCE_STATE, isPreviewFinished, reduceSequence} from '../../../src/rules/puzzles/sequence';

const question: SequenceQuestion = {
    kind: 'sequence',
    targetIds: ['apple', 'kiwi', 'pear'],
    pictureIds: ['pear', 'apple', 'kiwi'],
};

function finishPreviewSteps(previewIndexes: number[]) {
    return previewIndexes.reduce(
        (state, previewIndex) => reduceSequence(state, {type: 'finishPreviewStep', previewIndex}, question),
        INITIAL_SEQUENCE_STATE,
    );
}

function tapPictures(foodIds: string[], initialState = finishPreviewSteps([-1, 0, 1, 2])) {
    return foodIds.reduce(
        (state, foodId) => reduceSequence(state, {type: 'tapPicture', foodId}, question),
        initialState,
    );
}

it.each([
    {previewIndexes: [-1, 0, 1], expected: false},
    {previewIndexes: [-1, 0, 1, 2], expected: true},
])('isPreviewFinished is $expected after steps $previewIndexes', ({previewIndexes, expected}) => {
    expect(isPreviewFinished(finishPreviewSteps(previewIndexes), question)).toBe(expected);
});

it('skips no food when a preview step is finished twice', () => {
    expect(finishPreviewSteps([-1, -1]).previewIndex).toBe(0);
});

it('ignores taps during the preview', () => {
    expect(tapPictures(['apple'], INITIAL_SEQUENCE_STATE).answers).toEqual([]);
});

it('answers each position that is tapped in order', () => {
    expect(tapPictures(['apple', 'kiwi']).answers).toEqual([
        {foodId: 'apple', isCorrect: true},
        {foodId: 'kiwi', isCorrect: true},
    ]);
});

it('counts a wrong tap against the expected food', () => {
    expect(tapPictures(['pear'])).toMatchObject({answers: [{foodId: 'apple', isCorrect: false}], wrongFoodId: 'pear'});
});

it.each(['apple', 'pear'])('answers one position after a double tap on %s', foodId => {
    expect(tapPictures([foodId, foodId]).answers).toHaveLength(1);
});

it('continues with the next position after a wrong tap', () => {
    const state = reduceSequence(tapPictures(['kiwi']), {type: 'clearMistake'}, question);

    expect(tapPictures(['kiwi'], state).answers[1]).toEqual({foodId: 'kiwi', isCorrect: true});
});
