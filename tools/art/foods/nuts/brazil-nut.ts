import {blendColors} from '../../geometry/color';
import {createOvalProfile} from '../../geometry/lathe';
import {TAU, type Tuple2, evaluateGaussian, mixValues, evaluateSmoothstep, createVector} from '../../geometry/math';
import type {Mesh, Shader} from '../../geometry/mesh';
import {sampleNoise} from '../../geometry/noise';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {deformMesh, transformMesh} from '../../geometry/transform';
import {createWhole} from '../../parts/body';
import {type FaceArea, getReliefWeight} from '../../parts/faceArea';
import {addToyFace} from '../../parts/toyFace';
import {offsetNoise} from '../../parts/variation';
import type {Style} from '../../style';

const PALETTE = {
    shell: {realistic: 0x70462c, toy: 0x7c5236},
    dust: {realistic: 0xc0a07c, toy: 0xc09868},
    furrow: {realistic: 0x301c10, toy: 0x542c16},
    kernel: {realistic: 0xe8d4a6, toy: 0xfae6b8},
    stain: {realistic: 0xc8985a, toy: 0xe0b070},
    seedCoat: {realistic: 0x70401e, toy: 0xb07438},
};
const SHELL_PROFILE = createOvalProfile({radius: 1.05, halfHeight: 1.65, exponent: 1.8});
const KERNEL_PROFILE = createOvalProfile({radius: 0.6, halfHeight: 1.2, exponent: 2.25});
const EDGE_SHARPNESS = {realistic: 0.99, toy: 0.95};
const KERNEL_SHARPNESS = 0.7;
const CURVATURE = 0.2;
const WRINKLE = {frequency: {realistic: 4.6, toy: 3.4}, octaves: {realistic: 2, toy: 1}};
const COAT_PATCH = {frequency: {realistic: 1.8, toy: 7}, octaves: {realistic: 5, toy: 1}};
const FACE_AREA: FaceArea = {radii: [0.42, 0.5], centerZ: 0};
/** `roll` is the rotation about the long axis, in degrees, which is applied before the pose. */
const SHELL_POSES = {
    realistic: [
        {roll: 44, rotation: [0, -66, -8], position: [0, 0, 0]},
        {roll: 128, scale: 0.82, rotation: [0, -92, 14], position: [-0.95, -1.35, 0]},
    ],
    toy: [{roll: -42, scale: [1, 1, 0.95], rotation: [0, 8, 0], position: [1.45, 1.1, 0]}],
} as const;
const KERNEL_POSE = {
    realistic: {scale: [1.12, 1.12, 0.98], rotation: [0, -92, 26], position: [0.55, -2.75, 0]},
    toy: {scale: [1.75, 1.5, 1.2], rotation: [0, -10, 0]},
} as const;
const FACE = {expression: 'smile', size: 0.84, offset: [0.1, 0], roll: 8} as const;

/** Returns the radius of a triangle with corners at u = 1/6, 1/2 and 5/6. A `sharpness` below 1 rounds them. */
function getTriangleScale(u: number, sharpness: number): number {
    const sideAngle = Math.acos(sharpness * Math.cos(3 * u * TAU)) / 3;
    return (0.55 / Math.cos(sideAngle)) ** 0.9;
}

function createShellShader(style: Style): Shader {
    const palette = style.resolveValues(PALETTE);
    const wrinkleOptions = style.resolveValues(WRINKLE);
    return ({position, u}) => {
        const {x, y, z} = position;
        const patch = style.sampleNoise(position, {frequency: 1.2, octaves: 4});
        const grain = style.sampleNoise(position, {frequency: 17, octaves: 3});
        const edge = evaluateGaussian(Math.cos(1.5 * u * TAU) + 0.06 * patch, 0.15);
        const wrinkle = sampleNoise(createVector(0.3 * x, 0.3 * y, z + 0.06 * patch), wrinkleOptions);
        const rib = 2 * evaluateGaussian(wrinkle, 0.42) - 1;
        return {
            color: blendColors(
                palette.shell,
                [palette.dust, 0.15 + 0.55 * edge + 0.3 * patch + 0.2 * grain + 0.1 * rib],
                [palette.furrow, -0.18 * rib - 0.3 * patch - 0.2 * grain],
            ),
            roughness: 0.5,
            height: 0.006 * grain + 0.02 * patch + 0.04 * edge + 0.015 * rib * (1 - 0.7 * edge),
        };
    };
}

/** The seed coat wears off along the edges and thins out in lengthwise streaks. */
function createKernelShader(style: Style): Shader {
    const palette = style.resolveValues(PALETTE);
    const patchOptions = style.resolveValues(COAT_PATCH);
    return ({position, u}) => {
        const streakPosition = createVector(position.x, position.y, 0.2 * position.z);
        const patch = sampleNoise(streakPosition, patchOptions);
        const fiber = style.sampleNoise(streakPosition, {frequency: 24, octaves: 2});
        const coat = mixValues(
            -1,
            0.2 * Math.cos(3 * u * TAU) + patch + 0.16 * fiber,
            getReliefWeight(style, position, FACE_AREA),
        );
        const flake = evaluateSmoothstep(0.05, 0.5, coat);
        return {
            color: blendColors(
                palette.kernel,
                [palette.stain, 0.8 * evaluateSmoothstep(-0.3, 0.25, coat)],
                [palette.seedCoat, flake * (0.9 + 0.2 * fiber)],
            ),
            roughness: 0.4 + 0.3 * flake,
            height: 0.008 * flake + 0.002 * fiber + 0.02 * style.sampleNoise(position, {frequency: 1.4}),
        };
    };
}

function createCrescent(style: Style, profile: Tuple2[], sharpness: number, shadeSkin: Shader): Mesh {
    const prism = createWhole({
        profile,
        resolution: [360, 520],
        asymmetry: 0.07 * style.realism,
        getSectionScale: u => getTriangleScale(u, sharpness),
        material: 'matte',
        shadeSkin,
    });
    return deformMesh(prism, point => point.setX(point.x - CURVATURE * point.z ** 2));
}

function createShell(style: Style): Mesh {
    return createCrescent(style, SHELL_PROFILE, style.selectValue(EDGE_SHARPNESS), createShellShader(style));
}

export default function buildBrazilNut(style: Style): Mesh[] {
    const shells = style.selectValue(SHELL_POSES).flatMap(({roll, ...pose}, index) => {
        const shell = transformMesh(createShell(offsetNoise(style, index)), {rotation: [0, 0, roll]});
        return index === 0 ? poseGroup([shell], pose) : poseAccessory([shell], pose);
    });
    const kernel = createCrescent(style, KERNEL_PROFILE, KERNEL_SHARPNESS, createKernelShader(style));
    return [...addToyFace(style, poseAccessory([kernel], style.selectValue(KERNEL_POSE)), FACE), ...shells];
}
