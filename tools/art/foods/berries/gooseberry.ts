import {type Berry, createBerry} from '../../builders/berry';
import {createOvalProfile} from '../../geometry/lathe';
import {type Mesh, mergeMeshes} from '../../geometry/mesh';
import {createInstance, scatterEvenly} from '../../geometry/scatter';
import {transformGroup, transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {getReliefWeight} from '../../parts/faceArea';
import {createHairs} from '../../parts/hairs';
import {createPalmateLeaf} from '../../parts/palmateLeaf';
import {GREEN_STEM, createStem, createTube} from '../../parts/stem';
import type {Style} from '../../style';

const BERRY: Berry = {
    profile: createOvalProfile({radius: 1, halfHeight: 1.12}),
    resolution: [480, 170],
    material: 'glassy',
    roughness: 0.28,
    palette: {
        skin: {realistic: 0xb4d044, toy: 0xb4d444},
        light: {realistic: 0xd4dc60, toy: 0xe4e878},
        dark: {realistic: 0x98b830, toy: 0xa0cc3c},
        scar: 0x5c3c1c,
    },
    scarLength: 0.035,
    veins: {count: 13, color: 0xecf4b8, opacity: 0.85},
    remnant: {length: 0.34, radius: 0.1},
};
const STALK = {
    ...GREEN_STEM,
    path: [
        [0, 0, 1.05],
        [0.02, 0, 1.35],
        [0.16, 0, 1.6],
    ],
    radius: {realistic: 0.03, toy: 0.06},
} as const;
const BRISTLES = {count: 320, length: 0.11, radius: 0.004, color: 0xf0f4d0, spread: 0.5};
const TOY_BRISTLE_COUNT = 100;
const TOY_BRISTLE = {
    path: [
        [0, 0, -0.02],
        [0, 0, 0.1],
    ],
    radius: 0.02,
    tipRadius: 0.012,
    color: 0xdce8a0,
    capLength: 0.15,
    resolution: [8, 12],
} as const;
const TOY_RED_PALETTE = {skin: 0xd05868, light: 0xe8b070, dark: 0xb03c5c, scar: 0x5c3c1c};
const FACE_AREA = {radii: [0.76, 0.76], centerZ: 0} as const;
const LEAF = {length: {realistic: 1.35, toy: 1.1}, lobeDepth: 0.32, spread: 250, toothCount: 25, bend: 0.3};
const LEAF_POSE = {rotation: [76, 0, 10], position: [0.85, 0.55, 0.15]} as const;
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [8, -48, 0]}, toy: {rotation: [-12, -40, 0]}},
    accessoryPoses: {
        realistic: [
            {scale: 0.82, rotation: [0, -112, -42], position: [1.3, -1.35, 0]},
            {scale: 0.7, rotation: [0, 106, 36], position: [-0.5, -2.1, 0]},
        ],
        toy: [
            {scale: 0.52, rotation: [0, -124, -60], position: [1.55, 0, 0]},
            {scale: 0.44, rotation: [0, 120, 40], position: [-0.85, -1.1, 0]},
        ],
    },
    face: {expression: 'wink', roll: 10},
};

function createToyBristles(style: Style, skin: Mesh): Mesh {
    const bristle = createTube(TOY_BRISTLE);
    const sites = scatterEvenly(skin, {count: TOY_BRISTLE_COUNT}).filter(
        ({position}) => getReliefWeight(style, position, FACE_AREA) > 0.5,
    );
    return mergeMeshes(sites.map(site => createInstance(bristle, site)));
}

function createFruit(style: Style, palette: Berry['palette']): Mesh[] {
    const berry = transformGroup(createBerry(style, {...BERRY, palette}), {rotation: [180, 0, 0]});
    const bristles = style.isToy ? createToyBristles(style, berry[0]) : createHairs(berry[0], BRISTLES);
    return [...berry, bristles, createStem(style, style.resolveValues(STALK))];
}

export default function buildGooseberry(style: Style): Mesh[] {
    const fruit = createFruit(style, BERRY.palette);
    const sideFruit = style.isToy ? createFruit(style, TOY_RED_PALETTE) : fruit;
    const leaf = transformMesh(createPalmateLeaf(style, style.resolveValues(LEAF)), LEAF_POSE);
    return arrangePieces(style, ARRANGEMENT, [...fruit, leaf], sideFruit);
}
