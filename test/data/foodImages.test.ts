import {createHash} from 'node:crypto';
import {readFileSync, statSync} from 'node:fs';
import sharp from 'sharp';
import {getCloseUpCrop, getFoodImage} from '../../src/data/foodImages';
import {FOODS} from '../../src/data/foods';
import {IMAGE_STYLES} from '../../src/entities/ImageStyle';
import focusPoints from '../../tools/art/metadata/closeUpFocusPoints.json';
import {getImagePath, IMAGE_VARIANTS} from '../../tools/art/metadata/imagePaths';
import {createMeanSampler, GRID_SIZE, isOpaque, readPixelGrid} from '../../tools/art/metadata/pixelGrid';
import {findSilhouetteOverlaps, SIMILAR_OUTLINE_SETS} from '../../tools/art/metadata/silhouetteOverlaps';

const FOOD_IDS = FOODS.map(food => food.id);
const IMAGE_PATHS = FOOD_IDS.flatMap(foodId => IMAGE_VARIANTS.map(variant => getImagePath(foodId, variant)));

describe('the image files', () => {
    it('are all distinct', () => {
        const hashes = IMAGE_PATHS.map(imagePath => createHash('sha256').update(readFileSync(imagePath)).digest('hex'));

        expect(new Set(hashes).size).toBe(IMAGE_PATHS.length);
    });

    it('total less than 14 MB', () => {
        const byteCount = IMAGE_PATHS.reduce((sum, imagePath) => sum + statSync(imagePath).size, 0);

        expect(byteCount).toBeLessThan(14_000_000);
    });

    it.each(IMAGE_STYLES)('are 768 px WebP with alpha in the %s style', async imageStyle => {
        for (const foodId of FOOD_IDS) {
            const metadata = await sharp(getImagePath(foodId, imageStyle)).metadata();

            expect({foodId, ...metadata}).toMatchObject({
                foodId,
                format: 'webp',
                width: 768,
                height: 768,
                hasAlpha: true,
            });
        }
    });
});

describe('the tables that `npm run art:index` reads', () => {
    it.each(IMAGE_STYLES)('hold %s focus points only for foods in the catalog', imageStyle => {
        expect(FOOD_IDS).toEqual(expect.arrayContaining(Object.keys(focusPoints[imageStyle])));
    });

    it('hold similar outlines only for foods in the catalog', () => {
        expect(FOOD_IDS).toEqual(expect.arrayContaining(SIMILAR_OUTLINE_SETS.flat()));
    });
});

describe('the files that `npm run art:index` generates', () => {
    it.each(IMAGE_VARIANTS)('map every food to its own %s image', variant => {
        // Jest's asset transformer replaces each image with {testUri: <its path>}.
        const expectedImages = FOOD_IDS.map(foodId => ({testUri: expect.stringContaining(`/${variant}/${foodId}.`)}));

        expect(FOOD_IDS.map(foodId => getFoodImage(foodId, variant))).toEqual(expectedImages);
    });

    it.each(IMAGE_STYLES)('hold a crop that is at least 90 percent opaque for every %s image', async imageStyle => {
        const transparentFoodIds = [];
        for (const foodId of FOOD_IDS) {
            const pixels = await readPixelGrid(getImagePath(foodId, imageStyle));
            const crop = getCloseUpCrop(foodId, imageStyle);
            const [left, top, size] = [crop.x, crop.y, crop.size].map(fraction => Math.round(fraction * GRID_SIZE));
            const getOpaqueFraction = createMeanSampler(pixels.map(isOpaque));
            if (getOpaqueFraction({left, top, size}) < 0.9) {
                transparentFoodIds.push(foodId);
            }
        }

        expect(transparentFoodIds).toEqual([]);
    });

    it('hold the overlaps of the current silhouettes', async () => {
        const silhouettes = await Promise.all(
            FOOD_IDS.map(async foodId => ({foodId, pixels: await readPixelGrid(getImagePath(foodId, 'silhouette'))})),
        );

        const storedOverlaps = Object.fromEntries(FOODS.map(food => [food.id, food.overlappingSilhouetteIds]));

        expect(storedOverlaps).toEqual(findSilhouetteOverlaps(silhouettes));
    });
});
