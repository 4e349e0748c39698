import {blendColors} from '../../geometry/color';
import {createLathe} from '../../geometry/lathe';
import {evaluateGaussian, evaluateSmoothstep} from '../../geometry/math';
import {type Mesh, type Vertex, shadeMesh} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {createInstance, scatterEvenly, scatterPhyllotaxis} from '../../geometry/scatter';
import {createSiteSampler} from '../../geometry/sites';
import {transformGroup} from '../../geometry/transform';
import {createCalyx} from '../../parts/calyx';
import {getFaceDistance} from '../../parts/faceArea';
import {createSeed} from '../../parts/seed';
import {GREEN_STEM, createStem} from '../../parts/stem';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const PALETTE = {
    red: {realistic: 0xce1c16, toy: 0xf62844},
    darkRed: 0xa00c12,
    orange: 0xec5226,
    unripe: 0xf2dc96,
    socket: 0x80100a,
    seed: {realistic: 0xd6b456, toy: 0xffe58a},
    darkSeed: 0xa85a26,
};
const SEPAL_PALETTE = {dark: 0x4a7424, light: 0x86a63c, vein: 0xa0b858};
const PROFILE = {
    realistic: [
        [0, -1.22],
        [0.25, -1.1],
        [0.65, -0.6],
        [0.89, -0.02],
        [0.92, 0.44],
        [0.68, 0.8],
        [0.3, 0.87],
        [0, 0.8],
    ],
    toy: [
        [0, -1.05],
        [0.3, -0.96],
        [0.7, -0.56],
        [0.97, 0],
        [0.98, 0.42],
        [0.72, 0.76],
        [0.32, 0.86],
        [0, 0.84],
    ],
} as const;
const SEED_RADII = {realistic: [0.0125, 0.027, 0.011], toy: [0.04, 0.062, 0.03]} as const;
const SEPAL_RINGS = {
    realistic: [
        {count: 7, length: 0.74, width: 0.32, lift: 30, bend: 0.9, seed: 3},
        {count: 6, length: 0.64, width: 0.2, lift: 30, bend: -0.7, seed: 8},
    ],
    toy: [{count: 6, length: 0.82, width: 0.4, lift: 26, bend: 1.25, seed: 1}],
};
const STEM = {
    ...GREEN_STEM,
    path: [
        [0, 0, -0.05],
        [0.02, 0, 0.25],
        [0.13, 0, 0.48],
    ],
    radius: {realistic: 0.04, toy: 0.075},
} as const;
const CROWN_HEIGHT = {realistic: 0.84, toy: 0.88};
const POSE = {realistic: {rotation: [4, 36, -3]}, toy: {rotation: [2, 5, 0]}} as const;
const FACE_AREA = {radii: [0.8, 0.48], centerZ: 0.2} as const;
const FACE = {offset: [0, 0.02], roll: -5, blushColor: 0xffa0b0} as const;

function createSeedSites(style: Style, shape: Mesh): Vertex[] {
    const sites = style.isToy
        ? scatterPhyllotaxis(shape, {count: 84}).filter(site => getFaceDistance(style, site.position, FACE_AREA) >= 1)
        : scatterEvenly(shape, {count: 440, getSpacing: ({v}) => 0.8 + Math.min(v, 0.55)});
    return sites.filter(site => site.v < 0.87);
}

/** `dimple` is 1 at a seed and 0 on the ridges between seeds. */
function getSkinHeight(style: Style, {position, v}: Vertex, dimple: number): number {
    const dimpleDepth = style.isToy ? 0.02 : 0.012 + 0.03 * Math.min(v, 0.55);
    return 0.014 * style.sampleNoise(position, {frequency: 2.2, octaves: 2}) - dimpleDepth * dimple;
}

function shadeSkin(style: Style, shape: Mesh, seedSites: Vertex[]): Mesh {
    const {realism, sampleNoise} = style;
    const palette = style.resolveValues(PALETTE);
    const sampleSeeds = createSiteSampler(seedSites, {range: 0.3});
    return shadeMesh(shape, 'berry', vertex => {
        const {position, v} = vertex;
        const {distance, secondDistance} = sampleSeeds(position);
        const dimple = style.isToy ? evaluateGaussian(distance, 0.065) : (1 - (distance / secondDistance) ** 2) ** 4;
        const socket = realism * evaluateGaussian(distance, 0.03);
        const patch = sampleNoise(position, {frequency: 1.8, octaves: 3});
        const shoulder = realism * evaluateSmoothstep(0.7, 0.96, v - 0.05 * patch);
        return {
            color: blendColors(
                palette.red,
                [palette.darkRed, realism * (0.2 - 0.2 * position.z + 0.3 * dimple) + 0.4 * patch],
                [palette.orange, 1.3 * shoulder + 0.25 * sampleNoise(position, {frequency: 55})],
                [palette.unripe, evaluateSmoothstep(0.6, 1, shoulder)],
                [palette.socket, 0.7 * socket],
            ),
            roughness: 0.2 + 0.06 * patch + 0.2 * socket,
            height: getSkinHeight(style, vertex, dimple),
        };
    });
}

function createSeeds(style: Style, seedSites: Vertex[]): Mesh[] {
    const palette = style.resolveValues(PALETTE);
    const getJitter = style.createJitter(4);
    const seed = createSeed({radii: style.selectValue(SEED_RADII), color: 0xffffff, material: 'waxy'});
    return seedSites.map(site =>
        createInstance(seed, {
            position: site.position.clone().addScaledVector(site.normal, getSkinHeight(style, site, 1) + 0.005),
            normal: site.normal,
            scale: 1 + 0.15 * getJitter(),
            tint: blendColors(palette.seed, [palette.darkSeed, getJitter() ** 2]),
        }),
    );
}

function createCrown(style: Style): Mesh[] {
    const rings = style.selectValue(SEPAL_RINGS);
    const sepals = rings.map(ring => createCalyx(style, {...ring, veinCount: 3, palette: SEPAL_PALETTE}));
    const stem = createStem(style, style.resolveValues(STEM));
    return transformGroup([...sepals, stem], {position: [0, 0, style.selectValue(CROWN_HEIGHT)]});
}

export default function buildStrawberry(style: Style): Mesh[] {
    const shape = createLathe({profile: style.selectValue(PROFILE), asymmetry: 0.06 * style.realism});
    const seedSites = createSeedSites(style, shape);
    const parts = [shadeSkin(style, shape, seedSites), ...createSeeds(style, seedSites), ...createCrown(style)];
    return addToyFace(style, poseGroup(parts, style.selectValue(POSE)), FACE);
}
