import type {LocalizedText} from './Language';

export const CATEGORY_IDS = ['fruits', 'vegetables', 'tropical', 'berries', 'nuts'] as const;

export type CategoryId = (typeof CATEGORY_IDS)[number];

export type Category = {
    id: CategoryId;
    names: LocalizedText;
    /** The food whose toy image is the category's icon. */
    iconFoodId: string;
};
