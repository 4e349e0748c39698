import {availableParallelism} from 'node:os';
import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {IMAGE_STYLES, type ImageStyle} from '../../src/entities/ImageStyle';
import {setMeshDensity} from './geometry/density';
import {IMAGES_DIRECTORY, getImagePath} from './metadata/imagePaths';
import {getDenoiserPath, renderMeshes} from './pipeline/blender';
import {listFoodIds, loadFoodBuilder} from './pipeline/foodFiles';
import {writeContactSheet, writeFoodImage, writeSilhouette} from './pipeline/imageFiles';
import {FINAL_QUALITY, PREVIEW_QUALITY} from './pipeline/quality';
import {createStyle} from './style';

interface CommandOptions {
    foodIds: string[];
    imageStyles: ImageStyle[];
    isPreview: boolean;
    threadCount: number;
    denoiserPath: string;
}

const USAGE = 'Usage: npm run art:render -- [--preview] [--style realistic|toy] [--threads n] (--all | <foodId>...)';
const PREVIEW_DIRECTORY = join(__dirname, '../../build/art');

function parseCommandOptions(): CommandOptions {
    const {values, positionals} = parseArgs({
        allowPositionals: true,
        options: {
            all: {type: 'boolean', default: false},
            preview: {type: 'boolean', default: false},
            style: {type: 'string'},
            threads: {type: 'string', default: String(availableParallelism())},
        },
    });
    const foodIds = values.all ? listFoodIds() : positionals;
    const imageStyles = IMAGE_STYLES.filter(imageStyle => values.style === undefined || imageStyle === values.style);
    const threadCount = Number(values.threads);
    if (foodIds.length === 0 || imageStyles.length === 0 || !Number.isInteger(threadCount) || threadCount < 1) {
        throw new Error(USAGE);
    }
    return {foodIds, imageStyles, isPreview: values.preview, threadCount, denoiserPath: getDenoiserPath()};
}

/** Renders one image, and the silhouette with the realistic one. Returns the path of the image. */
async function renderFood(foodId: string, imageStyle: ImageStyle, options: CommandOptions): Promise<string> {
    const {isPreview, threadCount, denoiserPath} = options;
    const quality = (isPreview ? PREVIEW_QUALITY : FINAL_QUALITY)[imageStyle];
    const outputDirectory = isPreview ? PREVIEW_DIRECTORY : IMAGES_DIRECTORY;
    const startTime = performance.now();

    setMeshDensity(quality.meshDensity);
    const meshes = loadFoodBuilder(foodId)(createStyle(imageStyle));
    const meshSeconds = ((performance.now() - startTime) / 1000).toFixed(1);
    const result = renderMeshes(meshes, {...quality, imageStyle, threadCount, denoiserPath});

    const imagePath = getImagePath(foodId, imageStyle, outputDirectory);
    await writeFoodImage(result, imagePath);
    if (imageStyle === 'realistic') {
        await writeSilhouette(result, getImagePath(foodId, 'silhouette', outputDirectory));
    }
    const triangleCount = meshes.reduce((sum, mesh) => sum + mesh.indices.length / 3, 0);
    const totalSeconds = ((performance.now() - startTime) / 1000).toFixed(1);
    console.log(`${foodId} ${imageStyle}: ${triangleCount} triangles, ${totalSeconds} s (meshes ${meshSeconds} s)`);
    return imagePath;
}

async function runCommand(): Promise<void> {
    const options = parseCommandOptions();
    const imagePaths: string[] = [];
    for (const foodId of options.foodIds) {
        for (const imageStyle of options.imageStyles) {
            // One failing food must not discard the rest of a long batch.
            try {
                imagePaths.push(await renderFood(foodId, imageStyle, options));
            } catch (error) {
                console.error(`${foodId} ${imageStyle} failed:`, error);
                process.exitCode = 1;
            }
        }
    }
    if (options.isPreview && imagePaths.length > 0) {
        const sheetPath = join(PREVIEW_DIRECTORY, `sheet-${options.foodIds[0]}.png`);
        await writeContactSheet(imagePaths, sheetPath);
        console.log(`Contact sheet: ${sheetPath}`);
    }
}

runCommand().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
