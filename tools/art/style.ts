import type {Vector3} from 'three';
import {IMAGE_STYLES, type ImageStyle} from '../../src/entities/ImageStyle';
import {type NoiseOptions, type SpotOptions, createRandom, sampleNoise, sampleSpots} from './geometry/noise';

/** One value per style. */
export type Styled<Value> = Readonly<Record<ImageStyle, Value>>;
type ResolvedValue<Value> = Value extends Styled<unknown> ? Value[ImageStyle] : Value;
type Resolved<Values> = {[Key in keyof Values]: ResolvedValue<Values[Key]>};

/** Every source of irregularity returns 0 in the toy style, so one shader yields both natural skin and clean vinyl. */
export interface Style {
    isToy: boolean;
    /** 1 in the realistic style and 0 in the toy style: a factor for detail that a toy omits. */
    realism: number;
    selectValue: <const Pair extends Styled<unknown>>(pair: Pair) => Pair[ImageStyle];
    /** Replaces each top-level {realistic, toy} pair of `values` by its value. Call it outside shaders. */
    resolveValues: <const Values extends object>(values: Values) => Resolved<Values>;
    sampleNoise: (position: Vector3, options: NoiseOptions) => number;
    sampleSpots: (position: Vector3, options: SpotOptions) => number;
    /** Returns a seeded generator with output in [-1, 1). */
    createJitter: (seed: number) => () => number;
}

function isStyled(value: unknown): value is Styled<unknown> {
    return typeof value === 'object' && value !== null && IMAGE_STYLES.every(imageStyle => imageStyle in value);
}

export function createStyle(imageStyle: ImageStyle): Style {
    const isToy = imageStyle === 'toy';
    const realism = isToy ? 0 : 1;
    return {
        isToy,
        realism,
        selectValue: pair => pair[imageStyle],
        resolveValues: <Values extends object>(values: Values): Resolved<Values> => {
            const entries = Object.entries(values).map(([key, value]) => [
                key,
                isStyled(value) ? value[imageStyle] : value,
            ]);
            return Object.fromEntries(entries);
        },
        sampleNoise: isToy ? (): number => 0 : sampleNoise,
        sampleSpots: isToy ? (): number => 0 : sampleSpots,
        createJitter: seed => {
            const getRandom = createRandom(seed);
            return () => realism * (getRandom() * 2 - 1);
        },
    };
}
