import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {format, resolveConfig} from 'prettier';
import foodRecords from '../../src/data/foods.json';
import type {CloseUpCrop} from '../../src/entities/CloseUpCrop';
import type {ImageStyle} from '../../src/entities/ImageStyle';
import {findCloseUpCrop} from './metadata/closeUpCrop';
import {createImageIndexSource} from './metadata/imageIndexSource';
import {getImagePath} from './metadata/imagePaths';
import {readPixelGrid} from './metadata/pixelGrid';
import {findSilhouetteOverlaps, type Silhouette} from './metadata/silhouetteOverlaps';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/data/generated');

async function computeCloseUpCrop(foodId: string, imageStyle: ImageStyle): Promise<CloseUpCrop> {
    const imagePath = getImagePath(foodId, imageStyle);
    const crop = findCloseUpCrop(await readPixelGrid(imagePath), imageStyle);
    if (!crop) {
        throw new Error(`${imagePath} has no opaque region large enough for a Close-Up crop.`);
    }
    return crop;
}

async function writeFormattedFile(fileName: string, source: string): Promise<void> {
    const filepath = path.join(OUTPUT_DIRECTORY, fileName);
    await writeFile(filepath, await format(source, {...(await resolveConfig(filepath)), filepath}));
}

async function generateIndex(): Promise<void> {
    const foodIds = foodRecords.map(record => record.id);
    const crops: Record<string, Record<ImageStyle, CloseUpCrop>> = {};
    const silhouettes: Silhouette[] = [];
    for (const foodId of foodIds) {
        crops[foodId] = {
            realistic: await computeCloseUpCrop(foodId, 'realistic'),
            toy: await computeCloseUpCrop(foodId, 'toy'),
        };
        silhouettes.push({foodId, pixels: await readPixelGrid(getImagePath(foodId, 'silhouette'))});
    }

    await writeFormattedFile('imageIndex.ts', createImageIndexSource(foodIds, OUTPUT_DIRECTORY));
    await writeFormattedFile('closeUpCrops.json', JSON.stringify(crops));
    await writeFormattedFile('silhouetteOverlaps.json', JSON.stringify(findSilhouetteOverlaps(silhouettes)));
    console.log(`Indexed ${foodIds.length} foods in ${OUTPUT_DIRECTORY}`);
}

generateIndex();
