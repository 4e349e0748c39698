import {createQuestions} from '../../src/factories/createQuestions';
import {createSeededRandom} from '../fakes/createSeededRandom';
import {createFoods} from '../fixtures/createFood';
import {createPlan} from '../fixtures/createPlan';

const FOOD_IDS = ['apple', 'fig', 'kiwi', 'pear'];

it('alternates the modes of a level', () => {
    const plan = createPlan({modeIds: ['whatIsThis', 'findPhoto']});

    const questions = createQuestions(createFoods(FOOD_IDS), plan, [], createSeededRandom(1));

    expect(questions.map(question => question.kind)).toEqual(['name', 'photo', 'name', 'photo']);
});

it('skips a level mode that does not accept the target', () => {
    const foods = createFoods(FOOD_IDS, {isShadowTarget: false});

    const questions = createQuestions(foods, createPlan({modeIds: ['shadow', 'findPhoto']}), [], createSeededRandom(1));

    expect(questions.map(question => question.kind)).toEqual(['photo', 'photo', 'photo', 'photo']);
});

it('throws when no food is eligible', () => {
    const plan = createPlan({categoryId: 'nuts'});

    expect(() => createQuestions(createFoods(FOOD_IDS), plan, [], createSeededRandom(1))).toThrow(
        'No eligible food for modeIds whatIsThis and categoryId nuts',
    );
});
