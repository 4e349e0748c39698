import {readFile} from 'node:fs/promises';
import path from 'node:path';
import type {ImageStyle} from '../../../src/entities/ImageStyle';
import {writeFormattedFile} from './formattedFile';
import type {GridPoint} from './pixelGrid';

/** The identifying detail of each image whose automatic Close-Up crop misses it, by style and foodId. */
type FocusPoints = Record<ImageStyle, Partial<Record<string, GridPoint>>>;

const FOCUS_POINTS_PATH = path.join(__dirname, 'closeUpFocusPoints.json');

export async function readFocusPoints(): Promise<FocusPoints> {
    return JSON.parse(await readFile(FOCUS_POINTS_PATH, 'utf8'));
}

export async function deleteFocusPoint(foodId: string, imageStyle: ImageStyle): Promise<void> {
    const focusPoints = await readFocusPoints();
    delete focusPoints[imageStyle][foodId];
    await writeFormattedFile(FOCUS_POINTS_PATH, JSON.stringify(focusPoints));
}
