import type {CloseUpCrop} from '../../src/entities/CloseUpCrop';
import {findCloseUpCrop} from '../../tools/art/metadata/closeUpCrop';
import {readPixelGrid} from '../../tools/art/metadata/pixelGrid';
import {findSilhouetteOverlaps} from '../../tools/art/metadata/silhouetteOverlaps';

const BODY = '<rect x="5" y="5" width="90" height="90" fill="orange"/>';
const LEAF = '<circle cx="75" cy="20" r="3" fill="limegreen"/>';
const FACE = '<circle cx="20" cy="65" r="4"/><circle cx="40" cy="65" r="4"/><circle cx="30" cy="78" r="5"/>';
const SEEDS = [66, 73, 80].flatMap(x => [66, 73, 80].map(y => `<circle cx="${x}" cy="${y}" r="2"/>`)).join('');

function rasterizeShapes(...shapes: string[]) {
    return readPixelGrid(Buffer.from(`<svg width="100" height="100" fill="#281818">${shapes.join('')}</svg>`));
}

function containsPoint(crop: CloseUpCrop | null, x: number, y: number) {
    return crop !== null && x >= crop.x && x <= crop.x + crop.size && y >= crop.y && y <= crop.y + crop.size;
}

async function createSilhouette(foodId: string, width: number) {
    return {foodId, pixels: await rasterizeShapes(`<rect width="${width}" height="50"/>`)};
}

describe('findCloseUpCrop', () => {
    it('selects the region with the most detail', async () => {
        const crop = findCloseUpCrop(await rasterizeShapes(BODY, LEAF, FACE), 'realistic');

        expect(containsPoint(crop, 0.3, 0.7)).toBe(true);
    });

    it("prefers a smaller detail to a toy's face", async () => {
        const crop = findCloseUpCrop(await rasterizeShapes(BODY, LEAF, FACE), 'toy');

        expect(containsPoint(crop, 0.75, 0.2)).toBe(true);
    });

    it("does not treat a toy's seeds as a face", async () => {
        const crop = findCloseUpCrop(await rasterizeShapes(BODY, LEAF, FACE, SEEDS), 'toy');

        expect(containsPoint(crop, 0.73, 0.73)).toBe(true);
    });

    it('centers the crop on the focus point instead of the region with the most detail', async () => {
        const crop = findCloseUpCrop(await rasterizeShapes(BODY, FACE), 'realistic', [60, 30]);

        expect(crop).toEqual({x: 0.42, y: 0.12, size: 0.36});
    });

    it('keeps the crop 90 percent opaque when the focus point is transparent', async () => {
        const leftHalf = '<rect width="50" height="100"/>';

        const crop = findCloseUpCrop(await rasterizeShapes(leftHalf), 'realistic', [60, 50]);

        expect(crop).toEqual({x: 0.17, y: 0.32, size: 0.36});
    });

    it('returns null when only a shadow is wide enough for a crop', async () => {
        const shadow = '<rect width="100" height="100" opacity="0.8"/>';
        const stalk = '<rect x="48" width="4" height="100" fill="green"/>';

        expect(findCloseUpCrop(await rasterizeShapes(shadow, stalk), 'realistic')).toBeNull();
    });
});

describe('findSilhouetteOverlaps', () => {
    it('pairs silhouettes with an intersection over union of 0.8', async () => {
        const silhouettes = [await createSilhouette('wide', 100), await createSilhouette('narrow', 80)];

        expect(findSilhouetteOverlaps(silhouettes)).toEqual({wide: ['narrow'], narrow: ['wide']});
    });

    it('pairs foods that are listed as similar outlines despite a low overlap', async () => {
        const silhouettes = [await createSilhouette('onion', 100), await createSilhouette('garlic', 20)];

        expect(findSilhouetteOverlaps(silhouettes)).toEqual({onion: ['garlic'], garlic: ['onion']});
    });

    it('does not pair silhouettes with an intersection over union of 0.79', async () => {
        const silhouettes = [await createSilhouette('wide', 100), await createSilhouette('narrow', 79)];

        expect(findSilhouetteOverlaps(silhouettes)).toEqual({wide: [], narrow: []});
    });
});
