import {blendColors} from '../../geometry/color';
import {TAU, evaluateSmoothstep} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {scatterEvenly} from '../../geometry/scatter';
import {transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {createAxialStem} from '../../parts/axialStem';
import {type Body, createCrosswiseHalf, createWhole} from '../../parts/body';
import type {Flesh} from '../../parts/cutFace';
import {createLeaf} from '../../parts/leaf';
import {type MottledSkin, createMottledSkinShader} from '../../parts/mottledSkin';
import {getRindCoverage} from '../../parts/rind';
import {createSeed} from '../../parts/seed';
import {createSeedLayer} from '../../parts/seedLayer';
import type {Style} from '../../style';

const SKIN: MottledSkin = {
    palette: {
        base: {realistic: 0x7ca42c, toy: 0x84cc38},
        patch: {realistic: 0xb8c44c, toy: 0xbce050},
        speck: 0x648424,
        blemish: 0x6a5424,
    },
    specks: {frequency: 26, radius: 0.28},
    lumps: {frequency: 4.5, height: 0.006},
    roughness: 0.36,
    getPatchCoverage: ({v}) => 0.9 - 0.7 * v,
};
const FLESH_PALETTE = {
    pink: {realistic: 0xee7468, toy: 0xff8088},
    pulp: {realistic: 0xdc4844, toy: 0xf85c70},
    pith: {realistic: 0xe4e0a0, toy: 0xf8f8c8},
    skin: {realistic: 0x7ca42c, toy: 0x84cc38},
};
const PROFILE = [
    [0, -0.95],
    [0.45, -0.9],
    [0.87, -0.55],
    [1, -0.05],
    [0.9, 0.48],
    [0.6, 0.88],
    [0.26, 1.08],
    [0, 1.05],
] as const;
const SEED = {
    radii: {realistic: [0.028, 0.04, 0.022], toy: [0.045, 0.065, 0.03]},
    color: {realistic: 0xe8c484, toy: 0xfff0c0},
} as const;
const SECTION = {siteCount: {realistic: 280, toy: 85}, skinThickness: {realistic: 0.016, toy: 0.07}, loculeCount: 5};
const STEM = {baseZ: 1, length: 0.42, radius: {realistic: 0.045, toy: 0.075}};
const LEAF = {length: {realistic: 1.45, toy: 1}, width: {realistic: 0.66, toy: 0.54}, roundness: 0.6, veinCount: 12};
const LEAF_POSE = {rotation: [50, -10, 8], position: [0.02, 0, 1.28]} as const;
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [8, -14, 0]}, toy: {rotation: [0, -5, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.9, rotation: [52, 0, -4], position: [1.05, -1.5, 0]}],
        toy: [{scale: 0.66, rotation: [57, 0, 8], position: [1.2, -1.1, 0]}],
    },
    face: {expression: 'joy', offset: [-0.06, -0.04], roll: 5},
};

/** Returns the coverage of the seed chambers, which form a five-lobed ring. */
function getLoculeCoverage({u, v}: {u: number; v: number}): number {
    const outerRadius = 0.58 + 0.06 * Math.cos(u * TAU * SECTION.loculeCount);
    return evaluateSmoothstep(outerRadius + 0.1, outerRadius - 0.08, v) * evaluateSmoothstep(0.12, 0.36, v);
}

function createFlesh(style: Style): Flesh {
    const palette = style.resolveValues(FLESH_PALETTE);
    const {siteCount, skinThickness} = style.resolveValues(SECTION);
    return {
        createDetails: face => {
            const sites = scatterEvenly(face, {count: siteCount}).filter(site => getLoculeCoverage(site) > 0.6);
            return [
                createSeedLayer(style, createSeed(style.resolveValues(SEED)), {
                    sites,
                    maxYawDegrees: 70,
                    depth: 0.024,
                    tint: 0xf0c8a8,
                }),
            ];
        },
        shadeFace: vertex => {
            const grain = style.sampleNoise(vertex.position, {frequency: 32, octaves: 2});
            const patch = style.sampleNoise(vertex.position, {frequency: 6, octaves: 3});
            const locule = getLoculeCoverage(vertex);
            return {
                color: blendColors(
                    palette.pink,
                    [palette.pulp, locule * (0.8 + 0.4 * patch) + 0.25 * patch - 0.3 * grain],
                    [palette.pith, evaluateSmoothstep(0.19, 0.05, vertex.depth + 0.015 * patch) + 0.24 * grain],
                    [palette.skin, getRindCoverage(vertex.depth, skinThickness)],
                ),
                roughness: 0.42 - 0.26 * locule,
                height: 0.0012 * grain + 0.012 * locule * patch,
            };
        },
    };
}

export default function buildGuava(style: Style): Mesh[] {
    const body: Body = {
        profile: PROFILE,
        resolution: [540, 300],
        asymmetry: 0.05 * style.realism,
        getSectionScale: (u, v) => 1 + 0.03 * evaluateSmoothstep(0.4, 0.9, v) * Math.cos(7 * u * TAU),
        material: 'waxy',
        shadeSkin: createMottledSkinShader(style, SKIN),
    };
    const leaf = transformMesh(createLeaf(style, style.resolveValues(LEAF)), LEAF_POSE);
    const whole = [createWhole(body), createAxialStem(style, STEM), leaf];
    return arrangePieces(style, ARRANGEMENT, whole, createCrosswiseHalf(style, body, createFlesh(style)));
}
