import {mkdirSync} from 'node:fs';
import {dirname} from 'node:path';
import sharp, {type Sharp} from 'sharp';
import type {RenderResult} from './blender';

const WEBP_OPTIONS = {quality: 84, alphaQuality: 90, smartSubsample: true};
const SILHOUETTE = {contentSize: 448, margin: 32, colorCount: 16};
const CONTACT_SHEET = {tileSize: 384, maxColumnCount: 4, background: '#fff8ec'};
const TRANSPARENT = '#00000000';

async function writeImage(image: Sharp, path: string): Promise<void> {
    mkdirSync(dirname(path), {recursive: true});
    await image.toFile(path);
}

export async function writeFoodImage({rgba, size}: RenderResult, path: string): Promise<void> {
    await writeImage(sharp(rgba, {raw: {width: size, height: size, channels: 4}}).webp(WEBP_OPTIONS), path);
}

/** Writes the silhouette in black on a transparent 512 px square, cropped to its content and centered. */
export async function writeSilhouette({silhouette, size}: RenderResult, path: string): Promise<void> {
    const {contentSize, margin, colorCount} = SILHOUETTE;
    const rgba = Buffer.alloc(size * size * 4);
    silhouette.forEach((alpha, index) => rgba.writeUInt8(alpha, index * 4 + 3));
    const image = sharp(rgba, {raw: {width: size, height: size, channels: 4}})
        .trim()
        .resize(contentSize, contentSize, {fit: 'contain', background: TRANSPARENT})
        .extend({top: margin, bottom: margin, left: margin, right: margin, background: TRANSPARENT})
        .blur(0.7)
        .png({palette: true, colors: colorCount, dither: 0, effort: 3});
    await writeImage(image, path);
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
    await writeImage(sharp({create: canvas}).composite(tiles).png(), path);
}
