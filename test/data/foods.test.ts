import {CATEGORIES} from '../../src/data/categories';
import {FOODS, getCategoryFoods, getFood} from '../../src/data/foods';
import shadowTargetIds from '../../src/data/shadowTargetIds.json';
import {CATEGORY_IDS, type CategoryId} from '../../src/entities/Category';
import {DIFFICULTIES, type Food} from '../../src/entities/Food';
import {GROUP_IDS} from '../../src/entities/Group';
import {LANGUAGES, type Language} from '../../src/entities/Language';
import {normalizeTranscript} from '../../src/rules/transcript';

const GROUPS_BY_CATEGORY: Record<CategoryId, Food['group'][]> = {
    fruits: ['pome', 'citrus', 'stone', 'melon', 'other'],
    vegetables: ['root', 'leafy', 'allium', 'gourd', 'nightshade', 'pod', 'stalk', 'flower', 'other'],
    tropical: ['tropical'],
    berries: ['berry'],
    nuts: ['nut'],
};

const LATIN_NAME_PATTERN = /^\p{Lu}\p{Script=Latin}*([ ’-]\p{Script=Latin}+)*$/u;

const NAME_PATTERNS: Record<Language, RegExp> = {
    en: LATIN_NAME_PATTERN,
    ja: /^[\p{Script=Hiragana}\p{Script=Katakana}ー]+$/u,
    ko: /^[가-힣]+( [가-힣]+)*$/,
    zh: /^\p{Script=Han}+$/u,
    es: LATIN_NAME_PATTERN,
    fr: LATIN_NAME_PATTERN,
};

const ROMANIZATION_PATTERN = /^\p{Script=Latin}+([ ’]\p{Script=Latin}+)*$/u;

function findInvalidFoodIds(isValid: (food: Food) => boolean) {
    return FOODS.filter(food => !isValid(food)).map(food => food.id);
}

function getEasyFoods(categoryId: CategoryId) {
    return getCategoryFoods(categoryId).filter(food => food.difficulty === 1);
}

function findDuplicates(values: string[]) {
    return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('the catalog', () => {
    it('has 121 foods', () => {
        expect(FOODS).toHaveLength(121);
    });

    it('has unique ids', () => {
        expect(findDuplicates(FOODS.map(food => food.id))).toEqual([]);
    });

    it('has kebab-case ids', () => {
        expect(findInvalidFoodIds(food => /^[a-z]+(-[a-z]+)*$/.test(food.id))).toEqual([]);
    });

    it('has only difficulties 1, 2 and 3', () => {
        expect(findInvalidFoodIds(food => DIFFICULTIES.includes(food.difficulty))).toEqual([]);
    });

    it('assigns each food to a group of its category', () => {
        expect(findInvalidFoodIds(food => GROUPS_BY_CATEGORY[food.categoryId].includes(food.group))).toEqual([]);
    });

    it.each(CATEGORY_IDS)('has at least 5 difficulty 1 foods in %s', categoryId => {
        expect(getEasyFoods(categoryId).length).toBeGreaterThanOrEqual(5);
    });

    it.each(GROUP_IDS)('has at least 3 foods in the group %s', groupId => {
        expect(FOODS.filter(food => food.group === groupId).length).toBeGreaterThanOrEqual(3);
    });

    it('has at least 60 Shadow Quiz targets', () => {
        expect(shadowTargetIds.length).toBeGreaterThanOrEqual(60);
    });

    it.each(CATEGORY_IDS)('has at least 3 difficulty 1 Shadow Quiz targets in %s', categoryId => {
        expect(getEasyFoods(categoryId).filter(food => food.isShadowTarget).length).toBeGreaterThanOrEqual(3);
    });

    it.each(CATEGORIES)('has the icon food of $id in that category', category => {
        expect(getFood(category.iconFoodId).categoryId).toBe(category.id);
    });

    it('marks exactly the foods in shadowTargetIds.json as Shadow Quiz targets', () => {
        const targetIds = FOODS.filter(food => food.isShadowTarget).map(food => food.id);

        expect(targetIds.sort()).toEqual([...shadowTargetIds].sort());
    });
});

describe.each(LANGUAGES)('names in %s', language => {
    it('are unique after normalisation', () => {
        expect(findDuplicates(FOODS.map(food => normalizeTranscript(food.names[language])))).toEqual([]);
    });

    it("are written in the language's script", () => {
        expect(findInvalidFoodIds(food => NAME_PATTERNS[language].test(food.names[language]))).toEqual([]);
    });

    it('have no blank spoken alternative', () => {
        expect(FOODS.flatMap(food => food.acceptedSpoken[language]).map(normalizeTranscript)).not.toContain('');
    });
});

describe('romanizations', () => {
    it.each(['ja', 'ko', 'zh'] as const)('exist for every name in %s', language => {
        expect(findInvalidFoodIds(food => ROMANIZATION_PATTERN.test(food.romanizations[language] ?? ''))).toEqual([]);
    });
});

describe('getFood', () => {
    it('returns the food with the given id', () => {
        expect(getFood('apple').names.es).toBe('Manzana');
    });

    it('throws on an unknown id', () => {
        expect(() => getFood('pizza')).toThrow('Unknown foodId: pizza');
    });
});

describe('getCategoryFoods', () => {
    it('returns only foods of the given category', () => {
        expect(new Set(getCategoryFoods('nuts').map(food => food.categoryId))).toEqual(new Set(['nuts']));
    });
});
