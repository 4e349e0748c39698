import {type Nut, createNut} from '../../builders/nut';
import {blendColors} from '../../geometry/color';
import {createOvalProfile} from '../../geometry/lathe';
import {TAU, evaluateGaussian, vec3} from '../../geometry/math';
import type {Mesh, Shader} from '../../geometry/mesh';
import {sampleNoise} from '../../geometry/noise';
import {deformMesh, transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {createWhole} from '../../parts/body';
import {type FaceArea, getReliefWeight} from '../../parts/faceArea';
import type {Style} from '../../style';

const SHELL_PALETTE = {
    shell: {realistic: 0x74482c, toy: 0x80482a},
    dust: {realistic: 0xbc9870, toy: 0xc8945c},
    furrow: {realistic: 0x301c10, toy: 0x4c2814},
};
const SHELL_PROFILE = createOvalProfile({radius: 1.05, halfHeight: 1.65, exponent: 1.85});
const EDGE_SHARPNESS = {realistic: 0.985, toy: 0.95};
const WRINKLE = {frequency: {realistic: 4.2, toy: 2.2}, octaves: {realistic: 2, toy: 1}};
const CURVATURE = 0.16;
const FACE_AREA: FaceArea = {radii: [0.85, 0.45], centerZ: 0.1};
const KERNEL: Nut = {
    profile: createOvalProfile({radius: 0.62, halfHeight: 1.25, exponent: 2.2}),
    getSectionScale: u => getTriangleScale(u, 0.7),
    palette: {base: {realistic: 0xead4a4, toy: 0xfae6b8}, light: 0xf4e6c4, dark: {realistic: 0xc49c60, toy: 0xfae6b8}},
    material: 'satin',
    roughness: 0.48,
    grooves: {frequency: {realistic: 2, toy: 0}, axialScale: 0.9, depth: 0.004, opacity: 0.2},
    blotches: {coverage: 0.52, color: 0x74401e, edgeWidth: 0.07},
};
const ARRANGEMENT: Arrangement = {
    mainPose: {
        realistic: {scale: [0.9, 0.9, 1], rotation: [0, -84, 0]},
        toy: {scale: [1.15, 1, 0.95], rotation: [0, -8, 0]},
    },
    accessoryPoses: {
        realistic: [{scale: 0.95, rotation: [0, -98, 22], position: [-0.2, -2.3, 0]}],
        toy: [{scale: [1.05, 0.9, 0.8], rotation: [0, 16, 0], position: [1.25, -1.1, 0]}],
    },
    face: {expression: 'smile', size: 0.86, offset: [-0.17, 0.05], roll: 6},
};
const SHELL_AZIMUTH = {realistic: -62, toy: -60};

/** Returns the radius of a triangle with corners at u = 0, 1/3 and 2/3. A `sharpness` below 1 rounds them. */
function getTriangleScale(u: number, sharpness: number): number {
    const sideAngle = Math.acos(-sharpness * Math.cos(3 * u * TAU)) / 3;
    return (0.55 / Math.cos(sideAngle)) ** 0.8;
}

function createShellShader(style: Style): Shader {
    const palette = style.resolveValues(SHELL_PALETTE);
    const wrinkleOptions = style.resolveValues(WRINKLE);
    return ({position, u}) => {
        const patch = style.sampleNoise(position, {frequency: 1.5, octaves: 4});
        const grain = style.sampleNoise(position, {frequency: 24, octaves: 3});
        const edge = evaluateGaussian(Math.sin(1.5 * u * TAU), 0.16);
        const wrinkleNoise = sampleNoise(position.clone().multiply(vec3(0.36, 0.36, 1)), wrinkleOptions);
        const furrow = evaluateGaussian(wrinkleNoise, 0.24) * (1 - edge) * getReliefWeight(style, position, FACE_AREA);
        return {
            color: blendColors(
                palette.shell,
                [palette.dust, 0.85 * edge + 0.2 + 0.3 * patch + 0.2 * grain],
                [palette.furrow, 0.5 * furrow - 0.25 * patch - 0.15 * grain],
            ),
            roughness: 0.45,
            height: 0.002 * grain + 0.012 * patch + 0.04 * edge - 0.022 * furrow,
        };
    };
}

function bendMesh(mesh: Mesh): Mesh {
    return deformMesh(mesh, point => point.setX(point.x - CURVATURE * point.z ** 2));
}

function createShell(style: Style): Mesh {
    const shell = createWhole({
        profile: SHELL_PROFILE,
        resolution: [420, 420],
        asymmetry: 0.05 * style.realism,
        getSectionScale: u => getTriangleScale(u, style.selectValue(EDGE_SHARPNESS)),
        material: 'matte',
        shadeSkin: createShellShader(style),
    });
    return transformMesh(shell, {rotation: [0, 0, style.selectValue(SHELL_AZIMUTH)]});
}

export default function buildBrazilNut(style: Style): Mesh[] {
    return arrangePieces(style, ARRANGEMENT, [bendMesh(createShell(style))], [bendMesh(createNut(style, KERNEL))]);
}
