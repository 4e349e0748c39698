import {Line3, type Vector3} from 'three';
import {createTuberFlesh} from '../../builders/tuber';
import {blendColors} from '../../geometry/color';
import {type Metaball, createSmoothUnion} from '../../geometry/implicit';
import {createOvalProfile} from '../../geometry/lathe';
import {evaluateGaussian, getFractionalPart, evaluateSmoothstep, createVector} from '../../geometry/math';
import {type Mesh, type Shader, shadeMesh} from '../../geometry/mesh';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {type Body, createSlice} from '../../parts/body';
import {getReliefWeight} from '../../parts/faceArea';
import {createHairs} from '../../parts/hairs';
import {addToyFace} from '../../parts/toyFace';
import {distortGroup, offsetNoise} from '../../parts/variation';
import type {Style} from '../../style';

interface SegmentSample {
    /** Distance from the surface of the segment. */
    distance: number;
    /** Distance along the segment, from its start. */
    axialDistance: number;
    /** Coverage of the bud at the end of the segment. */
    bud: number;
    /** Noise coordinates that stretch a pattern along the segment. */
    streakPosition: Vector3;
}

const SKIN_COLOR = {realistic: 0xcca468, toy: 0xd8a45c};
const SKIN_PALETTE = {light: 0xe8cc98, dark: 0x9c6c40, node: 0x845830, bud: 0xe8cc8c, cork: 0xd4b884};
const FLESH = {
    color: {realistic: 0xf0d874, toy: 0xf8d848},
    skinColor: SKIN_COLOR,
    ringColor: 0xccac3c,
    speckColor: {realistic: 0xf8e8a0, toy: 0xe0b028},
    specks: {realistic: {frequency: 30, radius: 0.42}, toy: {frequency: 8, radius: 0.4}},
};
const SEGMENTS = [
    {axis: new Line3(createVector(-0.85, 0, -0.25), createVector(-1.35, -0.1, -0.4)), radius: 0.37},
    {axis: new Line3(createVector(-0.45, 0, -0.2), createVector(0.45, 0, -0.05)), radius: 0.58},
    {axis: new Line3(createVector(-1.25, -0.12, -0.1), createVector(-1.45, -0.2, 0.12)), radius: 0.2},
    {axis: new Line3(createVector(0.8, 0, 0), createVector(1.3, -0.05, 0.2)), radius: 0.42},
    {axis: new Line3(createVector(1.35, 0, 0.45), createVector(1.5, 0, 0.72)), radius: 0.23},
    {axis: new Line3(createVector(-0.55, 0, 0.25), createVector(-0.88, -0.05, 0.78)), radius: 0.33},
    {axis: new Line3(createVector(-1.08, -0.05, 0.78), createVector(-1.32, -0.1, 0.9)), radius: 0.19},
    {axis: new Line3(createVector(0.15, 0.05, 0.45), createVector(0.25, 0.05, 1.08)), radius: 0.37},
    {axis: new Line3(createVector(0.08, 0, 1.3), createVector(-0.1, 0, 1.6)), radius: 0.24},
    {axis: new Line3(createVector(0.5, 0, 1.15), createVector(0.76, -0.05, 1.38)), radius: 0.23},
];
const METABALLS_PER_SEGMENT = 5;
const NODES = {frequency: {realistic: 4, toy: 2.6}, width: {realistic: 0.07, toy: 0.06}};
const FIBERS = {count: 1300, length: 0.036, radius: 0.0035, color: 0xfffcd0, spread: 2.4};
const RHIZOME_DISTORTION = {frequency: 0.9, octaves: 2, amplitude: 0.085};
const SLICE_DISTORTION = {frequency: 1.1, octaves: 2, amplitude: 0.022};
const SLICE_PROFILE = createOvalProfile({radius: 0.45, halfHeight: 1});
const RHIZOME_POSE = {
    realistic: {scale: [1, 0.85, 1], rotation: [-42, 4, 6]},
    toy: {scale: [0.92, 1, 1.08], rotation: [-8, 4, 0]},
} as const;
const SLICE_POSES = [
    {scale: [1.15, 0.92, 1], rotation: [52, 0, -14], position: [1.3, -0.8, 0]},
    {scale: [1.15, 0.92, 1], rotation: [40, 0, 6], position: [0.72, -1.3, 0]},
] as const;
const FACE = {expression: 'wink', offset: [-0.04, -0.42], size: 0.82, roll: 3} as const;
const FACE_AREA = {radii: [0.7, 0.5], centerZ: 0} as const;

/** Returns metaballs that swell at the middle of each segment, which leaves a waist at each joint. */
function createMetaballs(): Metaball[] {
    return SEGMENTS.flatMap(({axis, radius}) =>
        Array.from({length: METABALLS_PER_SEGMENT}, (_, index) => {
            const progress = index / (METABALLS_PER_SEGMENT - 1);
            return {
                center: axis.at(progress, createVector()),
                radius: radius * (0.68 + 0.28 * Math.sin(progress * 2.6)),
            };
        }),
    );
}

/** Returns one sample per segment, nearest first. */
function sampleSegments(position: Vector3): SegmentSample[] {
    const samples = SEGMENTS.map(({axis, radius}) => {
        const axialDistance = axis.closestPointToPointParameter(position, false) * axis.distance();
        return {
            distance: axis.closestPointToPoint(position, true, createVector()).distanceTo(position) - radius,
            axialDistance,
            bud: evaluateSmoothstep(0.6 * radius, radius, axialDistance - axis.distance()),
            streakPosition: position
                .clone()
                .addScaledVector(axis.delta(createVector()).normalize(), -0.82 * axialDistance),
        };
    });
    return samples.sort((left, right) => left.distance - right.distance);
}

function createSkinShader(style: Style): Shader {
    const skinColor = style.selectValue(SKIN_COLOR);
    const nodes = style.resolveValues(NODES);
    return ({position}) => {
        const [nearest, second] = sampleSegments(position);
        const patch = style.sampleNoise(position, {frequency: 2, octaves: 4});
        const grain = style.sampleNoise(position, {frequency: 24, octaves: 3});
        const phase =
            getFractionalPart(
                (nearest.axialDistance + 0.02 * patch + 0.09 * style.sampleNoise(position, {frequency: 1.1})) *
                    nodes.frequency,
            ) - 0.5;
        const reliefWeight = getReliefWeight(style, position, FACE_AREA);
        const nodeWeight = evaluateSmoothstep(0, 0.06, second.distance - nearest.distance) * reliefWeight;
        const wear = style.sampleNoise(position, {frequency: 2.9, octaves: 2});
        const wrinkle = style.sampleNoise(nearest.streakPosition, {frequency: 19, octaves: 2});
        const node =
            nodeWeight * evaluateSmoothstep(0.55, 0, wear) * evaluateGaussian(phase + 0.05 * wrinkle, nodes.width);
        const sheath = style.realism * nodeWeight * (1 - wear) * evaluateGaussian(phase + 0.15 + 0.05 * wrinkle, 0.13);
        const joint = style.realism * evaluateSmoothstep(0.09, 0, second.distance - nearest.distance);
        const abrasion =
            style.sampleNoise(position.clone().addScalar(4), {frequency: 1.5, octaves: 5}) +
            0.4 * style.realism * nearest.bud;
        const scar = evaluateSmoothstep(0.62, 0.68, abrasion);
        const scarRim = evaluateSmoothstep(0.46, 0.62, abrasion) - scar;
        const speck = style.sampleSpots(position, {frequency: 12, radius: 0.2});
        return {
            color: blendColors(
                skinColor,
                [SKIN_PALETTE.light, 0.5 * patch + 0.3 * (grain + wrinkle) + 0.5 * sheath],
                [SKIN_PALETTE.bud, 0.7 * nearest.bud],
                [SKIN_PALETTE.dark, 0.4 * joint - 0.7 * patch - 0.3 * (grain + wrinkle)],
                [SKIN_PALETTE.cork, scar],
                [SKIN_PALETTE.node, node * (0.55 + 0.7 * grain) + 0.6 * speck + 0.5 * scarRim - scar * grain],
            ),
            roughness: 0.4 + 0.3 * Math.max(node, scar),
            height:
                0.011 * sheath -
                0.004 * node +
                0.003 * wrinkle +
                0.0016 * grain +
                0.01 * wear +
                scar * (0.006 * grain - 0.014),
        };
    };
}

function createFibrousSlice(style: Style, seed: number): Mesh[] {
    const body: Body = {
        profile: SLICE_PROFILE,
        resolution: [300, 200],
        asymmetry: 0.14 * style.realism,
        material: 'matte',
        shadeSkin: createSkinShader(style),
    };
    const flesh = createTuberFlesh(offsetNoise(style, seed), style.resolveValues(FLESH));
    const [skin, face] = createSlice(style, body, {
        thickness: 0.11,
        shadeFace: vertex => ({
            color: flesh.shadeFace(vertex).color,
            roughness: 0.26,
            height:
                0.003 * style.sampleNoise(vertex.position.clone().multiply(createVector(0.3, 1, 1)), {frequency: 22}),
        }),
    });
    const fibers = style.isToy
        ? []
        : [createHairs(face, {...FIBERS, getCoverage: ({v}) => evaluateSmoothstep(0.9, 0.7, v)})];
    return distortGroup(style, [skin, face, ...fibers], SLICE_DISTORTION, seed);
}

export default function buildGinger(style: Style): Mesh[] {
    const blendRadius = style.selectValue({realistic: 0.035, toy: 0.06});
    const surface = createSmoothUnion(createMetaballs(), {blendRadius, cellSize: 0.009});
    const rhizome = distortGroup(style, [shadeMesh(surface, 'satin', createSkinShader(style))], RHIZOME_DISTORTION);
    return [
        ...addToyFace(style, poseGroup(rhizome, style.selectValue(RHIZOME_POSE)), FACE),
        ...SLICE_POSES.flatMap((pose, index) => poseAccessory(createFibrousSlice(style, index), pose)),
    ];
}
