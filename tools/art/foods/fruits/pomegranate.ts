import {blendColors} from '../../geometry/color';
import {createEllipsoid} from '../../geometry/lathe';
import {TAU, smoothstep, vec3} from '../../geometry/math';
import {type Mesh, type Vertex, mergeMeshes, shadeMesh} from '../../geometry/mesh';
import {poseAccessory} from '../../geometry/pose';
import {createInstance, scatterEvenly} from '../../geometry/scatter';
import {sampleSectors} from '../../geometry/sectors';
import {deformMesh} from '../../geometry/transform';
import {type Body, createCrosswiseHalf, createWhole} from '../../parts/body';
import {createBract} from '../../parts/bract';
import type {Flesh} from '../../parts/cutFace';
import {type CutLayout, poseWithPiece} from '../../parts/cutLayout';
import {type MottledSkin, createMottledSkinShader} from '../../parts/mottledSkin';
import {fractureRim, getRindCoverage} from '../../parts/rind';
import {createSeedLayer} from '../../parts/seedLayer';
import type {Style} from '../../style';

const PALETTE = {
    skin: {realistic: 0xa81424, toy: 0xd01834},
    dryCrown: 0x80482a,
    pith: {realistic: 0xecd8a4, toy: 0xfff0d4},
    chamber: {realistic: 0x5c0812, toy: 0xa81030},
    aril: {realistic: 0xac0820, toy: 0xcc0c2c},
    arilBase: {realistic: 0xdc3444, toy: 0xff4860},
};
const SKIN: MottledSkin = {
    palette: {base: PALETTE.skin, patch: {realistic: 0xd4523c, toy: 0xf84050}, speck: 0x7c1c1c, blemish: 0x8a5430},
    specks: {frequency: 28, radius: 0.3},
    lumps: {frequency: 2.2, height: 0.008},
    roughness: 0.3,
    streakWeight: 0.16,
    getPatchCoverage: ({position}) => 0.25 + 0.2 * position.z + 0.12 * position.x,
};
const PROFILE = [
    [0, -0.9],
    [0.45, -0.84],
    [0.86, -0.5],
    [1, 0],
    [0.88, 0.48],
    [0.55, 0.8],
    [0.24, 0.95],
    [0.16, 1.1],
    [0, 1.1],
] as const;
const CHAMBER_COUNT = 6;
const CUT_LEVEL = 0.46;
const SEPAL = {
    length: 0.48,
    width: 0.27,
    thickness: {realistic: 0.05, toy: 0.14},
    lift: 0.02,
    curl: 1.25,
    cup: 0.16,
    tipExponent: {realistic: 0.8, toy: 0.5},
};
const ARIL = {radii: {realistic: [0.078, 0.095, 0.066], toy: [0.095, 0.115, 0.085]}, segmentCount: 24} as const;
const SECTION = {siteCount: {realistic: 230, toy: 66}, skinThickness: {realistic: 0.025, toy: 0.07}};
const LOOSE_ARIL_POSES = [
    {scale: 1.15, rotation: [0, 0, 60], position: [-0.05, -1.35, 0]},
    {scale: 1.15, rotation: [0, 30, -70], position: [-0.3, -1.62, 0]},
    {scale: 1.15, rotation: [0, 60, 130], position: [0.1, -1.8, 0]},
] as const;
const LAYOUT: CutLayout = {
    wholePose: {realistic: {rotation: [4, -10, 0]}, toy: {rotation: [0, -6, 0]}},
    piecePose: {
        realistic: {scale: 0.86, rotation: [46, 0, -8], position: [1.1, -1.45, 0]},
        toy: {scale: 0.66, rotation: [55, 0, 4], position: [1.2, -1.1, 0]},
    },
    face: {expression: 'smile', offset: [-0.05, -0.04], roll: 6, blushColor: 0xff9ca4},
};

function createCrown(style: Style): Mesh {
    const palette = style.resolveValues(PALETTE);
    const getJitter = style.createJitter(4);
    const sepals = Array.from({length: CHAMBER_COUNT}, (_, index) => {
        const angle = (index / CHAMBER_COUNT) * TAU;
        const normal = vec3(Math.cos(angle), Math.sin(angle));
        const sepal = createBract({...style.resolveValues(SEPAL), curl: SEPAL.curl + 0.45 * getJitter()});
        return createInstance(sepal, {position: vec3(0, 0, 0.92).addScaledVector(normal, 0.19), normal});
    });
    return shadeMesh(mergeMeshes(sepals), 'waxy', ({position, u, v}) => {
        const grain = style.sampleNoise(position, {frequency: 13, octaves: 3});
        const dryness = style.realism * (smoothstep(0.25, 0.9, v) + smoothstep(0.2, -0.3, Math.cos(u * TAU)));
        return {color: blendColors(palette.skin, [palette.dryCrown, dryness + 0.3 * grain]), height: 0.004 * grain};
    });
}

function createAril(style: Style): Mesh {
    const palette = style.resolveValues(PALETTE);
    const aril = style.resolveValues(ARIL);
    const halfLength = aril.radii[1];
    const drop = deformMesh(createEllipsoid(aril), point => point.setX(point.x * (1 - (0.25 * point.y) / halfLength)));
    return shadeMesh(drop, 'polished', ({position}) => ({
        color: blendColors(palette.aril, [palette.arilBase, smoothstep(-0.3, 1.1, position.y / halfLength)]),
        roughness: 0.14,
        height: 0.007 * style.sampleNoise(position, {frequency: 9}),
    }));
}

function getChamberCoverage(style: Style, {position, u, v}: Vertex): number {
    const turns = u + 0.025 * style.sampleNoise(position, {frequency: 1.8});
    const {edgeDistance, offset} = sampleSectors(turns, v, {count: CHAMBER_COUNT, irregularity: 0.1 * style.realism});
    return (
        smoothstep(0.92, 0.86, v + 0.3 * offset ** 2) *
        smoothstep(0.12, 0.18, v) *
        smoothstep(0.012, 0.04, edgeDistance)
    );
}

function createFlesh(style: Style, aril: Mesh): Flesh {
    const palette = style.resolveValues(PALETTE);
    const {siteCount, skinThickness} = style.resolveValues(SECTION);
    return {
        material: 'satin',
        createDetails: face => {
            const sites = scatterEvenly(face, {count: siteCount}).filter(site => getChamberCoverage(style, site) === 1);
            return [createSeedLayer(style, aril, {sites, turn: 45, depth: 0.02, tint: 0xa89090})];
        },
        shadeFace: vertex => {
            const grain = style.sampleNoise(vertex.position, {frequency: 12, octaves: 3});
            return {
                color: blendColors(
                    palette.pith,
                    [palette.chamber, getChamberCoverage(style, vertex) ** 3],
                    [palette.skin, getRindCoverage(vertex.depth + 0.008 * grain, skinThickness) + 0.15 * grain],
                ),
                roughness: 0.6,
                height: 0.007 * grain,
            };
        },
    };
}

export default function buildPomegranate(style: Style): Mesh[] {
    const body: Body = {
        profile: PROFILE,
        resolution: [560, 320],
        asymmetry: 0.025 * style.realism,
        getSectionScale: u => 1 + 0.018 * style.realism * Math.cos(CHAMBER_COUNT * u * TAU),
        material: 'waxy',
        shadeSkin: createMottledSkinShader(style, SKIN),
    };
    const aril = createAril(style);
    const half = createCrosswiseHalf(style, body, {...createFlesh(style, aril), level: CUT_LEVEL});
    const piece = fractureRim(style, half, {amplitude: 0.06});
    return [
        ...poseWithPiece(style, {whole: [createWhole(body), createCrown(style)], piece}, LAYOUT),
        ...LOOSE_ARIL_POSES.flatMap(pose => poseAccessory([aril], pose)),
    ];
}
