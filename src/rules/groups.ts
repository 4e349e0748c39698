import type {Food} from '../entities/Food';
import {GROUP_IDS, type GroupId} from '../entities/Group';
import type {Language} from '../entities/Language';
import {areFoodsConfusable} from './confusion';

/** The number of foods of one group that a Find the Same or Find the Odd One question shows. */
export const SHOWN_MEMBER_COUNT = 3;

const MIN_GROUP_COUNT = 2;

/** A food of one group can pass for a member of the other. Each pair is listed once. */
const OVERLAPPING_GROUP_IDS: Partial<Record<GroupId, GroupId[]>> = {
    melon: ['gourd'],
    gourd: ['nightshade'],
    root: ['allium', 'stalk', 'nut'],
    allium: ['stalk', 'leafy'],
    leafy: ['stalk', 'flower'],
    stalk: ['flower'],
    pod: ['nut'],
    pome: ['stone'],
    stone: ['berry'],
    tropical: ['citrus', 'stone', 'melon', 'pod', 'nut'],
};

export type FoodGroup = {id: GroupId; members: Food[]};

export function canContrastGroups(first: Food['group'], second: Food['group']): boolean {
    if (first === second || first === 'other' || second === 'other') {
        return false;
    }
    return !OVERLAPPING_GROUP_IDS[first]?.includes(second) && !OVERLAPPING_GROUP_IDS[second]?.includes(first);
}

/** Returns the groups with enough members in `pool` for a question, or none when there are fewer than two. */
export function getPlayableGroups(pool: Food[]): FoodGroup[] {
    const groups = GROUP_IDS.map(id => ({id, members: pool.filter(food => food.group === id)}));
    const playableGroups = groups.filter(group => group.members.length >= SHOWN_MEMBER_COUNT);
    return playableGroups.length >= MIN_GROUP_COUNT ? playableGroups : [];
}

/** Returns the first of `groups` in which `target` is clearly the odd one, reduced to the members to show. */
export function findContrastGroup(target: Food, groups: FoodGroup[], language: Language): FoodGroup | undefined {
    for (const {id, members} of groups) {
        const shownMembers = canContrastGroups(target.group, id) ? takeShownMembers(target, members, language) : [];
        if (shownMembers.length === SHOWN_MEMBER_COUNT) {
            return {id, members: shownMembers};
        }
    }
    return undefined;
}

/** The members may be confusable with each other, but not with `target`. */
function takeShownMembers(target: Food, members: Food[], language: Language): Food[] {
    const shownMembers: Food[] = [];
    for (const member of members) {
        if (shownMembers.length === SHOWN_MEMBER_COUNT) {
            break;
        }
        if (!areFoodsConfusable(target, member, language)) {
            shownMembers.push(member);
        }
    }
    return shownMembers;
}
