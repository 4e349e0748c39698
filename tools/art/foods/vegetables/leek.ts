import {type Sheath, createSheath} from '../../builders/sheath';
import {type Stalk, createStalk} from '../../builders/stalk';
import {drapeOnFloor} from '../../geometry/drape';
import type {Mesh} from '../../geometry/mesh';
import {omitFromSilhouette, poseGroup} from '../../geometry/pose';
import {mixSpines} from '../../geometry/spine';
import {transformGroup} from '../../geometry/transform';
import {createRootTuft} from '../../parts/rootTuft';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const SHAFT: Stalk = {
    colors: {
        realistic: [
            [0, 0xd8c89c],
            [0.025, 0xeeecd8],
            [0.34, 0xeef0d4],
            [0.7, 0xbcd878],
            [1, 0x9cc458],
        ],
        toy: [
            [0.42, 0xf4f4dc],
            [0.68, 0xd0f088],
            [1, 0xa4dc60],
        ],
    },
    streakColor: 0xc8d4a4,
    radius: {realistic: 0.3, toy: 0.3},
    taper: [
        [0, 0.75],
        [0.06, 1.1],
        [0.25, 1.02],
        [0.75, 1],
        [1, 0.85],
    ],
    ribs: {realistic: {count: 44, height: 0.014}, toy: {count: 0, height: 0}},
    resolution: [360, 260],
};
const LEAF: Sheath = {
    colors: {
        realistic: [
            [0, 0xdce8ac],
            [0.28, 0xbcd870],
            [0.55, 0x5c9448],
            [0.85, 0x2c6444],
        ],
        toy: [
            [0, 0xd0f088],
            [0.25, 0x8cd450],
            [0.6, 0x1c8850],
        ],
    },
    streakColor: 0x90b87c,
    marginColor: {realistic: 0xa8c484, toy: 0x8cd468},
    outline: [
        [0, 0.3],
        [0.2, 0.62],
        [0.42, 0.82],
        [0.9, 0.68],
        [1, 0.62],
    ],
    halfThickness: {realistic: 0.008, toy: 0.035},
    fiberHeight: 0.003,
    waviness: 0.1,
    material: 'satin',
    resolution: [150, 150],
};
const LEAF_SPINES = {
    inner: [
        [0.16, 1.8],
        [0.14, 2.5],
        [0.12, 3.1],
        [0.14, 3.9],
        [0.2, 4.7],
    ],
    outer: [
        [0.255, 1.35],
        [0.32, 1.95],
        [0.48, 2.55],
        [0.9, 3.25],
        [1.5, 3.8],
    ],
} as const;
const LEAF_COUNT = {realistic: 7, toy: 6};
const SHAFT_PATH = [
    [0, 0, 0],
    [0, 0, 2.5],
] as const;
const ROOTS = {
    count: {realistic: 110, toy: 8},
    plateRadius: {realistic: 0.22, toy: 0.18},
    length: {realistic: 0.3, toy: 0.26},
};
const TOY_SCALE = [1.8, 1.5, 1] as const;
const POSE = {realistic: {rotation: [0, -71, -30], position: [0, 0, 0.24]}, toy: {rotation: [-6, -14, 0]}} as const;
const LOWER_LEEK_POSE = {scale: 0.92, rotation: [0, 88, 48], position: [-2.75, -0.5, 0.25]} as const;
const FACE = {expression: 'surprise', size: 0.7, offset: [0, -0.42]} as const;

/** Leek leaves alternate between two opposite sides, so they form a flat fan. */
function createFan(style: Style): Mesh[] {
    const count = style.selectValue(LEAF_COUNT);
    const getJitter = style.createJitter(2);
    return Array.from({length: count}, (_, index) => {
        const spine = mixSpines(LEAF_SPINES.inner, LEAF_SPINES.outer, index / (count - 1));
        const [tipRadius, tipZ] = spine[spine.length - 1];
        const azimuth = index % 2 === 0 ? 64 : -64;
        return createSheath(style, LEAF, {
            spine: [...spine.slice(0, -1), [tipRadius + 0.2 * getJitter(), tipZ + 0.4 * getJitter()]],
            azimuth,
            width: index === 0 ? 0.9 : 1.15,
            cup: [3.3, 2.2],
            seed: index,
        });
    });
}

export default function buildLeek(style: Style): Mesh[] {
    const parts = [createStalk(style, SHAFT, SHAFT_PATH), ...createFan(style), createRootTuft(style, ROOTS)];
    if (style.isToy) {
        return poseGroup(addToyFace(style, transformGroup(parts, {scale: TOY_SCALE}), FACE), POSE.toy);
    }
    const lowerLeek = drapeOnFloor(transformGroup(parts, {rotation: [0, 0, 70]}), LOWER_LEEK_POSE);
    return [...drapeOnFloor(parts, POSE.realistic), ...omitFromSilhouette(lowerLeek)];
}
