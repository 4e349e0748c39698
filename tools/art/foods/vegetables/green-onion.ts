import {type Stalk, createStalk} from '../../builders/stalk';
import type {Mesh} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {transformGroup, transformMesh} from '../../geometry/transform';
import {createBunchTie} from '../../parts/bunchTie';
import {createRootTuft} from '../../parts/rootTuft';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const SHAFT: Stalk = {
    colors: {
        realistic: [
            [0, 0xdcd0a8],
            [0.03, 0xeeecdc],
            [0.35, 0xecf0d8],
            [0.7, 0xb4d468],
            [1, 0x78b03c],
        ],
        toy: [
            [0.45, 0xf4f4e0],
            [0.75, 0xc4ec78],
            [1, 0x68c83c],
        ],
    },
    streakColor: 0xc0d49c,
    radius: {realistic: 0.092, toy: 0.27},
    taper: [
        [0, 0.75],
        [0.09, 1.35],
        [0.22, 1.3],
        [0.5, 1],
        [0.92, 0.95],
        [1, 0.8],
    ],
    ribs: {realistic: {count: 18, height: 0.015}, toy: {count: 0, height: 0}},
    resolution: [120, 200],
};
const LEAF: Stalk = {
    colors: {
        realistic: [
            [0.05, 0x90c048],
            [0.3, 0x5ca434],
            [1, 0x3c8830],
        ],
        toy: [
            [0.1, 0x68c83c],
            [0.7, 0x249c34],
        ],
    },
    streakColor: 0x2c6830,
    radius: {realistic: 0.068, toy: 0.17},
    taper: [
        [0, 0.75],
        [0.3, 1.05],
        [0.75, 0.95],
        [1, 0.55],
    ],
    resolution: [36, 160],
};
const ROOTS = {
    count: {realistic: 24, toy: 4},
    plateRadius: {realistic: 0.06, toy: 0.14},
    length: {realistic: 0.32, toy: 0.24},
};
/** `lean` is in degrees about the tie. */
const PLANTS = {
    realistic: [
        {x: -0.19, y: -0.08, z: 0.04, lean: -1},
        {x: 0, y: -0.12, z: -0.14, lean: 0},
        {x: 0.19, y: -0.08, z: 0.08, lean: 1},
        {x: -0.27, y: 0.09, z: -0.05, lean: 5},
        {x: 0, y: 0.1, z: 0.1, lean: 2},
        {x: 0.27, y: 0.09, z: -0.02, lean: -5},
    ],
    toy: [
        {x: -0.52, y: 0.04, z: 0.06, lean: 10},
        {x: 0, y: -0.08, z: -0.06, lean: 0},
        {x: 0.52, y: 0.04, z: 0.06, lean: -10},
    ],
};
const LEAF_FAN = {
    offsets: {realistic: [-0.24, 0, 0.24], toy: [-0.26, 0.26]},
    /** Lateral offset of the leaf tips, per unit of a plant's x. */
    splay: {realistic: 1.4, toy: 1.3},
    height: {realistic: 2.5, toy: 2.2},
};
const SHAFT_PATH = [
    [0, 0, -1.3],
    [0, 0, 0.45],
] as const;
const TIE = {radii: {realistic: [0.39, 0.24], toy: [0.84, 0.39]}, level: 0, toyColor: 0xf0505c} as const;
const POSE = {realistic: {rotation: [-22, 42, -6]}, toy: {rotation: [-12, 8, 0]}} as const;
const EXPRESSIONS = ['calm', 'laugh', 'smile'] as const;
const FACE = {size: 0.44, offset: [0, -0.5]} as const;

function createPlant(style: Style, tipX: number, seed: number): Mesh[] {
    const {offsets, height} = style.resolveValues(LEAF_FAN);
    const getJitter = style.createJitter(seed);
    const leaves = offsets.map(offset => {
        const x = tipX + offset + 0.1 * getJitter();
        const y = 0.25 * getJitter();
        const z = height * (1 + 0.14 * getJitter()) - 0.3 * x * x;
        return createStalk(
            style,
            LEAF,
            [
                [0.1 * offset, 0, 0.15],
                [0.28 * x + 0.2 * offset, 0.4 * y, 0.48 * z],
                [x, y, z],
            ],
            seed,
        );
    });
    const roots = transformMesh(createRootTuft(style, ROOTS, seed), {position: SHAFT_PATH[0]});
    return [createStalk(style, SHAFT, SHAFT_PATH, seed), roots, ...leaves];
}

export default function buildGreenOnion(style: Style): Mesh[] {
    const plants = style.selectValue(PLANTS).flatMap(({x, y, z, lean}, index) => {
        const plant = createPlant(style, x * style.selectValue(LEAF_FAN.splay), index);
        const face = {...FACE, expression: EXPRESSIONS[index]};
        return transformGroup(addToyFace(style, plant, face), {rotation: [0, lean, 0], position: [x, y, z]});
    });
    return poseGroup([...plants, createBunchTie(style, style.resolveValues(TIE))], style.selectValue(POSE));
}
