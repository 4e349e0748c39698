import {type BroadLeaf, OBOVATE_OUTLINE, createBroadLeaf} from '../../builders/broadLeaf';
import {type FloretDome, createFlorets} from '../../builders/florets';
import {blendColors} from '../../geometry/color';
import {createSmoothUnion} from '../../geometry/implicit';
import {evaluateSmoothstep, createVector} from '../../geometry/math';
import {type Mesh, shadeMesh} from '../../geometry/mesh';
import {sampleCells} from '../../geometry/noise';
import {poseGroup} from '../../geometry/pose';
import {createSiteSampler} from '../../geometry/sites';
import {mixSpines} from '../../geometry/spine';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const PALETTE = {curd: {realistic: 0xf2ecd0, toy: 0xf0e2c0}, crevice: 0xd8c080};
const CURD: FloretDome = {
    floretCount: {realistic: 36, toy: 17},
    radii: {realistic: createVector(0.8, 0.8, 0.64), toy: createVector(0.82, 0.6, 0.85)},
    center: {realistic: createVector(0, 0, 0), toy: createVector(0, 0, 0.14)},
    floretRadius: {realistic: 0.3, toy: 0.42},
    clusterCount: {realistic: 24, toy: 10},
    clusterRatio: {realistic: 0.29, toy: 0.46},
};
const CORE = {
    realistic: {center: createVector(0, 0, 0), radius: 0.82},
    toy: {center: createVector(0, -0.42, 0.08), radius: 0.72},
};
const CLUSTER_RANGE = {realistic: 0.16, toy: 0.27};
const LEAF: BroadLeaf = {
    palette: {
        young: {realistic: 0xa0c464, toy: 0x74cc48},
        mature: {realistic: 0x5c9848, toy: 0x249440},
        patch: 0x447c4c,
        vein: {realistic: 0xdce8bc, toy: 0xccf09c},
    },
    outline: OBOVATE_OUTLINE,
    ruffles: {
        realistic: [
            {wavelength: 0.55, height: 0.07, extent: 0.7},
            {wavelength: 0.16, height: 0.018, extent: 0.25},
        ],
        toy: [{wavelength: 0.4, height: 0.02, extent: 0.5}],
    },
    midrib: {halfWidth: 0.15, height: 0.06, end: 0.97},
    veins: {count: {realistic: 14, toy: 8}, angle: 0.7, width: {realistic: 0.022, toy: 0.035}, opacity: 0.8},
    blisterHeight: 0.008,
    resolution: [130, 220],
    roughness: 0.48,
};
const LEAF_SPINES = {
    front: [
        [0.1, -0.85],
        [0.65, -0.74],
        [1.06, -0.4],
        [1.24, -0.02],
    ],
    back: [
        [0.1, -0.8],
        [0.85, -0.55],
        [1.26, 0.1],
        [1.42, 0.66],
    ],
} as const;
const LEAF_AZIMUTHS = {realistic: [0, 38, -42, 76, -80, 112, -118, 152, -160], toy: [28, -28, 82, -82, 128, -128, 180]};
const TOY_FACE_CENTER = createVector(0, -1, 0.1);
const POSE = {realistic: {rotation: [14, -5, 0]}, toy: {rotation: [2, 0, 0]}} as const;
const FACE = {expression: 'smile', size: 0.74, offset: [0, -0.3]} as const;

function createCurd(style: Style): Mesh {
    const florets = createFlorets(style, CURD).filter(
        floret => !(style.isToy && floret.center.distanceTo(TOY_FACE_CENTER) < 0.74),
    );
    const metaballs = florets.flatMap(floret => [floret, ...floret.clusters]);
    const union = createSmoothUnion([style.selectValue(CORE), ...metaballs], {blendRadius: 0.006, cellSize: 0.008});
    const color = style.selectValue(PALETTE.curd);
    const sampleClusters = createSiteSampler(
        florets.flatMap(floret => floret.clusters.map(({center}) => ({position: center}))),
        {range: style.selectValue(CLUSTER_RANGE)},
    );
    return shadeMesh(union, 'matte', ({position}) => {
        const crevice = style.realism * sampleCells(position, {frequency: 21}).distance ** 2;
        const {distance, secondDistance} = sampleClusters(position);
        const seam =
            evaluateSmoothstep(0.8, 1, distance / secondDistance) *
            evaluateSmoothstep(1, 0.85, distance / style.selectValue(CLUSTER_RANGE));
        const grain = style.sampleNoise(position, {frequency: 45});
        const patch = style.sampleNoise(position, {frequency: 2.5, octaves: 3});
        return {
            color: blendColors(color, [PALETTE.crevice, 0.55 * seam + 0.35 * crevice + 0.25 * patch]),
            height: 0.002 * grain - 0.022 * crevice,
        };
    });
}

export default function buildCauliflower(style: Style): Mesh[] {
    const getJitter = style.createJitter(2);
    const leaves = style.selectValue(LEAF_AZIMUTHS).map((azimuth, seed) => {
        const heightRatio = evaluateSmoothstep(10, 150, Math.abs(azimuth)) + 0.14 * (style.realism + getJitter());
        const spine = mixSpines(LEAF_SPINES.front, LEAF_SPINES.back, heightRatio);
        return createBroadLeaf(style, LEAF, {
            spine,
            azimuth,
            width: 1.15,
            cup: [1, 0.7],
            maturity: 0.8 + 0.25 * getJitter(),
            seed,
        });
    });
    return addToyFace(style, poseGroup([createCurd(style), ...leaves], style.selectValue(POSE)), FACE);
}
