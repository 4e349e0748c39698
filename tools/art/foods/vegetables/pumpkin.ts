import {createGourdBody, createGourdStem} from '../../builders/gourd';
import type {Mesh} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {createWhole} from '../../parts/body';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const GOURD = {
    profile: [
        [0, -0.66],
        [0.3, -0.76],
        [0.68, -0.68],
        [0.97, -0.34],
        [1.04, 0.06],
        [0.92, 0.47],
        [0.62, 0.73],
        [0.3, 0.73],
        [0, 0.6],
    ],
    resolution: [800, 340],
    color: {realistic: 0xee7c10, toy: 0xff8210},
    stripeColor: {realistic: 0xc0560a, toy: 0xe0560a},
    palette: {dark: 0xdc600a, light: 0xf69c24, fleck: 0xf0a850},
    ribs: {realistic: {count: 14, depth: 0.13}, toy: {count: 10, depth: 0.14}},
    stripes: {
        width: 0.08,
        opacity: [
            [0, 0.5],
            [1, 0.65],
        ],
    },
    flecks: {frequency: 34, radius: 0.26, density: 0.6},
    roughness: 0.43,
} as const;
const STEM = {
    path: [
        [0, 0, 0.58],
        [0, 0, 0.88],
        [0.07, 0, 1.12],
        [0.25, -0.04, 1.28],
    ],
    radius: {
        realistic: [
            [0, 0.32],
            [0.16, 0.2],
            [0.4, 0.115],
            [0.85, 0.088],
            [1, 0.1],
        ],
        toy: [
            [0, 0.28],
            [0.45, 0.14],
            [1, 0.15],
        ],
    },
    palette: {
        realistic: {ridge: 0xa8925c, furrow: 0x3c3a1a, cut: 0xc8b080},
        toy: {ridge: 0x94602c, furrow: 0x70441e, cut: 0xa87438},
    },
    twist: 0.14,
} as const;
const POSE = {realistic: {scale: [1.1, 1.1, 0.9], rotation: [2, -2, 0]}, toy: {rotation: [3, 0, 0]}} as const;
const FACE = {expression: 'laugh', offset: [0, -0.08], size: 1.08, blushColor: 0xff6a6a} as const;

export default function buildPumpkin(style: Style): Mesh[] {
    const fruit = createWhole(createGourdBody(style, style.resolveValues(GOURD)));
    const stem = createGourdStem(style, style.resolveValues(STEM));
    return addToyFace(style, poseGroup([fruit, stem], style.selectValue(POSE)), FACE);
}
