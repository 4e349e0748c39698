import {FOODS, getFood} from '../../src/data/foods';
import {LEVELS} from '../../src/data/levels';
import {MODES} from '../../src/data/modes';
import {CATEGORY_IDS} from '../../src/entities/Category';
import {DIFFICULTIES} from '../../src/entities/Food';
import {LANGUAGES, type Language} from '../../src/entities/Language';
import type {OptionQuestion, Question} from '../../src/entities/Question';
import type {QuizMode} from '../../src/entities/QuizMode';
import type {SessionPlan} from '../../src/entities/SessionPlan';
import {createQuestions} from '../../src/factories/createQuestions';
import {areFoodsConfusable} from '../../src/rules/confusion';
import {getEligibleFoods} from '../../src/rules/eligibility';
import {canContrastGroups} from '../../src/rules/groups';
import {isSoloMode} from '../../src/rules/modes';
import {getCorrectOptionIds, getFoodIds, getTargetIds, hasOptions} from '../../src/rules/questions';
import {createSeededRandom} from '../fakes/createSeededRandom';
import {createPlan} from '../fixtures/createPlan';

// Properties of one seeded session on the real catalog for every level and every choice that Setup enables.

const QUESTION_COUNTS = [5, 10, 20];

function createEnabledPlans(mode: QuizMode, language: Language) {
    return [null, ...CATEGORY_IDS]
        .flatMap(categoryId =>
            DIFFICULTIES.map(difficultyCap => createPlan({modeIds: [mode.id], language, categoryId, difficultyCap})),
        )
        .filter(plan => getEligibleFoods(FOODS, plan).length >= mode.minItems)
        .flatMap(plan => QUESTION_COUNTS.map(questionCount => ({...plan, questionCount})));
}

function createLevelPlans(language: Language) {
    return LEVELS.map(({modeIds, difficultyMax, questionCount}) =>
        createPlan({modeIds, language, difficultyCap: difficultyMax, questionCount}),
    );
}

const getRandom = createSeededRandom(1);
const PLANS = LANGUAGES.flatMap(language => [
    ...MODES.flatMap(mode => createEnabledPlans(mode, language)),
    ...createLevelPlans(language),
]);
const SESSIONS = PLANS.map(plan => {
    const questions = createQuestions(FOODS, plan, [], getRandom);
    return {plan, questions, targetIds: questions.flatMap(getTargetIds)};
});
const SAMPLES = SESSIONS.flatMap(({plan, questions}) => questions.map(question => ({plan, question})));

function findCounterexample(isValid: (question: Question, plan: SessionPlan) => boolean) {
    return SAMPLES.find(({question, plan}) => !isValid(question, plan));
}

function findKindCounterexample<Kind extends Question['kind']>(
    kind: Kind,
    isValid: (question: Extract<Question, {kind: Kind}>, plan: SessionPlan) => boolean,
) {
    const hasKind = (question: Question): question is Extract<Question, {kind: Kind}> => question.kind === kind;
    return findCounterexample((question, plan) => !hasKind(question) || isValid(question, plan));
}

function getWrongOptionIds(question: OptionQuestion) {
    return question.optionIds.filter(id => !getCorrectOptionIds(question).includes(id));
}

function isPermutation(first: string[], second: string[]) {
    return [...first].sort().join() === [...second].sort().join();
}

it('has as many targets as requested, or every eligible food', () => {
    const counterexample = SESSIONS.find(
        ({plan, targetIds}) => targetIds.length !== Math.min(plan.questionCount, getEligibleFoods(FOODS, plan).length),
    );

    expect(counterexample).toBeUndefined();
});

// A finish can lower the cap, and Retry starts the same mode and category without Setup's check.
it.each(MODES.filter(isSoloMode))('keeps every enabled choice of $id playable at the lowest cap', mode => {
    const plans = LANGUAGES.flatMap(language => createEnabledPlans(mode, language));

    const counterexample = plans.find(
        plan => getEligibleFoods(FOODS, {...plan, difficultyCap: 1}).length < mode.minItems,
    );

    expect(counterexample).toBeUndefined();
});

it('never repeats a target', () => {
    expect(SESSIONS.find(({targetIds}) => new Set(targetIds).size < targetIds.length)).toBeUndefined();
});

it('takes every target from the chosen category', () => {
    const counterexample = findCounterexample(
        (question, {categoryId}) =>
            categoryId === null || getTargetIds(question).every(id => getFood(id).categoryId === categoryId),
    );

    expect(counterexample).toBeUndefined();
});

it('shows no food above the difficulty cap', () => {
    const counterexample = findCounterexample((question, {difficultyCap}) =>
        getFoodIds(question).every(id => getFood(id).difficulty <= difficultyCap),
    );

    expect(counterexample).toBeUndefined();
});

it('offers four different options', () => {
    expect(
        findCounterexample(question => !hasOptions(question) || new Set(question.optionIds).size === 4),
    ).toBeUndefined();
});

it('offers every correct option', () => {
    const counterexample = findCounterexample(
        question => !hasOptions(question) || getCorrectOptionIds(question).every(id => question.optionIds.includes(id)),
    );

    expect(counterexample).toBeUndefined();
});

it('offers no wrong option that is confusable with the target or a correct option', () => {
    const counterexample = findCounterexample((question, {language}) => {
        if (!hasOptions(question)) {
            return true;
        }
        const correctFoods = [question.targetId, ...getCorrectOptionIds(question)].map(getFood);
        const wrongFoods = getWrongOptionIds(question).map(getFood);
        return !wrongFoods.some(wrong => correctFoods.some(correct => areFoodsConfusable(wrong, correct, language)));
    });

    expect(counterexample).toBeUndefined();
});

it('puts no confusable targets on one board', () => {
    const counterexample = findCounterexample((question, {language}) => {
        const targets = getTargetIds(question).map(getFood);
        return targets.every(
            (target, targetIndex) =>
                !targets.slice(0, targetIndex).some(other => areFoodsConfusable(target, other, language)),
        );
    });

    expect(counterexample).toBeUndefined();
});

it("gives Find the Same two matches of the target's group and two foods of contrasting groups", () => {
    const counterexample = findKindCounterexample('same', question => {
        const memberIds = getFoodIds(question).filter(id => getFood(id).group === question.groupId);
        const contrastIds = question.optionIds.filter(id => canContrastGroups(getFood(id).group, question.groupId));
        return isPermutation(memberIds, [question.targetId, ...question.matchIds]) && contrastIds.length === 2;
    });

    expect(counterexample).toBeUndefined();
});

it('gives Find the Odd One three foods of a group that contrasts with the target', () => {
    const counterexample = findKindCounterexample(
        'oddOne',
        question =>
            canContrastGroups(getFood(question.targetId).group, question.groupId) &&
            getWrongOptionIds(question).every(id => getFood(id).group === question.groupId),
    );

    expect(counterexample).toBeUndefined();
});

it('gives Shadow Quiz a recognisable outline that no option overlaps', () => {
    const counterexample = findKindCounterexample('name', ({prompt, targetId, optionIds}) => {
        const {isShadowTarget, overlappingSilhouetteIds} = getFood(targetId);
        return prompt !== 'shadow' || (isShadowTarget && !optionIds.some(id => overlappingSilhouetteIds.includes(id)));
    });

    expect(counterexample).toBeUndefined();
});

it('gives Word Puzzle 4 to 10 tiles that spell the name in another order', () => {
    const counterexample = findKindCounterexample('word', ({slots, tiles}) => {
        const solution = slots.filter(slot => !slot.isPrefilled).map(slot => slot.text);
        const solutionTiles = tiles.filter(tile => solution.includes(tile));
        const isSolved = tiles.join('').startsWith(solution.join(''));
        return tiles.length >= 4 && tiles.length <= 10 && isPermutation(solutionTiles, solution) && !isSolved;
    });

    expect(counterexample).toBeUndefined();
});

it('gives Card Matching at most five pairs', () => {
    const counterexample = findKindCounterexample(
        'cards',
        ({targetIds, cardFoodIds}) => targetIds.length <= 5 && isPermutation(cardFoodIds, [...targetIds, ...targetIds]),
    );

    expect(counterexample).toBeUndefined();
});

it('gives Match & Connect at most five names, each with its picture', () => {
    const counterexample = findKindCounterexample(
        'connect',
        ({targetIds, pictureIds}) => targetIds.length <= 5 && isPermutation(pictureIds, targetIds),
    );

    expect(counterexample).toBeUndefined();
});

it('gives Sequence Order two to four foods, each with its picture', () => {
    const counterexample = findKindCounterexample(
        'sequence',
        ({targetIds, pictureIds}) =>
            targetIds.length >= 2 && targetIds.length <= 4 && isPermutation(pictureIds, targetIds),
    );

    expect(counterexample).toBeUndefined();
});
