import {MathUtils} from 'three';
import {type Sheath, createSheath} from '../../builders/sheath';
import {type Stalk, createStalk} from '../../builders/stalk';
import {
    GOLDEN_ANGLE,
    type Tuple2,
    type Tuple3,
    createRamp,
    evaluateSmoothstep,
    createVector,
} from '../../geometry/math';
import {type Mesh, mergeMeshes} from '../../geometry/mesh';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {deformMesh, transformGroup} from '../../geometry/transform';
import {createBunchTie} from '../../parts/bunchTie';
import {createTube} from '../../parts/stem';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const SHAFT_RADIUS = 0.115;
const SHAFT: Stalk = {
    colors: {
        realistic: [
            [0, 0xdcd4b0],
            [0.08, 0xb49c90],
            [0.24, 0xacc068],
            [0.6, 0x8cb448],
            [1, 0x78a040],
        ],
        toy: [
            [0.05, 0xe4f4b0],
            [0.35, 0x8cd848],
            [1, 0x60c03c],
        ],
    },
    streakColor: 0x588830,
    cutColor: 0xe8e8c4,
    radius: {realistic: SHAFT_RADIUS, toy: SHAFT_RADIUS},
    taper: [
        [0, 1.08],
        [0.6, 1],
        [1, 0.8],
    ],
    flecking: 0.35,
    ribs: {realistic: {count: 13, height: 0.018}, toy: {count: 0, height: 0}},
    resolution: [96, 260],
};
const SCALE_LEAF: Sheath = {
    colors: {
        realistic: [
            [0, 0x9cc050],
            [0.65, 0x90ac48],
            [1, 0x785070],
        ],
        toy: [
            [0.1, 0x58b83c],
            [0.6, 0x3ca03c],
            [1, 0x287c3c],
        ],
    },
    streakColor: 0x685058,
    marginColor: {realistic: 0x9ca064, toy: 0x3c9840},
    outline: [
        [0, 0.9],
        [0.35, 1],
        [0.75, 0.5],
        [1, 0.05],
    ],
    halfThickness: {realistic: 0.008, toy: 0.014},
    fiberHeight: 0.0006,
    waviness: 0,
    material: 'satin',
    resolution: [24, 28],
};
const SHAFT_LENGTH = 3.3;
const TIP = {
    baseZ: SHAFT_LENGTH - 0.2,
    coreColor: 0x48a03c,
    scaleCount: {realistic: 22, toy: 11},
    length: {realistic: 0.44, toy: 0.95},
    scaleLength: {realistic: 0.19, toy: 0.55},
};
const getTipRadius = createRamp([
    [0, 0.09],
    [0.35, 0.125],
    [0.7, 0.095],
    [1, 0.045],
    [1.35, 0.004],
]);
const NODE_HEIGHTS = {realistic: [0.6, 1, 1.55, 1.9, 2.2, 2.45, 2.68, 2.86, 3], toy: [2.6, 2.7, 2.8]};
/** `lean` is in degrees about the tie. */
const SPEARS = {
    realistic: [
        {x: -0.24, y: -0.17, z: 0, lean: -4},
        {x: 0, y: -0.22, z: 0, lean: 0.5},
        {x: 0.24, y: -0.17, z: 0, lean: 4},
        {x: -0.39, y: 0.03, z: 0, lean: -8},
        {x: -0.12, y: 0.02, z: 0, lean: -2.5},
        {x: 0.12, y: 0.02, z: 0, lean: 2},
        {x: 0.39, y: 0.03, z: 0, lean: 9},
        {x: -0.2, y: 0.2, z: -0.02, lean: -15},
        {x: 0.2, y: 0.2, z: -0.02, lean: 17},
    ],
    toy: [
        {x: -0.64, y: 0.05, z: -0.04, lean: -7},
        {x: 0, y: -0.12, z: 0, lean: 0},
        {x: 0.64, y: 0.05, z: -0.04, lean: 7},
    ],
};
const LOOSE_SPEAR_POSES = [
    {scale: 0.85, rotation: [0, 90, -10], position: [-0.6, -0.68, 0]},
    {scale: 0.8, rotation: [0, 90, -19], position: [-0.45, -1.05, 0]},
] as const;
const SPEAR_SCALE = {realistic: [1, 1, 1], toy: [2.9, 2.6, 0.88]} as const;
const TIE_HEIGHT = 1.15;
const TIE = {radii: {realistic: [0.52, 0.34], toy: [1.02, 0.49]}, level: 0, toyColor: 0x9c5ce0} as const;
const POSE = {realistic: {scale: [1, 1, 0.9], rotation: [0, 0, -8]}, toy: {rotation: [-6, 0, 0]}} as const;
const EXPRESSIONS = ['smile', 'joy', 'wink'] as const;
const FACE = {size: 0.42, offset: [0, 0.3], blushColor: 0xff9a86} as const;

/** Fills the gaps between the scales of the tip. */
function createTipCore(style: Style): Mesh {
    const path: Tuple3[] = [
        [0, 0, SHAFT_LENGTH],
        [0, 0, TIP.baseZ + 1.3 * style.selectValue(TIP.length)],
    ];
    return createTube({path, radius: 0.1, tipRadius: 0.012, color: TIP.coreColor});
}

function createTipScales(style: Style): Mesh[] {
    const {scaleCount, length, scaleLength} = style.resolveValues(TIP);
    return Array.from({length: scaleCount}, (_, index) => {
        const start = (index / scaleCount) * (1.4 * length - scaleLength);
        const spine = [0, 0.5, 1].map((ratio): Tuple2 => {
            const z = start + ratio * scaleLength;
            return [getTipRadius(z / length) * (0.7 + 0.55 * Math.sqrt(ratio)), TIP.baseZ + z];
        });
        const azimuth = MathUtils.radToDeg(index * GOLDEN_ANGLE);
        return createSheath(style, SCALE_LEAF, {spine, azimuth, width: 2 * spine[1][0], seed: index});
    });
}

/** Gives a spear its own length, head width and curvature above the tie. */
function varySpear(style: Style, spear: Mesh[], seed: number): Mesh[] {
    const getJitter = style.createJitter(17 * seed + 5);
    const [stretch, bend, headScale] = [
        0.13 * getJitter(),
        0.022 * getJitter(),
        1 - 0.08 * style.realism + 0.1 * getJitter(),
    ];
    return spear.map(mesh =>
        deformMesh(mesh, ({x, y, z}) => {
            const freeLength = Math.max(0, z - TIE_HEIGHT);
            const radialScale = 1 + (headScale - 1) * evaluateSmoothstep(TIE_HEIGHT, SHAFT_LENGTH, z);
            const wave = 0.026 * style.sampleNoise(createVector(z, 3.7 * seed), {frequency: 0.55});
            return createVector(x * radialScale, y * radialScale, z).add(
                createVector(wave + bend * freeLength ** 2, wave, stretch * freeLength),
            );
        }),
    );
}

function createSpear(style: Style, seed: number): Mesh[] {
    const shaft = createStalk(
        style,
        SHAFT,
        [
            [0, 0, 0],
            [0, 0, SHAFT_LENGTH + 0.15],
        ],
        seed,
    );
    const getTaper = createRamp(SHAFT.taper);
    const nodeScales = style.selectValue(NODE_HEIGHTS).map((z, index) => {
        const radius = SHAFT_RADIUS * getTaper(z / SHAFT_LENGTH);
        const spine: Tuple2[] = [
            [radius - 0.004, z],
            [radius + 0.014 + 0.02 * style.realism, z + 0.19],
        ];
        return createSheath(style, SCALE_LEAF, {
            spine,
            azimuth: MathUtils.radToDeg((index + seed) * GOLDEN_ANGLE),
            width: 0.13,
            seed: index,
        });
    });
    const spear = [shaft, mergeMeshes([createTipCore(style), ...nodeScales, ...createTipScales(style)])];
    return transformGroup(varySpear(style, spear, seed), {
        scale: style.selectValue(SPEAR_SCALE),
        position: [0, 0, -TIE_HEIGHT],
    });
}

export default function buildAsparagus(style: Style): Mesh[] {
    const spears = style.selectValue(SPEARS).flatMap(({x, y, z, lean}, index) => {
        const spear = addToyFace(style, createSpear(style, index), {...FACE, expression: EXPRESSIONS[index]});
        return transformGroup(spear, {rotation: [0, lean, 0], position: [x, y, z]});
    });
    const bunch = poseGroup([...spears, createBunchTie(style, style.resolveValues(TIE))], style.selectValue(POSE));
    if (style.isToy) {
        return bunch;
    }
    return [...bunch, ...LOOSE_SPEAR_POSES.flatMap((pose, seed) => poseAccessory(createSpear(style, seed), pose))];
}
