import {type BroadLeaf, createBroadLeaf} from '../../builders/broadLeaf';
import {type Sheath, createSheath} from '../../builders/sheath';
import type {Mesh} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {mixSpines} from '../../geometry/spine';
import {transformGroup} from '../../geometry/transform';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const PETIOLE: Sheath = {
    colors: {
        realistic: [
            [0.05, 0xc8b888],
            [0.16, 0xf0f0d8],
            [0.36, 0xdce8b8],
            [0.7, 0xb8d888],
            [1, 0xa8cc78],
        ],
        toy: [
            [0.3, 0xf4fad8],
            [1, 0xc4ec94],
        ],
    },
    streakColor: 0xa4c478,
    marginColor: {realistic: 0xb0d080, toy: 0xdcf4b0},
    outline: [
        [0, 0.4],
        [0.24, 1],
        [0.42, 0.82],
        [0.68, 0.32],
        [1, 0.06],
    ],
    halfThickness: {realistic: 0.05, toy: 0.08},
    fiberHeight: 0.003,
    waviness: 0.035,
    mottling: 0.08,
    material: 'peel',
    resolution: [110, 170],
};
const BLADE: BroadLeaf = {
    palette: {
        young: {realistic: 0x7cb43c, toy: 0x48b040},
        mature: {realistic: 0x488c2c, toy: 0x14782c},
        patch: 0x2c6c28,
        vein: {realistic: 0xbcd890, toy: 0xc4ec94},
    },
    outline: [
        [0.16, 0],
        [0.55, 0.14],
        [0.95, 0.38],
        [0.98, 0.62],
        [0.76, 0.85],
        [0.38, 0.975],
        [0, 1],
    ],
    ruffles: {
        realistic: [
            {wavelength: 0.8, height: 0.09, extent: 0.8},
            {wavelength: 0.3, height: 0.016, extent: 0.3},
        ],
        toy: [],
    },
    midrib: {halfWidth: 0.11, height: 0.02, end: 0.88},
    veins: {count: {realistic: 10, toy: 6}, angle: 0.6, width: {realistic: 0.02, toy: 0.04}, opacity: 0.75},
    blisterHeight: 0.011,
    undulation: 0.1,
    material: 'leaf',
    resolution: [170, 220],
};
const PETIOLE_SPINE = [
    [0.05, 0],
    [0.5, 0.16],
    [0.62, 0.62],
    [0.45, 1.25],
    [0.42, 1.7],
    [0.52, 2.15],
] as const;
const BLADE_SPINE = [
    [0.4, 1.4],
    [0.41, 1.72],
    [0.51, 2.15],
    [0.63, 2.7],
    [0.6, 3.2],
] as const;
const RECURVED_BLADE_SPINE = [
    [0.4, 1.4],
    [0.41, 1.72],
    [0.52, 2.15],
    [0.8, 2.65],
    [1.3, 2.8],
] as const;
/**
 * `lean` tilts a leaf outward about the base, in degrees, and `curl` is the weight of RECURVED_BLADE_SPINE.
 * The first leaf carries the toy's face.
 */
const LEAVES = {
    realistic: [
        {azimuth: -32, radialScale: 1.14, height: 0.86, lean: 4, curl: 0.15},
        {azimuth: 62, radialScale: 1.08, height: 0.88, lean: 4, curl: 0.45},
        {azimuth: -104, radialScale: 1, height: 0.95, lean: 4, curl: 0.55},
        {azimuth: 132, radialScale: 0.98, height: 1.02, lean: 7, curl: 0.55},
        {azimuth: -150, radialScale: 0.94, height: 1.06, lean: 8, curl: 0.3},
        {azimuth: 22, radialScale: 0.88, height: 1, lean: 4, curl: 0.3},
        {azimuth: -52, radialScale: 0.76, height: 1.1, lean: 2, curl: 0.35},
        {azimuth: 170, radialScale: 0.7, height: 1.12, lean: 1, curl: 0.1},
    ],
    toy: [
        {azimuth: -4, radialScale: 1.12, height: 0.88, lean: 4, curl: 0},
        {azimuth: 80, radialScale: 0.96, height: 0.96, lean: 4, curl: 0},
        {azimuth: -84, radialScale: 0.96, height: 0.98, lean: 4, curl: 0},
        {azimuth: 150, radialScale: 0.95, height: 1.06, lean: 4, curl: 0},
        {azimuth: -145, radialScale: 0.9, height: 1.08, lean: 4, curl: 0},
        {azimuth: 38, radialScale: 0.8, height: 1.08, lean: 1, curl: 0},
        {azimuth: -42, radialScale: 0.78, height: 1.12, lean: 1, curl: 0},
    ],
};
const POSE = {realistic: {rotation: [0, 0, 0]}, toy: {scale: [1.35, 1.1, 0.95], rotation: [-10, 0, 0]}} as const;
const FACE = {expression: 'smile', size: 0.72, offset: [0, -0.3]} as const;

export default function buildBokChoy(style: Style): Mesh[] {
    const leaves = style.selectValue(LEAVES).flatMap(({azimuth, radialScale, height, lean, curl}, seed) => {
        const petiole = createSheath(style, PETIOLE, {spine: PETIOLE_SPINE, width: 1.05, cup: [1.7, 1.9], seed});
        const blade = createBroadLeaf(style, BLADE, {
            spine: mixSpines(BLADE_SPINE, RECURVED_BLADE_SPINE, curl),
            width: 1.3,
            cup: [0.8, 0.6],
            maturity: radialScale - 0.15,
            seed,
        });
        return transformGroup([petiole, blade], {
            scale: [radialScale, radialScale, height],
            rotation: [lean, 0, azimuth],
        });
    });
    return addToyFace(style, poseGroup(leaves, style.selectValue(POSE)), FACE);
}
