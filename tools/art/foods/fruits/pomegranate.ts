import {blendColors} from '../../geometry/color';
import {createGrid} from '../../geometry/grid';
import {createEllipsoid} from '../../geometry/lathe';
import {
    TAU,
    clampValue,
    computeSmoothMin,
    createRadialDirection,
    createVector,
    evaluateGaussian,
    evaluateSmoothstep,
    mixValues,
} from '../../geometry/math';
import {type Mesh, type Vertex, mergeMeshes, shadeMesh} from '../../geometry/mesh';
import {poseAccessory} from '../../geometry/pose';
import {createInstance, scatterEvenly} from '../../geometry/scatter';
import {sampleSectors} from '../../geometry/sectors';
import {createSiteSampler} from '../../geometry/sites';
import {deformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {type Body, createCrosswiseHalf, createWhole} from '../../parts/body';
import {createBract} from '../../parts/bract';
import type {Flesh} from '../../parts/cutFace';
import {type MottledSkin, createMottledSkinShader} from '../../parts/mottledSkin';
import {fractureRim, getRindCoverage} from '../../parts/rind';
import {createSeedLayer} from '../../parts/seedLayer';
import {distortGroup} from '../../parts/variation';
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
const TOY_SECTION = {siteCount: 66, skinThickness: 0.07};
const PACKED_ARILS = {siteCount: 200, height: 0.05};
const CROWN_DISTORTION = {frequency: 3, octaves: 3, amplitude: 0.035};
const LOOSE_ARIL_POSES = [
    {scale: 1.15, rotation: [0, 0, 60], position: [-0.05, -1.35, 0]},
    {scale: 1.15, rotation: [0, 30, -70], position: [-0.3, -1.62, 0]},
    {scale: 1.15, rotation: [0, 60, 130], position: [0.1, -1.8, 0]},
] as const;
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [4, -10, 0]}, toy: {rotation: [0, -6, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.86, rotation: [46, 0, -8], position: [1.1, -1.45, 0]}],
        toy: [{scale: 0.66, rotation: [55, 0, 4], position: [1.2, -1.1, 0]}],
    },
    face: {expression: 'smile', offset: [-0.05, -0.04], roll: 6, blushColor: 0xff9ca4},
};

function createCrown(style: Style): Mesh {
    const palette = style.resolveValues(PALETTE);
    const getJitter = style.createJitter(4);
    const sepals = Array.from({length: CHAMBER_COUNT}, (_, index) => {
        const angle = (index / CHAMBER_COUNT) * TAU;
        const normal = createRadialDirection(angle);
        const sepal = createBract({...style.resolveValues(SEPAL), curl: SEPAL.curl + 0.45 * getJitter()});
        return createInstance(sepal, {position: createVector(0, 0, 0.92).addScaledVector(normal, 0.19), normal});
    });
    return shadeMesh(mergeMeshes(sepals), 'waxy', ({position, u, v}) => {
        const grain = style.sampleNoise(position, {frequency: 13, octaves: 3});
        const dryness =
            style.realism * (evaluateSmoothstep(0.25, 0.9, v) + evaluateSmoothstep(0.2, -0.3, Math.cos(u * TAU)));
        return {color: blendColors(palette.skin, [palette.dryCrown, dryness + 0.3 * grain]), height: 0.004 * grain};
    });
}

function createAril(style: Style): Mesh {
    const palette = style.resolveValues(PALETTE);
    const aril = style.resolveValues(ARIL);
    const halfLength = aril.radii[1];
    const drop = deformMesh(createEllipsoid(aril), point => point.setX(point.x * (1 - (0.25 * point.y) / halfLength)));
    return shadeMesh(drop, 'polished', ({position}) => ({
        color: blendColors(palette.aril, [palette.arilBase, evaluateSmoothstep(-0.3, 1.1, position.y / halfLength)]),
        roughness: 0.14,
        height: 0.007 * style.sampleNoise(position, {frequency: 9}),
    }));
}

function getToyChamberCoverage({u, v}: Vertex): number {
    const {edgeDistance, offset} = sampleSectors(u, v, {count: CHAMBER_COUNT});
    return (
        evaluateSmoothstep(0.92, 0.86, v + 0.3 * offset ** 2) *
        evaluateSmoothstep(0.12, 0.18, v) *
        evaluateSmoothstep(0.012, 0.04, edgeDistance)
    );
}

/** Returns a face whose arils are Voronoi cells, so that they press each other into facets. */
function createPackedFlesh(style: Style): Flesh {
    const palette = style.resolveValues(PALETTE);
    const square = createGrid({resolution: [300, 300]}, (u, v) => createVector(2 * u - 1, 2 * v - 1));
    const sites = scatterEvenly(square, {count: PACKED_ARILS.siteCount});
    const sampleSites = createSiteSampler(
        sites.filter(({position}) => Math.abs(position.length() - 0.51) < 0.34),
        {range: 0.3},
    );
    return {
        shadeFace: ({position, u, v, depth}) => {
            const grain = style.sampleNoise(position, {frequency: 12, octaves: 3});
            const patch = style.sampleNoise(position, {frequency: 1.8, octaves: 2});
            const {index, distance, secondDistance} = sampleSites(position);
            const ripeness = style.sampleNoise(createVector(index), {frequency: 3});
            const {edgeDistance} = sampleSectors(u + 0.02 * patch, v, {count: CHAMBER_COUNT, irregularity: 0.1});
            const wallInset = Math.min(
                edgeDistance - mixValues(0.035, -0.002, v) - 0.02 * patch,
                mixValues(0.16, 0.098, evaluateSmoothstep(0.74, 0.84, v)) - distance,
            );
            const inset = computeSmoothMin(wallInset, (secondDistance - distance) / 2, 0.025);
            const dome = Math.sqrt(1 - (1 - clampValue(inset / 0.06)) ** 2);
            const coverage = evaluateSmoothstep(-0.006, 0.002, wallInset);
            const arilColor = blendColors(
                palette.aril,
                [palette.arilBase, (0.45 - 0.5 * ripeness) * evaluateGaussian(distance, 0.035)],
                [palette.chamber, 0.5 * ripeness + 1.1 - dome],
            );
            return {
                color: blendColors(
                    palette.pith,
                    [palette.skin, evaluateSmoothstep(0.05, 0.01, depth + 0.012 * grain) + 0.12 * grain + 0.2 * patch],
                    [arilColor, coverage],
                ),
                roughness: mixValues(0.7, 0.1, coverage),
                height: mixValues(
                    0.02 + 0.008 * grain,
                    PACKED_ARILS.height * dome * (1 + 0.4 * ripeness - 40 * distance ** 2),
                    coverage,
                ),
            };
        },
    };
}

function createToyFlesh(style: Style, aril: Mesh): Flesh {
    const palette = style.resolveValues(PALETTE);
    return {
        createDetails: face => {
            const sites = scatterEvenly(face, {count: TOY_SECTION.siteCount}).filter(
                site => getToyChamberCoverage(site) === 1,
            );
            return [createSeedLayer(style, aril, {sites, maxYawDegrees: 0, depth: 0})];
        },
        shadeFace: vertex => ({
            color: blendColors(
                palette.pith,
                [palette.chamber, getToyChamberCoverage(vertex) ** 3],
                [palette.skin, getRindCoverage(vertex.depth, TOY_SECTION.skinThickness)],
            ),
        }),
    };
}

export default function buildPomegranate(style: Style): Mesh[] {
    const body: Body = {
        profile: PROFILE,
        resolution: style.selectValue({realistic: [900, 260], toy: [560, 320]}),
        asymmetry: 0.025 * style.realism,
        getSectionScale: u => 1 + 0.018 * style.realism * Math.cos(CHAMBER_COUNT * u * TAU),
        material: 'waxy',
        shadeSkin: createMottledSkinShader(style, SKIN),
    };
    const aril = createAril(style);
    const flesh = style.isToy ? createToyFlesh(style, aril) : createPackedFlesh(style);
    const crown = distortGroup(style, [createCrown(style)], CROWN_DISTORTION);
    const half = createCrosswiseHalf(style, body, {...flesh, level: CUT_LEVEL});
    const piece = fractureRim(style, half, {amplitude: 0.06});
    return [
        ...arrangePieces(style, ARRANGEMENT, [createWhole(body), ...crown], piece),
        ...LOOSE_ARIL_POSES.flatMap(pose => poseAccessory([aril], pose)),
    ];
}
