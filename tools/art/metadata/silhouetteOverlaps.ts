import type {Pixel} from './pixelGrid';

export type Silhouette = {foodId: string; pixels: Pixel[]};

const MIN_INTERSECTION_OVER_UNION = 0.8;

/** Foods that a child cannot distinguish by outline, although their poses keep the measured overlap low. */
export const SIMILAR_OUTLINE_SETS = [
    ['raspberry', 'blackberry', 'mulberry'],
    ['red-currant', 'black-currant'],
    ['blueberry', 'cranberry'],
    ['carrot', 'daikon', 'parsnip'],
    ['radish', 'beet', 'turnip'],
    ['onion', 'garlic'],
    ['peas', 'green-bean', 'edamame'],
    ['spinach', 'kale', 'lettuce'],
    ['olive', 'kumquat', 'loquat'],
];

function haveSimilarOutlines(firstFoodId: string, secondFoodId: string): boolean {
    return SIMILAR_OUTLINE_SETS.some(foodIds => foodIds.includes(firstFoodId) && foodIds.includes(secondFoodId));
}

function getIntersectionOverUnion(firstAlphas: Uint8Array, secondAlphas: Uint8Array): number {
    // Reading the global Math inside this loop is slow in Jest's sandbox.
    const {max, min} = Math;
    let intersection = 0;
    let union = 0;
    for (let index = 0; index < firstAlphas.length; index++) {
        intersection += min(firstAlphas[index], secondAlphas[index]);
        union += max(firstAlphas[index], secondAlphas[index]);
    }
    return intersection / union;
}

/** Maps each foodId to the other foods whose silhouette is too similar for a Shadow Quiz distractor. */
export function findSilhouetteOverlaps(silhouettes: Silhouette[]): Record<string, string[]> {
    const masks = silhouettes.map(({foodId, pixels}) => ({
        foodId,
        alphas: Uint8Array.from(pixels, ({alpha}) => alpha),
    }));
    return Object.fromEntries(
        masks.map(mask => {
            const overlappingMasks = masks
                .filter(other => other !== mask)
                .filter(
                    other =>
                        haveSimilarOutlines(mask.foodId, other.foodId) ||
                        getIntersectionOverUnion(mask.alphas, other.alphas) >= MIN_INTERSECTION_OVER_UNION,
                );
            return [mask.foodId, overlappingMasks.map(other => other.foodId)];
        }),
    );
}
