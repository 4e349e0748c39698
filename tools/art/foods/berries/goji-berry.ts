import {type Berry, createBerry} from '../../builders/berry';
import {createBerryString} from '../../builders/berryString';
import {blendColors} from '../../geometry/color';
import {createLathe} from '../../geometry/lathe';
import {createVector} from '../../geometry/math';
import {type Mesh, shadeMesh} from '../../geometry/mesh';
import {sampleNoise} from '../../geometry/noise';
import {type PilePose, createPile} from '../../geometry/pile';
import {transformGroup, transformMesh} from '../../geometry/transform';
import {createCalyx} from '../../parts/calyx';
import {createTwig} from '../../parts/stem';
import {createStemLeaves} from '../../parts/stemLeaves';
import {addToyFace} from '../../parts/toyFace';
import {distortGroup} from '../../parts/variation';
import type {Style} from '../../style';

const BERRY: Berry = {
    profile: [
        [0, -1.9],
        [0.5, -1.72],
        [0.9, -1],
        [1, -0.1],
        [0.92, 0.8],
        [0.62, 1.5],
        [0.24, 1.84],
        [0, 1.9],
    ],
    resolution: [170, 170],
    material: 'berry',
    roughness: 0.26,
    palette: {skin: {realistic: 0xe2340c, toy: 0xf8481c}, light: 0xf46414, dark: 0xcc200c, scar: 0x7c2c10},
    scarLength: 0.012,
};
/** The vertex count of a leaf grows with its size, so the calyx is built small and scaled by its pose. */
const CALYX = {
    count: 4,
    lift: -12,
    length: 0.24,
    width: 0.175,
    widestAt: 0.35,
    bend: 0.9,
    irregularity: 0.15,
    fold: -0.3,
};
const CALYX_POSE = {scale: 2.7, rotation: [180, 0, 0], position: [0, 0, -2]} as const;
const TWIG = {
    path: [
        [-1.7, 0, 2.75],
        [-0.7, 0, 2.75],
        [0.5, 0, 2.4],
        [1.5, 0, 1.85],
    ],
    radius: {realistic: 0.04, toy: 0.085},
    palette: {base: 0x9a8664, tip: 0x94905c, cut: 0xd0c098},
} as const;
const STRING = {
    path: TWIG.path,
    sites: {
        realistic: [
            [-0.4, -0.5, 1.55, 0.29],
            [-1.5, -0.2, 1.9, 0.25],
            [-0.98, -0.15, 1.65, 0.28],
            [-0.6, 0.35, 1.5, 0.24],
            [0.08, 0.1, 1.45, 0.26],
            [0.35, -0.5, 1.1, 0.29],
            [0.7, 0.2, 1.2, 0.24],
            [1.02, -0.35, 1.05, 0.27],
            [1.55, 0, 0.85, 0.24],
        ],
        toy: [
            [-0.3, -0.3, 1.25, 0.5],
            [-1.55, 0, 1.95, 0.22],
            [-1.08, 0.1, 1.7, 0.24],
            [0.48, -0.36, 1.72, 0.17],
            [0.9, -0.36, 1.52, 0.17],
            [1.36, -0.36, 1.2, 0.19],
        ],
    },
    pedicelOffset: 0.07,
    pedicel: {realistic: {radius: 0.017, color: 0x7c9c3c}, toy: {radius: 0.034, color: 0x54bc3c}},
} as const;
const LEAF = {
    length: {realistic: 1.05, toy: 1.15},
    width: {realistic: 0.36, toy: 0.42},
    roundness: 0.4,
    veinCount: 4,
    palette: {dark: 0x4c7834, light: 0x80a450, vein: 0x98b468},
};
const LEAF_SITES = {
    realistic: [
        [0.1, 108],
        [0.12, 40],
        [0.36, 70],
        [0.38, 18],
        [0.62, 44],
        [0.8, 26],
        [0.99, -8],
        [0.68, -84],
        [0.2, -58],
        [0.5, -120],
        [0.56, -52],
    ],
    toy: [
        [0.12, 125],
        [0.2, 48],
        [0.42, 56],
        [0.55, 26],
        [0.8, 30],
        [0.56, -76],
        [0.66, -76],
        [0.76, -76],
        [0.86, -74],
    ],
} as const;
const SPRIG_POSE = {realistic: {rotation: [-38, -8, 0], position: [0.2, -0.55, -0.42]}, toy: {}} as const;
const DISTORTION = {frequency: 0.9, octaves: 2, amplitude: 0.04};
const DRIED_PALETTE = {ridge: {realistic: 0xdc4820, toy: 0xec4420}, furrow: {realistic: 0x981c0c, toy: 0xa81c10}};
const DRIED_WRINKLE = {frequency: 1.5, octaves: {realistic: 3, toy: 1}};
/** [x, y, azimuth] of each dried berry. It rests on the floor or on the berries that precede it. */
const DRIED_SITES = [
    [-1.35, -0.5, 48],
    [-0.95, -1.15, -28],
    [-0.75, -0.5, -50],
    [-1.05, -0.55, 8],
    [-0.15, -1.3, 34],
    [0.75, -1.2, -14],
] as const;
const FACE = {expression: 'cat', size: 0.68, offset: [0, 0.05], blushColor: 0xffac98} as const;

function createDriedBerry(style: Style, seed: number): Mesh {
    const palette = style.resolveValues(DRIED_PALETTE);
    const wrinkleOptions = style.resolveValues(DRIED_WRINKLE);
    return shadeMesh(createLathe(BERRY), 'satin', ({position, v}) => {
        const wrinkle = sampleNoise(
            position
                .clone()
                .multiply(createVector(1, 1, 0.25))
                .addScalar(seed),
            wrinkleOptions,
        );
        return {
            color: blendColors(palette.ridge, [palette.furrow, 0.25 - 0.7 * wrinkle]),
            height: 0.24 * wrinkle * Math.sin(v * Math.PI),
        };
    });
}

function createDriedPile(style: Style): Mesh[] {
    const poses = DRIED_SITES.map(([x, y, azimuth]): PilePose => ({
        scale: [0.13, 0.18, 0.21],
        rotation: [0, 90, azimuth],
        position: [x, y, 0],
        isAccessory: true,
    }));
    return createPile(poses, (_pose, seed) => [createDriedBerry(style, seed)]);
}

export default function buildGojiBerry(style: Style): Mesh[] {
    const berry = [...createBerry(style, BERRY), transformMesh(createCalyx(style, CALYX), CALYX_POSE)];
    const sprig = [
        ...createBerryString({...style.resolveValues(STRING), berry}),
        ...createStemLeaves(style, TWIG.path, style.selectValue(LEAF_SITES), style.resolveValues(LEAF)),
        createTwig(style, style.resolveValues(TWIG)),
    ];
    // One warp of the whole sprig bends the pedicels and gives each berry its own shape.
    const warpedSprig = transformGroup(distortGroup(style, sprig, DISTORTION), style.selectValue(SPRIG_POSE));
    return [...addToyFace(style, warpedSprig, FACE), ...createDriedPile(style)];
}
