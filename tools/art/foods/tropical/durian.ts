import {blendColors} from '../../geometry/color';
import {createBranch, createSmoothUnion} from '../../geometry/implicit';
import {createLathe, createOvalProfile} from '../../geometry/lathe';
import {TAU, evaluateGaussian, smoothstep, vec3} from '../../geometry/math';
import {type Mesh, mergeMeshes, shadeMesh} from '../../geometry/mesh';
import {getStreakPosition} from '../../geometry/noise';
import {scatterEvenly} from '../../geometry/scatter';
import {createAxialStem} from '../../parts/axialStem';
import {type Body, createLengthwiseHalf, createWhole} from '../../parts/body';
import type {Flesh} from '../../parts/cutFace';
import {type CutLayout, poseWithPiece} from '../../parts/cutLayout';
import {getReliefWeight} from '../../parts/faceArea';
import {getRindCoverage} from '../../parts/rind';
import {createTubercleSampler} from '../../parts/tubercles';
import type {Style} from '../../style';

const PALETTE = {
    green: {realistic: 0x8ea038, toy: 0x84b82c},
    ochre: {realistic: 0xc8b050, toy: 0xc8d444},
    tip: 0x7a4e20,
    pith: {realistic: 0xeadfbc, toy: 0xfff6dc},
    pithShadow: 0xc8ac6c,
    pulp: {realistic: 0xeec038, toy: 0xffcc1c},
    lightPulp: 0xf4d870,
};
const OVAL = {radius: 1, halfHeight: {realistic: 1.2, toy: 1.08}};
const SPIKES = {
    count: {realistic: 470, toy: 105},
    range: {realistic: 0.3, toy: 0.6},
    height: {realistic: 0.21, toy: 0.26},
};
const TOY_SPIKE_RADIUS = 0.115;
/** Each lobe runs from [x, y] to [x, y] on the cut face. */
const LOBES = [
    {start: [-0.06, 0.5], end: [0.08, 0.58], radius: 0.38},
    {start: [-0.2, -0.06], end: [0.2, 0.08], radius: 0.44},
    {start: [-0.08, -0.56], end: [0.1, -0.46], radius: 0.4},
] as const;
const STEM = {baseZ: 1, length: 0.8, radius: 0.1, lean: -0.2};
const FACE_AREA = {radii: [0.78, 0.5], centerZ: 0.2} as const;
const LAYOUT: CutLayout = {
    wholePose: {realistic: {rotation: [4, -12, 0]}, toy: {rotation: [0, -5, 0]}},
    piecePose: {
        realistic: {scale: 0.86, rotation: [42, 24, -24], position: [1.2, -1.7, 0]},
        toy: {scale: 0.6, rotation: [56, 14, -8], position: [1.32, -1.2, 0]},
    },
    face: {expression: 'surprise', offset: [0, -0.03], roll: 5, blushColor: 0xff8870},
};

function createBody(style: Style): Body {
    const palette = style.resolveValues(PALETTE);
    const spikes = style.resolveValues(SPIKES);
    const shape = {
        profile: createOvalProfile(style.resolveValues(OVAL)),
        resolution: [800, 420] as const,
        getSectionScale: (u: number): number => 1 + 0.035 * style.realism * Math.sin(5 * u * TAU),
    };
    const sites = scatterEvenly(createLathe(shape), spikes);
    const sampleSpike = createTubercleSampler(sites, spikes);
    return {
        ...shape,
        material: 'satin',
        shadeSkin: ({position, v}) => {
            const {elevation, offset, id, center} = sampleSpike(position);
            const patch = style.sampleNoise(position, {frequency: 1.1, octaves: 3});
            const grain = style.sampleNoise(position, {frequency: 34, octaves: 2});
            // A spike on a pole would split along the cut.
            const toyWeight =
                Math.round(getReliefWeight(style, center, FACE_AREA)) * smoothstep(0.01, 0.09, Math.min(v, 1 - v));
            const spike = style.isToy
                ? evaluateGaussian(offset.length(), TOY_SPIKE_RADIUS) * toyWeight
                : elevation ** 1.15 * (0.85 + 0.4 * id);
            return {
                color: blendColors(
                    palette.green,
                    [palette.ochre, 1.1 * spike + 0.5 * patch + 0.2 * grain],
                    [
                        palette.tip,
                        style.realism * (smoothstep(0.45, 0.95, elevation) + 0.4 * smoothstep(0.06, 0, elevation)),
                    ],
                ),
                roughness: 0.55,
                height: spikes.height * spike + 0.002 * grain,
            };
        },
    };
}

function createPulp(style: Style): Mesh {
    const palette = style.resolveValues(PALETTE);
    const lobes = LOBES.map(({start, end, radius}) => {
        const metaballs = createBranch({
            start: vec3(...start),
            end: vec3(...end),
            startRadius: radius,
            endRadius: radius,
        });
        return createSmoothUnion(metaballs, {blendRadius: 0.04});
    });
    return shadeMesh(mergeMeshes(lobes), 'satin', ({position}) => {
        const lump = style.sampleNoise(position, {frequency: 2.4, octaves: 2});
        const wrinkle = style.sampleNoise(
            position
                .clone()
                .multiply(vec3(1, 0.3, 1))
                .addScalar(0.08 * lump),
            {frequency: 10, octaves: 3},
        );
        return {
            color: blendColors(palette.pulp, [palette.lightPulp, 0.3 + 0.4 * lump + 0.3 * wrinkle]),
            roughness: 0.4,
            height: 0.018 * lump + 0.007 * Math.abs(wrinkle),
        };
    });
}

function createFlesh(style: Style): Flesh {
    const palette = style.resolveValues(PALETTE);
    return {
        material: 'satin',
        createDetails: () => [createPulp(style)],
        shadeFace: ({position, u, v, depth}) => {
            const fiber = style.sampleNoise(getStreakPosition(u, v, {axialScale: 0.6}), {frequency: 9, octaves: 3});
            const cavity = smoothstep(1.05, 0.8, Math.hypot(position.x / 0.72, position.y));
            return {
                color: blendColors(
                    palette.pith,
                    [palette.pithShadow, 0.3 * fiber + style.realism * smoothstep(0.16, 0.02, depth)],
                    [palette.green, getRindCoverage(depth + 0.02 * fiber, 0.04)],
                ),
                roughness: 0.7,
                height: 0.006 * fiber - 0.16 * cavity,
            };
        },
    };
}

export default function buildDurian(style: Style): Mesh[] {
    const body = createBody(style);
    const whole = [createWhole(body), createAxialStem(style, STEM)];
    return poseWithPiece(style, {whole, piece: createLengthwiseHalf(style, body, createFlesh(style))}, LAYOUT);
}
