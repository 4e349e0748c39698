import type {Stalk} from '../../builders/stalk';
import {
    type StalkedBlade,
    type StalkedLeaf,
    type StalkedLeafPose,
    createStalkedBlade,
    createStalkedLeaf,
} from '../../builders/stalkedLeaf';
import {blendColors} from '../../geometry/color';
import {type ColorStops, sampleColorStops} from '../../geometry/colorStops';
import {drapeOnFloor} from '../../geometry/drape';
import {createRamp, evaluateGaussian, evaluateSmoothstep} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {getStreakPosition} from '../../geometry/noise';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {deformMesh} from '../../geometry/transform';
import {type Body, createSlice} from '../../parts/body';
import {getRindCoverage} from '../../parts/rind';
import {addToyFace} from '../../parts/toyFace';
import {distortGroup, offsetNoise} from '../../parts/variation';
import type {Style} from '../../style';

const LEAF: StalkedBlade = {
    blade: {
        palette: {
            young: {realistic: 0x88ac3c, toy: 0x6cc840},
            mature: {realistic: 0x447f28, toy: 0x2c9c38},
            patch: 0x3c7428,
            vein: {realistic: 0xacac64, toy: 0xf47c84},
        },
        outline: [
            [0.1, 0],
            [0.55, 0.05],
            [0.96, 0.25],
            [0.96, 0.55],
            [0.66, 0.82],
            [0.3, 0.96],
            [0, 1],
        ],
        ruffles: {
            realistic: [
                {wavelength: 0.8, height: 0.17, extent: 0.8},
                {wavelength: 0.24, height: 0.04, extent: 0.25},
            ],
            toy: [{wavelength: 0.55, height: 0.08, extent: 0.5}],
        },
        midrib: {halfWidth: {realistic: 0.075, toy: 0.15}, height: 0.05, end: 0.85},
        veins: {count: {realistic: 9, toy: 6}, angle: 0.95, width: {realistic: 0.032, toy: 0.055}, opacity: 0.8},
        blisterHeight: -0.02,
        isFrilled: {realistic: true, toy: false},
        undulation: 0.12,
        resolution: [190, 320],
    },
    bladeLength: {realistic: 0.9, toy: 1.4},
    bladeWidth: {realistic: 1, toy: 1.7},
    cup: -0.3,
};
const TOY_PETIOLE: Stalk = {
    colors: [
        [0, 0xf8708c],
        [0.2, 0xf03c64],
        [0.75, 0xf45070],
        [1, 0xf47c84],
    ],
    streakColor: 0x8c1028,
    cutColor: 0xf8949c,
    radius: 0.28,
    taper: [
        [0, 1.08],
        [0.5, 1],
        [0.88, 0.85],
        [1, 0.42],
    ],
    ribs: {count: 7, height: 0.09},
    groove: {u: 0.5, depth: 0.62},
    resolution: [180, 420],
};
const TOY_LEAF_POSES: StalkedLeafPose[] = [
    {
        path: [
            [0, -0.2, 0],
            [0, -0.2, 1.3],
            [0, -0.3, 2.6],
        ],
        scale: 1.1,
        maturity: 0.55,
        seed: 0,
    },
    {
        path: [
            [-0.8, 0.15, 0],
            [-0.84, 0.2, 1.1],
            [-1.15, 0.3, 2.35],
        ],
        scale: 0.9,
        maturity: 0.95,
        seed: 1,
    },
    {
        path: [
            [0.8, 0.15, 0],
            [0.84, 0.2, 1.1],
            [1.15, 0.3, 2.4],
        ],
        scale: 0.9,
        maturity: 0.95,
        seed: 2,
    },
];
/** From the leaf to the base. */
const STALK_COLORS: ColorStops = [
    [0.02, 0x98b050],
    [0.2, 0xc0a468],
    [0.45, 0xd05458],
    [0.85, 0xc82440],
];
const STALK_PALETTE = {fleck: 0xa01028, flesh: 0xd0d09c, bundle: 0xa0a860};
const STALK_PROFILE = [
    [0, 0],
    [0.13, 0.25],
    [0.2, 1],
    [0.24, 2.5],
    [0.26, 4],
] as const;
const STALK_LENGTH = 4;
const PIECE_LENGTH = 0.55;
const BLADE_PATH = [
    [0, -0.3, -3],
    [0, 0, -3.8],
] as const;
const STALK_POSES = [
    {rotation: [92, 0, -38], position: [-1.5, -1.05, 0.2]},
    {rotation: [90, 20, -46], position: [-1.1, -1.5, 0.2]},
    {rotation: [96, 24, -38], position: [-1.1, -1.1, 0.6]},
] as const;
const PIECE_POSES = [
    {rotation: [86, 0, -34], position: [-0.1, -1.85, 0]},
    {rotation: [86, 170, 24], position: [0.95, -1.7, 0]},
    {rotation: [86, 20, -50], position: [1.1, -0.4, 0], scale: 0.9},
] as const;
const DISTORTION = {frequency: 0.3, amplitude: 0.06};
const TOY_POSE = {rotation: [-8, 0, 0]} as const;
const TOY_FACE_LEAF: StalkedLeaf = {...LEAF, petiole: {...TOY_PETIOLE, ribs: undefined}};
/** [z, factor] keyframes that widen the stalk for the face. */
const TOY_FACE_STALK_WIDTHS = [
    [0, 1.5],
    [1.3, 1.8],
    [2.6, 1.1],
] as const;
const FACE = {expression: 'laugh', size: 0.72, offset: [0, -0.05], blushColor: 0xffb0b4} as const;

function createStalkBody(style: Style): Body {
    return {
        profile: STALK_PROFILE,
        resolution: [240, 500],
        getSectionScale: u => 1 - 0.5 * evaluateGaussian(u - 0.75, 0.11) - 0.12 * evaluateGaussian(u - 0.25, 0.11),
        material: 'waxy',
        shadeSkin: ({u, v}) => {
            const fiber = style.sampleNoise(getStreakPosition(u, v, {axialScale: 0.6}), {frequency: 2.4, octaves: 3});
            const fleck = style.sampleNoise(getStreakPosition(u, v, {axialScale: 5}), {frequency: 9, octaves: 2});
            return {
                color: blendColors(sampleColorStops(STALK_COLORS, v + 0.16 * fiber), [
                    STALK_PALETTE.fleck,
                    0.55 * evaluateSmoothstep(0, 0.7, fleck + 0.3 * fiber),
                ]),
                roughness: 0.3,
                height: 0.007 * fiber,
            };
        },
    };
}

/** Returns `length` of a stalk. Its cut base is at the origin and looks along +Z. */
function createCutStalk(style: Style, length: number): Mesh[] {
    const {fleck, flesh, bundle} = STALK_PALETTE;
    return createSlice(style, createStalkBody(style), {
        level: 1,
        thickness: length,
        shadeFace: ({position, depth}) => {
            const grain = style.sampleNoise(position, {frequency: 24, octaves: 2});
            return {
                color: blendColors(
                    flesh,
                    [bundle, style.sampleSpots(position, {frequency: 26, radius: 0.45})],
                    [fleck, 0.4 * evaluateSmoothstep(0.08, 0, depth) + 0.1 * grain],
                    [fleck, getRindCoverage(depth, 0.004)],
                ),
                height: 0.002 * grain,
            };
        },
    });
}

function createToyBunch(style: Style): Mesh[] {
    const [frontPose, ...sidePoses] = TOY_LEAF_POSES;
    const [blade, petiole] = createStalkedLeaf(style, TOY_FACE_LEAF, frontPose);
    const sideLeaves = sidePoses.flatMap(pose => createStalkedLeaf(style, {...LEAF, petiole: TOY_PETIOLE}, pose));
    const getWidth = createRamp(TOY_FACE_STALK_WIDTHS);
    return [deformMesh(petiole, point => point.setX(point.x * getWidth(point.z))), blade, ...sideLeaves];
}

export default function buildRhubarb(style: Style): Mesh[] {
    if (style.isToy) {
        return poseGroup(addToyFace(style, createToyBunch(style), FACE), TOY_POSE);
    }
    const stalks = STALK_POSES.flatMap((pose, seed) => {
        const blade = createStalkedBlade(style, LEAF, {path: BLADE_PATH, roll: 15, maturity: 0.3, seed});
        const stalk = [...createCutStalk(offsetNoise(style, seed), STALK_LENGTH), blade];
        return drapeOnFloor(distortGroup(style, stalk, DISTORTION, seed), pose);
    });
    const pieces = PIECE_POSES.flatMap((pose, seed) =>
        poseAccessory(createCutStalk(offsetNoise(style, seed), PIECE_LENGTH), pose),
    );
    return [...stalks, ...pieces];
}
