import type {Vector3} from 'three';
import {blendColors} from '../../geometry/color';
import {TAU, evaluateGaussian, evaluateSmoothstep, createVector} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {scatterEvenly} from '../../geometry/scatter';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {createAxialStem} from '../../parts/axialStem';
import {type Body, createLengthwiseHalf, createWhole} from '../../parts/body';
import type {Flesh} from '../../parts/cutFace';
import {type MottledSkin, createMottledSkinShader} from '../../parts/mottledSkin';
import {getRindCoverage} from '../../parts/rind';
import {createSeed} from '../../parts/seed';
import {createSeedLayer} from '../../parts/seedLayer';
import {GREEN_STEM} from '../../parts/stem';
import {distortGroup} from '../../parts/variation';
import type {Style} from '../../style';

const PALETTE = {
    skin: {realistic: 0x3c2040, toy: 0x74389c},
    neck: {realistic: 0x8c9838, toy: 0x78c040},
    pith: {realistic: 0xecdcac, toy: 0xfff4d8},
    amber: {realistic: 0xdc8858, toy: 0xff98a0},
    pulp: {realistic: 0xa82028, toy: 0xec3c58},
    cavity: 0x500c14,
    stain: 0x8c4860,
};
const SKIN: MottledSkin = {
    palette: {base: PALETTE.skin, patch: {realistic: 0x743448, toy: 0x9c48a4}, speck: 0xa08888, blemish: 0x747090},
    specks: {frequency: 15, radius: 0.2},
    lumps: {frequency: 3, height: 0.007},
    roughness: 0.5,
    streakWeight: 0.45,
    getPatchCoverage: ({v}) => 1.2 * v - 0.2,
};
const PROFILE = [
    [0, -0.8],
    [0.45, -0.78],
    [0.87, -0.48],
    [1, 0],
    [0.84, 0.48],
    [0.48, 0.88],
    [0.21, 1.18],
    [0.12, 1.42],
    [0, 1.48],
] as const;
const RIB_COUNT = 13;
const FLORET = {radii: [0.03, 0.075, 0.02], color: 0xc8383c, taper: -0.4, material: 'polished'} as const;
const FLORET_SITE_COUNT = 900;
const SEED = {
    radii: {realistic: [0.014, 0.019, 0.036], toy: [0.032, 0.058, 0.025]},
    color: {realistic: 0xe4b45c, toy: 0xffe8a0},
} as const;
const SECTION = {seedSiteCount: {realistic: 430, toy: 85}, skinThickness: {realistic: 0.001, toy: 0.07}};
const STEM = {...GREEN_STEM, baseZ: 1.32, length: 0.34, radius: 0.085, lean: 0.35};
const DISTORTION = {frequency: 1.2, octaves: 3, amplitude: 0.022};
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [0, -6, 0]}, toy: {rotation: [0, -5, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.9, rotation: [52, 8, -16], position: [1.15, -1.5, 0]}],
        toy: [{scale: 0.66, rotation: [62, 8, 0], position: [1.3, -1.1, 0]}],
    },
    face: {expression: 'cat', offset: [-0.04, -0.28], roll: 5, blushColor: 0xff8cb0},
};

function createBody(style: Style): Body {
    const shadeMottling = createMottledSkinShader(style, SKIN);
    const neckColor = style.selectValue(PALETTE.neck);
    return {
        profile: PROFILE,
        resolution: [560, 340],
        asymmetry: 0.04 * style.realism,
        material: 'bloom',
        shadeSkin: vertex => {
            const {position, u, v} = vertex;
            const {color, roughness, height = 0} = shadeMottling(vertex);
            const waver = style.sampleNoise(position, {frequency: 1.2, octaves: 2});
            const rib = style.realism * Math.sin(v * Math.PI) * Math.cos((u * TAU * RIB_COUNT) / 2 + 0.4 * waver) ** 8;
            const neck = evaluateSmoothstep(0.74, 0.93, v + 0.04 * (waver + rib));
            return {color: blendColors(color, [neckColor, neck]), roughness, height: height + 0.011 * rib};
        },
    };
}

/** Returns 0 at the center of the drop-shaped pulp and 1 on its edge. */
function getPulpRadius({x, y}: Vector3): number {
    return Math.hypot(x / (0.8 - 0.24 * evaluateSmoothstep(0, 1, y)), y / (y > 0 ? 0.84 : 0.64));
}

function createPulp(style: Style, face: Mesh): Mesh[] {
    const scatterInPulp = (count: number): {position: Vector3}[] =>
        scatterEvenly(face, {count}).filter(({position}) => Math.abs(getPulpRadius(position) - 0.5) < 0.33);
    const seedSites = scatterInPulp(style.selectValue(SECTION.seedSiteCount));
    const seeds = createSeedLayer(style, createSeed(style.resolveValues(SEED)), {
        sites: seedSites,
        maxYawDegrees: 90,
        depth: 0.012,
    });
    if (style.isToy) {
        return [seeds];
    }
    const florets = {sites: scatterInPulp(FLORET_SITE_COUNT), maxYawDegrees: 55, depth: 0.012, tint: 0xb87868};
    return [seeds, createSeedLayer(style, createSeed(FLORET), florets)];
}

function createFlesh(style: Style): Flesh {
    const palette = style.resolveValues(PALETTE);
    const skinThickness = style.selectValue(SECTION.skinThickness);
    return {
        createDetails: face => createPulp(style, face),
        shadeFace: ({position, depth}) => {
            const grain = style.sampleNoise(position, {frequency: 9, octaves: 3});
            const fiber = style.sampleNoise(createVector(position.x, position.y).normalize(), {
                frequency: 11,
                octaves: 2,
            });
            const patch = style.sampleNoise(position, {frequency: 1.7, octaves: 3});
            const radius = getPulpRadius(position) + 0.04 * fiber + 0.03 * grain + 0.09 * patch;
            const cavity =
                style.realism * evaluateGaussian(Math.hypot(position.x + 0.1 * patch, 0.35 * position.y), 0.09);
            return {
                color: blendColors(
                    palette.pith,
                    [palette.neck, 0.35 * evaluateSmoothstep(0.1, 0, depth) + 0.08 * grain],
                    [palette.stain, style.realism * evaluateSmoothstep(0.07, -0.03, depth + 0.04 * patch)],
                    [palette.amber, 0.25 * patch + 0.12 * grain],
                    [palette.amber, evaluateSmoothstep(1.05, 0.93, radius)],
                    [palette.pulp, evaluateSmoothstep(0.96, 0.8, radius)],
                    [palette.cavity, cavity],
                    [palette.skin, getRindCoverage(depth, skinThickness)],
                ),
                roughness: 0.16,
                height: 0.003 * grain - 0.1 * cavity,
            };
        },
    };
}

export default function buildFig(style: Style): Mesh[] {
    const body = createBody(style);
    const whole = [createWhole(body), createAxialStem(style, STEM)];
    const piece = distortGroup(style, createLengthwiseHalf(style, body, createFlesh(style)), DISTORTION);
    return arrangePieces(style, ARRANGEMENT, whole, piece);
}
