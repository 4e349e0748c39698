import {blendColors} from '../../geometry/color';
import {createLathe, createOvalProfile} from '../../geometry/lathe';
import {evaluateGaussian, evaluateSmoothstep} from '../../geometry/math';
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
import {distortGroup} from '../../parts/variation';
import type {Style} from '../../style';

const PALETTE = {
    orange: {realistic: 0xd87008, toy: 0xff7c0c},
    yellow: {realistic: 0xeeb018, toy: 0xffc028},
    hornTip: {realistic: 0x94602a, toy: 0xffd040},
    jelly: {realistic: 0x649414, toy: 0x38a828},
    blemish: 0x8c4810,
    darkJelly: 0x1c4404,
    pith: {realistic: 0xb0bc48, toy: 0xe0f080},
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
    radii: {realistic: [0.075, 0.13, 0.055], toy: [0.11, 0.15, 0.05]},
    color: {realistic: 0xb8d850, toy: 0x58c430},
    material: 'glassy',
} as const;
const SEED = {
    radii: {realistic: [0.033, 0.07, 0.014], toy: [0.045, 0.08, 0.03]},
    color: {realistic: 0xc4d484, toy: 0xf8fcd0},
} as const;
const SEED_LIFT = {realistic: 0.044, toy: 0.037};
const DISTORTION = {frequency: 1.1, octaves: 2, amplitude: 0.03};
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
        material: 'waxy',
        shadeSkin: ({position}) => {
            const {distance} = sampleHorn(position);
            const grain = style.sampleNoise(position, {frequency: 11, octaves: 2});
            const patch = style.sampleNoise(position, {frequency: 1.4, octaves: 3});
            const marbling = style.realism * evaluateSmoothstep(0.2, 0.9, 0.6 * Math.sin(distance * 48) + grain);
            const speck = style.sampleSpots(position, {frequency: 20, radius: 0.36});
            const pore = style.sampleNoise(position, {frequency: 34});
            const blemish = style.sampleSpots(position.clone().addScalar(0.02 * grain), {
                frequency: 7,
                radius: 0.24,
                density: 0.4,
            });
            const mound = evaluateGaussian(distance, HORNS.moundRadius);
            return {
                color: blendColors(
                    palette.orange,
                    [palette.yellow, 0.6 * (marbling + speck) * (1 - mound) + 0.5 * patch + 0.15 * pore + 0.4 * mound],
                    [palette.blemish, 0.7 * blemish - 0.25 * patch],
                ),
                roughness: 0.4 + 0.1 * grain,
                height: HORNS.moundHeight * mound + 0.008 * patch + 0.002 * grain + 0.001 * pore,
            };
        },
    };
}

function createHorns(style: Style, sites: Vertex[]): Mesh {
    const palette = style.resolveValues(PALETTE);
    const horn = shadeMesh(
        createLathe({profile: style.selectValue(HORN_PROFILE), resolution: [32, 32]}),
        'satin',
        ({v}) => ({
            color: blendColors(
                palette.orange,
                [palette.yellow, 0.15 + v],
                [palette.hornTip, evaluateSmoothstep(0.62, 0.9, v)],
            ),
            roughness: 0.52,
        }),
    );
    const getJitter = style.createJitter(3);
    return mergeMeshes(
        sites.map(site =>
            createInstance(
                transformMesh(horn, {
                    scale: [1, 1, 1 + 0.1 * style.realism + 0.26 * getJitter()],
                    rotation: [12 * getJitter(), 12 * getJitter(), 0],
                }),
                site,
            ),
        ),
    );
}

function getJellyCoverage(style: Style, {position, u, v}: Vertex): number {
    const waver = style.sampleNoise(position, {frequency: 2, octaves: 2});
    const {edgeDistance} = sampleSectors(u + 0.08 + 0.02 * waver, v, {count: SECTION.loculeCount});
    // On a realistic face, jelly covers the septa near the center.
    const septumInset = 0.07 * style.realism * evaluateSmoothstep(0.75, 0.3, v);
    return (
        evaluateSmoothstep(0.86, 0.76, v + 0.05 * waver) * evaluateSmoothstep(0.01, 0.06, edgeDistance + septumInset)
    );
}

function createFlesh(style: Style): Flesh {
    const palette = style.resolveValues(PALETTE);
    const {siteCount, skinThickness} = style.resolveValues(SECTION);
    return {
        createDetails: face => {
            const sites = scatterEvenly(face, {count: siteCount}).filter(site => getJellyCoverage(style, site) === 1);
            const seed = transformMesh(createSeed(style.resolveValues(SEED)), {
                position: [0, 0, style.selectValue(SEED_LIFT)],
            });
            const layer = {sites, maxYawDegrees: 25, depth: 0.02, tint: 0xa8c890};
            return [createSeed(style.resolveValues(SAC)), seed].map(template =>
                createSeedLayer(style, template, layer),
            );
        },
        shadeFace: vertex => {
            const grain = style.sampleNoise(vertex.position, {frequency: 10, octaves: 3});
            const ripple = style.sampleNoise(vertex.position, {frequency: 3.5});
            const jelly = getJellyCoverage(style, vertex);
            return {
                color: blendColors(
                    palette.pith,
                    [palette.jelly, jelly + 0.15 * grain],
                    [palette.darkJelly, 0.7 * jelly * ripple],
                    [palette.yellow, evaluateSmoothstep(0.13, 0.04, vertex.depth)],
                    [palette.orange, getRindCoverage(vertex.depth, skinThickness)],
                ),
                roughness: 0.1,
                height: 0.003 * grain + jelly * (0.014 * ripple - 0.02),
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
    const whole = [createWhole(body), createHorns(style, sites)];
    return arrangePieces(
        style,
        ARRANGEMENT,
        distortGroup(style, whole, DISTORTION),
        distortGroup(style, piece, DISTORTION, 1),
    );
}
