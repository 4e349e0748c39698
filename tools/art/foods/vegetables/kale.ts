import {type StalkedLeaf, createStalkedLeaf} from '../../builders/stalkedLeaf';
import {drapeOnFloor} from '../../geometry/drape';
import type {Mesh} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const LEAF: StalkedLeaf = {
    blade: {
        palette: {
            young: {realistic: 0x347448, toy: 0x70cc78},
            mature: {realistic: 0x84c074, toy: 0x14804c},
            patch: 0x447c5c,
            vein: {realistic: 0xb4d098, toy: 0xb4e8a8},
        },
        outline: [
            [0.05, 0],
            [0.55, 0.1],
            [0.92, 0.34],
            [1, 0.58],
            [0.8, 0.82],
            [0.4, 0.96],
            [0, 1],
        ],
        ruffles: {
            realistic: [
                {wavelength: 0.5, height: 0.24, extent: 0.55},
                {wavelength: 0.09, height: 0.09, extent: 0.17},
                {wavelength: 0.018, height: 0.028, extent: 0.05},
            ],
            toy: [{wavelength: 0.42, height: 0.17, extent: 0.36}],
        },
        midrib: {halfWidth: {realistic: 0.048, toy: 0.08}, height: 0.04, end: 0.96},
        veins: {count: {realistic: 14, toy: 10}, angle: 0.8, width: {realistic: 0.014, toy: 0.03}, opacity: 0.7},
        blisterHeight: -0.014,
        fanRatio: 0.8,
        isFrilled: true,
        marginLift: 0.42,
        marginOpacity: 0.4,
        undulation: 0.1,
        resolution: [80, 1800],
        roughness: 0.42,
    },
    petiole: {
        colors: {
            realistic: [
                [0, 0x98bc64],
                [1, 0xa8c490],
            ],
            toy: [[0, 0xb4e8a8]],
        },
        streakColor: 0x78a468,
        cutColor: 0xd8e0b4,
        radius: {realistic: 0.066, toy: 0.12},
        taper: [
            [0, 1.1],
            [0.8, 0.9],
            [1, 0.6],
        ],
        ribs: {realistic: {count: 7, height: 0.14}, toy: {count: 0, height: 0}},
        resolution: [56, 160],
    },
    bladeLength: {realistic: 2.5, toy: 2.3},
    bladeWidth: {realistic: 1.15, toy: 1.9},
    cup: -0.3,
};
/** `spread` is the x of the blade's base, and `y` is its depth in the bunch. The first leaf carries the toy's face. */
const LEAVES = {
    realistic: [
        {spread: 0.02, y: -0.36, scale: 0.95, roll: -28, maturity: 0.55},
        {spread: -0.32, y: 0, scale: 1, roll: -12, maturity: 0.4},
        {spread: 0.34, y: -0.6, scale: 0.8, roll: -50, maturity: 0.65},
        {spread: -0.6, y: 0.3, scale: 0.78, roll: 10, maturity: 0.5},
        {spread: 0.22, y: 0.25, scale: 0.98, roll: -20, maturity: 0.3},
    ],
    toy: [
        {spread: 0, y: -0.3, scale: 1, roll: 0, maturity: 0.3, faceLevel: 0.47},
        {spread: -0.42, y: 0.34, scale: 0.85, roll: 8, maturity: 0.9},
        {spread: 0.42, y: 0.36, scale: 0.88, roll: -8, maturity: 0.9},
    ],
};
const POSE = {realistic: {rotation: [0, 66, 22], position: [0, 0, 0.3]}, toy: {rotation: [-22, 0, 0]}} as const;
const FACE = {expression: 'wink', size: 0.9, offset: [0, -0.08], blushColor: 0xff9a96} as const;

export default function buildKale(style: Style): Mesh[] {
    const getJitter = style.createJitter(1);
    const leaves = style.selectValue(LEAVES).flatMap(({spread, y, ...pose}, index) => {
        const path = [
            [0.3 * spread, 0.5 * y, -0.65 + 0.14 * getJitter()],
            [0.4 * spread, 0.6 * y, -0.2],
            [spread, y, 0.3],
        ] as const;
        return createStalkedLeaf(style, LEAF, {...pose, path, seed: index + 1});
    });
    return style.isToy ? addToyFace(style, poseGroup(leaves, POSE.toy), FACE) : drapeOnFloor(leaves, POSE.realistic);
}
