import {type CitrusPeel, createWholeCitrus} from '../../builders/citrus';
import {blendColors} from '../../geometry/color';
import {createGrid} from '../../geometry/grid';
import {createOvalProfile} from '../../geometry/lathe';
import {TAU, evaluateGaussian, mixValues, evaluateSmoothstep, createVector} from '../../geometry/math';
import {type Mesh, shadeMesh} from '../../geometry/mesh';
import {sampleCells, warpPosition} from '../../geometry/noise';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const MANDARIN: CitrusPeel = {
    palette: {
        peel: {realistic: 0xf47a06, toy: 0xff760e},
        peelPatch: 0xfa940e,
        pore: 0xd85a04,
    },
    profile: createOvalProfile({radius: 1, halfHeight: 0.73, exponent: 2.3}),
    getSectionScale: (u, v) => 1 + 0.016 * Math.cos(9 * u * TAU) * evaluateSmoothstep(0.55, 0.9, v),
    asymmetry: 0.025,
    lumpHeight: 0.009,
    cavityDepth: 0.08,
};
const SEGMENT_PALETTE = {
    pith: 0xf8e0b0,
    pulp: {realistic: 0xfc920c, toy: 0xff9416},
    lightPulp: {realistic: 0xffb03a, toy: 0xffc860},
    darkPulp: 0xe86a02,
};
const SEGMENT = {halfLength: 0.6, innerRadius: 0.02, outerRadius: 0.58, halfThickness: 0.28, tipRounding: 0.42};
const WHOLE_POSE = {realistic: {rotation: [12, -5, 0]}, toy: {rotation: [4, -3, 0]}} as const;
const SEGMENT_POSES = {
    realistic: [
        {rotation: [-72, 0, -14], position: [-0.02, -1.72, 0]},
        {rotation: [128, 0, 32], position: [1.02, -0.98, 0]},
    ],
    toy: [
        {scale: 0.75, rotation: [150, 0, -6], position: [0.12, -1.6, 0]},
        {scale: 0.75, rotation: [160, -16, 24], position: [0.98, -0.95, 0]},
    ],
} as const;
const FACE = {expression: 'smile', offset: [-0.03, 0.02], size: 0.92, roll: 3, blushColor: 0xff5040} as const;

/** Returns a crescent in the XZ plane whose cross-section thins from the back (u = 0) to the inner edge. */
function createSegmentShape(): Mesh {
    const {halfLength, innerRadius, outerRadius, halfThickness, tipRounding} = SEGMENT;
    return createGrid({resolution: [300, 300], isPeriodic: true}, (u, v) => {
        const arch = Math.sin(v * Math.PI);
        const backWeight = (1 + Math.cos(u * TAU)) / 2;
        return createVector(
            halfLength * Math.cos(v * Math.PI),
            halfThickness * Math.sin(u * TAU) * arch * mixValues(0.35, 1, backWeight),
            arch * mixValues(innerRadius - tipRounding * (1 - arch), outerRadius, backWeight),
        );
    });
}

function createSegment({isToy, realism, resolveValues, sampleNoise}: Style): Mesh {
    const palette = resolveValues(SEGMENT_PALETTE);
    return shadeMesh(createSegmentShape(), 'wet', ({position, u}) => {
        const backDistance = Math.min(u, 1 - u);
        const fanAngle = Math.atan2(position.x, position.z + 0.15);
        const warped = warpPosition(position, {frequency: 7, octaves: 2, amplitude: 0.015});
        const vesicle = sampleCells(createVector(fanAngle, 0.4 * warped.length()), {frequency: 13});
        const strandCell = sampleCells(warped.multiply(createVector(1, 0.5, 0.4)), {frequency: 9});
        const patch = sampleNoise(position, {frequency: 4, octaves: 4});
        const strand =
            evaluateSmoothstep(0.11, 0, strandCell.edge) * evaluateSmoothstep(0.32, 0.05, backDistance + 0.14 * patch);
        const spine =
            evaluateGaussian(backDistance + 0.012 * patch, 0.012) + evaluateSmoothstep(0.44, 0.5, backDistance);
        const toyRay = isToy
            ? evaluateSmoothstep(0.75, 0.95, Math.cos(fanAngle * 14)) * evaluateSmoothstep(0.15, 0.2, backDistance)
            : 0;
        return {
            color: blendColors(
                palette.pulp,
                [palette.darkPulp, 0.55 * realism * vesicle.id],
                [
                    palette.lightPulp,
                    0.15 + 0.4 * patch + 0.4 * realism * evaluateSmoothstep(0.2, 0, vesicle.edge) + toyRay,
                ],
                [palette.pith, realism * (0.6 * strand + 0.7 * spine)],
            ),
            roughness: 0.33 + 0.3 * strand,
            height: realism * (0.003 * strand + 0.003 * evaluateSmoothstep(0, 0.5, vesicle.edge)) + 0.004 * patch,
        };
    });
}

export default function buildMandarin(style: Style): Mesh[] {
    const whole = poseGroup(createWholeCitrus(style, MANDARIN, {hasLeaf: true}), style.selectValue(WHOLE_POSE));
    const segment = createSegment(style);
    const segments = style.selectValue(SEGMENT_POSES).flatMap(pose => poseAccessory([segment], pose));
    return [...addToyFace(style, whole, FACE), ...segments];
}
