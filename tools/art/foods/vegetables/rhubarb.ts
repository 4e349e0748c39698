import {type Stalk, createStalk} from '../../builders/stalk';
import {type StalkedLeaf, type StalkedLeafPose, createStalkedLeaf} from '../../builders/stalkedLeaf';
import {drapeOnFloor} from '../../geometry/drape';
import {createRamp} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {deformMesh} from '../../geometry/transform';
import {addToyFace} from '../../parts/toyFace';
import type {Style, Styled} from '../../style';

const LEAF: StalkedLeaf = {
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
    petiole: {
        colors: {
            realistic: [
                [0, 0xb81c3c],
                [0.35, 0xc02c40],
                [0.65, 0xc85450],
                [0.88, 0xc49468],
                [1, 0xb4bc68],
            ],
            toy: [
                [0, 0xf8708c],
                [0.2, 0xf03c64],
                [0.75, 0xf45070],
                [1, 0xf47c84],
            ],
        },
        streakColor: 0x8c1028,
        cutColor: {realistic: 0xdcd0a4, toy: 0xf8949c},
        radius: {realistic: 0.2, toy: 0.28},
        taper: [
            [0, 1.08],
            [0.5, 1],
            [0.88, 0.85],
            [1, 0.42],
        ],
        ribs: {realistic: {count: 13, height: 0.04}, toy: {count: 7, height: 0.09}},
        groove: {u: 0.5, depth: 0.62},
        flecking: 0.45,
        resolution: [180, 420],
    },
    bladeLength: {realistic: 1.75, toy: 1.4},
    bladeWidth: {realistic: 1.75, toy: 1.7},
    cup: -0.3,
};
/** The realistic stalks are modeled along +Y: two on the floor, and one on top of them. */
const LEAF_POSES: Styled<StalkedLeafPose[]> = {
    realistic: [
        {
            path: [
                [-0.36, -1.7, 0.18],
                [-0.2, -0.2, 0.18],
                [-0.26, 0.9, 0.24],
                [-0.6, 1.45, 0.62],
            ],
            scale: 0.9,
            roll: 40,
            droop: 0.3,
            maturity: 0.95,
            seed: 1,
        },
        {
            path: [
                [0.3, -1.95, 0.18],
                [0.2, -0.3, 0.18],
                [0.28, 0.7, 0.18],
                [0.52, 1.3, 0.34],
            ],
            scale: 0.75,
            roll: 150,
            maturity: 0.55,
            seed: 2,
        },
        {
            path: [
                [-0.08, -1.55, 0.47],
                [0, -0.2, 0.48],
                [0.04, 1, 0.58],
                [0.1, 1.6, 1],
            ],
            roll: 35,
            droop: 0.3,
            maturity: 0.8,
            seed: 3,
        },
    ],
    toy: [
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
    ],
};
const PIECE_PATH = [
    [0, 0, -0.32],
    [0, 0, 0.32],
] as const;
const PIECE_POSES = [
    {rotation: [90, 0, -20], position: [0.45, -1.75, 0]},
    {rotation: [90, 30, 38], position: [1.15, -1.3, 0]},
    {rotation: [90, 170, -55], position: [1.75, -0.6, 0], scale: 0.9},
] as const;
const POSE = {realistic: {rotation: [0, 0, -36]}, toy: {rotation: [-8, 0, 0]}} as const;
const TOY_FACE_LEAF: StalkedLeaf = {...LEAF, petiole: {...LEAF.petiole, ribs: undefined}};
/** [z, factor] keyframes that widen the stalk for the face. */
const TOY_FACE_STALK_WIDTHS = [
    [0, 1.5],
    [1.3, 1.8],
    [2.6, 1.1],
] as const;
const FACE = {expression: 'laugh', size: 0.72, offset: [0, -0.05], blushColor: 0xffb0b4} as const;

function createPieces(style: Style): Mesh[] {
    const piece: Stalk = {
        ...LEAF.petiole,
        colors: {...LEAF.petiole.colors, realistic: [[0, 0xc43044]]},
        taper: [
            [0, 1.1],
            [1, 1.1],
        ],
    };
    return PIECE_POSES.flatMap((pose, seed) => poseAccessory([createStalk(style, piece, PIECE_PATH, seed)], pose));
}

function createToyBunch(style: Style): Mesh[] {
    const [frontPose, ...sidePoses] = LEAF_POSES.toy;
    const [blade, petiole] = createStalkedLeaf(style, TOY_FACE_LEAF, frontPose);
    const sideLeaves = sidePoses.flatMap(pose => createStalkedLeaf(style, LEAF, pose));
    const getWidth = createRamp(TOY_FACE_STALK_WIDTHS);
    return [deformMesh(petiole, point => point.setX(point.x * getWidth(point.z))), blade, ...sideLeaves];
}

export default function buildRhubarb(style: Style): Mesh[] {
    if (style.isToy) {
        return poseGroup(addToyFace(style, createToyBunch(style), FACE), POSE.toy);
    }
    const leaves = LEAF_POSES.realistic.flatMap(pose => createStalkedLeaf(style, LEAF, pose));
    return [...drapeOnFloor(leaves, POSE.realistic), ...createPieces(style)];
}
