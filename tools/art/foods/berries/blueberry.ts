import {type Berry, createBerryBody} from '../../builders/berry';
import {blendColors} from '../../geometry/color';
import {createGrid} from '../../geometry/grid';
import {TAU, createRadialDirection, evaluateSmoothstep} from '../../geometry/math';
import {type Mesh, shadeMesh} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {transformGroup, transformMesh} from '../../geometry/transform';
import {createWhole} from '../../parts/body';
import {createLeaf} from '../../parts/leaf';
import {addToyFace} from '../../parts/toyFace';
import {offsetNoise} from '../../parts/variation';
import type {Style} from '../../style';

const PALETTE = {
    skin: {realistic: 0x0e1226, toy: 0x3650b4},
    light: {realistic: 0x241a30, toy: 0x30409c},
    dark: {realistic: 0x10142a, toy: 0x5878d4},
    scar: {realistic: 0x1a1826, toy: 0x1e2870},
    crown: {realistic: 0x42507a, toy: 0x2c409c},
};
const BERRY: Berry = {
    profile: [
        [0, -0.8],
        [0.45, -0.75],
        [0.87, -0.42],
        [1, 0.02],
        [0.86, 0.46],
        [0.55, 0.72],
        [0.33, 0.76],
        [0.2, 0.68],
        [0.08, 0.68],
        [0, 0.72],
    ],
    resolution: [440, 260],
    material: 'bloom',
    roughness: 0.25,
    palette: PALETTE,
    scarLength: 0.12,
    bloomColor: 0x6478a4,
};
const CROWN = {
    lobeCount: 5,
    radius: 0.34,
    baseZ: 0.68,
    height: {realistic: 0.24, toy: 0.38},
    flare: {realistic: 1.7, toy: 1.3},
    thickness: {realistic: 0.06, toy: 0.1},
};
const LEAF = {
    length: {realistic: 1.5, toy: 1.1},
    width: {realistic: 0.78, toy: 0.62},
    roundness: 0.35,
    bend: {realistic: 1, toy: 0.5},
    twist: {realistic: -0.7, toy: 0},
};
const LEAF_POSE = {
    realistic: {rotation: [72, -34, 10], position: [0.55, 0.55, 0.1]},
    toy: {rotation: [58, -38, 14], position: [0.5, 0.6, 0.2]},
} as const;
const MAIN_POSE = {realistic: {rotation: [-17, -12, 0]}, toy: {rotation: [6, -8, 0]}} as const;
const SIDE_POSES = {
    realistic: [
        {scale: [0.88, 0.86, 0.8], rotation: [46, 0, 14], position: [0.85, -2.05, 0]},
        {scale: 0.7, rotation: [0, -52, 0], position: [-0.85, -2, 0]},
    ],
    toy: [
        {scale: 0.52, rotation: [48, 0, 18], position: [1.08, -1.1, 0]},
        {scale: 0.42, rotation: [36, 0, -36], position: [-1, -1, 0]},
    ],
} as const;
const FACE = {expression: 'smile', offset: [0, -0.06], roll: 6, lineColor: 0x12123a, blushColor: 0xf08ac8} as const;

/** u runs around the crown, and v from its outer foot over the crest to its inner foot. */
function createCrown(style: Style): Mesh {
    const palette = style.resolveValues(PALETTE);
    const {lobeCount, radius, baseZ, height, thickness, flare} = style.resolveValues(CROWN);
    const ring = createGrid({resolution: [240, 60], isPeriodic: true}, (u, v) => {
        const direction = createRadialDirection(u * TAU);
        const lobe = 0.5 + Math.asin(0.93 * Math.cos(u * lobeCount * TAU)) / 2.4;
        const crest = height * (0.5 + 0.5 * lobe + 0.16 * style.sampleNoise(direction, {frequency: 1.6, octaves: 3}));
        const rise = crest * Math.sin(v * Math.PI);
        const distance = radius + thickness * Math.cos(v * Math.PI) * (1 - rise) + flare * rise ** 2;
        return direction.multiplyScalar(distance).setZ(baseZ + rise);
    });
    return shadeMesh(ring, 'bloom', ({position, v}) => {
        const grain = style.sampleNoise(position, {frequency: 11, octaves: 3});
        return {
            color: blendColors(palette.crown, [palette.scar, 0.7 * evaluateSmoothstep(0.35, 0.85, v) + 0.35 * grain]),
            roughness: 0.7,
            height: 0.008 * grain,
        };
    });
}

function createCrownedBerry(style: Style): Mesh[] {
    return [createWhole(createBerryBody(style, BERRY)), createCrown(style)];
}

export default function buildBlueberry(style: Style): Mesh[] {
    const berry = createCrownedBerry(style);
    const leaf = transformMesh(createLeaf(style, style.resolveValues(LEAF)), style.selectValue(LEAF_POSE));
    const sideBerries = style.selectValue(SIDE_POSES).flatMap((pose, index) => {
        const sideBerry = createCrownedBerry(offsetNoise(style, index + 1));
        return poseGroup(transformGroup(sideBerry, {rotation: [0, 0, 130 * (index + 1)]}), pose);
    });
    return [...addToyFace(style, poseGroup([...berry, leaf], style.selectValue(MAIN_POSE)), FACE), ...sideBerries];
}
