import {type Berry, createBerry} from '../../builders/berry';
import {createBerryString} from '../../builders/berryString';
import {createOvalProfile} from '../../geometry/lathe';
import type {Mesh} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {transformMesh} from '../../geometry/transform';
import {createPalmateLeaf} from '../../parts/palmateLeaf';
import {createSeed} from '../../parts/seed';
import {GREEN_STEM, createTwig} from '../../parts/stem';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const BERRY: Berry = {
    profile: createOvalProfile({radius: 1, halfHeight: 0.97}),
    resolution: [200, 90],
    material: 'glassy',
    roughness: 0.12,
    palette: {skin: {realistic: 0xe41014, toy: 0xf42424}, light: 0xf83420, dark: 0xc40614, scar: 0x3c1c0c},
    scarLength: 0.04,
    veins: {count: 9, color: 0xff9a70, opacity: 0.5},
    remnant: {length: 0.13, radius: 0.1},
};
const SEED = {radii: [0.15, 0.22, 0.15], color: 0xe89040, material: 'emissive'} as const;
const SEED_POSITIONS = [
    [0.25, 0, 0.1],
    [-0.12, 0.22, -0.05],
    [-0.14, -0.22, 0.05],
] as const;
const STEM = {
    ...GREEN_STEM,
    path: [
        [-0.75, 0, 3.95],
        [-0.55, 0, 3.4],
        [-0.05, 0, 2.6],
        [0.35, 0, 1.6],
        [0.75, 0, 0.7],
    ],
    radius: {realistic: 0.036, toy: 0.08},
    tipRadius: {realistic: 0.016, toy: 0.05},
} as const;
const STRING = {
    path: STEM.path,
    sites: {
        realistic: [
            [-0.8, -0.35, 2.5, 0.47],
            [0.55, -0.1, 2.85, 0.46],
            [-0.05, -0.7, 1.95, 0.46],
            [0.98, -0.25, 2.02, 0.44],
            [-0.58, 0.1, 1.42, 0.43],
            [0.5, 0.7, 1.5, 0.42],
            [1.3, 0, 1.15, 0.4],
            [0.05, -0.4, 0.95, 0.4],
            [0.62, -0.3, 0.35, 0.35],
            [1.3, -0.15, 0.42, 0.31],
        ],
        toy: [
            [-0.85, -0.55, 2.15, 0.76],
            [0.6, -0.1, 2.7, 0.46],
            [0.3, -0.55, 1.8, 0.4],
            [1.05, -0.15, 1.95, 0.42],
            [0.45, 0.6, 2.1, 0.45],
            [-0.25, -0.2, 1.05, 0.42],
            [0.55, -0.5, 1, 0.38],
            [1.25, 0, 1.15, 0.38],
            [0.6, 0.5, 1.25, 0.42],
            [0.75, -0.2, 0.25, 0.35],
        ],
    },
    pedicelOffset: 0.14,
    pedicel: {realistic: {radius: 0.014, color: 0x9aa83c}, toy: {radius: 0.045, color: 0x54bc3c}},
} as const;
const LEAF = {length: {realistic: 1.35, toy: 1.6}, spread: 250, bend: 0.3};
const LEAF_POSE = {rotation: [104, -152, -8], position: [-0.55, 0.08, 3.38]} as const;
const FACE = {expression: 'surprise', size: 0.82, blushColor: 0xffa0a0} as const;

export default function buildRedCurrant(style: Style): Mesh[] {
    const seeds = SEED_POSITIONS.map(position => transformMesh(createSeed(SEED), {position}));
    const berries = createBerryString({
        ...style.resolveValues(STRING),
        berry: [...createBerry(style, BERRY), ...seeds],
    });
    const leaf = transformMesh(createPalmateLeaf(style, style.resolveValues(LEAF)), LEAF_POSE);
    return addToyFace(style, poseGroup([...berries, createTwig(style, style.resolveValues(STEM)), leaf]), FACE);
}
