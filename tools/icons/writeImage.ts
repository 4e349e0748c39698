import {mkdirSync} from 'node:fs';
import path from 'node:path';
import type {Sharp} from 'sharp';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Writes `image` as a PNG file at `relativePath`, relative to the project directory. */
export async function writeImage(image: Sharp, relativePath: string): Promise<void> {
    const outputPath = path.join(PROJECT_DIRECTORY, relativePath);
    mkdirSync(path.dirname(outputPath), {recursive: true});
    await image.png({compressionLevel: 9}).toFile(outputPath);
}
