import * as v from 'valibot';
import {CountSchema, StarCountSchema, TimestampSchema} from './fieldSchemas';
import {TRACKS} from './Level';

export const LevelProgressSchema = v.object({
    track: v.picklist(TRACKS),
    number: CountSchema,
    unlocked: v.fallback(v.boolean(), false),
    bestStars: v.fallback(StarCountSchema, 0),
    clearedAt: v.fallback(v.nullable(TimestampSchema), null),
});

export type LevelProgress = v.InferOutput<typeof LevelProgressSchema>;
