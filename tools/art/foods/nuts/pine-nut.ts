import {MathUtils} from 'three';
import {type Nut, createNut} from '../../builders/nut';
import {blendColors} from '../../geometry/color';
import {createEllipsoid, createLathe} from '../../geometry/lathe';
import {GOLDEN_ANGLE, TAU, createRamp, mixValues, evaluateSmoothstep} from '../../geometry/math';
import {type Mesh, shadeMesh} from '../../geometry/mesh';
import {getStreakPosition} from '../../geometry/noise';
import {poseGroup} from '../../geometry/pose';
import {transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import type {Style} from '../../style';

const KERNEL: Nut = {
    profile: [
        [0, -1],
        [0.28, -0.9],
        [0.44, -0.5],
        [0.43, 0.05],
        [0.32, 0.6],
        [0.16, 0.93],
        [0, 1.02],
    ],
    resolution: [170, 130],
    thicknessRatio: 0.85,
    palette: {base: {realistic: 0xead09a, toy: 0xf4d494}, light: 0xf4e4bc, dark: {realistic: 0xd0a464, toy: 0xf4d494}},
    material: 'satin',
    roughness: 0.36,
    grooves: {frequency: {realistic: 1.2, toy: 0}, axialScale: 0.6, depth: 0.004, opacity: 0.18},
    down: {level: 0.8, color: 0xc08c44},
};
const CONE_PALETTE = {
    shaft: {realistic: 0x4a2814, toy: 0x70381c},
    shield: {realistic: 0xa86c38, toy: 0xac6630},
    light: 0xc0945c,
    boss: {realistic: 0xb49470, toy: 0xdca868},
};
const CONE_SCALE = {
    profile: [
        [0, 0],
        [0.16, 0.1],
        [0.28, 0.5],
        [0.35, 0.84],
        [0.3, 0.93],
        [0.12, 1.02],
        [0.06, 1.06],
        [0, 1.07],
    ],
    thicknessRatio: {realistic: 0.36, toy: 0.34},
    /** Exponent of the superellipse section: 1 is a rhombus and 2 an ellipse. */
    sectionExponent: {realistic: 1.3, toy: 1.8},
    width: {realistic: 1, toy: 1.35},
} as const;
const CONE = {
    scaleCount: {realistic: 84, toy: 42},
    axisLength: 1.55,
    /** [height ratio, value] keyframes. */
    scaleLengths: [
        [0, 0.62],
        [0.25, 1],
        [0.6, 0.95],
        [1, 0.6],
    ],
    scaleElevations: [
        [0, -45],
        [0.22, 0],
        [0.7, 28],
        [0.92, 52],
        [1, 84],
    ],
} as const;
const CONE_POSE = {
    realistic: {rotation: [10, -32, 0], position: [0, 0.8, 0]},
    toy: {rotation: [4, -10, 0], position: [-0.85, 1.3, 0]},
} as const;
const ARRANGEMENT: Arrangement = {
    mainPose: {
        realistic: {scale: 0.6, rotation: [-24, 22, 0], position: [1.05, -0.3, 0]},
        toy: {scale: [1.45, 1.4, 1.1], rotation: [-4, 6, 0], position: [0.4, -0.3, 0]},
    },
    accessoryPoses: {
        realistic: [
            {scale: 0.56, rotation: [0, -78, -24], position: [-1.05, -0.9, 0]},
            {scale: 0.58, rotation: [0, 76, 42], position: [-0.02, -0.7, 0]},
            {scale: 0.56, rotation: [0, 86, -28], position: [0.95, -1.35, 0]},
            {scale: 0.58, rotation: [0, -88, 16], position: [-0.2, -1.9, 0]},
        ],
        toy: [
            {scale: 0.52, rotation: [0, -72, 10], position: [-1.35, -0.7, 0]},
            {scale: 0.52, rotation: [0, 84, -24], position: [-0.55, -1.4, 0]},
        ],
    },
    face: {expression: 'smile', size: 0.74, offset: [-0.02, -0.2], roll: -5},
};

/** Returns one woody scale that points along +Z and is flat along X. `seed` varies its grain. */
function createConeScale(style: Style, seed: number): Mesh {
    const palette = style.resolveValues(CONE_PALETTE);
    const {profile, thicknessRatio, sectionExponent, width} = style.resolveValues(CONE_SCALE);
    const getSectionScale = (u: number): number =>
        (Math.abs(Math.cos(u * TAU)) ** sectionExponent + Math.abs(Math.sin(u * TAU)) ** sectionExponent) **
        (-1 / sectionExponent);
    const lathe = createLathe({profile, getSectionScale, resolution: [56, 60]});
    const coneScale = shadeMesh(lathe, 'matte', ({position, u, v}) => {
        const fiber = style.sampleNoise(getStreakPosition(u, v + seed, {axialScale: 1.5}), {
            frequency: 2.6,
            octaves: 3,
        });
        const shield = evaluateSmoothstep(0.76, 0.88, position.z);
        return {
            color: blendColors(
                palette.shaft,
                [palette.shield, 0.3 * v + shield * (0.7 + 0.4 * fiber)],
                [palette.light, 0.4 * fiber + 1.6 * shield * (1 - shield) * style.realism],
                [palette.boss, evaluateSmoothstep(1, 1.03, position.z)],
            ),
            roughness: mixValues(0.75, 0.4, shield),
            height: 0.012 * fiber * evaluateSmoothstep(1, 0.9, v),
        };
    });
    return transformMesh(coneScale, {scale: [width * thicknessRatio, width, 1]});
}

function createCone(style: Style): Mesh[] {
    const {scaleCount, axisLength, scaleLengths, scaleElevations} = style.resolveValues(CONE);
    const [getLength, getElevation] = [scaleLengths, scaleElevations].map(createRamp);
    const getJitter = style.createJitter(2);
    const scales = Array.from({length: scaleCount}, (_, index) => {
        const heightRatio = index / (scaleCount - 1);
        return transformMesh(createConeScale(style, index), {
            scale: getLength(heightRatio) * (1 + 0.04 * getJitter()),
            rotation: [
                3 * getJitter(),
                90 - getElevation(heightRatio) + 3 * getJitter(),
                MathUtils.radToDeg(index * GOLDEN_ANGLE),
            ],
            position: [0, 0, (heightRatio - 0.5) * axisLength],
        });
    });
    const color = style.selectValue(CONE_PALETTE.shaft);
    return [shadeMesh(createEllipsoid({radii: [0.36, 0.36, 1]}), 'matte', () => ({color})), ...scales];
}

export default function buildPineNut(style: Style): Mesh[] {
    return [
        ...arrangePieces(style, ARRANGEMENT, [createNut(style, KERNEL)]),
        ...poseGroup(createCone(style), style.selectValue(CONE_POSE)),
    ];
}
