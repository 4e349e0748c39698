import {type Sheath, createSheath} from '../../builders/sheath';
import {blendColors} from '../../geometry/color';
import {createLathe} from '../../geometry/lathe';
import {TAU, type Tuple2, type Tuple3, createRamp, mixValues, evaluateSmoothstep} from '../../geometry/math';
import {type Mesh, mergeMeshes, shadeMesh} from '../../geometry/mesh';
import {getStreakPosition, warpPosition} from '../../geometry/noise';
import {omitFromSilhouette, poseAccessory, poseGroup} from '../../geometry/pose';
import {deformMesh, transformMesh} from '../../geometry/transform';
import {createHairs} from '../../parts/hairs';
import {createSeed} from '../../parts/seed';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const PALETTE = {
    flesh: {realistic: 0xecdcac, toy: 0xfcecc0},
    node: {realistic: 0xb89860, toy: 0xe8c888},
    rootBud: {realistic: 0xac7864, toy: 0xc8606c},
};
const HUSK: Omit<Sheath, 'resolution'> = {
    colors: {
        realistic: [
            [0.05, 0xdcc088],
            [0.4, 0xac7c48],
            [0.72, 0x5c3824],
            [0.9, 0x44281c],
            [1, 0x8c9440],
        ],
        toy: [
            [0.2, 0xd09858],
            [0.85, 0x8c5028],
            [1, 0x7ca838],
        ],
    },
    streakColor: 0x4c2c1c,
    marginColor: {realistic: 0xc0a06c, toy: 0x74401c},
    outline: [
        [0, 1],
        [0.3, 0.95],
        [0.7, 0.5],
        [0.9, 0.14],
        [1, 0.04],
    ],
    halfThickness: {realistic: 0, toy: 0.04},
    fiberHeight: 0.004,
    waviness: 0.028,
    mottling: 0.35,
    material: 'satin',
};
const HUSK_RESOLUTION = {realistic: [220, 80], toy: [300, 150]} as const;
const getConeRadius = createRamp([
    [0, 0.76],
    [0.6, 0.78],
    [1.4, 0.6],
    [2.3, 0.29],
    [3, 0.05],
    [3.4, 0.03],
]);
const BASE_PROFILE = [
    [0, 0],
    [0.45, 0],
    [0.7, 0.01],
    [0.75, 0.15],
    [0.76, 0.6],
    [0.66, 1.05],
    [0.5, 1.5],
] as const;
const HUSK_LENGTH = 1.3;
/** The z of the lower edge and the azimuth of each husk, from the outermost to the innermost. */
const HUSKS = {
    realistic: [
        [0.42, -62],
        [0.46, 70],
        [0.5, 185],
        [0.62, 10],
        [0.95, -55],
        [1.15, 60],
        [1.3, 180],
        [1.5, -25],
        [1.75, 75],
        [1.9, -85],
        [2, 170],
        [2.1, 15],
    ],
    toy: [
        [0.92, -52],
        [0.92, 56],
        [1, 180],
        [1.35, 0],
        [1.6, -70],
        [1.7, 70],
        [2.05, -20],
        [2.1, 130],
    ],
} as const;
const ROOT_BUDS = {
    count: {realistic: 34, toy: 14},
    radius: {realistic: 0.034, toy: 0.055},
    levels: {realistic: [0.14, 0.3], toy: [0.13]},
};
const HUSK_HAIRS = {count: 800, length: 0.055, radius: 0.0018, color: 0x6c4428, tipColor: 0xb88c58, curl: 0.9};
const TIP_CURVATURE = 0.04;
const TOY_POSE = {scale: [1.36, 1.2, 0.95]} as const;
const LYING_SHOOT_POSE = {scale: [0.56, 0.56, 0.74], rotation: [97, 0, 128], position: [0.62, -1.22, 0]} as const;
const FACE = {expression: 'smile', size: 0.72, offset: [0, -0.36]} as const;

function createBase(style: Style): Mesh {
    const palette = style.resolveValues(PALETTE);
    return shadeMesh(createLathe({profile: BASE_PROFILE, resolution: [360, 260]}), 'satin', ({position, u, v}) => {
        const fiber = style.sampleNoise(getStreakPosition(u, v, {axialScale: 1}), {frequency: 12, octaves: 3});
        const patch = style.sampleNoise(position, {frequency: 3, octaves: 4});
        const node = style.realism * Math.sin(20 * position.z + 0.3 * patch) ** 16;
        const vascularBundle =
            evaluateSmoothstep(0.15, 0.6, style.sampleNoise(position, {frequency: 22})) *
            evaluateSmoothstep(0.05, 0, position.z);
        return {
            color: blendColors(palette.flesh, [
                palette.node,
                0.7 * node + 0.25 * fiber + 0.3 * patch + 0.45 * vascularBundle,
            ]),
            height: 0.016 * node + 0.005 * fiber + 0.012 * patch,
        };
    });
}

function createRootBuds(style: Style): Mesh {
    const {count, radius, levels} = style.resolveValues(ROOT_BUDS);
    const getJitter = style.createJitter(1);
    const bud = createSeed({
        radii: [radius, radius, radius],
        color: style.selectValue(PALETTE.rootBud),
        taper: 0,
        material: 'matte',
    });
    const buds = levels.flatMap(level =>
        Array.from({length: count}, (_, index) => {
            const angle = ((index + 0.3 * getJitter()) * TAU) / count;
            const position: Tuple3 = [0.75 * Math.cos(angle), 0.75 * Math.sin(angle), level + 0.025 * getJitter()];
            return transformMesh(bud, {scale: 1 + 0.5 * getJitter(), position});
        }),
    );
    return mergeMeshes(buds);
}

function createHusks(style: Style): Mesh[] {
    const husk = {...HUSK, resolution: style.selectValue(HUSK_RESOLUTION)};
    const tipLift = style.selectValue({realistic: 0.125, toy: 0.16});
    return style.selectValue(HUSKS).map(([baseZ, azimuth], index) => {
        const spine = [0, 0.3, 0.6, 0.85, 1].map((ratio): Tuple2 => {
            const z = baseZ + ratio * HUSK_LENGTH;
            return [getConeRadius(z) + tipLift * (ratio + 0.7 * ratio ** 8) + 0.015 - 0.005 * index, z];
        });
        return createSheath(style, husk, {spine, azimuth, width: 3.3 * spine[0][0], seed: index});
    });
}

/** Curves the tip toward +X and makes the cone irregular. The cut face stays flat. */
function warpPart(part: Mesh): Mesh {
    return deformMesh(part, point => {
        const warped = warpPosition(point, {frequency: 0.9, octaves: 3, amplitude: 0.07});
        warped.x += TIP_CURVATURE * point.z ** 2;
        return warped.setZ(mixValues(point.z, warped.z, evaluateSmoothstep(0, 0.3, point.z)));
    });
}

export default function buildBambooShoot(style: Style): Mesh[] {
    const husks = createHusks(style);
    const parts = [createBase(style), createRootBuds(style), ...husks];
    if (style.isToy) {
        return addToyFace(style, poseGroup(parts, TOY_POSE), FACE);
    }
    const hairs = omitFromSilhouette(husks.map(husk => createHairs(husk, HUSK_HAIRS)));
    const shoot = [...parts, ...hairs].map(warpPart);
    return [...poseGroup(shoot), ...poseAccessory(shoot, LYING_SHOOT_POSE)];
}
