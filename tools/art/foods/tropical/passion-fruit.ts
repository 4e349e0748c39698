import {blendColors} from '../../geometry/color';
import {createOvalProfile} from '../../geometry/lathe';
import {evaluateSmoothstep} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {scatterEvenly} from '../../geometry/scatter';
import {transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {createAxialStem} from '../../parts/axialStem';
import {type Body, createCrosswiseHalf, createWhole} from '../../parts/body';
import type {Flesh} from '../../parts/cutFace';
import {type MottledSkin, createMottledSkinShader} from '../../parts/mottledSkin';
import {getRindCoverage} from '../../parts/rind';
import {createSeed} from '../../parts/seed';
import {createSeedLayer} from '../../parts/seedLayer';
import {GREEN_STEM} from '../../parts/stem';
import type {Style} from '../../style';

const SKIN: MottledSkin = {
    palette: {
        base: {realistic: 0x481828, toy: 0x842c78},
        patch: {realistic: 0x762c3a, toy: 0xa83c88},
        speck: 0xb88a80,
        blemish: 0x38161a,
    },
    specks: {frequency: 24, radius: 0.28},
    lumps: {frequency: 2.4, height: 0.013},
    roughness: 0.36,
    getPatchCoverage: ({v}) => 0.8 * v,
};
const FLESH_PALETTE = {
    pulp: {realistic: 0xf8b410, toy: 0xffac10},
    pith: {realistic: 0xeee0c8, toy: 0xfff4e0},
    rind: {realistic: 0xa83a50, toy: 0x842c78},
    skin: 0x481828,
};
const OVAL = {radius: 1, halfHeight: 1.07};
const SAC = {
    radii: {realistic: [0.115, 0.15, 0.072], toy: [0.13, 0.15, 0.07]},
    color: {realistic: 0xffc810, toy: 0xfcc018},
    material: 'glassy',
} as const;
const SEED = {radii: {realistic: [0.045, 0.066, 0.028], toy: [0.055, 0.08, 0.04]}, color: 0x20140a} as const;
const SEED_LIFT = 0.054;
const SECTION = {siteCount: {realistic: 170, toy: 52}, pulpRatio: 0.76, rindThickness: {realistic: 0.08, toy: 0.11}};
const STEM = {
    baseZ: 1,
    length: 0.42,
    radius: {realistic: 0.04, toy: 0.075},
    lean: -0.4,
    toyPalette: GREEN_STEM.toyPalette,
};
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [14, -22, 0]}, toy: {rotation: [0, -6, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.95, rotation: [44, 0, -8], position: [1.05, -1.55, 0]}],
        toy: [{scale: 0.68, rotation: [54, 0, 6], position: [1.16, -1.05, 0]}],
    },
    face: {expression: 'wink', offset: [-0.06, 0.1], roll: 6},
};

function createPulp(style: Style, face: Mesh): Mesh[] {
    const faceSites = scatterEvenly(face, {count: style.selectValue(SECTION.siteCount)});
    const layer = {
        sites: faceSites.filter(({v}) => v < SECTION.pulpRatio - 0.08),
        maxYawDegrees: 70,
        depth: 0.03,
        tint: 0xf0d090,
    };
    const seed = transformMesh(createSeed(style.resolveValues(SEED)), {position: [0, 0, SEED_LIFT]});
    return [createSeed(style.resolveValues(SAC)), seed].map(template => createSeedLayer(style, template, layer));
}

function createFlesh(style: Style): Flesh {
    const palette = style.resolveValues(FLESH_PALETTE);
    const {pulpRatio, rindThickness} = style.resolveValues(SECTION);
    return {
        createDetails: face => createPulp(style, face),
        shadeFace: ({position, v, depth}) => {
            const grain = style.sampleNoise(position, {frequency: 12, octaves: 3});
            const pulp = evaluateSmoothstep(pulpRatio + 0.015, pulpRatio - 0.015, v + 0.02 * grain);
            const stain = style.realism * evaluateSmoothstep(0.19, 0.04, depth + 0.02 * grain);
            return {
                color: blendColors(
                    palette.pith,
                    [palette.pulp, pulp],
                    [palette.rind, stain + getRindCoverage(depth, rindThickness)],
                    [palette.skin, style.realism * evaluateSmoothstep(0.05, 0.01, depth)],
                ),
                roughness: 0.65 - 0.55 * pulp,
                height: 0.005 * grain - 0.05 * pulp,
            };
        },
    };
}

export default function buildPassionFruit(style: Style): Mesh[] {
    const body: Body = {
        profile: createOvalProfile(OVAL),
        resolution: [560, 300],
        asymmetry: 0.04 * style.realism,
        material: 'waxy',
        shadeSkin: createMottledSkinShader(style, SKIN),
    };
    const whole = [createWhole(body), createAxialStem(style, STEM)];
    return arrangePieces(style, ARRANGEMENT, whole, createCrosswiseHalf(style, body, createFlesh(style)));
}
