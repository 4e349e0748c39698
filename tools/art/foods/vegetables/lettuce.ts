import {MathUtils} from 'three';
import {type BroadLeaf, type BroadLeafPose, OBOVATE_OUTLINE, createBroadLeaf} from '../../builders/broadLeaf';
import {drapeOnFloor} from '../../geometry/drape';
import {GOLDEN_ANGLE, mixValues} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {mixSpines} from '../../geometry/spine';
import {transformMesh} from '../../geometry/transform';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const LEAF: BroadLeaf = {
    palette: {
        young: {realistic: 0xf4f8a8, toy: 0xe2f67c},
        mature: {realistic: 0xacdc48, toy: 0x6cc81e},
        patch: 0x8cc838,
        vein: {realistic: 0xf0f6cc, toy: 0xe6f8a8},
    },
    outline: OBOVATE_OUTLINE,
    ruffles: {
        realistic: [
            {wavelength: 0.85, height: 0.1, extent: 0.7},
            {wavelength: 0.2, height: 0.06, extent: 0.24},
        ],
        toy: [{wavelength: 0.34, height: 0.07, extent: 0.45}],
    },
    midrib: {halfWidth: {realistic: 0.15, toy: 0.08}, height: 0.03, end: 0.85},
    veins: {count: {realistic: 12, toy: 6}, angle: 0.5, width: {realistic: 0.028, toy: 0.04}, opacity: 0.5},
    blisterHeight: 0.016,
    isFrilled: {realistic: true, toy: false},
    undulation: 0.04,
    material: 'leaf',
    resolution: [110, 400],
};
const SPINES = {
    inner: [
        [0.02, 0.1],
        [0.28, 0.7],
        [0.32, 1.5],
        [0.36, 2.25],
    ],
    outer: [
        [0.08, 0],
        [0.8, 0.2],
        [1, 0.85],
        [1.25, 1.45],
    ],
} as const;
const LEAF_COUNT = 17;
const TOY_FACE_LEAF: BroadLeafPose = {
    spine: [
        [0.05, 0],
        [0.62, 0.2],
        [0.84, 0.75],
        [0.8, 1.45],
    ],
    width: 1.9,
    cup: [1.3, 0.8],
    maturity: 0.25,
    faceLevel: 0.62,
    seed: 0,
};
/** Rings of leaves behind the face; `angles` are in degrees from the vertical. */
const TOY_TIERS = [
    {angles: [-68, -24, 24, 68], y: -0.2, scale: 0.86, maturity: 0.6},
    {angles: [-92, -47, 0, 47, 92], y: 0.18, scale: 1.1, maturity: 1},
];
const TOY_RING_LEAF = {
    spine: [
        [0, 0],
        [-0.1, 0.8],
        [0.05, 1.6],
    ],
    width: 1.45,
    cup: [-0.4, -0.1],
    seed: 0,
} as const;
const REALISTIC_POSE = {rotation: [5, 0, 0], position: [0, 0, -0.08]} as const;
const FACE = {expression: 'laugh', size: 0.82, offset: [0, -0.04], blushColor: 0xff9a86} as const;

function createRosette(style: Style): Mesh[] {
    return Array.from({length: LEAF_COUNT}, (_, index) => {
        const openness = (index / (LEAF_COUNT - 1)) ** 0.85;
        return createBroadLeaf(style, LEAF, {
            spine: mixSpines(SPINES.inner, SPINES.outer, openness),
            width: mixValues(1.15, 1.75, openness),
            cup: [mixValues(3, 1.4, openness), mixValues(2, 0.4, openness)],
            maturity: mixValues(0.3, 0.8, openness),
            azimuth: MathUtils.radToDeg(index * GOLDEN_ANGLE),
            seed: index,
        });
    });
}

function createToyRosette(style: Style): Mesh[] {
    const leaves = TOY_TIERS.flatMap(({angles, y, scale, maturity}) => {
        const leaf = createBroadLeaf(style, LEAF, {...TOY_RING_LEAF, maturity, azimuth: 12});
        return angles.map(angle =>
            transformMesh(leaf, {
                scale: scale * (1 - 0.002 * Math.abs(angle)),
                rotation: [0, angle, 0],
                position: [0, y, 0.62],
            }),
        );
    });
    return [createBroadLeaf(style, LEAF, TOY_FACE_LEAF), ...leaves];
}

export default function buildLettuce(style: Style): Mesh[] {
    return style.isToy
        ? addToyFace(style, poseGroup(createToyRosette(style)), FACE)
        : drapeOnFloor(createRosette(style), REALISTIC_POSE);
}
