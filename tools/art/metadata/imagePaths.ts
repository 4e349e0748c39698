import path from 'node:path';
import {IMAGE_STYLES} from '../../../src/entities/ImageStyle';

export const IMAGE_VARIANTS = [...IMAGE_STYLES, 'silhouette'] as const;

const IMAGES_DIRECTORY = path.join(__dirname, '../../../assets/images');

export function getImagePath(foodId: string, variant: (typeof IMAGE_VARIANTS)[number]): string {
    const extension = variant === 'silhouette' ? 'png' : 'webp';
    return path.join(IMAGES_DIRECTORY, variant, `${foodId}.${extension}`);
}
