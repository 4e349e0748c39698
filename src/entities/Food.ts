import type {CategoryId} from './Category';
import type {GroupId} from './Group';
import type {Language, LocalizedText} from './Language';

export const DIFFICULTIES = [1, 2, 3] as const;

export type Difficulty = (typeof DIFFICULTIES)[number];

/** One entry of data/foods.json. */
export type FoodRecord = {
    id: string;
    categoryId: CategoryId;
    /** Foods in 'other' never appear in Find the Same or Find the Odd One. */
    group: GroupId | 'other';
    difficulty: Difficulty;
    /** Foods with the same non-null value look too alike to be distractors for each other. */
    confusionSet: string | null;
    names: LocalizedText;
    /** Present for ja, ko and zh. */
    romanizations: Partial<LocalizedText>;
    acceptedSpoken: Record<Language, string[]>;
};

export type Food = FoodRecord & {
    /** True when the food can be named from its silhouette. */
    isShadowTarget: boolean;
    /** Foods whose silhouette overlaps this one too much to be a Shadow Quiz distractor. */
    overlappingSilhouetteIds: string[];
};
