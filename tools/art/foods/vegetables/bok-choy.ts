import {type BroadLeaf, createBroadLeaf} from '../../builders/broadLeaf';
import {type Sheath, createSheath} from '../../builders/sheath';
import type {Mesh} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {transformGroup} from '../../geometry/transform';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const PETIOLE: Sheath = {
    colors: {
        realistic: [
            [0, 0xeceed0],
            [0.3, 0xdce8b8],
            [0.7, 0xc0dc90],
            [1, 0xb0d080],
        ],
        toy: [
            [0.3, 0xf4fad8],
            [1, 0xc4ec94],
        ],
    },
    streakColor: 0xb8d490,
    marginColor: {realistic: 0xc8e09c, toy: 0xdcf4b0},
    outline: [
        [0, 0.4],
        [0.24, 1],
        [0.42, 0.82],
        [0.68, 0.32],
        [1, 0.06],
    ],
    halfThickness: {realistic: 0.05, toy: 0.08},
    fiberHeight: 0.0012,
    waviness: 0.01,
    material: 'peel',
    resolution: [110, 170],
};
const BLADE: BroadLeaf = {
    palette: {
        young: {realistic: 0x68a834, toy: 0x48b040},
        mature: {realistic: 0x38842c, toy: 0x14782c},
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
    ruffles: {realistic: [{wavelength: 0.75, height: 0.06, extent: 0.7}], toy: []},
    midrib: {halfWidth: 0.11, height: 0.02, end: 0.88},
    veins: {count: {realistic: 10, toy: 6}, angle: 0.6, width: {realistic: 0.02, toy: 0.04}, opacity: 0.75},
    blisterHeight: 0.007,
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
/** `lean` tilts a leaf outward about the base, in degrees. The first leaf carries the toy's face. */
const LEAVES = [
    {azimuth: -4, radialScale: 1.12, height: 0.88, lean: 4},
    {azimuth: 80, radialScale: 0.96, height: 0.96, lean: 4},
    {azimuth: -84, radialScale: 0.96, height: 0.98, lean: 4},
    {azimuth: 150, radialScale: 0.95, height: 1.06, lean: 4},
    {azimuth: -145, radialScale: 0.9, height: 1.08, lean: 4},
    {azimuth: 38, radialScale: 0.8, height: 1.08, lean: 1},
    {azimuth: -42, radialScale: 0.78, height: 1.12, lean: 1},
];
const POSE = {realistic: {rotation: [-22, 30, 0]}, toy: {scale: [1.35, 1.1, 0.95], rotation: [-10, 0, 0]}} as const;
const FACE = {expression: 'smile', size: 0.72, offset: [0, -0.3]} as const;

export default function buildBokChoy(style: Style): Mesh[] {
    const leaves = LEAVES.flatMap(({azimuth, radialScale, height, lean}, seed) => {
        const petiole = createSheath(style, PETIOLE, {spine: PETIOLE_SPINE, width: 1.05, cup: [1.7, 1.9], seed});
        const blade = createBroadLeaf(style, BLADE, {
            spine: BLADE_SPINE,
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
