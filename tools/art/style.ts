import type {Vector3} from 'three';
import {type NoiseOptions, type SpotOptions, createRandom, sampleNoise, sampleSpots} from './geometry/noise';

export const STYLE_NAMES = ['realistic', 'toy'] as const;
export type StyleName = (typeof STYLE_NAMES)[number];

/** One value per style. */
export type Styled<Value> = Readonly<Record<StyleName, Value>>;
type ResolvedValue<Value> = Value extends Styled<unknown> ? Value[StyleName] : Value;
export type Resolved<Values> = {[Key in keyof Values]: ResolvedValue<Values[Key]>};

/** Every source of irregularity returns 0 in the toy style, so one shader yields both natural skin and clean vinyl. */
export interface Style {
    isToy: boolean;
    /** 1 in the realistic style and 0 in the toy style: a factor for detail that a toy omits. */
    realism: number;
    selectValue: <const Pair extends Styled<unknown>>(pair: Pair) => Pair[StyleName];
    /** Replaces each top-level {realistic, toy} pair of `values` by its value. Call it outside shaders. */
    resolveValues: <const Values extends object>(values: Values) => Resolved<Values>;
    sampleNoise: (position: Vector3, options: NoiseOptions) => number;
    sampleSpots: (position: Vector3, options: SpotOptions) => number;
    /** Returns a seeded generator with output in [-1, 1). */
    createJitter: (seed: number) => () => number;
}

function isStyled(value: unknown): value is Styled<unknown> {
    return typeof value === 'object' && value !== null && STYLE_NAMES.every(name => name in value);
}

export function createStyle(name: StyleName): Style {
    const isToy = name === 'toy';
    const realism = isToy ? 0 : 1;
    return {
        isToy,
        realism,
        selectValue: pair => pair[name],
        resolveValues: <Values extends object>(values: Values): Resolved<Values> => {
            const entries = Object.entries(values).map(([key, value]) => [key, isStyled(value) ? value[name] : value]);
            return Object.fromEntries(entries);
        },
        sampleNoise: isToy ? (): number => 0 : sampleNoise,
        sampleSpots: isToy ? (): number => 0 : sampleSpots,
        createJitter: seed => {
            const random = createRandom(seed);
            return () => realism * (random() * 2 - 1);
        },
    };
}
