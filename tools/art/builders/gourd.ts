import {blendColors} from '../geometry/color';
import {type LatheOptions, createLathe} from '../geometry/lathe';
import {
    TAU,
    type Tuple2,
    type Tuple3,
    createRamp,
    evaluateGaussian,
    evaluateSmoothstep,
    createVector,
} from '../geometry/math';
import {type Mesh, type Shader, shadeMesh} from '../geometry/mesh';
import {type SpotOptions, getStreakPosition} from '../geometry/noise';
import {scatterEvenly} from '../geometry/scatter';
import {sampleSectors} from '../geometry/sectors';
import {createSiteSampler} from '../geometry/sites';
import {createSweep} from '../geometry/sweep';
import type {Body} from '../parts/body';
import type {Style} from '../style';

interface GourdOptions extends Pick<LatheOptions, 'profile' | 'resolution'> {
    color: number;
    stripeColor: number;
    /** The patches and flecks of the realistic skin. */
    palette: {dark: number; light: number; fleck: number};
    /** `depth` is a fraction of the radius. */
    ribs: {count: number; depth: number};
    /** One stripe follows each groove. `width` is a fraction of a rib, and `opacity` holds [v, opacity] keyframes. */
    stripes: {width: number; opacity: readonly Tuple2[]};
    flecks: SpotOptions;
    roughness: number;
}

interface GourdStemOptions {
    path: readonly Tuple3[];
    /** [v, radius] keyframes. */
    radius: readonly Tuple2[];
    palette: {ridge: number; furrow: number; cut: number};
    /** Rotation of the ridges along the stem, in turns. */
    twist?: number;
}

interface WartOptions {
    count: number;
    radius: number;
    height: number;
    tipColor: number;
}

const SCAR_COLOR = 0x9a7c4c;
const FLECK_SCALE = createVector(1, 1, 0.55);
const STEM_RIDGE_COUNT = 6;

/** Returns the distance to the nearest groove in rib widths, from 0 to 0.5. */
function getGrooveDistance({realism, sampleNoise}: Style, {ribs}: GourdOptions, u: number, v: number): number {
    const waver = 0.006 * sampleNoise(getStreakPosition(u, v, {axialScale: 1.6}), {frequency: 1.7});
    return 0.5 - Math.abs(sampleSectors(u + waver, 1, {count: ribs.count, irregularity: 0.2 * realism}).offset);
}

function createSkinShader(style: Style, options: GourdOptions): Shader {
    const {realism, sampleNoise, sampleSpots} = style;
    const {color, stripeColor, palette, stripes, flecks, roughness} = options;
    const getStripeOpacity = createRamp(stripes.opacity);
    return ({position, u, v}) => {
        const patch = sampleNoise(position, {frequency: 1.2, octaves: 3});
        const streak = sampleNoise(getStreakPosition(u, v, {axialScale: 0.7}), {frequency: 6, octaves: 3});
        const stretchedPosition = position.clone().multiply(FLECK_SCALE);
        const mottle = sampleNoise(stretchedPosition, {frequency: 20, octaves: 2});
        const fleck = sampleSpots(stretchedPosition.addScalar(0.012 * mottle), flecks);
        const groove = evaluateGaussian(getGrooveDistance(style, options, u, v), stripes.width);
        const scuff = evaluateSmoothstep(0.86, 1, sampleNoise(position, {frequency: 4.3, octaves: 4}));
        const blossomScar = realism * evaluateSmoothstep(0.012, 0.007, v);
        return {
            color: blendColors(
                color,
                [palette.dark, 0.2 * realism - 0.45 * patch - 0.3 * streak - 0.2 * mottle],
                [palette.light, 0.4 * patch + 0.25 * streak + 0.2 * mottle],
                [stripeColor, getStripeOpacity(v) * (groove + 0.15) * (1 + 0.6 * mottle + 0.4 * streak)],
                [palette.fleck, fleck * (0.55 + 0.3 * groove + 0.35 * streak)],
                [SCAR_COLOR, 0.6 * scuff + blossomScar],
            ),
            roughness: roughness + 0.06 * patch + 0.3 * scuff,
            height: 0.0035 * streak + 0.0007 * mottle + 0.003 * sampleNoise(position, {frequency: 5}),
        };
    };
}

/** Returns a ribbed, striped and flecked fruit. Its blossom end is at v = 0. */
export function createGourdBody(style: Style, options: GourdOptions): Body {
    const {profile, resolution = [520, 420], ribs} = options;
    return {
        profile,
        resolution,
        asymmetry: 0.04 * style.realism,
        getSectionScale: (u, v) => {
            const crest = Math.hypot(Math.sin(Math.PI * getGrooveDistance(style, options, u, v)), 0.12);
            const variation = style.sampleNoise(getStreakPosition(u, v, {axialScale: 0.4}), {frequency: 2.3});
            return 1 - ribs.depth * (1 - crest ** 0.8) * (1 + 0.6 * variation);
        },
        material: 'waxy',
        shadeSkin: createSkinShader(style, options),
    };
}

export function addWarts(style: Style, body: Body, {count, radius, height, tipColor}: WartOptions): Body {
    const sampleWarts = createSiteSampler(scatterEvenly(createLathe(body), {count}), {range: radius * 3});
    const tipRadius = radius * style.selectValue({realistic: 0.26, toy: 0.8});
    return {
        ...body,
        shadeSkin: vertex => {
            const skin = body.shadeSkin(vertex);
            const {distance} = sampleWarts(vertex.position);
            const size = 1 + 0.6 * style.sampleNoise(vertex.position, {frequency: 3});
            const tip = evaluateGaussian(distance, tipRadius * size);
            return {
                ...skin,
                color: blendColors(skin.color, [tipColor, 0.85 * tip]),
                height: (skin.height ?? 0) + height * size * (evaluateGaussian(distance, radius) + 0.3 * tip),
            };
        },
    };
}

/** Returns the hard, angular stem of a squash. */
export function createGourdStem(style: Style, {path, radius, palette, twist = 0}: GourdStemOptions): Mesh {
    const getRidge = (u: number, v: number): number => (1 + Math.cos((u + twist * v) * STEM_RIDGE_COUNT * TAU)) / 2;
    const ridgeHeight = style.selectValue({realistic: 0.28, toy: 0.14});
    const stem = createSweep({
        path,
        radius,
        resolution: [160, 140],
        capLength: style.selectValue({realistic: 0.015, toy: 0.12}),
        getSectionScale: (u, v) => 1 + ridgeHeight * (getRidge(u, v) ** 1.5 - 0.5),
    });
    return shadeMesh(stem, 'matte', ({position, u, v}) => {
        const fiberPosition = getStreakPosition(u + twist * v, v, {axialScale: 0.9});
        const fiber = style.sampleNoise(fiberPosition, {frequency: 5, octaves: 3});
        const grain = style.sampleNoise(position, {frequency: 30, octaves: 2});
        return {
            color: blendColors(
                palette.furrow,
                [palette.ridge, 0.15 + 0.6 * getRidge(u, v) + 0.45 * fiber + 0.25 * grain],
                [palette.cut, evaluateSmoothstep(0.965, 0.99, v) * (0.9 + 0.4 * grain)],
            ),
            roughness: 0.55,
            height: 0.007 * fiber + 0.003 * grain,
        };
    });
}
