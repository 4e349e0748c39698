import * as v from 'valibot';
import {CountSchema, StarCountSchema} from './fieldSchemas';
import {MODE_IDS} from './QuizMode';

export const ModeBestSchema = v.object({
    modeId: v.picklist(MODE_IDS),
    bestStars: v.fallback(StarCountSchema, 0),
    bestCorrect: v.fallback(CountSchema, 0),
    plays: v.fallback(CountSchema, 0),
});

export type ModeBest = v.InferOutput<typeof ModeBestSchema>;
