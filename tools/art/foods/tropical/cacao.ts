import {blendColors} from '../../geometry/color';
import {createLathe, createOvalProfile} from '../../geometry/lathe';
import {TAU, evaluateSmoothstep, createVector} from '../../geometry/math';
import {type Mesh, type Shader, shadeMesh} from '../../geometry/mesh';
import {createPile} from '../../geometry/pile';
import {type Transform, deformMesh, transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {createAxialStem} from '../../parts/axialStem';
import {type Body, createLengthwiseHalf, createWhole} from '../../parts/body';
import {getReliefWeight} from '../../parts/faceArea';
import {createLeaf} from '../../parts/leaf';
import {getRindCoverage} from '../../parts/rind';
import type {Style} from '../../style';

const POD_PALETTE = {
    yellow: {realistic: 0xe4a41c, toy: 0xffa81c},
    orange: {realistic: 0xd46a14, toy: 0xf87c18},
    red: {realistic: 0x9c3016, toy: 0xd85018},
    scar: 0x40220e,
};
const BEAN_PALETTE = {brown: {realistic: 0x74402a, toy: 0x74381c}, dust: 0xa87854, dark: 0x3c1e14};
const PROFILE = [
    [0, -1.95],
    [0.13, -1.82],
    [0.34, -1.48],
    [0.72, -0.92],
    [0.93, -0.1],
    [0.86, 0.68],
    [0.54, 1.32],
    [0.27, 1.6],
    [0, 1.66],
] as const;
const FURROWS = {count: 10, depth: 0.12};
const BEAN_OVAL = {radius: 0.2, halfHeight: 0.34, exponent: 2.25};
const BEAN_POSES = [
    {rotation: [90, 0, 70], position: [-0.4, 0, 0]},
    {rotation: [90, 0, -70], position: [0.3, 0.02, 0]},
    {rotation: [90, 0, 100], position: [0, -0.42, 0]},
    {rotation: [90, 0, 40], position: [0.72, -0.45, 0]},
    {rotation: [90, 0, -60], position: [-0.72, -0.58, 0]},
    {rotation: [90, 0, 80], position: [0, -0.17, 0]},
] as const;
const TOY_SECTION_PALETTE = {pulp: 0xfff4dc, husk: 0xffc850};
const TOY_SECTION_BEAN_POSES = [-0.9, -0.5, -0.1, 0.3, 0.7].flatMap(y =>
    [-1, 1].map((side): Transform => {
        const scale = 0.92 - 0.36 * (y + 0.1) ** 2;
        return {scale, rotation: [90, 0, 78 * side], position: [0.35 * scale * side, y, 0.08]};
    }),
);
const STEM = {baseZ: 1.56, length: 0.5, radius: 0.085, lean: 0.3};
const LEAF = {length: {realistic: 1.9, toy: 1.1}, width: {realistic: 0.72, toy: 0.55}, veinCount: 9, widestAt: 0.55};
const LEAF_POSE = {
    realistic: {rotation: [-62, 38, 172], position: [0.04, 0.03, 1.9]},
    toy: {rotation: [-58, -8, 176], position: [0.04, 0, 1.88]},
} as const;
const FACE_AREA = {radii: [0.7, 0.55], centerZ: 0.2} as const;
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [0, 60, 20]}, toy: {scale: [1.1, 1.05, 0.85], rotation: [0, 14, 0]}},
    accessoryPoses: {
        realistic: [{scale: 1.15, position: [0.7, -1.2, 0]}],
        toy: [{scale: [0.76, 0.62, 0.6], rotation: [66, 12, 0], position: [1.35, -0.9, 0]}],
    },
    face: {expression: 'wink', offset: [0, 0.06], size: 1.12, roll: -14, blushColor: 0xff5444},
};

function createBody(style: Style): Body {
    const {realism, sampleNoise, sampleSpots} = style;
    const palette = style.resolveValues(POD_PALETTE);
    const shadeSkin: Shader = ({position, u, v}) => {
        const wart = sampleNoise(position.clone().multiply(createVector(1, 1, 0.55)), {frequency: 6, octaves: 2});
        const patch = sampleNoise(position, {frequency: 0.9, octaves: 4});
        const grain = sampleNoise(position, {frequency: 17, octaves: 3});
        const wave = Math.cos((u + 0.003 * wart + 0.005 * patch) * TAU * FURROWS.count);
        const furrow = ((1 + wave) / 2) ** 2.5 * getReliefWeight(style, position, FACE_AREA);
        const scar = evaluateSmoothstep(0.6, 1.05, 0.45 * wart + 0.5 * grain + 0.45 * patch - furrow);
        return {
            color: blendColors(
                palette.orange,
                [palette.yellow, 0.35 - 0.25 * position.z - 0.45 * patch + 0.15 * (wart + grain)],
                [palette.red, 0.45 * furrow + 0.3 * patch + 0.5 * evaluateSmoothstep(0.55, 1, v)],
                [palette.scar, 0.8 * scar + 0.7 * sampleSpots(position, {frequency: 14, radius: 0.2, density: 0.6})],
            ),
            roughness: 0.4 + 0.3 * scar,
            height: (0.022 * wart - FURROWS.depth * furrow) * Math.sin(v * Math.PI) ** 0.7 + 0.0015 * grain,
        };
    };
    return {profile: PROFILE, resolution: [640, 520], asymmetry: 0.05 * realism, material: 'waxy', shadeSkin};
}

function createBean(style: Style, seed: number): Mesh {
    const palette = style.resolveValues(BEAN_PALETTE);
    const oval = createLathe({profile: createOvalProfile(BEAN_OVAL), resolution: [140, 120]});
    const bean = deformMesh(oval, ({x, y, z}) => createVector(x * (1 - 0.45 * z), 0.64 * y, z));
    return shadeMesh(bean, 'matte', ({position}) => {
        const noisePosition = createVector(position.x + seed, position.y, 0.5 * position.z);
        const grain = style.sampleNoise(noisePosition, {frequency: 12, octaves: 4});
        const dent = style.sampleNoise(noisePosition, {frequency: 3.5});
        return {
            color: blendColors(palette.brown, [palette.dust, 0.5 * grain + 0.3 * dent], [palette.dark, -0.6 * grain]),
            roughness: 0.6,
            height: 0.005 * grain + 0.016 * dent,
        };
    });
}

function createToyHalf(style: Style, body: Body): Mesh[] {
    const {pulp, husk} = TOY_SECTION_PALETTE;
    return createLengthwiseHalf(style, body, {
        createDetails: () => TOY_SECTION_BEAN_POSES.map(pose => transformMesh(createBean(style, 0), pose)),
        shadeFace: ({depth}) => ({
            color: blendColors(
                pulp,
                [husk, getRindCoverage(depth, 0.22)],
                [POD_PALETTE.orange.toy, getRindCoverage(depth, 0.09)],
            ),
        }),
    });
}

export default function buildCacao(style: Style): Mesh[] {
    const leaf = transformMesh(createLeaf(style, style.resolveValues(LEAF)), style.selectValue(LEAF_POSE));
    const body = createBody(style);
    const accessory = style.isToy
        ? createToyHalf(style, body)
        : createPile(BEAN_POSES, (_pose, index) => [createBean(style, index)]);
    return arrangePieces(style, ARRANGEMENT, [createWhole(body), createAxialStem(style, STEM), leaf], accessory);
}
