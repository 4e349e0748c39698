import sharp, {type Sharp} from 'sharp';
import {writeImage} from '../../writeImage';
import type {RenderResult} from './blender';

const WEBP_OPTIONS = {quality: 84, alphaQuality: 90, smartSubsample: true};
const SILHOUETTE = {size: 512, margin: 32, colorCount: 16};
const CONTACT_SHEET = {tileSize: 384, maxColumnCount: 4, background: '#fff8ec'};

/** Scales `image` to fit a transparent square of `size` pixels, inside a `margin`. */
export function fitInSquare(image: Sharp, {size, margin}: {size: number; margin: number}): Sharp {
    const contentSize = size - 2 * margin;
    return image
        .resize(contentSize, contentSize, {fit: 'contain', background: 'transparent'})
        .extend({top: margin, bottom: margin, left: margin, right: margin, background: 'transparent'});
}

export async function writeFoodImage({rgba, size}: RenderResult, path: string): Promise<void> {
    const image = sharp(rgba, {raw: {width: size, height: size, channels: 4}}).webp(WEBP_OPTIONS);
    writeImage(path, await image.toBuffer());
}

/** Writes the silhouette in black on a transparent square, cropped to its content and centered. */
export async function writeSilhouette({silhouette, size}: RenderResult, path: string): Promise<void> {
    const rgba = Buffer.alloc(size * size * 4);
    silhouette.forEach((alpha, index) => rgba.writeUInt8(alpha, index * 4 + 3));
    const content = sharp(rgba, {raw: {width: size, height: size, channels: 4}}).trim();
    const image = fitInSquare(content, SILHOUETTE)
        .blur(0.7)
        .png({palette: true, colors: SILHOUETTE.colorCount, dither: 0, effort: 3});
    writeImage(path, await image.toBuffer());
}

export async function writeContactSheet(imagePaths: string[], path: string): Promise<void> {
    const {tileSize, maxColumnCount, background} = CONTACT_SHEET;
    const columnCount = Math.min(imagePaths.length, maxColumnCount);
    const rowCount = Math.ceil(imagePaths.length / columnCount);
    const tiles = await Promise.all(
        imagePaths.map(async (imagePath, index) => ({
            input: await sharp(imagePath).resize(tileSize).png({compressionLevel: 0}).toBuffer(),
            left: (index % columnCount) * tileSize,
            top: Math.floor(index / columnCount) * tileSize,
        })),
    );
    const canvas = {width: columnCount * tileSize, height: rowCount * tileSize, channels: 3, background} as const;
    writeImage(path, await sharp({create: canvas}).composite(tiles).png().toBuffer());
}
