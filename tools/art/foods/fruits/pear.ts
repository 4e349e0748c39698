import {type Pome, type ToyPomeHalf, createPomeBody, createToyPomeHalf} from '../../builders/pome';
import type {Mesh} from '../../geometry/mesh';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {deformMesh, transformMesh} from '../../geometry/transform';
import {createWhole} from '../../parts/body';
import {createLeaf} from '../../parts/leaf';
import {createStem} from '../../parts/stem';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const PEAR: Pome = {
    palette: {
        ground: {realistic: 0xe0cc40, toy: 0xd2d82e},
        patch: {realistic: 0xa8bc32, toy: 0x9acb28},
        blush: {realistic: 0xe08434, toy: 0xe6d830},
        lenticel: {realistic: 0x74661e, toy: 0x8aa420},
        russet: 0x94702e,
    },
    profile: [
        [0, -0.86],
        [0.14, -0.93],
        [0.4, -0.98],
        [0.77, -0.78],
        [0.99, -0.33],
        [0.97, 0.15],
        [0.77, 0.58],
        [0.56, 0.95],
        [0.46, 1.3],
        [0.35, 1.55],
        [0.18, 1.66],
        [0.06, 1.65],
        [0, 1.62],
    ],
    material: 'waxy',
    roughness: 0.37,
    lenticels: {realistic: {frequency: 16, radius: 0.27}, toy: {frequency: 5, radius: 0.2}},
    blushCenter: [0.7, -0.7, -0.05],
    russetCoverage: 0.18,
    lumpHeight: 0.018,
};
const TOY_HALF: ToyPomeHalf = {
    palette: {flesh: 0xf4ecb4, lightFlesh: 0xfcf6d8, core: 0xe0d088, skin: 0x7cb420},
    coreRadii: [0.36, 0.42],
    seedPoses: [
        {scale: 1.5, rotation: [0, 0, -14], position: [-0.16, -0.04, 0.08]},
        {scale: 1.5, rotation: [0, 0, 14], position: [0.16, -0.04, 0.08]},
    ],
};
const TOY_HALF_POSE = {scale: 0.52, rotation: [68, 8, 0], position: [1.12, -1.2, 0]} as const;
const NECK_CURVATURE = -0.045;
const STEM = {
    path: [
        [0, 0, 1.52],
        [0, 0, 1.92],
        [-0.16, 0, 2.25],
    ],
    radius: {realistic: 0.045, toy: 0.075},
} as const;
const LEAF = {length: {realistic: 1.1, toy: 0.85}, width: {realistic: 0.58, toy: 0.48}, bend: 0.8, toothCount: 44};
const LEAF_POSE = {rotation: [55, -24, 6], position: [0.01, 0, 1.82]} as const;
const POSE = {realistic: {rotation: [3, 2, 0]}, toy: {scale: [1.08, 1, 0.92]}} as const;
const FACE = {expression: 'smile', offset: [0, -0.3], size: 1.05, roll: 3} as const;

function bendNeck(mesh: Mesh): Mesh {
    return deformMesh(mesh, point => point.setX(point.x + NECK_CURVATURE * Math.max(0, point.z) ** 2));
}

export default function buildPear(style: Style): Mesh[] {
    const fruit = createWhole(createPomeBody(style, PEAR));
    const stem = createStem(style, style.resolveValues(STEM));
    const leaf = transformMesh(createLeaf(style, style.resolveValues(LEAF)), LEAF_POSE);
    const whole = addToyFace(style, poseGroup([fruit, stem, leaf].map(bendNeck), style.selectValue(POSE)), FACE);
    return style.isToy ? [...whole, ...poseAccessory(createToyPomeHalf(style, PEAR, TOY_HALF), TOY_HALF_POSE)] : whole;
}
