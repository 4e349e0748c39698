import type {Food} from '../entities/Food';
import type {Language} from '../entities/Language';
import {areFoodsConfusable} from './confusion';

const MAX_BOARD_SIZE = 5;
const MEDIUM_SEQUENCE_LENGTH = 3;

/** Splits `totalCount` into the fewest near-equal sizes of at most `maxSize`, in ascending order. */
function splitCount(totalCount: number, maxSize: number): number[] {
    const partCount = Math.ceil(totalCount / maxSize);
    return Array.from({length: partCount}, (_, partIndex) => Math.floor((totalCount + partIndex) / partCount));
}

export function getBoardSizes(targetCount: number): number[] {
    return splitCount(targetCount, MAX_BOARD_SIZE);
}

/** Returns ascending lengths from 2 to 4. */
export function getSequenceLengths(targetCount: number): number[] {
    const lengths = splitCount(targetCount, MEDIUM_SEQUENCE_LENGTH);
    // A run such as 3, 3, 3 becomes 2, 3, 4, so that the sequences keep growing.
    if (lengths.filter(length => length === MEDIUM_SEQUENCE_LENGTH).length > 2) {
        lengths[lengths.indexOf(MEDIUM_SEQUENCE_LENGTH)] -= 1;
        lengths[lengths.length - 1] += 1;
    }
    return lengths;
}

/** Returns clusters of confusable foods, largest first. */
function clusterFoods(foods: Food[], language: Language): Food[][] {
    const clusters: Food[][] = [];
    for (const food of foods) {
        const cluster = clusters.find(members => members.some(member => areFoodsConfusable(member, food, language)));
        if (cluster) {
            cluster.push(food);
        } else {
            clusters.push([food]);
        }
    }
    return clusters.sort((first, second) => second.length - first.length);
}

/**
 * Distributes `targets` round-robin over boards of `boardSizes`, whose sum is the target count. Confusable foods are
 * consecutive in the queue, so they go to different boards.
 */
export function partitionTargets(targets: Food[], boardSizes: number[], language: Language): Food[][] {
    const queue = clusterFoods(targets, language).flat();
    const boards: Food[][] = boardSizes.map(() => []);
    let queueIndex = 0;
    for (let roundIndex = 0; roundIndex < Math.max(...boardSizes); roundIndex++) {
        for (const board of boards.filter((_, boardIndex) => roundIndex < boardSizes[boardIndex])) {
            board.push(queue[queueIndex]);
            queueIndex += 1;
        }
    }
    return boards;
}
