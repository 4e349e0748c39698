import type {Food} from '../entities/Food';
import type {OddOneQuestion, SameQuestion} from '../entities/Question';
import {canContrastGroups, findContrastGroup, SHOWN_MEMBER_COUNT} from '../rules/groups';
import {shuffleItems} from '../rules/random';
import {createOptionIds} from './createOptionIds';
import type {QuestionContext} from './QuestionContext';

export function createSameQuestion(target: Food, context: QuestionContext): SameQuestion {
    const group = context.groups.find(({id}) => id === target.group);
    if (!group) {
        throw new Error(`Group ${target.group} of target ${target.id} is not playable`);
    }
    const otherMembers = group.members.filter(food => food.id !== target.id);
    const matches = shuffleItems(otherMembers, context.getRandom).slice(0, SHOWN_MEMBER_COUNT - 1);
    const optionIds = createOptionIds(target, context, {
        correctFoods: matches,
        isDistractorAllowed: food => canContrastGroups(group.id, food.group),
    });
    return {kind: 'same', targetId: target.id, optionIds, matchIds: matches.map(food => food.id), groupId: group.id};
}

export function createOddOneQuestion(target: Food, {groups, language, getRandom}: QuestionContext): OddOneQuestion {
    const shuffledGroups = shuffleItems(groups, getRandom).map(({id, members}) => ({
        id,
        members: shuffleItems(members, getRandom),
    }));
    const sameCategoryGroups = shuffledGroups.filter(({members}) => members[0].categoryId === target.categoryId);
    const group =
        findContrastGroup(target, sameCategoryGroups, language) ?? findContrastGroup(target, shuffledGroups, language);
    if (!group) {
        throw new Error(`No playable group contrasts with target ${target.id}`);
    }
    const optionIds = shuffleItems([target, ...group.members], getRandom).map(food => food.id);
    return {kind: 'oddOne', targetId: target.id, optionIds, groupId: group.id};
}
