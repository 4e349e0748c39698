import * as v from 'valibot';
import {CountSchema, IdSchema, TimestampSchema} from './fieldSchemas';
import {formatTimestamp} from './formatTimestamp';

export const FoodStatSchema = v.pipe(
    v.object({
        foodId: IdSchema,
        seen: v.fallback(CountSchema, 0),
        correct: v.fallback(CountSchema, 0),
        lastSeen: v.fallback(TimestampSchema, formatTimestamp(0)),
    }),
    // Keeps the accuracy at or below 100% when `seen` took its default.
    v.transform(stat => ({...stat, seen: Math.max(stat.seen, stat.correct)})),
);

export type FoodStat = v.InferOutput<typeof FoodStatSchema>;
