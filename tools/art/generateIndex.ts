import path from 'node:path';
import foodRecords from '../../src/data/foods.json';
import type {CloseUpCrop} from '../../src/entities/CloseUpCrop';
import type {ImageStyle} from '../../src/entities/ImageStyle';
import {findCloseUpCrop} from './metadata/closeUpCrop';
import {readFocusPoints} from './metadata/focusPoints';
import {writeFormattedFile} from './metadata/formattedFile';
import {createImageIndexSource} from './metadata/imageIndexSource';
import {getImagePath} from './metadata/imagePaths';
import {readPixelGrid, type GridPoint} from './metadata/pixelGrid';
import {findSilhouetteOverlaps, type Silhouette} from './metadata/silhouetteOverlaps';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/data/generated');

async function computeCloseUpCrop(
    foodId: string,
    imageStyle: ImageStyle,
    focusPoint?: GridPoint,
): Promise<CloseUpCrop> {
    const imagePath = getImagePath(foodId, imageStyle);
    const crop = findCloseUpCrop(await readPixelGrid(imagePath), imageStyle, focusPoint);
    if (!crop) {
        throw new Error(`${imagePath} has no opaque region large enough for a Close-Up crop.`);
    }
    return crop;
}

async function generateIndex(): Promise<void> {
    const foodIds = foodRecords.map(record => record.id);
    const focusPoints = await readFocusPoints();
    const crops: Record<string, Record<ImageStyle, CloseUpCrop>> = {};
    const silhouettes: Silhouette[] = [];
    for (const foodId of foodIds) {
        crops[foodId] = {
            realistic: await computeCloseUpCrop(foodId, 'realistic', focusPoints.realistic[foodId]),
            toy: await computeCloseUpCrop(foodId, 'toy', focusPoints.toy[foodId]),
        };
        silhouettes.push({foodId, pixels: await readPixelGrid(getImagePath(foodId, 'silhouette'))});
    }

    await writeFormattedFile(
        path.join(OUTPUT_DIRECTORY, 'imageIndex.ts'),
        createImageIndexSource(foodIds, OUTPUT_DIRECTORY),
    );
    await writeFormattedFile(path.join(OUTPUT_DIRECTORY, 'closeUpCrops.json'), JSON.stringify(crops));
    await writeFormattedFile(
        path.join(OUTPUT_DIRECTORY, 'silhouetteOverlaps.json'),
        JSON.stringify(findSilhouetteOverlaps(silhouettes)),
    );
    console.log(`Indexed ${foodIds.length} foods in ${OUTPUT_DIRECTORY}`);
}

generateIndex();
