import {MathUtils, type Vector3} from 'three';
import {OVATE_OUTLINE} from '../../builders/broadLeaf';
import {type Sheath, createSheath} from '../../builders/sheath';
import {type StalkedBlade, type StalkedLeafPose, createStalkedBlade} from '../../builders/stalkedLeaf';
import {blendColors} from '../../geometry/color';
import {createLathe} from '../../geometry/lathe';
import {type Tuple2, type Tuple3, evaluateGaussian, evaluateSmoothstep, createVector} from '../../geometry/math';
import {type Mesh, shadeMesh} from '../../geometry/mesh';
import {getStreakPosition} from '../../geometry/noise';
import {poseGroup} from '../../geometry/pose';
import {addToyFace} from '../../parts/toyFace';
import type {Style, Styled} from '../../style';

interface LeafNode {
    azimuth: number;
    latitude: number;
    /** Height of the petiole's end above the node. */
    height: number;
    blade?: Omit<StalkedLeafPose, 'path' | 'seed'>;
}

const PALETTE = {
    skin: {realistic: 0xa4c868, toy: 0xb8e878},
    paleSkin: {realistic: 0xd0e0a4, toy: 0xdcf4a8},
    scar: {realistic: 0xe4e0bc, toy: 0x94d058},
    root: {realistic: 0xb8a070, toy: 0xe4dca0},
};
const PROFILE = [
    [0, -0.78],
    [0.3, -0.76],
    [0.78, -0.55],
    [1, 0],
    [0.8, 0.55],
    [0.35, 0.8],
    [0, 0.84],
] as const;
const LEAF: StalkedBlade = {
    blade: {
        palette: {
            young: {realistic: 0x6ca04c, toy: 0x54bc50},
            mature: {realistic: 0x548c4c, toy: 0x249044},
            patch: 0x386c48,
            vein: {realistic: 0xc0d89c, toy: 0xb0e474},
        },
        outline: OVATE_OUTLINE,
        ruffles: {
            realistic: [
                {wavelength: 0.6, height: 0.1, extent: 0.8},
                {wavelength: 0.17, height: 0.022, extent: 0.25},
            ],
            toy: [{wavelength: 0.28, height: 0.01, extent: 0.5}],
        },
        midrib: {halfWidth: 0.03, height: 0.015, end: 0.95},
        veins: {count: {realistic: 10, toy: 4}, angle: 0.85, width: {realistic: 0.02, toy: 0.05}, opacity: 0.7},
        blisterHeight: -0.007,
        isFrilled: {realistic: true, toy: false},
        undulation: 0.12,
        resolution: [110, 260],
        roughness: 0.44,
    },
    bladeLength: {realistic: 1.5, toy: 0.95},
    bladeWidth: {realistic: 1.15, toy: 0.74},
    cup: -0.4,
};
/** A petiole is a thick strap whose flared base clasps the globe. */
const PETIOLE: Sheath = {
    colors: {
        realistic: [
            [0.1, 0xb0cc78],
            [0.35, 0xc0d898],
            [1, 0xa4c478],
        ],
        toy: [
            [0.2, 0xb8e878],
            [1, 0xa0dc64],
        ],
    },
    streakColor: 0x94b868,
    marginColor: {realistic: 0xbcd490, toy: 0xb0e470},
    outline: [
        [0, 1],
        [0.2, 0.7],
        [0.38, 0.26],
        [0.6, 0.14],
        [1, 0.1],
    ],
    halfThickness: {realistic: 0.045, toy: 0.08},
    fiberHeight: 0.002,
    waviness: 0,
    material: 'satin',
    resolution: [50, 140],
};
/** The nodes follow a spiral, in degrees. A petiole without `blade` is trimmed. */
const NODES: Styled<LeafNode[]> = {
    realistic: [
        {azimuth: -84, latitude: 8, height: 1, blade: {scale: 0.9, roll: 35, droop: 0.5, maturity: 1}},
        {azimuth: 98, latitude: 16, height: 1.05, blade: {scale: 0.95, roll: -25, droop: -0.35, maturity: 0.9}},
        {azimuth: -150, latitude: 40, height: 0.8, blade: {scale: 1.05, roll: -20, maturity: 1}},
        {azimuth: 150, latitude: 52, height: 0.7, blade: {scale: 1, roll: 30, droop: 0.3, maturity: 0.8}},
        {azimuth: -38, latitude: 46, height: 0.85, blade: {scale: 0.72, roll: -40, droop: 0.4, maturity: 0.5}},
        {azimuth: 50, latitude: 70, height: 0.45, blade: {scale: 0.5, roll: 30, maturity: 0.1}},
        {azimuth: 32, latitude: 24, height: 0.7},
        {azimuth: -34, latitude: 0, height: 0.6},
    ],
    toy: [
        {azimuth: -92, latitude: 10, height: 0.85, blade: {}},
        {azimuth: 92, latitude: 14, height: 0.85, blade: {}},
        {azimuth: -150, latitude: 28, height: 0.25, blade: {scale: 1.4}},
        {azimuth: 150, latitude: 28, height: 0.25, blade: {scale: 1.4}},
        {azimuth: 180, latitude: 40, height: 0.3, blade: {scale: 1.7}},
        {azimuth: -56, latitude: 64, height: 0.5},
        {azimuth: 56, latitude: 64, height: 0.5},
    ],
};
const GLOBE_HALF_HEIGHT = 0.86;
const NODE_SWELLING = 0.06;
const POSE = {realistic: {rotation: [-4, 6, 0]}, toy: {rotation: [-4, 0, 0]}} as const;
const FACE = {expression: 'laugh', size: 0.9, offset: [0, -0.08], blushColor: 0xff9a86} as const;

function getProfilePoint(latitude: number, scale = 1): Tuple2 {
    const angle = MathUtils.degToRad(latitude);
    return [scale * Math.cos(angle), scale * GLOBE_HALF_HEIGHT * Math.sin(angle)];
}

function revolvePoint([radius, z]: Tuple2, azimuth: number): Tuple3 {
    const angle = MathUtils.degToRad(azimuth);
    return [radius * Math.sin(angle), -radius * Math.cos(angle), z];
}

/** Returns the coverage of the crescent scar through each node, and of the swelling below it. */
function sampleNodes(nodes: LeafNode[], position: Vector3): {scar: number; swelling: number} {
    let scar = 0;
    let swelling = 0;
    for (const {azimuth, latitude} of nodes) {
        const [x, y, z] = revolvePoint(getProfilePoint(latitude), azimuth);
        const angle = createVector(x, y).angleTo(createVector(position.x, position.y));
        const offset = position.z - z + 0.3 * angle * angle;
        const weight = evaluateSmoothstep(0.8, 0.25, angle);
        scar += weight * evaluateGaussian(offset, 0.014);
        swelling += weight * evaluateGaussian(offset, offset > 0 ? 0.04 : 0.3);
    }
    return {scar, swelling};
}

function createGlobe(style: Style): Mesh {
    const palette = style.resolveValues(PALETTE);
    const globe = createLathe({profile: PROFILE, resolution: [420, 300], asymmetry: 0.02 * style.realism});
    return shadeMesh(globe, 'waxy', ({position, u, v}) => {
        const {scar, swelling} = sampleNodes(style.isToy ? [] : NODES.realistic, position);
        const bloom = style.sampleNoise(position, {frequency: 2, octaves: 5});
        const streak = style.sampleNoise(getStreakPosition(u, v, {axialScale: 0.6}), {frequency: 9, octaves: 2});
        const blemish = style.sampleSpots(position, {frequency: 9, radius: 0.12, density: 0.3});
        return {
            color: blendColors(
                palette.skin,
                [palette.paleSkin, evaluateSmoothstep(0.8, 0.1, v) + 0.5 * bloom + 0.3 * streak],
                [palette.scar, scar],
                [
                    palette.root,
                    evaluateSmoothstep(0.3, 0.1, v + 0.06 * bloom * style.realism) ** 2 +
                        0.7 * blemish +
                        0.5 * scar ** 4,
                ],
            ),
            roughness: 0.45 + 0.1 * bloom,
            height: NODE_SWELLING * (swelling - 0.5) + 0.005 * bloom + 0.002 * streak,
        };
    });
}

function createNodeLeaf(style: Style, {azimuth, latitude, height, blade}: LeafNode, seed: number): Mesh[] {
    const [radius, z] = getProfilePoint(latitude);
    const spine: Tuple2[] = [
        getProfilePoint(latitude - 26, 0.96),
        getProfilePoint(latitude - 5, 1.07),
        [radius * (1.14 + 0.1 * height), z + 0.45 * height],
        [radius * (1.16 + 0.24 * height), z + height],
    ];
    const width = style.selectValue({realistic: 0.9, toy: 1.15});
    const petiole = createSheath(style, PETIOLE, {spine, azimuth, width, cup: [1.1, 1.1], seed});
    const path = spine.map(point => revolvePoint(point, azimuth));
    return blade ? [petiole, createStalkedBlade(style, LEAF, {maturity: 0.8, ...blade, path, seed})] : [petiole];
}

export default function buildKohlrabi(style: Style): Mesh[] {
    const leaves = style.selectValue(NODES).flatMap((node, seed) => createNodeLeaf(style, node, seed));
    return addToyFace(style, poseGroup([createGlobe(style), ...leaves], style.selectValue(POSE)), FACE);
}
