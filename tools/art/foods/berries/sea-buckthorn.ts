import {type Berry, createBerry} from '../../builders/berry';
import {type BerrySite, createBerryString} from '../../builders/berryString';
import {createOvalProfile} from '../../geometry/lathe';
import {GOLDEN_ANGLE, mixValues, createVector} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {createPathCurve} from '../../geometry/sweep';
import {transformGroup} from '../../geometry/transform';
import {createTwig} from '../../parts/stem';
import {createStemLeaves} from '../../parts/stemLeaves';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const BERRY: Omit<Berry, 'resolution'> = {
    profile: createOvalProfile({radius: 1, halfHeight: 1.2, exponent: 2.15}),
    material: 'peel',
    roughness: 0.26,
    palette: {skin: {realistic: 0xee8406, toy: 0xff9412}, light: 0xf4a410, dark: 0xe86c06, scar: 0x6c3810},
    scarLength: 0.035,
};
const BERRY_RESOLUTION = {realistic: [90, 70], toy: [160, 110]} as const;
const BRANCH = {
    path: [
        [-1.5, 0, 0],
        [-0.7, 0, 0.65],
        [0.1, 0, 1.5],
        [0.7, 0, 2.3],
    ],
    radius: {realistic: 0.065, toy: 0.1},
} as const;
const CLUSTER = {
    count: {realistic: 44, toy: 30},
    radius: 0.2,
    distance: {realistic: 0.4, toy: 0.36},
    startV: 0.22,
    endV: {realistic: 0.84, toy: 0.9},
};
/** The blossom scar points down and away from the camera, clear of the face. */
const TOY_FACE_BERRY_POSE = {scale: 0.42, rotation: [-165, 0, 0], position: [-0.35, -0.85, 1.15]} as const;
const PEDICEL = {radius: 0.014, color: 0x8a6a34};
const PEDICEL_OFFSET = 0.03;
const LEAF = {
    length: {realistic: 1.3, toy: 1.25},
    width: {realistic: 0.2, toy: 0.28},
    roundness: 0.5,
    veinCount: 0,
    midribWidth: 0.06,
    palette: {dark: 0x6c8860, light: 0xa8bc9c, vein: 0xd0d8c0},
    toyPalette: {dark: 0x6ca484, light: 0xb4d8bc, vein: 0x5c9474},
};
const LEAF_SITES = {
    realistic: [
        [1, 52],
        [0.99, 84],
        [0.98, 20],
        [0.94, 118],
        [0.92, -8],
        [0.86, 150],
        [0.78, -30],
        [0.68, 140],
        [0.58, -34],
        [0.42, 134],
    ],
    toy: [
        [0.97, 8],
        [0.88, 112],
        [0.8, -24],
        [0.68, 134],
        [0.58, -30],
        [0.42, 136],
        [0.34, -28],
    ],
} as const;
const FACE = {expression: 'laugh', size: 0.58, blushColor: 0xff6a50} as const;

function createSites(style: Style): BerrySite[] {
    const {count, radius, distance, startV, endV} = style.resolveValues(CLUSTER);
    const curve = createPathCurve(BRANCH.path);
    const getJitter = style.createJitter(3);
    return Array.from({length: count}, (_, index): BerrySite => {
        const v = mixValues(startV, endV, index / (count - 1));
        const direction = createVector(0, 1, 0).applyAxisAngle(
            curve.getTangent(v),
            index * GOLDEN_ANGLE + 0.3 * getJitter(),
        );
        const {x, y, z} = curve.getPoint(v).addScaledVector(direction, distance * (1 + 0.2 * getJitter()));
        return [x, y, z, radius * (1 + 0.12 * getJitter())];
    });
}

export default function buildSeaBuckthorn(style: Style): Mesh[] {
    const berry = createBerry(style, {...BERRY, resolution: style.selectValue(BERRY_RESOLUTION)});
    const faceBerry = style.isToy ? transformGroup(berry, TOY_FACE_BERRY_POSE) : [];
    const sprig = [
        ...faceBerry,
        ...createBerryString({
            berry,
            path: BRANCH.path,
            sites: createSites(style),
            pedicel: PEDICEL,
            pedicelOffset: PEDICEL_OFFSET,
        }),
        ...createStemLeaves(style, BRANCH.path, style.selectValue(LEAF_SITES), style.resolveValues(LEAF)),
        createTwig(style, style.resolveValues(BRANCH)),
    ];
    return addToyFace(style, poseGroup(sprig), FACE);
}
