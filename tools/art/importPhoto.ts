import sharp from 'sharp';
import {getFood} from '../../src/data/foods';
import {deleteFocusPoint} from './metadata/focusPoints';
import {getImagePath} from './metadata/imagePaths';
import type {RenderResult} from './pipeline/blender';
import {fitInSquare, writeFoodImage, writeSilhouette} from './pipeline/imageFiles';
import {FINAL_QUALITY} from './pipeline/quality';

const USAGE = 'Usage: npm run art:photo -- <foodId> <photoPath>';
const MARGIN = 48;

/** Crops the photograph to its content and centers it at the size of a final render. */
async function framePhoto(photoPath: string): Promise<RenderResult> {
    const {size} = FINAL_QUALITY.realistic;
    const content = sharp(photoPath, {autoOrient: true}).trim({background: 'transparent'});
    const rgba = await fitInSquare(content, {size, margin: MARGIN}).raw().toBuffer();
    const silhouette = await sharp(rgba, {raw: {width: size, height: size, channels: 4}})
        .extractChannel('alpha')
        .toBuffer();
    return {size, rgba, silhouette};
}

async function importPhoto(commandArguments: string[]): Promise<void> {
    if (commandArguments.length !== 2) {
        throw new Error(USAGE);
    }
    const [foodId, photoPath] = commandArguments;
    const food = getFood(foodId);
    const {isOpaque} = await sharp(photoPath).stats();
    if (isOpaque) {
        throw new Error(`${photoPath} has no transparent pixels; remove its background first.`);
    }

    const photo = await framePhoto(photoPath);
    await writeFoodImage(photo, getImagePath(food.id, 'realistic'));
    await writeSilhouette(photo, getImagePath(food.id, 'silhouette'));
    await deleteFocusPoint(food.id, 'realistic');
    console.log(`Replaced the realistic image and the silhouette of ${food.id}. Run \`npm run art:index\` next.`);
}

importPhoto(process.argv.slice(2)).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
