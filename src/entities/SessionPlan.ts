import type {CategoryId} from './Category';
import type {Difficulty} from './Food';
import type {Language} from './Language';
import type {ModeId} from './QuizMode';

/** Determines which foods can be the targets of a session. */
export type TargetCriteria = {
    modeIds: ModeId[];
    categoryId: CategoryId | null;
    language: Language;
    difficultyCap: Difficulty;
    /** True when harder foods fill a pool that is too small within `difficultyCap`. */
    canExceedCap: boolean;
    excludedFoodIds: string[];
};

/** A SessionConfig resolved against the profile and the mode or level. */
export type SessionPlan = TargetCriteria & {questionCount: number};
