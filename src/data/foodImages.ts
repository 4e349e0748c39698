import type {CloseUpCrop} from '../entities/CloseUpCrop';
import type {ImageStyle} from '../entities/ImageStyle';
import closeUpCrops from './generated/closeUpCrops.json';
import {IMAGE_INDEX} from './generated/imageIndex';

const CLOSE_UP_CROPS: Record<string, Record<ImageStyle, CloseUpCrop>> = closeUpCrops;

export function getFoodImage(foodId: string, variant: ImageStyle | 'silhouette'): number {
    return IMAGE_INDEX[foodId][variant];
}

export function getCloseUpCrop(foodId: string, imageStyle: ImageStyle): CloseUpCrop {
    return CLOSE_UP_CROPS[foodId][imageStyle];
}
