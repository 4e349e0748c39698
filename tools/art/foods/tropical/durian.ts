import type {Vector3} from 'three';
import {blendColors} from '../../geometry/color';
import {createEllipsoid, createLathe, createOvalProfile} from '../../geometry/lathe';
import {TAU, type Tuple3, evaluateGaussian, evaluateSmoothstep, createVector} from '../../geometry/math';
import {type Mesh, shadeMesh} from '../../geometry/mesh';
import {getStreakPosition} from '../../geometry/noise';
import {scatterEvenly} from '../../geometry/scatter';
import {deformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {createAxialStem} from '../../parts/axialStem';
import {type Body, createLengthwiseHalf, createWhole} from '../../parts/body';
import type {Flesh} from '../../parts/cutFace';
import {getReliefWeight} from '../../parts/faceArea';
import {fractureRim, getRindCoverage} from '../../parts/rind';
import {createTubercleSampler} from '../../parts/tubercles';
import {distortGroup} from '../../parts/variation';
import type {Style} from '../../style';

interface Chamber {
    /** -1 left of the core and 1 right of it. */
    side: number;
    radii: Tuple3;
    /** The y of the boundary between its two lobes of pulp. */
    creaseY: number;
}

const PALETTE = {
    green: {realistic: 0x8c9040, toy: 0x84b82c},
    ochre: {realistic: 0xc4ac68, toy: 0xc8d444},
    tip: 0x80582c,
    pith: {realistic: 0xeee4c6, toy: 0xfff6dc},
    pithShadow: 0xc8ac6c,
    pulp: {realistic: 0xe8c450, toy: 0xffcc1c},
    lightPulp: 0xf2dc84,
};
const OVAL = {radius: 1, halfHeight: {realistic: 1.2, toy: 1.08}};
const SPIKES = {
    count: {realistic: 580, toy: 105},
    range: {realistic: 0.3, toy: 0.6},
    height: {realistic: 0.205, toy: 0.26},
};
const TOY_SPIKE_RADIUS = 0.115;
const CHAMBERS: Chamber[] = [
    {side: -1, radii: [0.35, 0.9, 0.36], creaseY: 0.08},
    {side: 1, radii: [0.34, 0.86, 0.32], creaseY: -0.16},
];
const CHAMBER_DEPTH = {realistic: 0.24, toy: 0.1};
const DISTORTION = {frequency: 0.6, octaves: 2, amplitude: 0.07};
const STEM = {baseZ: 1, length: 0.8, radius: 0.1, lean: -0.2};
const FACE_AREA = {radii: [0.78, 0.5], centerZ: 0.2} as const;
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [4, -12, 0]}, toy: {rotation: [0, -5, 0]}},
    accessoryPoses: {
        realistic: [{scale: [0.9, 1.04, 0.9], rotation: [30, 30, -36], position: [1.15, -1.95, 0]}],
        toy: [{scale: 0.6, rotation: [56, 14, -8], position: [1.32, -1.2, 0]}],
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
    const sites = scatterEvenly(createLathe(shape), {
        ...spikes,
        getSpacing: ({position}) => 1 + 0.25 * style.sampleNoise(position, {frequency: 1.1}),
    });
    const sampleSpike = createTubercleSampler(sites, spikes);
    return {
        ...shape,
        material: 'satin',
        shadeSkin: ({position, v}) => {
            const {elevation, offset, id, center} = sampleSpike(position);
            const patch = style.sampleNoise(position, {frequency: 1.1, octaves: 3});
            const grain = style.sampleNoise(position, {frequency: 34, octaves: 2});
            const streak = style.sampleNoise(
                offset
                    .clone()
                    .normalize()
                    .setZ(40 * id),
                {frequency: 2.4},
            );
            // A spike on a pole would split along the cut.
            const toyWeight =
                Math.round(getReliefWeight(style, center, FACE_AREA)) *
                evaluateSmoothstep(0.01, 0.09, Math.min(v, 1 - v));
            const spike = style.isToy
                ? evaluateGaussian(offset.length(), TOY_SPIKE_RADIUS) * toyWeight
                : elevation ** 1.05 * (0.7 + 0.6 * id + 0.25 * patch);
            return {
                color: blendColors(
                    palette.green,
                    [palette.ochre, 1.1 * spike + 0.5 * patch + 0.2 * grain],
                    [
                        palette.tip,
                        style.realism *
                            (evaluateSmoothstep(0.45, 0.95, elevation) +
                                0.7 * evaluateSmoothstep(0.08, 0, elevation) +
                                0.3 * (streak + grain + patch)),
                    ],
                ),
                roughness: 0.55,
                height: spikes.height * spike + 0.003 * grain + 0.004 * streak,
            };
        },
    };
}

/** Returns the x of the center line of a chamber, which curves around the core. */
function getChamberX({side}: Chamber, y: number): number {
    return side * (0.45 - 0.27 * y * y);
}

/** Returns 0 at the center of a chamber and 1 on the outline of its pulp. */
function getChamberDistance(chamber: Chamber, {x, y}: Vector3): number {
    return Math.hypot((x - getChamberX(chamber, y)) / chamber.radii[0], y / chamber.radii[1]);
}

function createPulp(style: Style, chamber: Chamber): Mesh {
    const palette = style.resolveValues(PALETTE);
    const crescent = deformMesh(createEllipsoid({radii: chamber.radii, segmentCount: 300}), point =>
        point.setX(point.x + getChamberX(chamber, point.y)),
    );
    return shadeMesh(crescent, 'berry', ({position}) => {
        const {x, y, z} = position;
        const lump = style.sampleNoise(position, {frequency: 1.9, octaves: 2});
        const wrinkle = style.sampleNoise(createVector(x + 0.06 * lump, 0.22 * y, z), {frequency: 11, octaves: 3});
        const creaseY = y + 0.5 * (x - getChamberX(chamber, y)) + 0.04 * lump;
        const crease = Math.exp(-Math.abs(creaseY - chamber.creaseY) / 0.06);
        return {
            color: blendColors(palette.pulp, [palette.lightPulp, 0.4 + 0.4 * lump + 0.25 * wrinkle - 0.6 * crease]),
            roughness: 0.36,
            height: 0.02 + 0.04 * lump + 0.005 * Math.abs(wrinkle) - 0.11 * crease,
        };
    });
}

function createFlesh(style: Style): Flesh {
    const palette = style.resolveValues(PALETTE);
    return {
        material: 'satin',
        createDetails: () => CHAMBERS.map(chamber => createPulp(style, chamber)),
        shadeFace: ({position, u, v, depth}) => {
            const fiber = style.sampleNoise(getStreakPosition(u, v, {axialScale: 0.6}), {frequency: 9, octaves: 3});
            const coreFiber = style.sampleNoise(createVector(position.x, 0.15 * position.y), {
                frequency: 20,
                octaves: 2,
            });
            const stain = style.sampleNoise(position, {frequency: 2.2, octaves: 4});
            const core = evaluateGaussian(position.x, 0.07);
            const cavity = evaluateSmoothstep(
                1.14,
                0.9,
                Math.min(...CHAMBERS.map(chamber => getChamberDistance(chamber, position))),
            );
            return {
                color: blendColors(
                    palette.pith,
                    [palette.pithShadow, 0.3 * fiber + style.realism * evaluateSmoothstep(0.16, 0.02, depth)],
                    [palette.pithShadow, 0.4 * stain + core * (0.4 + 0.6 * coreFiber)],
                    [palette.green, getRindCoverage(depth + 0.02 * fiber, 0.04)],
                    [palette.tip, style.realism * evaluateGaussian(depth - 0.04, 0.05) * (0.35 + 0.5 * fiber)],
                ),
                roughness: 0.7,
                height: 0.012 * fiber * v + 0.012 * core * coreFiber - style.selectValue(CHAMBER_DEPTH) * cavity,
            };
        },
    };
}

export default function buildDurian(style: Style): Mesh[] {
    const body = createBody(style);
    const whole = [createWhole(body), createAxialStem(style, STEM)];
    const piece = fractureRim(style, createLengthwiseHalf(style, body, createFlesh(style)), {amplitude: 0.025});
    return arrangePieces(
        style,
        ARRANGEMENT,
        distortGroup(style, whole, DISTORTION),
        distortGroup(style, piece, DISTORTION, 1),
    );
}
