import {type BroadLeaf, createBroadLeaf} from '../../builders/broadLeaf';
import {mixValues} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {mixSpines} from '../../geometry/spine';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const LEAF: BroadLeaf = {
    palette: {
        young: {realistic: 0xf0f0a8, toy: 0xf0f490},
        mature: {realistic: 0x9cc850, toy: 0x78c838},
        patch: 0x88b844,
        vein: {realistic: 0xe8ead4, toy: 0xf0f4d4},
    },
    outline: [
        [0.6, 0],
        [0.82, 0.2],
        [0.98, 0.5],
        [1, 0.72],
        [0.82, 0.9],
        [0.42, 0.985],
        [0, 1],
    ],
    ruffles: {
        realistic: [
            {wavelength: 0.42, height: 0.04, extent: 0.5},
            {wavelength: 0.13, height: 0.02, extent: 0.2},
        ],
        toy: [{wavelength: 0.36, height: 0.025, extent: 0.4}],
    },
    midrib: {halfWidth: {realistic: 0.58, toy: 0.92}, height: 0.05, end: 0.88},
    veins: {count: {realistic: 20, toy: 10}, angle: 0.5, width: {realistic: 0.024, toy: 0.035}, opacity: 0.9},
    blisterHeight: -0.024,
    fanRatio: 0.76,
    resolution: [200, 320],
};
const SPINES = {
    inner: [
        [0.05, 0.1],
        [0.58, 0.3],
        [0.74, 1.2],
        [0.7, 2.2],
        [0.48, 2.85],
        [0.05, 3.1],
    ],
    outer: [
        [0.08, -0.04],
        [0.72, 0.2],
        [0.95, 0.9],
        [0.98, 1.6],
        [0.94, 2.15],
        [0.94, 2.6],
    ],
} as const;
/** From the innermost leaf to the outermost. */
const AZIMUTHS = {realistic: [150, 30, -90, -20, 100, -150, 62, -74, 4], toy: [180, 0, 90, -90, 140, -140, 66, -66, 0]};
const LEAF_WIDTH = 1.9;
const POSE = {realistic: {rotation: [-12, 34, 0]}, toy: {scale: [1.12, 1, 0.95], rotation: [-4, 0, 0]}} as const;
const FACE = {expression: 'joy', size: 0.82, offset: [0, -0.42]} as const;

export default function buildNapaCabbage(style: Style): Mesh[] {
    const azimuths = style.selectValue(AZIMUTHS);
    const leaves = azimuths.map((azimuth, index) => {
        const layerRatio = index / (azimuths.length - 1);
        const spine = mixSpines(SPINES.inner, SPINES.outer, layerRatio);
        return createBroadLeaf(style, LEAF, {
            spine,
            azimuth,
            width: LEAF_WIDTH,
            maturity: mixValues(0.1, 0.7, layerRatio),
            seed: index,
        });
    });
    return addToyFace(style, poseGroup(leaves.toReversed(), style.selectValue(POSE)), FACE);
}
