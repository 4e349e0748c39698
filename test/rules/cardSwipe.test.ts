import {getSwipeTargetIndex} from '../../src/rules/cardSwipe';

it.each([
    {swipeName: 'a long drag to the left', index: 1, translationX: -120, velocityX: 0, expectedIndex: 2},
    {swipeName: 'a long drag to the right', index: 1, translationX: 120, velocityX: 0, expectedIndex: 0},
    {swipeName: 'a short, slow drag', index: 1, translationX: -40, velocityX: -50, expectedIndex: 1},
    {swipeName: 'a short flick', index: 1, translationX: -40, velocityX: -800, expectedIndex: 2},
    {swipeName: 'a drag that is reversed on release', index: 1, translationX: -120, velocityX: 600, expectedIndex: 1},
    {swipeName: 'a drag past the first card', index: 0, translationX: 300, velocityX: 0, expectedIndex: 0},
    {swipeName: 'a drag past the last card', index: 2, translationX: -300, velocityX: 0, expectedIndex: 2},
])('$swipeName from index $index selects index $expectedIndex', ({index, translationX, velocityX, expectedIndex}) => {
    expect(getSwipeTargetIndex({index, pageCount: 3, pageWidth: 400}, {translationX, velocityX})).toBe(expectedIndex);
});
