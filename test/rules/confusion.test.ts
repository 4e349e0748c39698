import {areFoodsConfusable, takeDistinctFoods} from '../../src/rules/confusion';
import {createAcceptedSpoken, createFood, createFoods, createNames, getIds} from '../fixtures/createFood';

const [ORANGE, MANDARIN] = createFoods(['orange', 'mandarin'], {confusionSet: 'orange'});
const LEMON = createFood('lemon', {names: {...createNames('Lemon'), es: 'Limón'}});
const LIME = createFood('lime', {acceptedSpoken: createAcceptedSpoken({es: ['limón']})});

it('treats foods of one confusion set as confusable', () => {
    expect(areFoodsConfusable(ORANGE, MANDARIN, 'en')).toBe(true);
});

it("treats foods as confusable when one's name is the other's spoken alternative", () => {
    expect(areFoodsConfusable(LEMON, LIME, 'es')).toBe(true);
});

it('ignores names shared in another language', () => {
    expect(areFoodsConfusable(LEMON, LIME, 'en')).toBe(false);
});

it('takes only the first of two confusable candidates', () => {
    expect(getIds(takeDistinctFoods([ORANGE, MANDARIN, LEMON, LIME], 2, 'en'))).toEqual(['orange', 'lemon']);
});
