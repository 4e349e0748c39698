import * as v from 'valibot';
import {CATEGORY_IDS} from './Category';
import {CountSchema, createListSchema, IdSchema, TimestampSchema} from './fieldSchemas';
import {MODE_IDS} from './QuizMode';

const AnswerSchema = v.object({
    foodId: IdSchema,
    correct: v.boolean(),
    /** Unpaused time since the question appeared, or since the previous answer on the same board. */
    ms: v.fallback(CountSchema, 0),
});

export const SessionSchema = v.object({
    id: IdSchema,
    /** For a level, the first of its modes. */
    modeId: v.picklist(MODE_IDS),
    categoryId: v.fallback(v.nullable(v.picklist(CATEGORY_IDS)), null),
    /** `<track>-<number>` for a level, null in free play. */
    levelRef: v.fallback(v.nullable(IdSchema), null),
    /** Every target food id, in question order. */
    questionIds: createListSchema(IdSchema),
    answers: createListSchema(AnswerSchema),
    coinsEarned: v.fallback(CountSchema, 0),
    startedAt: TimestampSchema,
    /** Null while unfinished, and for a session whose app process was killed. */
    endedAt: v.fallback(v.nullable(TimestampSchema), null),
    status: v.fallback(v.picklist(['active', 'paused', 'finished', 'abandoned']), 'abandoned'),
});

export type Session = v.InferOutput<typeof SessionSchema>;
