import {MathUtils} from 'three';
import {OVATE_OUTLINE} from '../../builders/broadLeaf';
import {type StalkedLeaf, createStalkedLeaf} from '../../builders/stalkedLeaf';
import {drapeOnFloor} from '../../geometry/drape';
import type {Tuple3} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {createBunchTie} from '../../parts/bunchTie';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const LEAF: StalkedLeaf = {
    blade: {
        palette: {
            young: {realistic: 0x6cac34, toy: 0x3ca438},
            mature: {realistic: 0x347420, toy: 0x0c6420},
            patch: 0x265c1e,
            vein: {realistic: 0x9cc060, toy: 0x74cc54},
        },
        outline: OVATE_OUTLINE,
        ruffles: {realistic: [{wavelength: 0.85, height: 0.06, extent: 0.7}], toy: []},
        midrib: {halfWidth: {realistic: 0.022, toy: 0.05}, height: 0.012, end: 0.95},
        veins: {count: {realistic: 9, toy: 6}, angle: 0.9, width: {realistic: 0.02, toy: 0.04}, opacity: 0.55},
        blisterHeight: -0.009,
        undulation: 0.09,
        marginOpacity: {realistic: 0.35, toy: 0},
        roughness: 0.39,
        resolution: [130, 190],
    },
    petiole: {
        colors: {
            realistic: [
                [0, 0xb87c70],
                [0.1, 0xb4c478],
                [0.4, 0x84b044],
                [1, 0x80ac48],
            ],
            toy: [
                [0.1, 0xf0587c],
                [0.3, 0xb4e468],
                [1, 0x74cc54],
            ],
        },
        streakColor: 0x6a9c38,
        radius: {realistic: 0.036, toy: 0.095},
        taper: [
            [0, 1.1],
            [0.8, 0.85],
            [1, 0.5],
        ],
        ribs: {realistic: {count: 4, height: 0.25}, toy: {count: 0, height: 0}},
        resolution: [24, 140],
    },
    bladeLength: {realistic: 1.3, toy: 1.5},
    bladeWidth: {realistic: 0.94, toy: 1.1},
    cup: 0.35,
};
/** Each tier is a fan of leaves; `angles` are in degrees from the vertical. */
const TIERS = {
    realistic: [
        {angles: [-38, 8, 48], y: -0.7, reach: 0.62, scale: 0.7, maturity: 0.45},
        {angles: [-56, -17, 21, 56], y: -0.42, reach: 0.95, scale: 0.85, maturity: 0.7},
        {angles: [-39, -9, 14, 41], y: -0.1, reach: 1.35, scale: 0.9, maturity: 0.85},
        {angles: [-44, -23, 3, 33], y: 0.28, reach: 1.4, scale: 0.95, maturity: 0.9},
        {angles: [-50, -29, 18, 50], y: 0.58, reach: 1.1, scale: 0.95, maturity: 1},
    ],
    toy: [
        {angles: [0], y: -0.26, reach: 0.45, scale: 1.22, maturity: 0.4, faceLevel: 0.42},
        {angles: [-50, 50], y: 0.04, reach: 0.65, scale: 0.9, maturity: 0.85},
        {angles: [-21, 21], y: 0.34, reach: 1.1, scale: 1, maturity: 1},
    ],
};
const BUNCH = {halfWidth: {realistic: 0.17, toy: 0.2}, stubLength: {realistic: 0.62, toy: 0.55}};
const MEAN_ROLL = {realistic: -16, toy: 0};
const TIE = {radii: {realistic: [0.2, 0.255], toy: [0.28, 0.22]}, level: -0.05, toyColor: 0xffc233} as const;
const POSE = {realistic: {rotation: [0, 66, 26], position: [0, 0, 0.34]}, toy: {rotation: [-12, 0, 0]}} as const;
const FACE = {expression: 'smile', size: 0.76, offset: [0, -0.12], blushColor: 0xff9a86} as const;

function getPetiolePath(style: Style, angle: number, y: number, reach: number): Tuple3[] {
    const {halfWidth, stubLength} = style.resolveValues(BUNCH);
    const x = Math.sin(MathUtils.degToRad(angle));
    const z = Math.cos(MathUtils.degToRad(angle));
    const getJitter = style.createJitter(angle);
    return [
        [1.3 * halfWidth * x + 0.09 * getJitter(), 0.35 * y, -stubLength * (1 + 0.2 * getJitter())],
        [0.85 * halfWidth * x, 0.28 * y, 0],
        [(halfWidth + 0.3 * reach) * x, 0.7 * y, 0.55 * reach],
        [(halfWidth + 0.75 * reach) * x, y, (0.55 + 0.45 * z) * reach],
    ];
}

function createLeaves(style: Style): Mesh[] {
    const getJitter = style.createJitter(4);
    return style.selectValue(TIERS).flatMap(({angles, y, reach, scale, maturity, ...pose}) =>
        angles.flatMap(angle => {
            const path = getPetiolePath(style, angle, y, reach * (1 + 0.15 * getJitter()));
            return createStalkedLeaf(style, LEAF, {
                ...pose,
                path,
                scale: scale * (1 + 0.18 * getJitter()),
                maturity: maturity + 0.3 * getJitter(),
                roll: 28 * getJitter() + style.selectValue(MEAN_ROLL),
                droop: 0.14 + 0.15 * getJitter(),
                seed: angle,
            });
        }),
    );
}

export default function buildSpinach(style: Style): Mesh[] {
    const bunch = [...createLeaves(style), createBunchTie(style, style.resolveValues(TIE))];
    return style.isToy ? addToyFace(style, poseGroup(bunch, POSE.toy), FACE) : drapeOnFloor(bunch, POSE.realistic);
}
