import {type Berry, createBerry} from '../../builders/berry';
import {createBerryString} from '../../builders/berryString';
import {createOvalProfile} from '../../geometry/lathe';
import type {Mesh} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {transformMesh} from '../../geometry/transform';
import {createPalmateLeaf} from '../../parts/palmateLeaf';
import {GREEN_STEM, createTwig} from '../../parts/stem';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const BERRY: Berry = {
    profile: createOvalProfile({radius: 1, halfHeight: 0.96}),
    resolution: [200, 110],
    material: 'waxy',
    roughness: 0.25,
    palette: {
        skin: {realistic: 0x0e0b16, toy: 0x281c44},
        light: {realistic: 0x241226, toy: 0x3c2860},
        dark: {realistic: 0x08080e, toy: 0x201638},
        scar: {realistic: 0x301e12, toy: 0x8a5c34},
    },
    scarLength: 0.06,
    remnant: {length: 0.24, radius: 0.14},
};
const STEM = {
    ...GREEN_STEM,
    path: [
        [-0.85, 0.2, 2.6],
        [-0.45, 0.15, 2.3],
        [-0.1, 0, 1.6],
        [0.1, -0.1, 1],
    ],
    radius: {realistic: 0.036, toy: 0.07},
} as const;
const STRING = {
    path: STEM.path,
    sites: {
        realistic: [
            [-0.25, -0.75, 0.5, 0.5],
            [-0.95, -0.3, 1.4, 0.47],
            [0.62, -0.5, 1.38, 0.47],
            [0.85, -0.5, 0.45, 0.45],
            [-1, 0.1, 0.46, 0.46],
            [0.1, 0.5, 0.44, 0.44],
        ],
        toy: [
            [-0.05, -0.85, 0.72, 0.72],
            [-1, -0.1, 1.55, 0.45],
            [0.72, -0.25, 1.45, 0.44],
            [1.1, -0.3, 0.44, 0.44],
            [-1.15, -0.1, 0.45, 0.45],
        ],
    },
    pedicelOffset: 0.25,
    pedicel: {realistic: {radius: 0.018, color: 0x8c9a3c}, toy: {radius: 0.045, color: 0x54bc3c}},
} as const;
const LEAF = {length: 1.55, lobeCount: 5, lobeDepth: 0.36, spread: 290, bend: 0.4};
const LEAF_POSE = {rotation: [72, -42, 8], position: [0, 0.45, 1.85]} as const;
const FACE = {expression: 'smile', size: 0.78, lineColor: 0xf4e6ff, blushColor: 0xe870b0} as const;

export default function buildBlackCurrant(style: Style): Mesh[] {
    const berries = createBerryString({...style.resolveValues(STRING), berry: createBerry(style, BERRY)});
    const leaf = transformMesh(createPalmateLeaf(style, LEAF), LEAF_POSE);
    return addToyFace(style, poseGroup([...berries, createTwig(style, style.resolveValues(STEM)), leaf]), FACE);
}
