import {type Pod, createPod} from '../../builders/pod';
import {blendColors} from '../../geometry/color';
import {createEllipsoid} from '../../geometry/lathe';
import {evaluateGaussian, vec3} from '../../geometry/math';
import {type Mesh, shadeMesh} from '../../geometry/mesh';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {deformMesh} from '../../geometry/transform';
import {createHairs} from '../../parts/hairs';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const PALETTE = {bean: {realistic: 0x98c848, toy: 0xb0e850}, hilum: {realistic: 0xd0dc94, toy: 0x84cc38}};
const POD: Pod = {
    colors: {
        realistic: [
            [0, 0x90bc40],
            [1, 0x98c044],
        ],
        toy: [[0, 0x7ccc38]],
    },
    patchColor: 0x5c9028,
    radius: {realistic: 0.34, toy: 0.46},
    taper: [
        [0, 0.14],
        [0.08, 0.68],
        [0.2, 1],
        [0.8, 1],
        [0.92, 0.66],
        [1, 0.06],
    ],
    depthRatio: 0.76,
    seeds: {count: 3, range: [0.07, 0.93], constriction: 0.36},
    sutureColor: 0x6c8c2c,
    unevenness: 0.025,
    material: 'satin',
    roughness: 0.55,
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
const FUZZ = {count: 14000, length: 0.045, radius: 0.0013, color: 0xf4f4d0};
const POD_POSES = [
    {rotation: [-26, -6, 0], position: [0, 0, 0]},
    {rotation: [-30, 24, 0], position: [-0.35, 0.5, 0]},
    {rotation: [-30, -36, 0], position: [0.3, 0.55, 0]},
] as const;
const BEAN_RADII = [0.3, 0.22, 0.17] as const;
const BEAN_CURVATURE = 0.9;
const BEAN_POSES = [
    {rotation: [25, 0, -20], position: [-0.55, -1.7, 0]},
    {rotation: [25, 0, 25], position: [1.3, -1.6, 0]},
] as const;
const FACE = {expression: 'cat', size: 0.58, offset: [-0.06, 0], blushColor: 0xff9a86} as const;

function createBean(style: Style): Mesh {
    const palette = style.resolveValues(PALETTE);
    const ellipsoid = createEllipsoid({radii: BEAN_RADII, segmentCount: 120});
    const kidney = deformMesh(ellipsoid, point => point.setY(point.y + BEAN_CURVATURE * point.x ** 2));
    return shadeMesh(kidney, 'peel', ({position}) => {
        const hilumDistance = position.distanceTo(vec3(0, BEAN_RADII[1], 0));
        const patch = style.sampleNoise(position, {frequency: 4, octaves: 3});
        return {
            color: blendColors(palette.bean, [palette.hilum, evaluateGaussian(hilumDistance, 0.1) + 0.25 * patch]),
            roughness: 0.3,
        };
    });
}

export default function buildEdamame(style: Style): Mesh[] {
    const pods = POD_POSES.flatMap((pose, index) => {
        const pod = createPod(style, POD, POD_PATH, index);
        const fuzz = style.isToy ? [] : [createHairs(pod[0], FUZZ)];
        return poseGroup([...(index === 0 ? addToyFace(style, pod, FACE) : pod), ...fuzz], pose);
    });
    const bean = createBean(style);
    return [...pods, ...BEAN_POSES.flatMap(pose => poseAccessory([bean], pose))];
}
