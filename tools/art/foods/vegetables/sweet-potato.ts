import {createTuberBody, createTuberFlesh} from '../../builders/tuber';
import {bendAxis} from '../../geometry/axisBend';
import {blendColors} from '../../geometry/color';
import {evaluateGaussian, evaluateSmoothstep, createVector} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {poseAccessory, poseOnSupports} from '../../geometry/pose';
import {type Body, createCrosswiseHalf, createSlice, createWhole} from '../../parts/body';
import type {Flesh} from '../../parts/cutFace';
import {addToyFace} from '../../parts/toyFace';
import {distortGroup} from '../../parts/variation';
import type {Style} from '../../style';

const SKIN_COLOR = {realistic: 0x9c4448, toy: 0xa42c5c};
const TUBER = {
    profile: {
        realistic: [
            [0, -2.3],
            [0.06, -2.25],
            [0.14, -1.95],
            [0.58, -1.4],
            [0.84, -0.6],
            [0.74, 0.35],
            [0.58, 1.2],
            [0.26, 1.8],
            [0.11, 2.1],
            [0, 2.15],
        ],
        toy: [
            [0, -1.85],
            [0.13, -1.76],
            [0.3, -1.4],
            [0.7, -0.8],
            [0.87, 0],
            [0.7, 0.8],
            [0.3, 1.4],
            [0.13, 1.76],
            [0, 1.85],
        ],
    },
    resolution: [380, 560],
    color: SKIN_COLOR,
    palette: {light: 0xb05858, dark: 0x6c2438, cork: 0xb48c74, speck: 0x50242a},
    lumpiness: {realistic: 0.12, toy: 0.04},
    eyes: {realistic: {count: 26, radius: 0.06, color: 0x4c2424}, toy: {count: 22, radius: 0.09, color: 0x64143c}},
    wrinkleHeight: 0.006,
} as const;
const FLESH = {
    color: {realistic: 0xf08c2c, toy: 0xffc23c},
    skinColor: SKIN_COLOR,
    ringColor: 0xdc6818,
    speckColor: {realistic: 0xf8c464, toy: 0xffa028},
    specks: {realistic: {frequency: 13, radius: 0.4}, toy: {frequency: 5, radius: 0.35}},
};
const SCAR = {color: 0xc89c80, scale: createVector(0.2, 0.2, 1)};
const SOIL_COLOR = 0x7c5c48;
const STARCH_COLOR = 0xfcc070;
const DISTORTION = {frequency: 0.45, octaves: 4, amplitude: 0.06};
const BEND = {curvature: -0.14};
const WHOLE_POSE = {realistic: {rotation: [0, 74, 22]}, toy: {rotation: [0, 36, 0]}} as const;
const HALF_POSE = {
    realistic: {scale: [0.88, 0.88, 0.7], rotation: [72, 0, -22], position: [1.15, -1.7, 0]},
    toy: {scale: 0.72, rotation: [76, 0, -38], position: [0.6, -1.35, 0]},
} as const;
const SLICE = {level: 0.58, thickness: 0.22};
const SLICE_POSE = {scale: 0.95, position: [-0.35, -2.1, 0]} as const;
const FACE = {expression: 'cat', offset: [0.05, 0.2], size: 0.9, roll: -14, blushColor: 0xff9ab0} as const;

/** Adds the transverse root scars and the traces of soil of a realistic `body`. */
function addScars(style: Style, body: Body): Body {
    return {
        ...body,
        shadeSkin: vertex => {
            const {color, roughness, height = 0} = body.shadeSkin(vertex);
            const soil = style.sampleNoise(vertex.position, {frequency: 1.7, octaves: 6});
            const scarPosition = vertex.position
                .clone()
                .multiply(SCAR.scale)
                .addScalar(0.015 * soil);
            const scar = style.sampleSpots(scarPosition, {frequency: 9, radius: 0.27, density: 0.7});
            return {
                color: blendColors(
                    color,
                    [SOIL_COLOR, 0.55 * evaluateSmoothstep(0.1, 0.7, soil)],
                    [SCAR.color, 0.7 * scar],
                ),
                roughness,
                height: height + 0.006 * scar,
            };
        },
    };
}

/** Returns flesh that, in the realistic style, is moist and marbled with starch inside the cambium ring. */
function createFlesh(style: Style): Flesh {
    const {shadeFace} = createTuberFlesh(style, style.resolveValues(FLESH));
    return {
        shadeFace: vertex => {
            const {color, height} = shadeFace(vertex);
            const starch = style.sampleNoise(vertex.position, {frequency: 5.5, octaves: 4});
            const coreWeight = evaluateGaussian(vertex.v, 0.7);
            return {
                color: blendColors(
                    color,
                    [FLESH.ringColor, -starch * coreWeight],
                    [STARCH_COLOR, 0.8 * starch * coreWeight],
                ),
                roughness: 0.3,
                height,
            };
        },
    };
}

export default function buildSweetPotato(style: Style): Mesh[] {
    const body = addScars(style, createTuberBody(style, style.resolveValues(TUBER)));
    const flesh = createFlesh(style);
    const whole = distortGroup(style, [bendAxis(createWhole(body), BEND)], DISTORTION);
    const half = poseAccessory(createCrosswiseHalf(style, body, flesh), style.selectValue(HALF_POSE));
    const slice = style.isToy ? [] : poseAccessory(createSlice(style, body, {...flesh, ...SLICE}), SLICE_POSE);
    return [...addToyFace(style, poseOnSupports(whole, half, style.selectValue(WHOLE_POSE)), FACE), ...half, ...slice];
}
