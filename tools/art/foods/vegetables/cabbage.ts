import {type LeafyHead, createLeafyHead} from '../../builders/leafyHead';
import type {Mesh} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const CABBAGE: LeafyHead = {
    palette: {
        inner: {realistic: 0xe0eab0, toy: 0xcdee98},
        outer: {realistic: 0x7cac64, toy: 0x48ac5c},
        patch: {realistic: 0x9cc45c, toy: 0x92d064},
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
            {azimuth: 116, radius: 0.98, arcLength: 3.5, flare: 0.01, maturity: 0.3},
            {azimuth: -116, radius: 1.02, arcLength: 3.3, flare: 0.04, maturity: 0.45},
            {azimuth: 70, radius: 1.07, arcLength: 1.55, flare: 0.1, maturity: 0.8},
            {azimuth: -70, radius: 1.11, arcLength: 1.5, flare: 0.09, maturity: 0.8},
        ],
    },
    frill: 0.45,
    blisterHeight: 0.007,
};
const POSE = {
    realistic: {scale: [1.04, 1, 0.93], rotation: [2, 5, 0]},
    toy: {scale: [1.04, 1, 0.95], rotation: [-3, 0, 0]},
} as const;
const FACE = {expression: 'smile', size: 0.88, offset: [0, 0.04], blushColor: 0xff9a86} as const;

export default function buildCabbage(style: Style): Mesh[] {
    return addToyFace(style, poseGroup(createLeafyHead(style, CABBAGE), style.selectValue(POSE)), FACE);
}
