import {CATEGORY_IDS, type Category, type CategoryId} from '../entities/Category';

const CATEGORIES_BY_ID: Record<CategoryId, Category> = {
    fruits: {
        id: 'fruits',
        names: {en: 'Fruits', ja: 'くだもの', ko: '과일', zh: '水果', es: 'Frutas', fr: 'Fruits'},
        iconFoodId: 'apple',
    },
    vegetables: {
        id: 'vegetables',
        names: {en: 'Vegetables', ja: 'やさい', ko: '채소', zh: '蔬菜', es: 'Verduras', fr: 'Légumes'},
        iconFoodId: 'broccoli',
    },
    tropical: {
        id: 'tropical',
        names: {en: 'Tropical', ja: 'トロピカル', ko: '열대 과일', zh: '热带水果', es: 'Tropicales', fr: 'Exotiques'},
        iconFoodId: 'banana',
    },
    berries: {
        id: 'berries',
        names: {en: 'Berries', ja: 'ベリー', ko: '베리', zh: '浆果', es: 'Bayas', fr: 'Baies'},
        iconFoodId: 'strawberry',
    },
    nuts: {
        id: 'nuts',
        names: {en: 'Nuts', ja: 'ナッツ', ko: '견과류', zh: '坚果', es: 'Frutos secos', fr: 'Fruits à coque'},
        iconFoodId: 'walnut',
    },
};

/** In display order. */
export const CATEGORIES: Category[] = CATEGORY_IDS.map(getCategory);

export function getCategory(categoryId: CategoryId): Category {
    return CATEGORIES_BY_ID[categoryId];
}
