import type {Food} from '../entities/Food';
import type {Language} from '../entities/Language';
import type {FoodGroup} from '../rules/groups';
import type {RandomSource} from '../rules/random';

/** The inputs that all questions of one session share. */
export type QuestionContext = {
    /** The foods of every category within the difficulty cap. */
    distractorFoods: Food[];
    /** The playable groups of the session's category within the difficulty cap. */
    groups: FoodGroup[];
    language: Language;
    getRandom: RandomSource;
};
