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

type TargetConflicts = {food: Food; confusableFoods: Food[]};

function countConflicts({confusableFoods}: TargetConflicts, foods: Food[]): number {
    return confusableFoods.filter(food => foods.includes(food)).length;
}

/**
 * Distributes `targets` over boards of `boardSizes`, whose sum is the target count, and keeps confusable foods apart.
 * This is greedy graph colouring: the most constrained food goes first, to the open board with the fewest conflicts.
 */
export function partitionTargets(targets: Food[], boardSizes: number[], language: Language): Food[][] {
    const boards: Food[][] = boardSizes.map(() => []);
    let queue: TargetConflicts[] = targets
        .map(food => ({
            food,
            confusableFoods: targets.filter(other => other !== food && areFoodsConfusable(food, other, language)),
        }))
        .sort((first, second) => second.confusableFoods.length - first.confusableFoods.length);

    while (queue.length > 0) {
        const assignedFoods = boards.flat();
        const target = queue.find(candidate => countConflicts(candidate, assignedFoods) > 0) ?? queue[0];
        const [bestBoard] = boards
            .filter((board, boardIndex) => board.length < boardSizes[boardIndex])
            .sort(
                (first, second) =>
                    countConflicts(target, first) - countConflicts(target, second) || first.length - second.length,
            );
        bestBoard.push(target.food);
        queue = queue.filter(candidate => candidate !== target);
    }
    return boards;
}
