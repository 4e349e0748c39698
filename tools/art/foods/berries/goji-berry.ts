import {type Berry, createBerry} from '../../builders/berry';
import {createBerryString, createStemLeaves} from '../../builders/berryString';
import type {Mesh} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {transformMesh} from '../../geometry/transform';
import {createCalyx} from '../../parts/calyx';
import {createTwig} from '../../parts/stem';
import {addToyFace} from '../../parts/toyFace';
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
    material: 'peel',
    roughness: 0.2,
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
const CALYX_POSE = {scale: 4, rotation: [180, 0, 0], position: [0, 0, -2.06]} as const;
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
            [-0.35, -0.45, 1.2, 0.34],
            [-1.55, -0.2, 1.72, 0.3],
            [-0.95, 0.2, 1.3, 0.31],
            [0.02, 0.4, 1.5, 0.27],
            [0.45, -0.3, 0.68, 0.33],
            [1.1, -0.4, 1.1, 0.29],
            [1.52, 0.25, 0.55, 0.27],
        ],
        toy: [
            [-0.15, -0.3, 1.2, 0.58],
            [-1.25, 0, 1.75, 0.36],
            [0.88, -0.2, 0.95, 0.4],
            [1.45, 0.45, 0.8, 0.38],
        ],
    },
    pedicelOffset: 0.07,
    pedicel: {realistic: {radius: 0.017, color: 0x7c9c3c}, toy: {radius: 0.05, color: 0x54bc3c}},
} as const;
const LEAF = {length: {realistic: 1.1, toy: 0.95}, width: {realistic: 0.3, toy: 0.38}, roundness: 0.4, veinCount: 5};
const LEAF_SITES = [
    [0.12, 110],
    [0.2, 48],
    [0.42, 78],
    [0.55, 26],
    [0.74, 58],
    [0.92, 36],
] as const;
const FACE = {expression: 'cat', size: 0.74, offset: [0, 0.05], blushColor: 0xffac98} as const;

export default function buildGojiBerry(style: Style): Mesh[] {
    const berry = [...createBerry(style, BERRY), transformMesh(createCalyx(style, CALYX), CALYX_POSE)];
    const sprig = [
        ...createBerryString({...style.resolveValues(STRING), berry}),
        ...createStemLeaves(style, TWIG.path, LEAF_SITES, style.resolveValues(LEAF)),
        createTwig(style, style.resolveValues(TWIG)),
    ];
    return addToyFace(style, poseGroup(sprig), FACE);
}
