import type {CategoryId} from '../entities/Category';
import type {Hue} from './colors';

export const CATEGORY_HUES: Record<CategoryId, Hue> = {
    fruits: 'red',
    vegetables: 'green',
    tropical: 'yellow',
    berries: 'purple',
    nuts: 'blue',
};
