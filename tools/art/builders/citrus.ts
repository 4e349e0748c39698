import {type ColorInput, blendColors} from '../geometry/color';
import {type LatheOptions, createEllipsoid} from '../geometry/lathe';
import {TAU, computeSmoothMin, evaluateGaussian, mixValues, evaluateSmoothstep, createVector} from '../geometry/math';
import {type Mesh, type Shader, shadeMesh} from '../geometry/mesh';
import {getStreakPosition, sampleCells} from '../geometry/noise';
import {type SectorSample, sampleSectors} from '../geometry/sectors';
import {transformGroup, transformMesh} from '../geometry/transform';
import {type Body, createCrosswiseHalf, createWedge, createWhole} from '../parts/body';
import type {FaceVertex, Flesh} from '../parts/cutFace';
import {createLeaf} from '../parts/leaf';
import type {Style, Styled} from '../style';

type PeelColorName = 'peel' | 'peelPatch' | 'pore';
type FleshColorName = 'pith' | 'pulp' | 'lightPulp' | 'darkPulp';

/** The exterior of one species. The profile should have a radius of about 1; scale the pieces when they are posed. */
export interface CitrusPeel extends LatheOptions {
    palette: Record<PeelColorName, number | Styled<number>>;
    /** Height of the broad bumps of the peel. */
    lumpHeight: number;
    /** Depth of the hollow around the stem. */
    cavityDepth: number;
}

/** A species that is also shown cut. */
export interface Citrus extends CitrusPeel {
    palette: Record<PeelColorName | FleshColorName, number | Styled<number>>;
    segmentCount: number | Styled<number>;
    /** Thickness of the peel and pith together. */
    rindThickness: number | Styled<number>;
}

const BLEMISH_COLOR = 0x8a5220;
const BUTTON = {
    radii: {realistic: [0.075, 0.075, 0.03], toy: [0.135, 0.135, 0.055]},
    sepalColor: {realistic: 0x5f7a22, toy: 0x2c9c38},
    scarColor: {realistic: 0xb9ab6a, toy: 0x54bc3c},
} as const;
export const CITRUS_LEAF = {
    length: {realistic: 1.25, toy: 0.85},
    width: {realistic: 0.56, toy: 0.5},
    bend: 0.9,
    veinCount: 9,
    palette: {dark: 0x2a5818, light: 0x548626, vein: 0x9ab850},
};
const LEAF_ROTATION = {realistic: [25, -32, 8], toy: [45, -32, 8]} as const;
const SECTION = {
    coreRadius: 0.085,
    zestThickness: {realistic: 0.055, toy: 0.115},
    zestBlur: {realistic: 0.045, toy: 0.015},
    membraneWidth: {realistic: 0, toy: 0.024},
    cornerRadius: {realistic: 0.08, toy: 0.13},
    pulpHeight: {realistic: 0.008, toy: 0.04},
};

function createPeelShader(style: Style, citrus: CitrusPeel): Shader {
    const {sampleNoise, sampleSpots} = style;
    const palette = style.resolveValues(citrus.palette);
    return ({position, u, v}) => {
        const finePore = sampleSpots(position, {frequency: 36, radius: 0.6});
        const deepPore = style.isToy
            ? 1.8 * evaluateSmoothstep(0.3, 0, sampleCells(position, {frequency: 7}).distance)
            : sampleSpots(position, {frequency: 13, radius: 0.33});
        const lump = sampleNoise(position, {frequency: 3, octaves: 2});
        const crease = sampleNoise(getStreakPosition(u, v, {axialScale: 1}), {frequency: 1.7, octaves: 2});
        const texture = 0.0016 * sampleNoise(position, {frequency: 17}) - 0.0022 * finePore - 0.0035 * deepPore;
        const stemEnd =
            0.014 * crease * evaluateGaussian(v - 0.955, 0.045) - citrus.cavityDepth * evaluateGaussian(v - 1, 0.06);
        return {
            color: blendColors(
                palette.peel,
                [palette.peelPatch, 0.35 + 0.4 * sampleNoise(position, {frequency: 1.2, octaves: 4})],
                [palette.pore, 0.4 * finePore + 0.35 * deepPore],
                [BLEMISH_COLOR, 0.7 * sampleSpots(position, {frequency: 9, radius: 0.09, density: 0.25})],
            ),
            roughness: 0.34 + 0.05 * lump + 0.15 * finePore,
            height: citrus.lumpHeight * lump + texture + stemEnd,
        };
    };
}

/** Returns the body to pass, with createCitrusFlesh, to a cut of parts/body. */
export function createCitrusBody(style: Style, citrus: CitrusPeel): Body {
    const asymmetry = (citrus.asymmetry ?? 0.016) * style.realism;
    return {...citrus, asymmetry, material: 'peel', shadeSkin: createPeelShader(style, citrus)};
}

function createButton(style: Style): Mesh {
    const {radii, sepalColor, scarColor} = style.resolveValues(BUTTON);
    return shadeMesh(createEllipsoid({radii, segmentCount: 80}), 'matte', ({u, v}) => ({
        color: blendColors(sepalColor, [scarColor, evaluateSmoothstep(0.8, 0.86, v)]),
        height: 0.16 * radii[0] * Math.cos(5 * u * TAU) * evaluateGaussian(v - 0.5, 0.2),
    }));
}

/** Returns the upright fruit with its stem button and, optionally, one leaf. */
export function createWholeCitrus(style: Style, citrus: CitrusPeel, {hasLeaf}: {hasLeaf: boolean}): Mesh[] {
    const [, topHeight] = citrus.profile[citrus.profile.length - 1];
    const stemParts = [createButton(style)];
    if (hasLeaf) {
        const leaf = createLeaf(style, style.resolveValues(CITRUS_LEAF));
        stemParts.push(transformMesh(leaf, {rotation: style.selectValue(LEAF_ROTATION)}));
    }
    return [
        createWhole(createCitrusBody(style, citrus)),
        ...transformGroup(stemParts, {position: [0, 0, topHeight - citrus.cavityDepth + 0.02]}),
    ];
}

type VesicleSampler = (vertex: FaceVertex, sector: SectorSample) => {color: ColorInput; height: number};

/** Juice vesicles are Worley cells stretched along the radius of each segment. */
function createVesicleSampler({realism, resolveValues, sampleNoise}: Style, citrus: Citrus): VesicleSampler {
    const palette = resolveValues(citrus.palette);
    return ({position, v}, sector) => {
        const lateral = sector.offset * (0.45 * v + 0.08) + 0.008 * sampleNoise(position, {frequency: 9});
        const vesicle = sampleCells(createVector(lateral, 0.22 * v, sector.index), {frequency: 30});
        const wall = realism * evaluateSmoothstep(0.22, 0, vesicle.edge);
        const patch = sampleNoise(position, {frequency: 3, octaves: 2});
        return {
            color: blendColors(
                palette.pulp,
                [palette.lightPulp, 0.6 * realism * vesicle.id + 0.3 * patch + 0.3 * (1 - v)],
                [palette.darkPulp, 0.33 * realism * evaluateSmoothstep(0.4, 0, vesicle.id) * (1 - patch)],
                [palette.pith, 0.12 * wall],
            ),
            height: 0.002 * realism * vesicle.id * (1 - wall) - 0.0012 * wall,
        };
    };
}

/** Returns segments that radiate from the center of the face, inside pith and zest. */
export function createCitrusFlesh(style: Style, citrus: Citrus): Flesh {
    const {realism, resolveValues, sampleNoise, sampleSpots} = style;
    const palette = resolveValues(citrus.palette);
    const section = resolveValues(SECTION);
    const {segmentCount, rindThickness} = resolveValues(citrus);
    const sampleVesicle = createVesicleSampler(style, citrus);
    return {
        shadeFace: vertex => {
            const {position, u, v, depth} = vertex;
            const turns = u + 0.004 * sampleNoise(position, {frequency: 3, octaves: 2});
            const sector = sampleSectors(turns, v, {count: segmentCount, irregularity: 0.11 * realism});
            const fray = sampleNoise(position, {frequency: 9, octaves: 3});
            const radialInset = Math.min(depth - rindThickness, v - section.coreRadius) + 0.008 * fray;
            const membraneWidth =
                section.membraneWidth + 0.002 * fray + 0.012 * realism * evaluateSmoothstep(0.4, 0.1, v);
            const inset = computeSmoothMin(sector.edgeDistance - membraneWidth, radialInset, section.cornerRadius);
            const pulp = evaluateSmoothstep(-0.002, 0.012, inset);
            const zest = evaluateSmoothstep(section.zestThickness, section.zestThickness - section.zestBlur, depth);
            const vesicle = sampleVesicle(vertex, sector);
            const coreHole = realism * evaluateGaussian(v + 0.02 * fray, 0.04);
            return {
                color: blendColors(
                    palette.pith,
                    [palette.peelPatch, zest + 0.45 * realism * evaluateSmoothstep(0.13, 0.04, depth)],
                    [
                        palette.pore,
                        evaluateSmoothstep(0.08, 0.04, depth) * sampleSpots(position, {frequency: 42, radius: 0.5}),
                    ],
                    [vesicle.color, Math.max(pulp, 0.25 * realism * evaluateSmoothstep(0, 0.1, radialInset))],
                ),
                roughness: mixValues(0.6, 0.14, pulp),
                height:
                    pulp * vesicle.height +
                    section.pulpHeight * evaluateSmoothstep(-0.01, 0.07, inset) +
                    0.002 * fray -
                    0.02 * coreHole,
            };
        },
    };
}

/** Returns a wedge whose faces each show half of the segments. */
export function createCitrusWedge(style: Style, citrus: Citrus, {angle}: {angle: number}): Mesh[] {
    const {shadeFace} = createCitrusFlesh(style, citrus);
    return createWedge(style, createCitrusBody(style, citrus), {
        angle,
        shadeFace: vertex => shadeFace({...vertex, u: vertex.u / 2}),
    });
}

export function createCitrusHalf(style: Style, citrus: Citrus): Mesh[] {
    return createCrosswiseHalf(style, createCitrusBody(style, citrus), createCitrusFlesh(style, citrus));
}
