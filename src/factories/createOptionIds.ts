import type {Food} from '../entities/Food';
import {takeDistinctFoods} from '../rules/confusion';
import {shuffleItems} from '../rules/random';
import type {QuestionContext} from './QuestionContext';

const OPTION_COUNT = 4;

type OptionCriteria = {
    /** Defaults to the target alone. */
    correctFoods?: Food[];
    isDistractorAllowed?: (food: Food) => boolean;
};

/** Returns the correct foods and distractors in random order. Distractors come from the target's category first. */
export function createOptionIds(
    target: Food,
    {distractorFoods, language, getRandom}: QuestionContext,
    {correctFoods = [target], isDistractorAllowed = () => true}: OptionCriteria = {},
): string[] {
    const candidates = shuffleItems(distractorFoods.filter(isDistractorAllowed), getRandom);
    const sameCategoryFoods = candidates.filter(food => food.categoryId === target.categoryId);
    const otherCategoryFoods = candidates.filter(food => food.categoryId !== target.categoryId);
    const distractors = takeDistinctFoods(
        sameCategoryFoods.concat(otherCategoryFoods),
        OPTION_COUNT - correctFoods.length,
        language,
        [target, ...correctFoods],
    );
    return shuffleItems([...correctFoods, ...distractors], getRandom).map(food => food.id);
}
