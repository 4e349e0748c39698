import {type StalkedLeaf, createStalkedLeaf} from '../../builders/stalkedLeaf';
import type {Mesh} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const LEAF: StalkedLeaf = {
    blade: {
        palette: {
            young: {realistic: 0x88ac3c, toy: 0x6cc840},
            mature: {realistic: 0x4c882c, toy: 0x2c9c38},
            patch: 0x3c7428,
            vein: {realistic: 0xb88060, toy: 0xf47c84},
        },
        outline: [
            [0.2, 0],
            [0.62, 0.16],
            [0.98, 0.44],
            [0.96, 0.72],
            [0.7, 0.9],
            [0.35, 0.98],
            [0, 1],
        ],
        ruffles: {
            realistic: [
                {wavelength: 0.42, height: 0.1, extent: 0.9},
                {wavelength: 0.15, height: 0.025, extent: 0.3},
            ],
            toy: [{wavelength: 0.4, height: 0.05, extent: 0.5}],
        },
        midrib: {halfWidth: 0.11, height: 0.04, end: 0.85},
        veins: {count: {realistic: 6, toy: 4}, angle: 0.7, width: {realistic: 0.055, toy: 0.07}, opacity: 0.85},
        blisterHeight: -0.016,
        resolution: [170, 220],
    },
    petiole: {
        colors: {
            realistic: [
                [0, 0xe0909c],
                [0.08, 0xc02040],
                [0.55, 0xc02c3c],
                [0.85, 0xc86058],
                [1, 0xb08858],
            ],
            toy: [
                [0, 0xf8708c],
                [0.2, 0xe82450],
                [0.75, 0xf03c5c],
                [1, 0xf47c84],
            ],
        },
        streakColor: 0x8c1028,
        cutColor: 0xf0a8a0,
        radius: {realistic: 0.2, toy: 0.27},
        taper: [
            [0, 1.08],
            [0.5, 1],
            [0.85, 0.78],
            [1, 0.4],
        ],
        ribs: {realistic: {count: 13, height: 0.045}, toy: {count: 7, height: 0.07}},
        groove: {u: 0.42, depth: 0.5},
        flecking: 0.35,
        resolution: [180, 420],
    },
    bladeLength: {realistic: 0.85, toy: 1},
    bladeWidth: {realistic: 0.95, toy: 1.15},
    cup: -0.3,
};
const PATHS = {
    realistic: [
        [
            [-0.42, 0, 0.05],
            [-0.39, 0.05, 1.6],
            [-0.72, 0.12, 3.2],
        ],
        [
            [0, -0.12, -0.1],
            [0.02, -0.14, 1.7],
            [-0.02, -0.12, 3.5],
        ],
        [
            [0.43, 0, 0.15],
            [0.41, 0.05, 1.6],
            [0.7, 0.12, 3.15],
        ],
    ],
    toy: [
        [
            [-0.52, 0.1, 0],
            [-0.6, 0.15, 1.3],
            [-0.95, 0.2, 2.6],
        ],
        [
            [0, -0.12, 0],
            [0, -0.12, 1.5],
            [0, -0.12, 2.95],
        ],
        [
            [0.52, 0.1, 0.1],
            [0.6, 0.15, 1.4],
            [0.95, 0.2, 2.6],
        ],
    ],
} as const;
const POSE = {realistic: {rotation: [-30, -42, -8]}, toy: {rotation: [-8, 10, 0]}} as const;
const FACES = [
    {expression: 'calm', offset: [0.04, 0]},
    {expression: 'laugh', offset: [0, 0.1]},
    {expression: 'surprise', offset: [-0.05, 0]},
] as const;
const FACE = {size: 0.39, blushColor: 0xffb0b4};

export default function buildRhubarb(style: Style): Mesh[] {
    const stalks = style.selectValue(PATHS).flatMap((path, index) => {
        const [blade, petiole] = createStalkedLeaf(style, LEAF, {path, maturity: 0.8, seed: index});
        return addToyFace(style, [petiole, blade], {...FACE, ...FACES[index]});
    });
    return poseGroup(stalks, style.selectValue(POSE));
}
