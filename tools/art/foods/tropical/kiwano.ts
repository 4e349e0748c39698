import {blendColors} from '../../geometry/color';
import {createLathe, createOvalProfile} from '../../geometry/lathe';
import {evaluateGaussian, smoothstep} from '../../geometry/math';
import {type Mesh, type Vertex, mergeMeshes, shadeMesh} from '../../geometry/mesh';
import {createInstance, scatterEvenly} from '../../geometry/scatter';
import {sampleSectors} from '../../geometry/sectors';
import {createSiteSampler} from '../../geometry/sites';
import {transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {type Body, createCrosswiseHalf, createWhole} from '../../parts/body';
import type {Flesh} from '../../parts/cutFace';
import {getReliefWeight} from '../../parts/faceArea';
import {getRindCoverage} from '../../parts/rind';
import {createSeed} from '../../parts/seed';
import {createSeedLayer} from '../../parts/seedLayer';
import type {Style} from '../../style';

const PALETTE = {
    orange: {realistic: 0xde6a04, toy: 0xff7c0c},
    yellow: {realistic: 0xeeb018, toy: 0xffc028},
    hornTip: {realistic: 0x94602a, toy: 0xffd040},
    jelly: {realistic: 0x3c780c, toy: 0x38a828},
    pith: {realistic: 0xc8cc58, toy: 0xe0f080},
};
const OVAL = {radius: 1, halfHeight: {realistic: 1.45, toy: 1.2}, exponent: 2.2};
const HORNS = {count: {realistic: 44, toy: 30}, moundHeight: 0.13, moundRadius: 0.2};
const HORN_PROFILE = {
    realistic: [
        [0.17, 0.03],
        [0.095, 0.14],
        [0.045, 0.24],
        [0.018, 0.31],
        [0, 0.35],
    ],
    toy: [
        [0.19, 0.02],
        [0.13, 0.16],
        [0.08, 0.3],
        [0.045, 0.37],
        [0, 0.39],
    ],
} as const;
const SAC = {
    radii: {realistic: [0.065, 0.125, 0.05], toy: [0.11, 0.15, 0.05]},
    color: {realistic: 0x649c14, toy: 0x58c430},
    material: 'polished',
} as const;
const SEED = {
    radii: {realistic: [0.028, 0.066, 0.018], toy: [0.045, 0.08, 0.03]},
    color: {realistic: 0xc8d888, toy: 0xf8fcd0},
} as const;
const SEED_LIFT = 0.037;
const SECTION = {siteCount: {realistic: 240, toy: 64}, skinThickness: {realistic: 0.03, toy: 0.09}, loculeCount: 3};
const FACE_AREA = {radii: [0.85, 0.6], centerZ: 0.25} as const;
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [0, -86, -24]}, toy: {rotation: [0, -8, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.92, rotation: [50, 0, -6], position: [0.95, -2.55, 0]}],
        toy: [{scale: 0.64, rotation: [56, 0, -6], position: [1.3, -1.4, 0]}],
    },
    face: {expression: 'surprise', offset: [-0.02, 0.04], roll: 8, blushColor: 0xff5848},
};

function createBody(style: Style, profile: Body['profile'], hornSites: Vertex[]): Body {
    const palette = style.resolveValues(PALETTE);
    const sampleHorn = createSiteSampler(hornSites, {range: 0.9});
    return {
        profile,
        resolution: [600, 380],
        material: 'peel',
        shadeSkin: ({position}) => {
            const {distance} = sampleHorn(position);
            const grain = style.sampleNoise(position, {frequency: 11, octaves: 2});
            const patch = style.sampleNoise(position, {frequency: 1.4, octaves: 3});
            const marbling = style.realism * smoothstep(0.2, 0.9, 0.6 * Math.sin(distance * 48) + grain);
            const speck = style.sampleSpots(position, {frequency: 20, radius: 0.36});
            const mound = evaluateGaussian(distance, HORNS.moundRadius);
            return {
                color: blendColors(palette.orange, [
                    palette.yellow,
                    0.6 * (marbling + speck) * (1 - mound) + 0.25 * patch + 0.4 * mound,
                ]),
                roughness: 0.36,
                height: HORNS.moundHeight * mound + 0.008 * patch + 0.001 * grain,
            };
        },
    };
}

function createHorns(style: Style, sites: Vertex[]): Mesh {
    const palette = style.resolveValues(PALETTE);
    const horn = shadeMesh(
        createLathe({profile: style.selectValue(HORN_PROFILE), resolution: [32, 32]}),
        'peel',
        ({v}) => ({
            color: blendColors(palette.orange, [palette.yellow, 0.15 + v], [palette.hornTip, smoothstep(0.62, 0.9, v)]),
            roughness: 0.36,
        }),
    );
    const getJitter = style.createJitter(3);
    return mergeMeshes(
        sites.map(site => createInstance(transformMesh(horn, {scale: [1, 1, 1 + 0.18 * getJitter()]}), site)),
    );
}

function getJellyCoverage({u, v}: Vertex): number {
    const {edgeDistance} = sampleSectors(u + 0.08, v, {count: SECTION.loculeCount});
    return smoothstep(0.86, 0.76, v) * smoothstep(0.01, 0.06, edgeDistance);
}

function createFlesh(style: Style): Flesh {
    const palette = style.resolveValues(PALETTE);
    const {siteCount, skinThickness} = style.resolveValues(SECTION);
    return {
        createDetails: face => {
            const sites = scatterEvenly(face, {count: siteCount}).filter(site => getJellyCoverage(site) === 1);
            const seed = transformMesh(createSeed(style.resolveValues(SEED)), {position: [0, 0, SEED_LIFT]});
            const layer = {sites, maxYawDegrees: 25, depth: 0.02, tint: 0xa8c890};
            return [createSeed(style.resolveValues(SAC)), seed].map(template =>
                createSeedLayer(style, template, layer),
            );
        },
        shadeFace: vertex => {
            const grain = style.sampleNoise(vertex.position, {frequency: 10, octaves: 3});
            const jelly = getJellyCoverage(vertex);
            return {
                color: blendColors(
                    palette.pith,
                    [palette.jelly, jelly + 0.15 * grain],
                    [palette.yellow, smoothstep(0.13, 0.04, vertex.depth)],
                    [palette.orange, getRindCoverage(vertex.depth, skinThickness)],
                ),
                height: 0.003 * grain - 0.02 * jelly,
            };
        },
    };
}

export default function buildKiwano(style: Style): Mesh[] {
    const profile = createOvalProfile(style.resolveValues(OVAL));
    const surfaceSites = scatterEvenly(createLathe({profile, resolution: [32, 32]}), style.resolveValues(HORNS));
    const sites = surfaceSites.filter(({position}) => getReliefWeight(style, position, FACE_AREA) > 0.5);
    const lowerSites = sites.filter(({position}) => position.z < -0.16);
    const body = createBody(style, profile, sites);
    const piece = [...createCrosswiseHalf(style, body, createFlesh(style)), createHorns(style, lowerSites)];
    return arrangePieces(style, ARRANGEMENT, [createWhole(body), createHorns(style, sites)], piece);
}
