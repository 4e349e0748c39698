import type {Pixel} from './pixelGrid';

export type Silhouette = {foodId: string; pixels: Pixel[]};

const MIN_INTERSECTION_OVER_UNION = 0.8;

function getIntersectionOverUnion(firstAlphas: Uint8Array, secondAlphas: Uint8Array): number {
    let intersection = 0;
    let union = 0;
    for (let index = 0; index < firstAlphas.length; index++) {
        intersection += Math.min(firstAlphas[index], secondAlphas[index]);
        union += Math.max(firstAlphas[index], secondAlphas[index]);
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
                .filter(other => getIntersectionOverUnion(mask.alphas, other.alphas) >= MIN_INTERSECTION_OVER_UNION);
            return [mask.foodId, overlappingMasks.map(other => other.foodId)];
        }),
    );
}
