import * as v from 'valibot';
import {CountSchema, IdSchema} from './fieldSchemas';

export const DUEL_SIDES = ['left', 'right'] as const;

export type DuelSide = (typeof DUEL_SIDES)[number];

export type DuelScores = Record<DuelSide, number>;

export const DuelResultSchema = v.object({
    sessionId: IdSchema,
    scoreLeft: CountSchema,
    scoreRight: CountSchema,
    winner: v.picklist([...DUEL_SIDES, 'tie']),
});

export type DuelResult = v.InferOutput<typeof DuelResultSchema>;
