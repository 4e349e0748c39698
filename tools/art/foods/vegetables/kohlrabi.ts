import type {Vector3} from 'three';
import {OVATE_OUTLINE} from '../../builders/broadLeaf';
import {type Stalk, createStalk} from '../../builders/stalk';
import {type StalkedLeaf, createStalkedLeaf} from '../../builders/stalkedLeaf';
import {blendColors} from '../../geometry/color';
import {createLathe} from '../../geometry/lathe';
import {evaluateGaussian, smoothstep, vec3} from '../../geometry/math';
import {type Mesh, shadeMesh} from '../../geometry/mesh';
import {getStreakPosition} from '../../geometry/noise';
import {poseGroup} from '../../geometry/pose';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const PALETTE = {
    skin: {realistic: 0xb4d07c, toy: 0xb8e878},
    paleSkin: {realistic: 0xd8e4b0, toy: 0xdcf4a8},
    scar: {realistic: 0xe4e0bc, toy: 0x94d058},
    root: {realistic: 0xb8a070, toy: 0xe4dca0},
};
const PROFILE = [
    [0, -0.92],
    [0.16, -0.9],
    [0.3, -0.78],
    [0.78, -0.55],
    [1, 0],
    [0.8, 0.55],
    [0.35, 0.8],
    [0, 0.84],
] as const;
const LEAF: StalkedLeaf = {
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
                {wavelength: 0.5, height: 0.1, extent: 0.8},
                {wavelength: 0.13, height: 0.015, extent: 0.25},
            ],
            toy: [{wavelength: 0.28, height: 0.01, extent: 0.5}],
        },
        midrib: {halfWidth: 0.03, height: 0.015, end: 0.95},
        veins: {count: {realistic: 10, toy: 4}, angle: 0.85, width: {realistic: 0.02, toy: 0.05}, opacity: 0.7},
        blisterHeight: -0.005,
        resolution: [110, 190],
        roughness: 0.5,
    },
    petiole: {
        colors: {
            realistic: [
                [0.1, 0xbcd488],
                [1, 0xacc880],
            ],
            toy: [
                [0, 0xb8e878],
                [1, 0xa0dc64],
            ],
        },
        streakColor: 0x94b868,
        radius: {realistic: 0.048, toy: 0.08},
        taper: [
            [0, 3.2],
            [0.18, 1.7],
            [0.4, 1.05],
            [0.88, 0.8],
            [1, 0.45],
        ],
        resolution: [48, 140],
    },
    bladeLength: {realistic: 1.15, toy: 0.95},
    bladeWidth: {realistic: 0.88, toy: 0.74},
    cup: 0.2,
};
/** Each petiole grows from its own node on the side of the globe. */
const PETIOLE_PATHS = [
    [
        [-0.68, -0.1, -0.2],
        [-1.12, -0.12, 0.2],
        [-1.24, -0.1, 0.6],
        [-1.4, -0.05, 1.05],
    ],
    [
        [0.68, -0.15, -0.12],
        [1.1, -0.2, 0.3],
        [1.2, -0.15, 0.75],
        [1.32, -0.1, 1.2],
    ],
    [
        [-0.38, -0.38, 0.3],
        [-0.56, -0.56, 0.8],
        [-0.6, -0.5, 1.15],
        [-0.7, -0.4, 1.5],
    ],
    [
        [0.45, 0.2, 0.48],
        [0.58, 0.25, 0.85],
        [0.62, 0.3, 1.15],
        [0.7, 0.38, 1.45],
    ],
    [
        [0, 0.05, 0.62],
        [-0.04, 0.08, 1],
        [-0.02, 0.12, 1.35],
        [-0.06, 0.2, 1.7],
    ],
] as const;
const TRIMMED_PETIOLE_PATHS = [
    [
        [0.26, -0.62, 0.02],
        [0.42, -0.95, 0.42],
        [0.48, -1, 0.9],
    ],
    [
        [-0.26, -0.6, -0.35],
        [-0.44, -1.02, -0.1],
        [-0.52, -1.15, 0.25],
    ],
] as const;
const POSE = {realistic: {rotation: [-4, 6, 0]}, toy: {rotation: [-4, 0, 0]}} as const;
const FACE = {expression: 'laugh', size: 0.9, offset: [0, -0.08], blushColor: 0xff9a86} as const;

/** Returns the coverage of the crescent that runs sideways from the base of each petiole. */
function sampleLeafScars(position: Vector3): number {
    const coverages = [...PETIOLE_PATHS, ...TRIMMED_PETIOLE_PATHS].map(([[x, y, z]]) => {
        const angle = vec3(x, y).angleTo(vec3(position.x, position.y));
        return evaluateGaussian(position.z - z - 0.2 + 0.35 * angle * angle, 0.016) * smoothstep(0.7, 0.35, angle);
    });
    return Math.max(...coverages);
}

function createGlobe(style: Style): Mesh {
    const palette = style.resolveValues(PALETTE);
    const globe = createLathe({profile: PROFILE, resolution: [420, 300], asymmetry: 0.04 * style.realism});
    return shadeMesh(globe, 'waxy', ({position, u, v}) => {
        const scar = style.realism * sampleLeafScars(position);
        const bloom = style.sampleNoise(position, {frequency: 2, octaves: 5});
        const streak = style.sampleNoise(getStreakPosition(u, v, {axialScale: 0.6}), {frequency: 9, octaves: 2});
        const blemish = style.sampleSpots(position, {frequency: 9, radius: 0.12, density: 0.3});
        return {
            color: blendColors(
                palette.skin,
                [palette.paleSkin, smoothstep(0.8, 0.1, v) + 0.4 * bloom + 0.2 * streak],
                [palette.scar, scar],
                [palette.root, smoothstep(0.16, 0.08, v) + 0.7 * blemish + 0.5 * scar ** 4],
            ),
            roughness: 0.45 + 0.1 * bloom,
            height: 0.014 * scar + 0.003 * bloom + 0.001 * streak,
        };
    });
}

export default function buildKohlrabi(style: Style): Mesh[] {
    const getJitter = style.createJitter(2);
    const leaves = PETIOLE_PATHS.flatMap((path, seed) =>
        createStalkedLeaf(style, LEAF, {path, seed, roll: 30 * getJitter(), maturity: 0.8 + 0.3 * getJitter()}),
    );
    const trimmedPetiole: Stalk = {
        ...LEAF.petiole,
        taper: [
            [0, 3.4],
            [0.5, 1.4],
            [1, 1.05],
        ],
        cutColor: PALETTE.scar.realistic,
    };
    const stubs = style.isToy ? [] : TRIMMED_PETIOLE_PATHS.map(path => createStalk(style, trimmedPetiole, path));
    return addToyFace(style, poseGroup([createGlobe(style), ...leaves, ...stubs], style.selectValue(POSE)), FACE);
}
