import {MathUtils} from 'three';
import {type Stalk, createStalk} from '../../builders/stalk';
import {drapeOnFloor} from '../../geometry/drape';
import {type Tuple3, evaluateSmoothstep, createVector} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {warpPosition} from '../../geometry/noise';
import {omitFromSilhouette, poseGroup} from '../../geometry/pose';
import {deformMesh, transformGroup, transformMesh} from '../../geometry/transform';
import {createPalmateLeaf} from '../../parts/palmateLeaf';
import {createTube} from '../../parts/stem';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const STALK: Stalk = {
    colors: {
        realistic: [
            [0, 0xd8c898],
            [0.03, 0xecebc8],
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
    ribs: {realistic: {count: 16, height: 0.06}, toy: {count: 12, height: 0.06}},
    groove: {u: 0.5, depth: 0.85},
    resolution: [220, 200],
};
const BRANCH = {
    radius: {realistic: 0.05, toy: 0.1},
    tipRadius: {realistic: 0.018, toy: 0.06},
    color: {realistic: 0x94c04c, toy: 0x94d848},
};
const LEAF = {
    // The vertex count grows with `length`, so the many realistic leaflets are built small and enlarged by `scale`.
    length: {realistic: 0.19, toy: 0.62},
    scale: {realistic: 2, toy: 1},
    lobeCount: 3,
    lobeDepth: {realistic: 0.36, toy: 0.42},
    spread: {realistic: 115, toy: 200},
    toothCount: 15,
};
const LEAF_PALETTES = {
    realistic: [
        {dark: 0x4c9028, light: 0x88bc40, vein: 0xa8cc68},
        {dark: 0x68a830, light: 0xa8d450, vein: 0xb8d478},
        {dark: 0x8cbc3c, light: 0xc4dc68, vein: 0xd0e490},
    ],
    toy: [{dark: 0x68a830, light: 0xa8d450, vein: 0xb8d478}],
};
/** Distance of a stalk from the axis. */
const STALK_OFFSETS = {
    base: {realistic: 0.26, toy: 0.14},
    bulge: {realistic: 0.37, toy: 0.29},
    middle: {realistic: 0.22, toy: 0.18},
};
/** The first stalk carries the toy's face. */
const STALKS = {
    realistic: [
        {azimuth: -8, height: 3.05, tipOffset: 0.46},
        {azimuth: 52, height: 3.35, tipOffset: 0.52},
        {azimuth: -66, height: 3.2, tipOffset: 0.56},
        {azimuth: 108, height: 3, tipOffset: 0.72},
        {azimuth: -122, height: 2.6, tipOffset: 0.95},
        {azimuth: 175, height: 3.45, tipOffset: 0.3},
    ],
    toy: [
        {azimuth: 0, height: 2.3, tipOffset: 0.36},
        {azimuth: 84, height: 2.3, tipOffset: 0.75},
        {azimuth: -84, height: 2.3, tipOffset: 0.75},
    ],
};
const LOOSE_STALK = {azimuth: 0, height: 2.9, tipOffset: 0.3};
const LOOSE_STALK_POSE = {scale: 0.85, rotation: [-88, 0, -104], position: [-1.65, -0.8, -0.12]} as const;
const SPRIG = {
    branchAngles: {realistic: [-24, 0, 22], toy: [-30, 0, 30]},
    leafAngles: {realistic: [-80, -45, 0, 45, 80], toy: [0]},
    length: {realistic: 0.72, toy: 0.5},
};
const POSE = {realistic: {rotation: [0, 0, -6]}, toy: {rotation: [-6, 12, 0]}} as const;
const FACE = {expression: 'laugh', size: 0.58, offset: [0, -0.3], blushColor: 0xff9a86} as const;

/** Returns a folded, drooping leaflet. `seed` selects its palette. */
function createLeaflet(style: Style, seed: number): Mesh {
    const palettes = style.selectValue(LEAF_PALETTES);
    const {scale, ...shape} = style.resolveValues(LEAF);
    const leaf = transformMesh(createPalmateLeaf(style, {...shape, palette: palettes[seed % palettes.length]}), {
        scale,
    });
    return deformMesh(leaf, point =>
        point.setZ(point.z + style.realism * (0.35 * Math.abs(point.y) - 0.8 * point.x ** 2)),
    );
}

/** Returns the leafy branches at the top of one stalk, spread in the XZ plane. */
function createSprig(style: Style, seed: number): Mesh[] {
    const {branchAngles, leafAngles, length} = style.resolveValues(SPRIG);
    const getJitter = style.createJitter(seed);
    return branchAngles.flatMap((branchAngle, branchIndex) => {
        const leaf = createLeaflet(style, seed + branchIndex);
        const tip: Tuple3 = [0, 0.25 * getJitter() + 0.004 * Math.abs(branchAngle), length * (1 + 0.35 * getJitter())];
        const branch = createTube({...style.resolveValues(BRANCH), path: [[0, 0, -0.1], tip]});
        const leaves = leafAngles.map(angle =>
            transformMesh(leaf, {
                scale: 1 + 0.3 * getJitter(),
                rotation: [90 + 35 * getJitter(), angle - 90, 35 * getJitter()],
                position: createVector(...tip)
                    .multiplyScalar(1 - 0.55 * style.realism * (angle / 90) ** 2)
                    .toArray(),
            }),
        );
        return transformGroup([branch, ...leaves], {rotation: [0, branchAngle, 0]});
    });
}

function createLeafyStalk(style: Style, {azimuth, height, tipOffset}: typeof LOOSE_STALK, seed: number): Mesh[] {
    const offsets = style.resolveValues(STALK_OFFSETS);
    const path: Tuple3[] = [
        [0, -offsets.base, 0],
        [0, -offsets.bulge, 0.5],
        [0, -offsets.middle - 0.28 * tipOffset, 0.6 * height],
        [0, -tipOffset, height],
    ];
    const top = createVector(0, -tipOffset, height - 0.08).applyAxisAngle(
        createVector(0, 0, 1),
        MathUtils.degToRad(azimuth),
    );
    return [
        transformMesh(createStalk(style, STALK, path, seed), {rotation: [0, 0, azimuth]}),
        ...transformGroup(createSprig(style, seed), {rotation: [0, 24 * top.x, 0], position: top.toArray()}),
    ];
}

/** Bends the stalks slightly and the thin branches and leaves above them strongly. */
function warpPart(part: Mesh): Mesh {
    return deformMesh(part, point => {
        const bentPoint = warpPosition(point, {frequency: 0.6, amplitude: 0.1 * evaluateSmoothstep(0, 2.5, point.z)});
        return warpPosition(bentPoint, {
            frequency: 2,
            octaves: 3,
            amplitude: 0.055 * evaluateSmoothstep(2.6, 3.6, point.z),
        });
    });
}

export default function buildCelery(style: Style): Mesh[] {
    const bunch = style.selectValue(STALKS).flatMap((stalk, seed) => createLeafyStalk(style, stalk, seed));
    if (style.isToy) {
        return poseGroup(addToyFace(style, bunch, FACE), POSE.toy);
    }
    const looseStalk = drapeOnFloor(createLeafyStalk(style, LOOSE_STALK, 7).map(warpPart), LOOSE_STALK_POSE);
    return [...poseGroup(bunch.map(warpPart), POSE.realistic), ...omitFromSilhouette(looseStalk)];
}
