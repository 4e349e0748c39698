/** Returns a uniform value in [0, 1). */
export type RandomSource = () => number;

export function pickItem<Item>(items: Item[], getRandom: RandomSource): Item {
    return items[Math.floor(getRandom() * items.length)];
}

/** Returns a Fisher-Yates shuffled copy. */
export function shuffleItems<Item>(items: Item[], getRandom: RandomSource): Item[] {
    const shuffled = items.slice();
    for (let index = shuffled.length - 1; index > 0; index--) {
        const swapIndex = Math.floor(getRandom() * (index + 1));
        const item = shuffled[index];
        shuffled[index] = shuffled[swapIndex];
        shuffled[swapIndex] = item;
    }
    return shuffled;
}

/** Shuffles `solution` together with `distractors` into an order that does not begin with `solution`. */
export function shuffleSolution<Item>(solution: Item[], getRandom: RandomSource, distractors: Item[] = []): Item[] {
    const shuffled = shuffleItems([...solution, ...distractors], getRandom);
    const isSolved = solution.every((item, index) => item === shuffled[index]);
    return isSolved ? [...shuffled.slice(-1), ...shuffled.slice(0, -1)] : shuffled;
}
