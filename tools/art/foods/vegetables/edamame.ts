import {createOpenPod} from '../../builders/openPod';
import {type Pod, createPod} from '../../builders/pod';
import {blendColors} from '../../geometry/color';
import {createEllipsoid} from '../../geometry/lathe';
import {evaluateGaussian, createVector} from '../../geometry/math';
import {type Mesh, shadeMesh} from '../../geometry/mesh';
import {type PilePose, createPile} from '../../geometry/pile';
import {poseAccessory} from '../../geometry/pose';
import {deformMesh, transformMesh} from '../../geometry/transform';
import {createHairs} from '../../parts/hairs';
import {addToyFace} from '../../parts/toyFace';
import {distortGroup} from '../../parts/variation';
import type {Style, Styled} from '../../style';

const PALETTE = {
    lining: {realistic: 0xd0e0a0, toy: 0xecf8c8},
    bean: {realistic: 0x94bc40, toy: 0x98dc40},
    hilum: {realistic: 0xd0dc94, toy: 0x84cc38},
};
const POD: Pod = {
    colors: {
        realistic: [
            [0, 0x7c8434],
            [0.1, 0x9cb840],
            [0.5, 0xa8c448],
            [0.92, 0x94b43c],
            [1, 0x80803c],
        ],
        toy: [[0, 0x7ccc38]],
    },
    patchColor: 0x5c9028,
    radius: {realistic: 0.34, toy: 0.5},
    taper: [
        [0, 0.14],
        [0.08, 0.68],
        [0.2, 1],
        [0.8, 1],
        [0.92, 0.66],
        [1, 0.06],
    ],
    depthRatio: 0.76,
    seeds: {count: 3, range: [0.07, 0.93], constriction: 0.3},
    sutureColor: 0x6c8c2c,
    unevenness: 0.05,
    material: 'berry',
    roughness: 0.5,
    cap: {
        radius: {realistic: 0.075, toy: 0.12},
        length: 0.07,
        stemRadius: {realistic: 0.028, toy: 0.055},
        stemLength: 0.22,
    },
};
const POD_PATH = [
    [0.2, 0, 0],
    [-0.06, 0, -0.85],
    [-0.06, 0, -1.75],
    [0.3, 0, -2.6],
] as const;
const FUZZ = {count: 9000, length: 0.055, radius: 0.0014, color: 0xf8f0c8};
const DISTORTION = {frequency: 0.6, octaves: 2, amplitude: 0.04};
const POD_POSES: Styled<PilePose[]> = {
    realistic: [
        {rotation: [-90, 0, 88], position: [-1.4, 0.95, 0], isAccessory: true},
        {scale: [0.9, 1, 1.05], rotation: [-60, -46, 0], position: [-1.45, 1.35, 0]},
        {scale: [0.92, 1, 1.12], rotation: [-56, -58, 0], position: [-0.75, 1.5, 0]},
    ],
    toy: [{scale: [1.2, 1, 1.1], rotation: [-8, 8, 0]}],
};
const OPEN_POD_POSE = {
    realistic: {scale: 0.95, rotation: [-90, 46, -80], position: [1.05, -1.3, 0]},
    toy: {scale: 0.92, rotation: [-10, -26, 0], position: [0.6, 0.5, 0]},
} as const;
const BEAN_RADII = [0.29, 0.21, 0.17] as const;
const BEAN_CURVATURE = 0.35;
const BEAN_POSES = {
    realistic: [
        {rotation: [10, 0, -20], position: [0.2, -2.55, 0]},
        {scale: 0.88, rotation: [10, 0, 40], position: [0.85, -2.3, 0]},
    ],
    toy: [
        {rotation: [25, 0, -20], position: [0.5, -1.3, 0]},
        {rotation: [25, 0, 25], position: [1.3, -1.1, 0]},
    ],
} as const;
const FACE = {expression: 'cat', size: 0.74, offset: [-0.1, 0], roll: -8, blushColor: 0xff9a86} as const;

function createBean(style: Style): Mesh {
    const palette = style.resolveValues(PALETTE);
    const ellipsoid = createEllipsoid({radii: BEAN_RADII, segmentCount: 120});
    const kidney = deformMesh(ellipsoid, point => point.setY(point.y + BEAN_CURVATURE * point.x ** 2));
    return shadeMesh(kidney, 'satin', ({position}) => {
        const hilumDistance = position.distanceTo(createVector(0, BEAN_RADII[1], 0));
        const patch = style.sampleNoise(position, {frequency: 4, octaves: 3});
        return {
            color: blendColors(palette.bean, [palette.hilum, evaluateGaussian(hilumDistance, 0.1) + 0.25 * patch]),
            roughness: 0.28,
            height: 0.005 * patch,
        };
    });
}

export default function buildEdamame(style: Style): Mesh[] {
    const pods = createPile(style.selectValue(POD_POSES), (_pose, seed) => {
        const pod = createPod(style, POD, POD_PATH, seed);
        return style.isToy ? pod : distortGroup(style, [...pod, createHairs(pod[0], FUZZ)], DISTORTION, seed);
    });
    const bean = createBean(style);
    const openPod = createOpenPod(style, POD, {
        path: POD_PATH,
        bean: transformMesh(bean, {scale: style.selectValue({realistic: 1.18, toy: 1.25}), rotation: [90, 0, 0]}),
        liningColor: style.selectValue(PALETTE.lining),
    });
    return [
        ...addToyFace(style, pods, FACE),
        ...poseAccessory(distortGroup(style, openPod, DISTORTION), style.selectValue(OPEN_POD_POSE)),
        ...style.selectValue(BEAN_POSES).flatMap(pose => poseAccessory([bean], pose)),
    ];
}
