import {type Berry, createBerry, createBerryBody} from '../../builders/berry';
import {blendColors} from '../../geometry/color';
import {createOvalProfile} from '../../geometry/lathe';
import {evaluateSmoothstep} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {poseGroup, poseOnSupports} from '../../geometry/pose';
import {sampleSectors} from '../../geometry/sectors';
import {transformMesh} from '../../geometry/transform';
import {createCrosswiseHalf, createWhole} from '../../parts/body';
import type {Flesh} from '../../parts/cutFace';
import {createLeaf} from '../../parts/leaf';
import {createSeed} from '../../parts/seed';
import {addToyFace} from '../../parts/toyFace';
import {offsetNoise} from '../../parts/variation';
import type {Style} from '../../style';

const BERRY: Berry = {
    profile: [...createOvalProfile({radius: 1, halfHeight: 1.14, exponent: 2.1}).slice(0, -2), [0.08, 1.08], [0, 1.1]],
    resolution: [220, 130],
    material: 'waxy',
    roughness: 0.27,
    palette: {
        skin: {realistic: 0xa50c1c, toy: 0xcc1230},
        light: {realistic: 0xcc2a28, toy: 0xe42a3c},
        dark: {realistic: 0x5e0616, toy: 0xa80c2c},
        scar: 0x38160e,
    },
    scarLength: 0.05,
};
/** The palettes of the berries on the floor, from dark and ripe to partly pale. */
const RIPENESS_PALETTES = [
    {...BERRY.palette, skin: {realistic: 0x740818, toy: 0xa80c2c}, light: {realistic: 0x9c1020, toy: 0xcc1230}},
    {...BERRY.palette, skin: {realistic: 0xbc1820, toy: 0xe02434}, light: {realistic: 0xe06c48, toy: 0xf04c48}},
    BERRY.palette,
];
const FLESH_PALETTE = {flesh: {realistic: 0xecc8b8, toy: 0xffe6e0}, blush: 0xd83c50, skin: 0xa80c20, chamber: 0xd05058};
/** `level` and `halfLength` are fractions of the radius of the cut face. */
const CHAMBERS = {
    count: 4,
    irregularity: {realistic: 0.05, toy: 0},
    level: 0.4,
    halfLength: 0.3,
    depth: {realistic: 0.3, toy: 0.1},
};
const SEED = {radii: [0.045, 0.085, 0.04], color: 0xb87434} as const;
const SEED_POSE = {realistic: {position: [0.02, -0.27, -0.1]}, toy: {position: [0, -0.38, 0]}} as const;
const SEED_AZIMUTHS = {realistic: [34, 58, 140, 216, 238, 306], toy: [45, 135, 225, 315]};
const BASE_POSES = {
    realistic: [
        {scale: [0.92, 0.92, 1.02], rotation: [80, 0, -48], position: [-1.55, -0.6, 0]},
        {scale: [0.9, 0.9, 1], rotation: [0, 80, -30], position: [1.45, -0.45, 0]},
        {scale: 0.95, rotation: [100, 40, 110], position: [-1.1, 1.85, 0]},
        {scale: 0.84, rotation: [0, 100, 20], position: [1.35, 1.6, 0]},
        {scale: [0.72, 0.72, 0.84], rotation: [0, -82, 24], position: [-1.65, -3.5, 0]},
        {scale: 0.76, rotation: [70, 0, 30], position: [2, -2.9, 0]},
        {scale: 0.8, rotation: [90, 0, 70], position: [0.25, 3, 0]},
    ],
    toy: [
        {scale: 0.66, rotation: [50, 0, -48], position: [-1.35, -1.5, 0]},
        {scale: 0.8, rotation: [20, 40, 0], position: [1.7, 1.7, 0]},
        {scale: 0.8, rotation: [20, -30, 0], position: [-1.55, 1.8, 0]},
    ],
} as const;
const TOP_POSE = {
    realistic: {scale: [0.95, 0.95, 1.05], rotation: [72, 0, 56], position: [-0.15, 0.3, 0]},
    toy: {scale: 1.45, rotation: [10, 8, 0]},
} as const;
const HALF_POSE = {
    realistic: {scale: [0.98, 0.92, 0.9], rotation: [44, 16, -24], position: [0.1, -2.2, 0]},
    toy: {scale: 0.88, rotation: [56, 0, 6], position: [1.3, -2, 0]},
} as const;
const LEAF = {length: 1.4, width: 0.6, roundness: 0.8, veinCount: 5, bend: {realistic: 1.1, toy: 0.6}};
const LEAF_POSES = {
    realistic: [
        {scale: 1.2, rotation: [60, -62, 0], position: [0.55, 0.9, 1.95]},
        {rotation: [45, -34, 0], position: [0.8, 0.9, 1.85]},
    ],
    toy: [
        {rotation: [60, -62, 0], position: [0.9, 0.9, 1.75]},
        {rotation: [60, -26, 0], position: [1.05, 0.9, 1.7]},
    ],
} as const;
const FACE = {expression: 'joy', size: 1.55, roll: -6, offset: [0, 0.15], blushColor: 0xff8f9c} as const;

function createFlesh(style: Style): Flesh {
    const palette = style.resolveValues(FLESH_PALETTE);
    const chambers = style.resolveValues(CHAMBERS);
    const seed = transformMesh(createSeed(SEED), style.selectValue(SEED_POSE));
    return {
        createDetails: () =>
            style.selectValue(SEED_AZIMUTHS).map(azimuth => transformMesh(seed, {rotation: [0, 0, azimuth]})),
        shadeFace: ({position, u, v, depth}) => {
            const waver = style.sampleNoise(position, {frequency: 2.2, octaves: 2});
            const grain = style.sampleNoise(position, {frequency: 14, octaves: 2});
            const {offset} = sampleSectors(u, v, chambers);
            const distance = Math.hypot(2.75 * offset, (v - chambers.level) / chambers.halfLength);
            const chamber = evaluateSmoothstep(1, 0.65, distance + 0.16 * waver + 0.04 * grain);
            return {
                color: blendColors(
                    palette.flesh,
                    [palette.blush, evaluateSmoothstep(0.36, 0, depth) + 0.18 * grain + 0.2 * waver],
                    [palette.chamber, 1.5 * chamber],
                    [palette.skin, evaluateSmoothstep(0.07, 0.03, depth)],
                ),
                roughness: 0.25,
                height: 0.007 * grain - chambers.depth * chamber,
            };
        },
    };
}

export default function buildCranberry(style: Style): Mesh[] {
    const body = createBerryBody(style, BERRY);
    const berry = createWhole(body);
    const leaf = createLeaf(style, style.resolveValues(LEAF));
    const baseBerries = style.selectValue(BASE_POSES).flatMap((pose, index) => {
        const palette = RIPENESS_PALETTES[index % RIPENESS_PALETTES.length];
        return poseGroup(createBerry(offsetNoise(style, index + 1), {...BERRY, palette}), pose);
    });
    return [
        ...addToyFace(style, poseOnSupports([berry], baseBerries, style.selectValue(TOP_POSE)), FACE),
        ...baseBerries,
        ...style.selectValue(LEAF_POSES).map(pose => transformMesh(leaf, pose)),
        ...poseGroup(
            createCrosswiseHalf(style, {...body, resolution: [400, 130]}, createFlesh(style)),
            style.selectValue(HALF_POSE),
        ),
    ];
}
