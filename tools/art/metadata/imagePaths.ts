import path from 'node:path';
import {IMAGE_STYLES} from '../../../src/entities/ImageStyle';

export const IMAGE_VARIANTS = [...IMAGE_STYLES, 'silhouette'] as const;

export const IMAGES_DIRECTORY = path.join(__dirname, '../../../assets/images');

export function getImagePath(
    foodId: string,
    variant: (typeof IMAGE_VARIANTS)[number],
    directory = IMAGES_DIRECTORY,
): string {
    const extension = variant === 'silhouette' ? 'png' : 'webp';
    return path.join(directory, variant, `${foodId}.${extension}`);
}
