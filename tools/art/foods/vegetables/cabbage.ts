import {type LeafyHead, createLeafyHead} from '../../builders/leafyHead';
import {drapeOnFloor} from '../../geometry/drape';
import type {Mesh} from '../../geometry/mesh';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const CABBAGE: LeafyHead = {
    palette: {
        inner: {realistic: 0xdce8a0, toy: 0xd8f4a8},
        outer: {realistic: 0x5c9c48, toy: 0x349454},
        patch: {realistic: 0x94c050, toy: 0x70bc70},
        vein: {realistic: 0xecf2d4, toy: 0xe4f8c4},
    },
    leaves: [
        {azimuth: 170, radius: 0.975, arcLength: 3.6, flare: 0, maturity: 0.05},
        {azimuth: 62, radius: 1, arcLength: 3.5, flare: 0.03, maturity: 0.05},
        {azimuth: -30, radius: 1.06, arcLength: 2.75, flare: 0.08, maturity: 0.25},
        {azimuth: -135, radius: 1.12, arcLength: 2.5, flare: 0.24, maturity: 0.7},
        {azimuth: 140, radius: 1.16, arcLength: 2.3, flare: 0.3, maturity: 0.9},
        {azimuth: 56, radius: 1.14, arcLength: 1.9, flare: 0.26, maturity: 0.75},
        {azimuth: -66, radius: 1.2, arcLength: 1.6, flare: 0.32, maturity: 0.95},
    ],
    frill: 0.7,
    blisterHeight: 0.007,
    toyOpenness: 1,
    veinOpacity: 0.8,
    resolution: [560, 180],
};
const POSE = {
    realistic: {scale: [1.04, 1, 0.93], rotation: [4, 4, 0], position: [0, 0, 0.88]},
    toy: {scale: [1.04, 1, 1], rotation: [-3, 0, 0], position: [0, 0, 1.08]},
} as const;
const FACE = {expression: 'smile', size: 0.88, offset: [0, 0.14], blushColor: 0xff9a86} as const;

export default function buildCabbage(style: Style): Mesh[] {
    return addToyFace(style, drapeOnFloor(createLeafyHead(style, CABBAGE), style.selectValue(POSE)), FACE);
}
