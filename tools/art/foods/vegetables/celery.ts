import {MathUtils} from 'three';
import {type Stalk, createStalk} from '../../builders/stalk';
import {type Tuple3, vec3} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {transformGroup, transformMesh} from '../../geometry/transform';
import {createPalmateLeaf} from '../../parts/palmateLeaf';
import {createTube} from '../../parts/stem';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const STALK: Stalk = {
    colors: {
        realistic: [
            [0, 0xe4e0b8],
            [0.12, 0xdce8b0],
            [0.45, 0xb0d068],
            [1, 0x94c04c],
        ],
        toy: [
            [0.05, 0xe8f8b8],
            [0.5, 0xb8e868],
            [1, 0x94d848],
        ],
    },
    streakColor: 0x84b044,
    radius: {realistic: 0.2, toy: 0.36},
    taper: [
        [0, 0.9],
        [0.12, 1.4],
        [0.4, 1.1],
        [0.92, 0.75],
        [1, 0.6],
    ],
    ribs: {realistic: {count: 18, height: 0.05}, toy: {count: 12, height: 0.06}},
    groove: {u: 0.5, depth: 0.85},
    resolution: [220, 200],
};
const BRANCH = {
    radius: {realistic: 0.05, toy: 0.1},
    tipRadius: {realistic: 0.018, toy: 0.06},
    color: {realistic: 0x94c04c, toy: 0x94d848},
};
const LEAF = {
    length: {realistic: 0.42, toy: 0.62},
    lobeCount: 3,
    lobeDepth: 0.42,
    spread: 200,
    toothCount: 15,
    palette: {dark: 0x68a830, light: 0xa8d450, vein: 0xb8d478},
};
/** The first stalk carries the toy's face. */
const STALKS = {
    realistic: [
        {azimuth: -8, height: 2.7, tipOffset: 0.36},
        {azimuth: 52, height: 3, tipOffset: 0.44},
        {azimuth: -66, height: 2.95, tipOffset: 0.5},
        {azimuth: 108, height: 2.8, tipOffset: 0.66},
        {azimuth: -122, height: 2.7, tipOffset: 0.78},
        {azimuth: 175, height: 3.2, tipOffset: 0.3},
    ],
    toy: [
        {azimuth: 0, height: 2.3, tipOffset: 0.36},
        {azimuth: 84, height: 2.3, tipOffset: 0.75},
        {azimuth: -84, height: 2.3, tipOffset: 0.75},
    ],
};
const SPRIG = {
    branchAngles: {realistic: [-32, 0, 30], toy: [-30, 0, 30]},
    leafAngles: {realistic: [-65, 0, 65], toy: [0]},
    length: {realistic: 0.72, toy: 0.5},
};
const POSE = {realistic: {rotation: [-20, 40, -6]}, toy: {rotation: [-6, 12, 0]}} as const;
const FACE = {expression: 'laugh', size: 0.58, offset: [0, -0.3], blushColor: 0xff9a86} as const;

/** Returns the leafy branches at the top of one stalk, spread in the XZ plane. */
function createSprig(style: Style, leaf: Mesh, seed: number): Mesh[] {
    const {branchAngles, leafAngles, length} = style.resolveValues(SPRIG);
    const getJitter = style.createJitter(seed);
    return branchAngles.flatMap(branchAngle => {
        const tip: Tuple3 = [0, 0.25 * getJitter() + 0.004 * Math.abs(branchAngle), length * (1 + 0.35 * getJitter())];
        const branch = createTube({...style.resolveValues(BRANCH), path: [[0, 0, -0.1], tip]});
        const leaves = leafAngles.map(angle =>
            transformMesh(leaf, {
                scale: 1 + 0.2 * getJitter(),
                rotation: [90 + 35 * getJitter(), angle - 90, 35 * getJitter()],
                position: tip,
            }),
        );
        return transformGroup([branch, ...leaves], {rotation: [0, branchAngle, 0]});
    });
}

export default function buildCelery(style: Style): Mesh[] {
    const leaf = createPalmateLeaf(style, style.resolveValues(LEAF));
    const parts = style.selectValue(STALKS).flatMap(({azimuth, height, tipOffset}, seed) => {
        const path: Tuple3[] = [
            [0, -0.14, 0],
            [0, -0.29, 0.5],
            [0, -0.18 - 0.28 * tipOffset, 0.6 * height],
            [0, -tipOffset, height],
        ];
        const top = vec3(0, -tipOffset, height - 0.08).applyAxisAngle(vec3(0, 0, 1), MathUtils.degToRad(azimuth));
        return [
            transformMesh(createStalk(style, STALK, path, seed), {rotation: [0, 0, azimuth]}),
            ...transformGroup(createSprig(style, leaf, seed), {rotation: [0, 24 * top.x, 0], position: top.toArray()}),
        ];
    });
    return poseGroup(addToyFace(style, parts, FACE), style.selectValue(POSE));
}
