import * as v from 'valibot';
import {CountSchema, IdSchema} from './fieldSchemas';

export const MasterTeamSchema = v.object({
    sessionId: IdSchema,
    name: v.pipe(v.string(), v.nonEmpty()),
    score: v.fallback(CountSchema, 0),
});

export type MasterTeam = v.InferOutput<typeof MasterTeamSchema>;
