import {createPictureQuestion, createShadowQuestion} from '../../src/factories/pictureQuestions';
import {createAcceptedSpoken, createFood, createFoods} from '../fixtures/createFood';
import {createContext} from './createContext';

const FRUITS = createFoods(['apple', 'fig', 'kiwi', 'pear']);
const NUTS = createFoods(['peanut', 'pecan', 'walnut'], {categoryId: 'nuts'});
const LEMON_AND_LIME = createFoods(['lemon', 'lime'], {acceptedSpoken: createAcceptedSpoken({es: ['limón']})});

it("takes the distractors from the target's category", () => {
    const {optionIds} = createPictureQuestion(FRUITS[0], createContext([...FRUITS, ...NUTS]));

    expect(optionIds.sort()).toEqual(['apple', 'fig', 'kiwi', 'pear']);
});

it("adds a food of another category when the target's has too few", () => {
    const {optionIds} = createPictureQuestion(NUTS[0], createContext([FRUITS[0], ...NUTS]));

    expect(optionIds.sort()).toEqual(['apple', 'peanut', 'pecan', 'walnut']);
});

it.each(LEMON_AND_LIME)('offers $id without the other food that is accepted as "limón"', target => {
    const {optionIds} = createPictureQuestion(target, createContext([...LEMON_AND_LIME, ...NUTS], 'es'));

    expect(optionIds.sort()).toEqual([target.id, 'peanut', 'pecan', 'walnut']);
});

it.each([0, 1, 2, 3])('puts the answer at index %i in 22%% to 28%% of 4,000 questions', optionIndex => {
    const context = createContext(FRUITS);

    const questions = Array.from({length: 4000}, () => createPictureQuestion(FRUITS[0], context));

    const answerCount = questions.filter(({optionIds}) => optionIds[optionIndex] === 'apple').length;
    expect(answerCount).toBeGreaterThanOrEqual(880);
    expect(answerCount).toBeLessThanOrEqual(1120);
});

it("offers no Shadow Quiz distractor whose silhouette overlaps the target's", () => {
    const target = createFood('peach', {overlappingSilhouetteIds: ['apple']});

    const {optionIds} = createShadowQuestion(target, createContext([target, FRUITS[0], ...NUTS]));

    expect(optionIds.sort()).toEqual(['peach', 'peanut', 'pecan', 'walnut']);
});
