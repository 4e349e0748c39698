import type {Food} from '../entities/Food';
import type {NameQuestion, PhotoQuestion} from '../entities/Question';
import {createOptionIds} from './createOptionIds';
import type {QuestionContext} from './QuestionContext';

export function createPictureQuestion(target: Food, context: QuestionContext): NameQuestion {
    return {kind: 'name', prompt: 'picture', targetId: target.id, optionIds: createOptionIds(target, context)};
}

export function createCloseUpQuestion(target: Food, context: QuestionContext): NameQuestion {
    return {kind: 'name', prompt: 'closeUp', targetId: target.id, optionIds: createOptionIds(target, context)};
}

export function createShadowQuestion(target: Food, context: QuestionContext): NameQuestion {
    const optionIds = createOptionIds(target, context, {
        isDistractorAllowed: food => !target.overlappingSilhouetteIds.includes(food.id),
    });
    return {kind: 'name', prompt: 'shadow', targetId: target.id, optionIds};
}

export function createPhotoQuestion(target: Food, context: QuestionContext): PhotoQuestion {
    return {kind: 'photo', targetId: target.id, optionIds: createOptionIds(target, context)};
}
