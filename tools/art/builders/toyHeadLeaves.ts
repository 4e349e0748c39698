import {type Tuple2, mixValues} from '../geometry/math';
import type {Mesh} from '../geometry/mesh';
import {transformMesh} from '../geometry/transform';
import type {Style, Styled} from '../style';
import {type BroadLeaf, OBOVATE_OUTLINE, createBroadLeaf} from './broadLeaf';

export type HeadPalette = Record<'inner' | 'outer' | 'patch' | 'vein', number | Styled<number>>;

/** `arcLength` is in radians from the lower pole, and `tilt` is in degrees toward the camera. */
const LEAVES = [
    {azimuth: 180, radius: 0.97, arcLength: 3.2, flare: 0, tilt: 0, width: 2, maturity: 0.3},
    {azimuth: 100, radius: 0.99, arcLength: 3.5, flare: 0, tilt: 20, width: 1.45, maturity: 0.3},
    {azimuth: -100, radius: 1.03, arcLength: 3.3, flare: 0.1, tilt: 20, width: 1.45, maturity: 0.45},
    {azimuth: 128, radius: 1.1, arcLength: 2.2, flare: 0.38, tilt: 0, width: 1.9, maturity: 1},
    {azimuth: -128, radius: 1.1, arcLength: 2.15, flare: 0.4, tilt: 0, width: 1.9, maturity: 1},
    {azimuth: 62, radius: 1.08, arcLength: 1.62, flare: 0.36, tilt: 0, width: 1.35, maturity: 0.8},
    {azimuth: -62, radius: 1.1, arcLength: 1.58, flare: 0.34, tilt: 0, width: 1.35, maturity: 0.85},
    {azimuth: 0, radius: 1.02, arcLength: 1.42, flare: 0.1, tilt: 0, width: 1.35, maturity: 0.55},
];
const SPINE_SEGMENT_COUNT = 12;

function createSpine({radius, arcLength, flare}: (typeof LEAVES)[number]): Tuple2[] {
    return Array.from({length: SPINE_SEGMENT_COUNT + 1}, (_, index) => {
        const lengthRatio = index / SPINE_SEGMENT_COUNT;
        const angle = mixValues(0.05, arcLength, lengthRatio);
        const distance = radius + flare * lengthRatio ** 4;
        return [distance * Math.sin(angle), -distance * Math.cos(angle)];
    });
}

/** Returns thick, scalloped leaves around a unit sphere. They leave its front bare for a face. */
export function createToyHeadLeaves(style: Style, {inner, outer, patch, vein}: HeadPalette, openness: number): Mesh[] {
    const species: BroadLeaf = {
        palette: {young: inner, mature: outer, patch, vein},
        outline: OBOVATE_OUTLINE,
        ruffles: {realistic: [], toy: [{wavelength: 0.5, height: 0.03, extent: 0.4}]},
        midrib: {halfWidth: 0.1, height: 0.04, end: 0.92},
        veins: {count: {realistic: 0, toy: 8}, angle: 0.7, width: {realistic: 0, toy: 0.04}, opacity: 0.7},
        blisterHeight: 0,
        resolution: [0, 0],
    };
    return LEAVES.map(openLeaf => {
        const leaf = {...openLeaf, flare: openLeaf.flare * openness};
        const cup = [1 / leaf.radius, 1 / (leaf.radius + leaf.flare)] as const;
        const blade = createBroadLeaf(style, species, {...leaf, spine: createSpine(leaf), cup, seed: 0});
        return transformMesh(blade, {rotation: [leaf.tilt, 0, 0]});
    });
}
