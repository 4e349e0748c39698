import {createFruitingTwig} from '../../builders/fruitingTwig';
import {type Pome, type PomeSection, createPomeBody, createPomeFlesh} from '../../builders/pome';
import {blendColors} from '../../geometry/color';
import {createEllipsoid} from '../../geometry/lathe';
import {TAU, evaluateSmoothstep} from '../../geometry/math';
import {type Mesh, shadeMesh} from '../../geometry/mesh';
import {poseAccessory} from '../../geometry/pose';
import {transformMesh} from '../../geometry/transform';
import {type Body, createLengthwiseHalf, createWhole} from '../../parts/body';
import {createHairs} from '../../parts/hairs';
import type {Style} from '../../style';

const LOQUAT: Pome = {
    palette: {
        ground: {realistic: 0xf49c20, toy: 0xffa424},
        patch: {realistic: 0xf2b236, toy: 0xffbc34},
        blush: 0xf08c1e,
        lenticel: {realistic: 0xdc9434, toy: 0xffb440},
        russet: 0xb08440,
    },
    profile: [
        [0, -1.04],
        [0.2, -1.1],
        [0.6, -0.92],
        [0.93, -0.48],
        [1, 0],
        [0.85, 0.55],
        [0.54, 1],
        [0.24, 1.28],
        [0, 1.36],
    ],
    resolution: [400, 260],
    material: 'satin',
    roughness: 0.48,
    lenticels: {realistic: {frequency: 9, radius: 0.2}, toy: {frequency: 3, radius: 0.1}},
    blushCenter: [0.5, -0.7, -0.4],
    russetCoverage: 0.3,
    lumpHeight: 0.008,
};
const SECTION: PomeSection = {
    palette: {flesh: 0xf6ac44, lightFlesh: 0xfcc872, core: 0xf0d498, skin: 0xf0901c},
    coreRadii: [0.58, 0.66],
};
const CALYX_COLOR = 0x3e2a16;
const SEED = {radii: [0.29, 0.56, 0.28], segmentCount: 120} as const;
const SEED_PALETTE = {dark: 0x4e2410, light: 0x96561e};
const SEED_POSES = [
    {rotation: [0, 0, -4], position: [-0.23, 0, 0]},
    {scale: 0.94, rotation: [0, 0, 6], position: [0.24, -0.02, 0]},
] as const;
const TWIG = {
    path: [
        [-0.36, 0.42, 1.18],
        [-0.2, 0.6, 1.45],
        [0, 0.8, 1.7],
        [0.08, 1, 2.05],
    ],
    radius: {realistic: 0.085, toy: 0.11},
    palette: {base: 0x9c7844, tip: 0x8c6c40, cut: 0xc8ac78},
} as const;
const WOOL = {count: 9000, length: 0.04, color: 0xf4dcb4};
const LEAF = {
    length: {realistic: 1.8, toy: 1.4},
    width: 0.6,
    widestAt: 0.58,
    veinCount: 14,
    toothCount: 16,
    palette: {dark: 0x244a1a, light: 0x466e26, vein: 0xa8b068},
};
const LEAF_POSES = [
    {twigRatio: 0.62, rotation: [-60, -30, 178]},
    {twigRatio: 0.7, rotation: [58, -34, 4], scale: 0.9},
] as const;
const FACE = {size: 0.54, blushColor: 0xff6a50};
const FRUITS = [
    {
        twigRatio: 0.15,
        pose: {scale: 0.52, rotation: [-38, 42, 0], position: [-1.18, 0.12, 0]},
        face: {...FACE, expression: 'calm', roll: -12},
    },
    {
        twigRatio: 0.03,
        pose: {scale: 0.56, rotation: [-52, 4, 0], position: [-0.25, -0.55, 0]},
        face: {...FACE, expression: 'laugh', offset: [0, 0.08]},
    },
    {twigRatio: 0.42, pose: {scale: 0.54, rotation: [-10, -32, 0], position: [0.6, 0.5, 0]}},
] as const;
const HALF_POSE = {scale: 0.54, rotation: [46, 14, -6], position: [1, -0.85, 0]} as const;

/** Adds the dark five-pointed calyx to the blossom end of `body`. */
function addCalyx(body: Body): Body {
    return {
        ...body,
        shadeSkin: vertex => {
            const {color, roughness, height = 0} = body.shadeSkin(vertex);
            const calyx = evaluateSmoothstep(0.06, 0.045, vertex.v + 0.013 * Math.cos(5 * vertex.u * TAU));
            return {color: blendColors(color, [CALYX_COLOR, calyx]), roughness, height: height + calyx * vertex.v};
        },
    };
}

function createSeeds({sampleNoise}: Style): Mesh[] {
    return SEED_POSES.map(pose =>
        shadeMesh(transformMesh(createEllipsoid(SEED), pose), 'polished', ({position}) => ({
            color: blendColors(SEED_PALETTE.dark, [
                SEED_PALETTE.light,
                0.45 + 0.5 * sampleNoise(position, {frequency: 3, octaves: 4}),
            ]),
            roughness: 0.22,
        })),
    );
}

export default function buildLoquat(style: Style): Mesh[] {
    const body = addCalyx(createPomeBody(style, LOQUAT));
    const mesh = createWhole(body);
    const fruits = FRUITS.map(fruit => ({...fruit, mesh}));
    const leaf = style.resolveValues(LEAF);
    const twig = createFruitingTwig(style, {twig: style.resolveValues(TWIG), leaf, leafPoses: LEAF_POSES, fruits});
    const wool = style.isToy ? [] : [createHairs(twig[0], WOOL)];
    const half = [...createLengthwiseHalf(style, body, createPomeFlesh(style, SECTION)), ...createSeeds(style)];
    return [...twig, ...wool, ...poseAccessory(half, HALF_POSE)];
}
