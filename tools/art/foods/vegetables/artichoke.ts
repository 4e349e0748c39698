import {MathUtils} from 'three';
import {type Sheath, createSheath} from '../../builders/sheath';
import {type Stalk, createStalk} from '../../builders/stalk';
import {createLathe, createLatheSurface} from '../../geometry/lathe';
import {GOLDEN_ANGLE, type Tuple2, mixValues, evaluateSmoothstep} from '../../geometry/math';
import {type Mesh, shadeMesh} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const BRACT: Sheath = {
    colors: {
        realistic: [
            [0.2, 0xc0d474],
            [0.55, 0x94b85c],
            [0.76, 0x88a058],
            [0.97, 0x843c70],
        ],
        toy: [
            [0.3, 0x94d460],
            [0.68, 0x5cb050],
            [0.95, 0x9850b0],
        ],
    },
    streakColor: 0x5c7c4c,
    marginColor: {realistic: 0x8c8060, toy: 0x6c9c68},
    outline: [
        [0, 0.7],
        [0.4, 1],
        [0.7, 0.82],
        [0.92, 0.32],
        [1, 0.08],
    ],
    halfThickness: {realistic: 0.028, toy: 0.06},
    fiberHeight: 0.0016,
    waviness: 0.02,
    mottling: 0.15,
    material: 'satin',
    resolution: [76, 56],
};
const STEM: Stalk = {
    colors: {
        realistic: [
            [0, 0x8c9c50],
            [0.4, 0x90ac5c],
        ],
        toy: [[0, 0x78c454]],
    },
    streakColor: 0x5c7c40,
    cutColor: 0xc8c490,
    radius: {realistic: 0.2, toy: 0.3},
    taper: [
        [0, 0.95],
        [0.6, 1],
        [1, 1.5],
    ],
    ribs: {realistic: {count: 14, height: 0.06}, toy: {count: 0, height: 0}},
    resolution: [160, 200],
};
const STEM_PATH = {
    realistic: [
        [0.1, 0, -1.65],
        [0.02, 0, -1.2],
        [0, 0, -0.65],
    ],
    toy: [
        [0, 0, -1.25],
        [0, 0, -0.65],
    ],
} as const;
const HEART_PROFILE = [
    [0, -0.76],
    [0.5, -0.68],
    [0.84, -0.2],
    [0.76, 0.4],
    [0.4, 0.9],
    [0.02, 1.12],
] as const;
const HEART_COLOR = {realistic: 0x6c8444, toy: 0x94d460};
/** `span` is the part of the heart's v that one bract covers, and `lift` the distance of its tip from the heart. */
const SPIRAL = {
    count: {realistic: 58, toy: 48},
    span: {realistic: 0.3, toy: 0.24},
    baseDepth: {realistic: 0.01, toy: 0.09},
    lift: {realistic: 0.24, toy: 0.26},
};
const TOY_FACE_WINDOW = {halfAngle: 0.8, vRange: [0.15, 0.53]} as const;
const POSE = {realistic: {rotation: [2, 24, 0]}, toy: {rotation: [-6, 0, 0]}} as const;
const FACE = {expression: 'joy', size: 0.68, offset: [0, -0.26], blushColor: 0xff9a86} as const;

function isOverToyFace(angle: number, baseV: number): boolean {
    const {halfAngle, vRange} = TOY_FACE_WINDOW;
    return Math.cos(angle) > Math.cos(halfAngle) && baseV > vRange[0] && baseV < vRange[1];
}

function createBracts(style: Style): Mesh[] {
    const {count, span, lift, baseDepth} = style.resolveValues(SPIRAL);
    const getRing = createLatheSurface({profile: HEART_PROFILE});
    const getJitter = style.createJitter(3);
    const sites = Array.from({length: count}, (_, index) => ({
        angle: index * GOLDEN_ANGLE,
        baseV: ((1 - span) * index) / (count - 1),
    }));
    return sites
        .filter(({angle, baseV}) => !(style.isToy && isOverToyFace(angle, baseV)))
        .map(({angle, baseV}, seed) => {
            const tipLift = lift * (1 + 0.25 * getJitter()) * (1 - 0.6 * evaluateSmoothstep(0.75, 1, baseV + span));
            const spine = [0, 0.35, 0.7, 1].map((ratio): Tuple2 => {
                const point = getRing(Math.min(1, baseV + ratio * span))(0);
                point.setLength(point.length() + mixValues(-baseDepth, tipLift, ratio));
                return [point.x, point.z];
            });
            const girth = Math.max(0.4, spine[2][0]);
            const azimuth = MathUtils.radToDeg(angle) + 4 * getJitter();
            return createSheath(style, BRACT, {
                spine,
                azimuth,
                width: 0.3 + 0.48 * girth,
                cup: [1.2, 1.6 / girth],
                seed,
            });
        });
}

export default function buildArtichoke(style: Style): Mesh[] {
    const color = style.selectValue(HEART_COLOR);
    const heart = shadeMesh(createLathe({profile: HEART_PROFILE, resolution: [300, 160]}), 'satin', () => ({color}));
    const stem = createStalk(style, STEM, style.selectValue(STEM_PATH));
    return addToyFace(style, poseGroup([heart, stem, ...createBracts(style)], style.selectValue(POSE)), FACE);
}
