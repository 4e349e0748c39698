import {availableParallelism} from 'node:os';
import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {setMeshDensity} from './geometry/density';
import {getDenoiserPath, renderMeshes} from './pipeline/blender';
import {listFoodIds, loadFoodBuilder} from './pipeline/foodFiles';
import {writeContactSheet, writeFoodImage, writeSilhouette} from './pipeline/imageFiles';
import {FINAL_QUALITY, PREVIEW_QUALITY} from './pipeline/quality';
import {STYLE_NAMES, type StyleName, createStyle} from './style';

interface CommandOptions {
    foodIds: string[];
    styleNames: StyleName[];
    isPreview: boolean;
    threadCount: number;
    denoiserPath: string;
}

const USAGE = 'Usage: npm run art:render -- [--preview] [--style realistic|toy] [--threads n] (--all | <foodId>...)';
const FINAL_DIRECTORY = join(__dirname, '../../assets/images');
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
    const styleNames = STYLE_NAMES.filter(name => values.style === undefined || name === values.style);
    const threadCount = Number(values.threads);
    if (foodIds.length === 0 || styleNames.length === 0 || !Number.isInteger(threadCount) || threadCount < 1) {
        throw new Error(USAGE);
    }
    return {foodIds, styleNames, isPreview: values.preview, threadCount, denoiserPath: getDenoiserPath()};
}

/** Renders one image, and the silhouette with the realistic one. Returns the path of the image. */
async function renderFood(foodId: string, styleName: StyleName, options: CommandOptions): Promise<string> {
    const {isPreview, threadCount, denoiserPath} = options;
    const quality = (isPreview ? PREVIEW_QUALITY : FINAL_QUALITY)[styleName];
    const outputDirectory = isPreview ? PREVIEW_DIRECTORY : FINAL_DIRECTORY;
    const startTime = performance.now();

    setMeshDensity(quality.meshDensity);
    const meshes = loadFoodBuilder(foodId)(createStyle(styleName));
    const meshSeconds = ((performance.now() - startTime) / 1000).toFixed(1);
    const result = renderMeshes(meshes, {...quality, styleName, threadCount, denoiserPath});

    const imagePath = join(outputDirectory, styleName, `${foodId}.webp`);
    await writeFoodImage(result, imagePath);
    if (styleName === 'realistic') {
        await writeSilhouette(result, join(outputDirectory, 'silhouette', `${foodId}.png`));
    }
    const triangleCount = meshes.reduce((sum, mesh) => sum + mesh.indices.length / 3, 0);
    const totalSeconds = ((performance.now() - startTime) / 1000).toFixed(1);
    console.log(`${foodId} ${styleName}: ${triangleCount} triangles, ${totalSeconds} s (meshes ${meshSeconds} s)`);
    return imagePath;
}

async function runCommand(): Promise<void> {
    const options = parseCommandOptions();
    const imagePaths: string[] = [];
    for (const foodId of options.foodIds) {
        for (const styleName of options.styleNames) {
            // One failing food must not discard the rest of a long batch.
            try {
                imagePaths.push(await renderFood(foodId, styleName, options));
            } catch (error) {
                console.error(`${foodId} ${styleName} failed:`, error);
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
