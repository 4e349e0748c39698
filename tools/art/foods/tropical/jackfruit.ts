import {blendColors} from '../../geometry/color';
import {createLathe} from '../../geometry/lathe';
import {evaluateGaussian, evaluateSmoothstep, createVector} from '../../geometry/math';
import {type Mesh, shadeMesh} from '../../geometry/mesh';
import {getStreakPosition} from '../../geometry/noise';
import {poseAccessory} from '../../geometry/pose';
import {scatterPhyllotaxis} from '../../geometry/scatter';
import {sampleSectors} from '../../geometry/sectors';
import {transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {createAxialStem} from '../../parts/axialStem';
import {type Body, createCrosswiseHalf, createWhole} from '../../parts/body';
import type {FaceVertex, Flesh} from '../../parts/cutFace';
import {getReliefWeight} from '../../parts/faceArea';
import {createLeaf} from '../../parts/leaf';
import {getRindCoverage} from '../../parts/rind';
import {createTubercleSampler} from '../../parts/tubercles';
import {offsetNoise} from '../../parts/variation';
import type {Style} from '../../style';

const PALETTE = {
    green: {realistic: 0x8aa430, toy: 0x7cac24},
    yellow: {realistic: 0xc8c044, toy: 0xc4d438},
    brown: 0x54401a,
    bulb: {realistic: 0xf0ac10, toy: 0xffc014},
    lightBulb: {realistic: 0xf8d04c, toy: 0xffd030},
    pith: {realistic: 0xeee2b4, toy: 0xfff4d0},
    seed: {realistic: 0xdcb87c, toy: 0xa8602c},
    seedCoat: 0x9a5a24,
};
const PROFILE = [
    [0, -1.55],
    [0.55, -1.42],
    [0.97, -0.92],
    [1.08, -0.2],
    [1, 0.55],
    [0.78, 1.18],
    [0.38, 1.5],
    [0, 1.48],
] as const;
const BULB_PROFILE = [
    [0, -0.62],
    [0.3, -0.57],
    [0.44, -0.3],
    [0.45, 0.1],
    [0.34, 0.44],
    [0.2, 0.6],
    [0, 0.6],
] as const;
const CUT_LEVEL = 0.4;
/** The ring of bulbs on the cut face. `level` and `halfLength` are fractions of its radius. */
const BULB_RING = {
    count: {realistic: 11, toy: 8},
    irregularity: {realistic: 0.13, toy: 0},
    level: 0.55,
    halfLength: 0.35,
};
const BUMPS = {
    count: {realistic: 3000, toy: 520},
    range: {realistic: 0.12, toy: 0.3},
    radius: {realistic: 0.028, toy: 0.062},
};
const STEM = {baseZ: 1.4, length: 0.62, radius: 0.1, lean: 0.3};
const LEAF = {
    length: 1.2,
    width: 0.66,
    roundness: 0.7,
    widestAt: 0.55,
    palette: {dark: 0x224c1a, light: 0x44782a, vein: 0xb0c468},
};
const LEAF_POSE = {rotation: [56, 14, 4], position: [0.08, 0, 1.8]} as const;
const BULB_POSES = {
    realistic: [
        {scale: 0.62, rotation: [-50, -40, 0], position: [-0.95, -1.35, 0]},
        {scale: 0.58, rotation: [-62, 30, -40], position: [-0.32, -2, 0]},
    ],
    toy: [
        {scale: 0.56, rotation: [-20, -24, 0], position: [-0.85, -1.2, 0]},
        {scale: 0.5, rotation: [-30, 40, 0], position: [-0.25, -1.6, 0]},
    ],
} as const;
const FACE_AREA = {radii: [0.8, 0.55], centerZ: 0.25} as const;
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [0, -66, -14]}, toy: {scale: [1, 1, 0.9], rotation: [0, -7, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.95, rotation: [56, 0, -14], position: [1.05, -1.95, 0]}],
        toy: [{scale: 0.74, rotation: [58, 0, -8], position: [1.2, -1.3, 0]}],
    },
    face: {expression: 'smile', size: 1.08, roll: 7, blushColor: 0xff9078},
};

function createBody(style: Style): Body {
    const {realism, sampleNoise} = style;
    const palette = style.resolveValues(PALETTE);
    const bumps = style.resolveValues(BUMPS);
    const shape = {
        profile: PROFILE,
        resolution: [720, 480] as const,
        getSectionScale: (u: number, v: number): number =>
            1 + 0.07 * sampleNoise(getStreakPosition(u, v, {axialScale: 4}), {frequency: 0.6}),
    };
    const getJitter = style.createJitter(1);
    const sites = scatterPhyllotaxis(createLathe(shape), bumps).map(site => ({
        ...site,
        position: createVector(getJitter(), getJitter(), getJitter())
            .projectOnPlane(site.normal)
            .multiplyScalar(0.024)
            .add(site.position),
    }));
    const sampleBump = createTubercleSampler(sites, bumps);
    return {
        ...shape,
        material: 'satin',
        shadeSkin: ({position}) => {
            const {elevation, offset, id} = sampleBump(position);
            const patch = sampleNoise(position, {frequency: 1, octaves: 3});
            const stain = evaluateSmoothstep(0.2, 1, sampleNoise(position, {frequency: 1.7, octaves: 4}));
            const tip = evaluateGaussian(offset.length(), bumps.radius) * getReliefWeight(style, position, FACE_AREA);
            return {
                color: blendColors(
                    palette.green,
                    [palette.yellow, 0.7 * tip + 0.55 * patch + 0.25 * realism * id],
                    [
                        palette.brown,
                        realism * (0.4 * evaluateSmoothstep(0.16, 0, elevation) + 0.7 * tip ** 5) + 0.36 * stain,
                    ],
                ),
                roughness: 0.55,
                height: 0.036 * tip + 0.015 * realism * elevation + 0.02 * patch,
            };
        },
    };
}

/** Returns 0 at the center of the nearest bulb of the cut face and 1 on its outline. */
function getBulbDistance(style: Style, {position, u, v}: FaceVertex): number {
    const count = style.selectValue(BULB_RING.count);
    const waver = style.sampleNoise(position, {frequency: 2.4, octaves: 2});
    const {index, offset} = sampleSectors(u, v, {count, irregularity: style.selectValue(BULB_RING.irregularity)});
    const variation = style.sampleNoise(createVector(index), {frequency: 3});
    const radialOffset = (v - BULB_RING.level + 0.04 * variation) / BULB_RING.halfLength;
    return Math.hypot(1.9 * offset + 0.16 * waver, radialOffset, 0.65 * variation);
}

function createFlesh(style: Style): Flesh {
    const palette = style.resolveValues(PALETTE);
    return {
        shadeFace: vertex => {
            const {position, u, v, depth} = vertex;
            const grain = style.sampleNoise(position, {frequency: 7, octaves: 4});
            const streak = style.sampleNoise(getStreakPosition(u + 0.002 * grain, v, {axialScale: 0.25}), {
                frequency: 13,
                octaves: 2,
            });
            const fiberWeight = evaluateSmoothstep(0.18, 0.3, v) * evaluateSmoothstep(0.08, 0.16, depth);
            const distance = getBulbDistance(style, vertex);
            const bulb = evaluateSmoothstep(1, 0.86, distance);
            const seed = evaluateSmoothstep(0.44, 0.34, distance);
            const gap = style.realism * evaluateGaussian(distance - 0.47, 0.07);
            return {
                color: blendColors(
                    palette.pith,
                    [palette.lightBulb, fiberWeight * (0.55 - 0.6 * streak) + 0.15 * grain],
                    [palette.bulb, bulb * (0.85 + 0.25 * streak)],
                    [palette.seed, seed],
                    [palette.seedCoat, 0.6 * gap],
                    [palette.green, getRindCoverage(depth + 0.015 * grain, 0.045)],
                ),
                roughness: 0.5 - 0.25 * bulb,
                height: 0.05 * bulb - 0.07 * gap + fiberWeight * streak * (0.018 - 0.015 * bulb) + 0.004 * grain,
            };
        },
    };
}

function createBulb(style: Style): Mesh {
    const palette = style.resolveValues(PALETTE);
    const pouch = createLathe({profile: BULB_PROFILE, resolution: [260, 160], asymmetry: 0.1 * style.realism});
    const bulb = shadeMesh(pouch, 'peel', ({position, u, v}) => {
        const streakPosition = getStreakPosition(u, v, {axialScale: 0.8});
        const fold = style.sampleNoise(streakPosition, {frequency: 1, octaves: 2});
        const fiber = style.sampleNoise(streakPosition, {frequency: 8, octaves: 2});
        // The bulb is slit on the side that faces the camera, where its seed shows.
        const slitDistance = Math.hypot((u - 0.75 + 0.012 * fold) / 0.07, (v - 0.48) / 0.2);
        const seed = evaluateSmoothstep(1, 0.85, slitDistance);
        const dent = style.sampleNoise(position, {frequency: 1.6, octaves: 2});
        return {
            color: blendColors(
                palette.bulb,
                [palette.lightBulb, 0.25 + 0.2 * fiber + 0.4 * fold],
                [palette.seedCoat, 0.9 * seed],
            ),
            roughness: 0.3,
            height:
                (0.035 * fold + 0.004 * fiber) * Math.sin(v * Math.PI) +
                0.03 * dent -
                seed * (0.04 + 0.1 * slitDistance ** 2),
        };
    });
    return transformMesh(bulb, {scale: [1.05, 0.8, 1]});
}

export default function buildJackfruit(style: Style): Mesh[] {
    const body = createBody(style);
    const whole = [createWhole(body), createAxialStem(style, STEM), transformMesh(createLeaf(style, LEAF), LEAF_POSE)];
    const piece = createCrosswiseHalf(style, body, {...createFlesh(style), level: CUT_LEVEL});
    const bulbs = style
        .selectValue(BULB_POSES)
        .flatMap((pose, index) => poseAccessory([createBulb(offsetNoise(style, index))], pose));
    return [...arrangePieces(style, ARRANGEMENT, whole, piece), ...bulbs];
}
