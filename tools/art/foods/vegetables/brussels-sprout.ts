import {
    type HeadSection,
    type LeafyHead,
    TOY_WRAPPER_LEAVES,
    createHeadHalf,
    createLeafyHead,
} from '../../builders/leafyHead';
import {type Stalk, createStalk} from '../../builders/stalk';
import type {Mesh} from '../../geometry/mesh';
import {poseAccessory, poseGroup, poseOnSupports} from '../../geometry/pose';
import {transformGroup} from '../../geometry/transform';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const SPROUT: LeafyHead = {
    palette: {
        inner: {realistic: 0xc4dc74, toy: 0xb8e860},
        outer: {realistic: 0x4c8c2c, toy: 0x2c9430},
        patch: {realistic: 0x7cb038, toy: 0x68c038},
        vein: {realistic: 0xd4e4a4, toy: 0xb8e878},
    },
    leaves: {
        realistic: [
            {azimuth: 170, radius: 0.975, arcLength: 3.7, flare: 0, maturity: 0.1},
            {azimuth: -10, radius: 1, arcLength: 3.1, flare: 0.03, maturity: 0.25},
            {azimuth: 88, radius: 1.05, arcLength: 2.7, flare: 0.07, maturity: 0.6},
            {azimuth: -74, radius: 1.09, arcLength: 2.3, flare: 0.12, maturity: 0.85},
        ],
        toy: TOY_WRAPPER_LEAVES,
    },
    frill: 0.3,
    blisterHeight: 0.005,
    resolution: [240, 90],
};
const SECTION: HeadSection = {
    palette: {
        core: 0xe0e4ac,
        flesh: 0xf0eeb4,
        innerSkin: 0xdcd458,
        outerSkin: {realistic: 0x78ac38, toy: 0x54b434},
        gap: 0x88902c,
    },
    layerCount: {realistic: 8, toy: 3},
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
    [0, 0, -1.24],
    [0, 0, -0.9],
] as const;
const SPROUT_SCALE = [0.96, 0.96, 1.08] as const;
const FLOOR_POSES = {
    realistic: [
        {rotation: [-10, 62, 20], position: [-1.15, -1.35, 0]},
        {rotation: [20, -50, 0], position: [-0.95, 1, 0]},
        {rotation: [0, -65, -30], position: [1.25, -0.1, 0]},
    ],
    toy: [
        {rotation: [-8, -10, 0], position: [-1.15, 0, 0]},
        {rotation: [-8, 10, 0], position: [1.15, 0, 0]},
    ],
} as const;
const TOP_POSE = {
    realistic: {rotation: [10, -80, -10], position: [-0.22, -0.1, 0]},
    toy: {rotation: [-8, 0, 0], position: [0, 1.2, 0]},
} as const;
const HALF_POSE = {
    realistic: {scale: [0.92, 1.08, 0.92], rotation: [52, 0, -14], position: [1, -2.3, 0]},
    toy: {scale: [0.8, 0.88, 0.8], rotation: [52, 0, 0], position: [0, -2, 0]},
} as const;
const EXPRESSIONS = ['smile', 'surprise', 'joy'] as const;
const FACE = {size: 0.86, offset: [0, 0.16], blushColor: 0xff9a86} as const;

export default function buildBrusselsSprout(style: Style): Mesh[] {
    const parts = [...createLeafyHead(style, SPROUT), createStalk(style, STUB, STUB_PATH)];
    const sprout = transformGroup(parts, {scale: SPROUT_SCALE});
    const floorSprouts = style.selectValue(FLOOR_POSES).map(pose => poseGroup(sprout, pose));
    const topSprout = poseOnSupports(sprout, floorSprouts.flat(), style.selectValue(TOP_POSE));
    return [
        ...[...floorSprouts, topSprout].flatMap((group, index) =>
            addToyFace(style, group, {...FACE, expression: EXPRESSIONS[index]}),
        ),
        ...poseAccessory(createHeadHalf(style, SECTION), style.selectValue(HALF_POSE)),
    ];
}
