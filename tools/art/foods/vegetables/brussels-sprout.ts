import {type HeadSection, createHeadHalf} from '../../builders/headSection';
import {type LeafyHead, createLeafyHead} from '../../builders/leafyHead';
import {type Stalk, createStalk} from '../../builders/stalk';
import type {Mesh} from '../../geometry/mesh';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const SPROUT: LeafyHead = {
    palette: {
        inner: {realistic: 0xc4dc74, toy: 0xb8e860},
        outer: {realistic: 0x4c8c2c, toy: 0x2c9430},
        patch: {realistic: 0x7cb038, toy: 0x68c038},
        vein: {realistic: 0xd4e4a4, toy: 0xb8e878},
    },
    leaves: [
        {azimuth: 170, radius: 0.975, arcLength: 3.7, flare: 0, maturity: 0},
        {azimuth: -10, radius: 1.01, arcLength: 3.1, flare: 0.05, maturity: 0.15},
        {azimuth: 95, radius: 1.08, arcLength: 2.6, flare: 0.1, maturity: 0.55},
        {azimuth: -84, radius: 1.12, arcLength: 2.2, flare: 0.17, maturity: 0.8},
        {azimuth: 20, radius: 1.17, arcLength: 1.3, flare: 0.14, maturity: 0.9},
    ],
    frill: 0.6,
    blisterHeight: 0.006,
    toyOpenness: 0.1,
    veinOpacity: 0.5,
    resolution: [280, 90],
};
const SECTION: HeadSection = {
    palette: {
        core: 0xe0e4ac,
        flesh: 0xf0eeb4,
        innerSkin: 0xdcd868,
        outerSkin: {realistic: 0x78ac38, toy: 0x54b434},
        gap: 0x88902c,
    },
    layerCount: {realistic: 9, toy: 3},
};
const STUB: Stalk = {
    colors: {realistic: [[0, 0xd0dca0]], toy: [[0, 0xd4f090]]},
    streakColor: 0x9cb060,
    cutColor: 0xdcd4a4,
    radius: {realistic: 0.27, toy: 0.3},
    taper: [
        [0, 0.9],
        [1, 1.3],
    ],
    resolution: [48, 140],
};
const STUB_PATH = [
    [0, 0, -1.4],
    [0, 0, -0.9],
] as const;
const POSES = {
    realistic: [
        {scale: [0.95, 0.95, 1.12], rotation: [25, 50, -10], position: [-0.85, 2.4, 0]},
        {scale: [0.9, 0.9, 1.05], rotation: [10, -58, -20], position: [1.3, 1.5, 0]},
        {scale: [0.84, 0.84, 0.96], rotation: [-10, 70, 28], position: [-1.15, -0.6, 0]},
        {scale: [0.56, 0.56, 0.66], rotation: [20, -70, 10], position: [-0.6, -3.1, 0]},
    ],
    toy: [
        {scale: 0.8, rotation: [-8, -10, 0], position: [-1.3, -0.4, 0]},
        {scale: 0.8, rotation: [-8, 10, 0], position: [1.3, -0.4, 0]},
        {scale: 1.1, rotation: [-8, 0, 0], position: [0, 2.2, 0]},
    ],
} as const;
const HALF_POSE = {
    realistic: {scale: [0.92, 1.08, 0.92], rotation: [52, 0, -14], position: [1.15, -1.9, 0]},
    toy: {scale: [0.8, 0.88, 0.8], rotation: [52, 0, 0], position: [0, -2, 0]},
} as const;
const EXPRESSIONS = ['smile', 'surprise', 'joy'] as const;
const FACE = {size: 0.86, offset: [0, 0.06], blushColor: 0xff9a86} as const;

export default function buildBrusselsSprout(style: Style): Mesh[] {
    const sprouts = style.selectValue(POSES).flatMap((pose, index) => {
        const sprout = [...createLeafyHead(style, SPROUT, 10 * index), createStalk(style, STUB, STUB_PATH, index)];
        return poseGroup(addToyFace(style, sprout, {...FACE, expression: EXPRESSIONS[index]}), pose);
    });
    return [...sprouts, ...poseAccessory(createHeadHalf(style, SECTION), style.selectValue(HALF_POSE))];
}
