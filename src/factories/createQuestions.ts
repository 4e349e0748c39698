import type {Food} from '../entities/Food';
import type {FoodStat} from '../entities/FoodStat';
import type {Question} from '../entities/Question';
import type {ModeId} from '../entities/QuizMode';
import type {SessionPlan} from '../entities/SessionPlan';
import {getFoodPool, isModeTarget} from '../rules/eligibility';
import {getPlayableGroups} from '../rules/groups';
import type {RandomSource} from '../rules/random';
import {pickTargets} from '../rules/selection';
import {createCardsQuestions, createConnectQuestions, createSequenceQuestions} from './boardQuestions';
import {createJigsawQuestion} from './createJigsawQuestion';
import {createWordQuestion} from './createWordQuestion';
import {createOddOneQuestion, createSameQuestion} from './groupQuestions';
import {
    createCloseUpQuestion,
    createPhotoQuestion,
    createPictureQuestion,
    createShadowQuestion,
} from './pictureQuestions';
import type {QuestionContext} from './QuestionContext';

function createModeQuestions(modeId: ModeId, targets: Food[], context: QuestionContext): Question[] {
    switch (modeId) {
        case 'whatIsThis':
        case 'duelWhatIsThis':
            return targets.map(target => createPictureQuestion(target, context));
        case 'findPhoto':
        case 'duelFindPhoto':
            return targets.map(target => createPhotoQuestion(target, context));
        case 'closeUp':
            return targets.map(target => createCloseUpQuestion(target, context));
        case 'shadow':
            return targets.map(target => createShadowQuestion(target, context));
        case 'findSame':
            return targets.map(target => createSameQuestion(target, context));
        case 'findOddOne':
            return targets.map(target => createOddOneQuestion(target, context));
        case 'wordPuzzle':
            return targets.map(target => createWordQuestion(target, context));
        case 'jigsaw':
            return targets.map(target => createJigsawQuestion(target, context));
        case 'sayOutLoud':
            return targets.map(target => ({kind: 'voice', targetId: target.id}));
        case 'quizMaster':
            return targets.map(target => ({kind: 'host', targetId: target.id}));
        case 'cardMatching':
            return createCardsQuestions(targets, context);
        case 'matchConnect':
            return createConnectQuestions(targets, context);
        case 'sequenceOrder':
            return createSequenceQuestions(targets, context);
    }
}

/** Each target gets the least recently used of the modes that accept it. */
function createMixedQuestions(modeIds: ModeId[], targets: Food[], context: QuestionContext): Question[] {
    const questions: Question[] = [];
    let modeQueue = modeIds;
    for (const target of targets) {
        const [modeId] = modeQueue.filter(id => isModeTarget(target, id, context.groups, context.language));
        modeQueue = [...modeQueue.filter(id => id !== modeId), modeId];
        questions.push(...createModeQuestions(modeId, [target], context));
    }
    return questions;
}

export function createQuestions(
    foods: Food[],
    plan: SessionPlan,
    foodStats: FoodStat[],
    getRandom: RandomSource,
): Question[] {
    const {modeIds, categoryId, difficultyCap, language} = plan;
    const targets = pickTargets(foods, plan, foodStats, getRandom);
    if (targets.length === 0) {
        throw new Error(`No eligible food for modeIds ${modeIds.join(', ')} and categoryId ${categoryId}`);
    }
    const context: QuestionContext = {
        distractorFoods: foods.filter(food => food.difficulty <= difficultyCap),
        groups: getPlayableGroups(getFoodPool(foods, plan)),
        language,
        getRandom,
    };
    return modeIds.length === 1
        ? createModeQuestions(modeIds[0], targets, context)
        : createMixedQuestions(modeIds, targets, context);
}
