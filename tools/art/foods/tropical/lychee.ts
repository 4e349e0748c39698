import {type SoapberryInterior, createPeeledSoapberry} from '../../builders/soapberry';
import {blendColors} from '../../geometry/color';
import {createLathe} from '../../geometry/lathe';
import {evaluateGaussian, evaluateSmoothstep} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {scatterEvenly} from '../../geometry/scatter';
import {transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {createAxialStem} from '../../parts/axialStem';
import {type Body, createWhole} from '../../parts/body';
import {getReliefWeight} from '../../parts/faceArea';
import {createLeaf} from '../../parts/leaf';
import {createTubercleSampler} from '../../parts/tubercles';
import type {Style} from '../../style';

const PALETTE = {
    red: {realistic: 0xc42c38, toy: 0xf03850},
    pink: {realistic: 0xdc6458, toy: 0xff7080},
    groove: 0xd0a45c,
    tip: 0x741820,
};
const PROFILE = [
    [0, -1.1],
    [0.42, -0.96],
    [0.82, -0.52],
    [1, 0.08],
    [0.88, 0.62],
    [0.48, 0.96],
    [0, 0.98],
] as const;
const TUBERCLES = {
    count: {realistic: 520, toy: 130},
    range: {realistic: 0.26, toy: 0.5},
    tipRadius: {realistic: 0.03, toy: 0.11},
    tipHeight: {realistic: 0.03, toy: 0.09},
};
const INTERIOR: SoapberryInterior = {arilRadii: [0.91, 0.91, 1.02], shellColor: 0xc8404a, liningColor: 0xf0d4c0};
const STEM = {baseZ: 0.92, length: 0.5, radius: {realistic: 0.05, toy: 0.075}};
const LEAF = {length: {realistic: 1.9, toy: 1.1}, width: {realistic: 0.6, toy: 0.48}, veinCount: 10};
const LEAF_POSE = {rotation: [52, -14, 8], position: [0.04, 0, 1.28]} as const;
const FACE_AREA = {radii: [0.76, 0.48], centerZ: 0.18} as const;
const BACK_FRUIT_POSE = {
    realistic: {scale: 0.94, rotation: [-20, -40, 180], position: [1.9, 0.55, 0]},
    toy: {scale: 0.7, rotation: [0, -20, 180], position: [1.6, 0.8, 0]},
} as const;
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [6, -16, 0]}, toy: {rotation: [0, -6, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.92, rotation: [-14, -14, 180], position: [1.1, -1.8, 0]}],
        toy: [{scale: 0.58, rotation: [-10, -12, 180], position: [1.2, -1.1, 0]}],
    },
    face: {expression: 'cat', offset: [-0.02, 0], roll: 6, blushColor: 0xffb0b0},
};

function createBody(style: Style): Body {
    const {realism, sampleNoise} = style;
    const palette = style.resolveValues(PALETTE);
    const tubercles = style.resolveValues(TUBERCLES);
    const shape = {profile: PROFILE, resolution: [600, 320], asymmetry: 0.03 * realism} as const;
    const sampleTubercle = createTubercleSampler(scatterEvenly(createLathe(shape), tubercles), tubercles);
    return {
        ...shape,
        material: 'satin',
        shadeSkin: ({position}) => {
            const {elevation, offset, id} = sampleTubercle(position);
            const patch = sampleNoise(position, {frequency: 0.9, octaves: 3});
            const grain = sampleNoise(position, {frequency: 30, octaves: 2});
            const tip =
                evaluateGaussian(offset.length(), tubercles.tipRadius) * getReliefWeight(style, position, FACE_AREA);
            return {
                color: blendColors(
                    palette.red,
                    [palette.pink, style.isToy ? tip : 0.5 * id + 0.5 * patch + 0.2 * grain],
                    [palette.groove, realism * evaluateSmoothstep(0.35, 0, elevation) * (0.25 + 0.8 * patch)],
                    [palette.tip, realism * (0.7 * tip + 0.4 * evaluateSmoothstep(0.07, 0, elevation))],
                ),
                roughness: 0.5,
                height:
                    realism * 0.04 * elevation ** 0.7 + tubercles.tipHeight * tip * (1 - realism * id) + 0.002 * grain,
            };
        },
    };
}

export default function buildLychee(style: Style): Mesh[] {
    const body = createBody(style);
    const fruit = [createWhole(body), createAxialStem(style, STEM)];
    const leaf = transformMesh(createLeaf(style, style.resolveValues(LEAF)), LEAF_POSE);
    return [
        ...arrangePieces(style, ARRANGEMENT, [...fruit, leaf], createPeeledSoapberry(style, body, INTERIOR)),
        ...poseGroup(fruit, style.selectValue(BACK_FRUIT_POSE)),
    ];
}
