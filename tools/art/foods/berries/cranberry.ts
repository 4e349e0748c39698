import {type Berry, createBerryBody} from '../../builders/berry';
import {blendColors} from '../../geometry/color';
import {createOvalProfile} from '../../geometry/lathe';
import {smoothstep} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {poseAccessory, poseGroup, poseOnSupports} from '../../geometry/pose';
import {transformMesh} from '../../geometry/transform';
import {createCrosswiseHalf, createWhole} from '../../parts/body';
import type {Flesh} from '../../parts/cutFace';
import {createLeaf} from '../../parts/leaf';
import {createSeed} from '../../parts/seed';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const BERRY: Berry = {
    profile: [...createOvalProfile({radius: 1, halfHeight: 1.14, exponent: 2.1}).slice(0, -2), [0.08, 1.08], [0, 1.1]],
    resolution: [220, 130],
    material: 'polished',
    roughness: 0.22,
    palette: {
        skin: {realistic: 0xa50c1c, toy: 0xcc1230},
        light: {realistic: 0xcc2a28, toy: 0xe42a3c},
        dark: {realistic: 0x5e0616, toy: 0xa80c2c},
        scar: 0x38160e,
    },
    scarLength: 0.05,
};
const FLESH_PALETTE = {flesh: {realistic: 0xf0d8cc, toy: 0xffe6e0}, blush: 0xe0566a, skin: 0xa80c20, chamber: 0xc23a48};
const CHAMBER = {offset: 0.29, radius: 0.25, depth: {realistic: 0.3, toy: 0.1}};
const SEED = {radii: [0.05, 0.09, 0.04], color: 0xc0843c} as const;
const SEED_POSE = {realistic: {position: [0.02, -0.3, -0.1]}, toy: {position: [0, -0.38, 0]}} as const;
const SEED_AZIMUTHS = [45, 135, 225, 315];
const BASE_POSES = {
    realistic: [
        {scale: 0.95, rotation: [74, 0, -28], position: [-1.35, -0.6, 0]},
        {scale: 0.98, rotation: [0, 70, -30], position: [1.25, 0.2, 0]},
        {rotation: [100, 40, 110], position: [-0.7, 1.7, 0]},
    ],
    toy: [
        {scale: 0.66, rotation: [50, 0, -48], position: [-1.35, -1.5, 0]},
        {scale: 0.8, rotation: [20, 40, 0], position: [1.7, 1.7, 0]},
        {scale: 0.8, rotation: [20, -30, 0], position: [-1.55, 1.8, 0]},
    ],
} as const;
const TOP_POSE = {
    realistic: {rotation: [52, 0, 40], position: [-0.15, 0.25, 0]},
    toy: {scale: 1.45, rotation: [10, 8, 0]},
} as const;
const HALF_POSE = {
    realistic: {rotation: [50, 14, -12], position: [0.6, -2.1, 0]},
    toy: {scale: 0.88, rotation: [56, 0, 6], position: [1.3, -2, 0]},
} as const;
const LEAF = {length: 1.4, width: 0.6, roundness: 0.8, veinCount: 5};
const LEAF_POSES = [
    {rotation: [60, -62, 0], position: [0.9, 0.9, 1.75]},
    {rotation: [60, -26, 0], position: [1.05, 0.9, 1.7]},
] as const;
const FACE = {expression: 'joy', size: 1.55, roll: -6, offset: [0, 0.15], blushColor: 0xff8f9c} as const;

function createFlesh(style: Style): Flesh {
    const palette = style.resolveValues(FLESH_PALETTE);
    const {offset, radius, depth: chamberDepth} = style.resolveValues(CHAMBER);
    const seed = transformMesh(createSeed(SEED), style.selectValue(SEED_POSE));
    return {
        createDetails: () => SEED_AZIMUTHS.map(azimuth => transformMesh(seed, {rotation: [0, 0, azimuth]})),
        shadeFace: ({position, depth}) => {
            const waver = style.sampleNoise(position, {frequency: 2.2, octaves: 2});
            const grain = style.sampleNoise(position, {frequency: 14, octaves: 2});
            const distance = Math.hypot(Math.abs(position.x) - offset, Math.abs(position.y) - offset) + 0.035 * waver;
            const chamber = smoothstep(radius, radius - 0.09, distance);
            return {
                color: blendColors(
                    palette.flesh,
                    [palette.blush, smoothstep(0.3, 0.02, depth) + 0.14 * grain + 0.1 * waver],
                    [palette.chamber, 1.5 * chamber],
                    [palette.skin, smoothstep(0.09, 0.04, depth)],
                ),
                roughness: 0.35,
                height: 0.004 * grain - chamberDepth * chamber,
            };
        },
    };
}

export default function buildCranberry(style: Style): Mesh[] {
    const body = createBerryBody(style, BERRY);
    const berry = createWhole(body);
    const leaf = createLeaf(style, LEAF);
    const baseBerries = style.selectValue(BASE_POSES).flatMap(pose => poseGroup([berry], pose));
    return [
        ...addToyFace(style, poseOnSupports([berry], baseBerries, style.selectValue(TOP_POSE)), FACE),
        ...baseBerries,
        ...LEAF_POSES.map(pose => transformMesh(leaf, pose)),
        ...poseAccessory(
            createCrosswiseHalf(style, {...body, resolution: [400, 130]}, createFlesh(style)),
            style.selectValue(HALF_POSE),
        ),
    ];
}
