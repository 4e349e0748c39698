import {type HeadSection, createHeadHalf} from '../../builders/headSection';
import {type LeafyHead, createLeafyHead} from '../../builders/leafyHead';
import type {Mesh} from '../../geometry/mesh';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const HEAD: LeafyHead = {
    palette: {
        inner: {realistic: 0x862868, toy: 0xc874d4},
        outer: {realistic: 0x4c2458, toy: 0x64248c},
        patch: {realistic: 0x602060, toy: 0x8c38a8},
        vein: {realistic: 0xb468ac, toy: 0xe4b0f0},
    },
    leaves: [
        {azimuth: 185, radius: 0.975, arcLength: 3.6, flare: 0, maturity: 0.1},
        {azimuth: -70, radius: 1, arcLength: 3.5, flare: 0.02, maturity: 0.2},
        {azimuth: 14, radius: 1.06, arcLength: 2.75, flare: 0.07, maturity: 0.35},
        {azimuth: -100, radius: 1.13, arcLength: 2.05, flare: 0.2, maturity: 0.8},
    ],
    frill: 0.6,
    toyOpenness: 0.75,
    veinOpacity: 0.7,
    blisterHeight: 0.006,
};
const SECTION: HeadSection = {
    palette: {
        core: 0xe4dcc4,
        flesh: 0xe4cce0,
        innerSkin: {realistic: 0x841c70, toy: 0x9830a4},
        outerSkin: {realistic: 0x581450, toy: 0x74248c},
        gap: 0x280624,
    },
    layerCount: {realistic: 14, toy: 4},
};
const HEAD_POSE = {rotation: [0, -5, 0]} as const;
const HALF_POSE = {
    realistic: {scale: 0.88, rotation: [58, 0, -10], position: [1.1, -1.55, 0]},
    toy: {scale: 0.68, rotation: [62, 0, -12], position: [1.25, -1.55, 0]},
} as const;
const FACE = {expression: 'cat', size: 0.86, offset: [-0.02, 0.1], roll: 5, blushColor: 0xff8cb4} as const;

export default function buildRedCabbage(style: Style): Mesh[] {
    return [
        ...addToyFace(style, poseGroup(createLeafyHead(style, HEAD), HEAD_POSE), FACE),
        ...poseAccessory(createHeadHalf(style, SECTION), style.selectValue(HALF_POSE)),
    ];
}
