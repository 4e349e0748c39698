import {type LeafyHead, createLeafyHead} from '../../builders/leafyHead';
import type {Mesh} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const CABBAGE: LeafyHead = {
    palette: {
        inner: {realistic: 0xe0eab0, toy: 0xd0eeb0},
        outer: {realistic: 0x7cac64, toy: 0x349454},
        patch: {realistic: 0x9cc45c, toy: 0x70bc70},
        vein: {realistic: 0xecf2d4, toy: 0xe4f8c4},
    },
    leaves: {
        realistic: [
            {azimuth: 170, radius: 0.975, arcLength: 3.6, flare: 0, maturity: 0.05},
            {azimuth: 62, radius: 1, arcLength: 3.5, flare: 0.02, maturity: 0.1},
            {azimuth: -36, radius: 1.04, arcLength: 2.85, flare: 0.06, maturity: 0.3},
            {azimuth: -128, radius: 1.08, arcLength: 2.55, flare: 0.09, maturity: 0.65},
            {azimuth: 70, radius: 1.1, arcLength: 1.95, flare: 0.12, maturity: 0.75},
        ],
        toy: [
            {azimuth: 112, radius: 0.98, arcLength: 3.5, flare: 0.01, maturity: 0.3},
            {azimuth: -112, radius: 1.02, arcLength: 3.3, flare: 0.03, maturity: 0.4},
            {azimuth: 148, radius: 1.09, arcLength: 2.35, flare: 0.24, maturity: 0.9},
            {azimuth: -148, radius: 1.13, arcLength: 2.3, flare: 0.24, maturity: 0.9},
            {azimuth: 82, radius: 1.17, arcLength: 1.6, flare: 0.2, maturity: 1},
            {azimuth: -82, radius: 1.17, arcLength: 1.6, flare: 0.2, maturity: 1},
            {azimuth: 0, radius: 1.22, arcLength: 1.36, flare: 0.16, maturity: 0.9},
        ],
    },
    frill: 0.45,
    blisterHeight: 0.007,
};
const POSE = {
    realistic: {scale: [1.04, 1, 0.93], rotation: [2, 5, 0]},
    toy: {scale: [1.04, 1, 1], rotation: [-3, 0, 0]},
} as const;
const FACE = {expression: 'smile', size: 0.88, offset: [0, 0.08], blushColor: 0xff9a86} as const;

export default function buildCabbage(style: Style): Mesh[] {
    return addToyFace(style, poseGroup(createLeafyHead(style, CABBAGE), style.selectValue(POSE)), FACE);
}
