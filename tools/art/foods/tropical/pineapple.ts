import {blendColors} from '../../geometry/color';
import {createLathe, createOvalProfile} from '../../geometry/lathe';
import {
    GOLDEN_ANGLE,
    TAU,
    createRadialDirection,
    createVector,
    evaluateGaussian,
    evaluateSmoothstep,
    mixValues,
} from '../../geometry/math';
import {type Mesh, type Vertex, mergeMeshes, shadeMesh} from '../../geometry/mesh';
import {getStreakPosition} from '../../geometry/noise';
import {poseGroup} from '../../geometry/pose';
import {createInstance, scatterPhyllotaxis} from '../../geometry/scatter';
import {transformMesh} from '../../geometry/transform';
import {createBract} from '../../parts/bract';
import {getReliefWeight} from '../../parts/faceArea';
import {addToyFace} from '../../parts/toyFace';
import {createTubercleSampler} from '../../parts/tubercles';
import type {Style} from '../../style';

const RIND_PALETTE = {
    gold: 0xeeb01c,
    orange: 0xd07c12,
    green: 0x4c5c16,
    groove: 0x3e2c0c,
    bract: 0xd2ac74,
    rust: 0x7a4218,
};
const TOY_PALETTE = {gold: 0xffbe14, groove: 0xe07c08};
const LEAF_PALETTE = {
    dark: {realistic: 0x37632c, toy: 0x1f9440},
    light: {realistic: 0x709a42, toy: 0x62cc3c},
    bloom: 0x8fa894,
    dry: 0x9a7440,
};
const OVAL = {radius: 1, halfHeight: {realistic: 1.32, toy: 1.1}, exponent: {realistic: 2.65, toy: 2.4}};
const EYE_COUNT = 140;
const EYE_BRACT = {length: 0.2, width: 0.15, thickness: 0.012, lift: 0.2, curl: 0.9, cup: 0.15, tipExponent: 2.6};
const TOY_LATTICE = {columnCount: 11, rowCount: 5.6};
const CROWN = {
    leafCount: {realistic: 76, toy: 17},
    outerLength: {realistic: 0.75, toy: 0.8},
    innerLength: {realistic: 1.4, toy: 1.15},
    height: {realistic: 0.55, toy: 0.25},
    width: {realistic: 0.27, toy: 0.46},
    thickness: {realistic: 0.025, toy: 0.2},
    tipExponent: {realistic: 0.95, toy: 0.55},
};
const FACE_AREA = {radii: [0.74, 0.44], centerZ: 0.14} as const;
const POSE = {realistic: {rotation: [-6, 12, 0]}, toy: {rotation: [0, 5, 0]}} as const;
const FACE = {expression: 'laugh', offset: [0, -0.04], size: 1.05, roll: -5, blushColor: 0xff6a48} as const;

function shadeEyes({sampleNoise, sampleSpots}: Style, surface: Mesh, eyes: Vertex[]): Mesh {
    const sampleEye = createTubercleSampler(eyes, {range: 0.55});
    return shadeMesh(surface, 'waxy', ({position}) => {
        const {edgeDistance, offset, id} = sampleEye(position);
        const grain = sampleNoise(position, {frequency: 26, octaves: 3});
        const patch = sampleNoise(position, {frequency: 1.1, octaves: 3});
        const edge = edgeDistance + 0.005 * grain;
        const wrinkle = sampleNoise(
            offset
                .clone()
                .normalize()
                .setZ(id * 40),
            {frequency: 2.6},
        );
        // The dry bract covers the part of the eye that is below an inverted V.
        const bractDistance = offset.y + 0.5 * Math.abs(offset.x) + 0.008 * grain;
        const bract = evaluateSmoothstep(0.005, -0.005, bractDistance) * evaluateSmoothstep(0, 0.02, edge);
        const greenness = 0.4 + 0.2 * position.z + 0.3 * patch + 0.5 * (id - 0.5) + 0.25 * wrinkle;
        return {
            color: blendColors(
                RIND_PALETTE.gold,
                [RIND_PALETTE.orange, evaluateSmoothstep(0.15, 0.03, offset.length()) + 0.3 * grain + 0.35 * bract],
                [RIND_PALETTE.green, 1.3 * greenness * evaluateGaussian(edge - 0.045, 0.05)],
                [RIND_PALETTE.bract, 0.85 * bract * evaluateSmoothstep(-0.05, -0.005, bractDistance)],
                [RIND_PALETTE.groove, 0.8 * evaluateGaussian(bractDistance - 0.012, 0.012)],
                [RIND_PALETTE.rust, 0.7 * sampleSpots(position, {frequency: 30, radius: 0.35}) - 0.4 * grain],
                [RIND_PALETTE.groove, 0.9 * evaluateSmoothstep(0.013, 0.002, edge)],
            ),
            roughness: 0.38 + 0.3 * bract,
            height: 0.06 * (1 - Math.exp(-edgeDistance * 17)) + 0.014 * bract + 0.0025 * (grain + wrinkle) - 0.05,
        };
    });
}

function createRealisticRind(style: Style, surface: Mesh): Mesh[] {
    const getJitter = style.createJitter(3);
    const eyes = scatterPhyllotaxis(surface, {count: EYE_COUNT}).map(eye => ({
        ...eye,
        position: eye.position.addScaledVector(
            createVector(getJitter(), getJitter(), getJitter()).cross(eye.normal),
            0.02,
        ),
    }));
    const bracts = eyes.map(eye => {
        const bract = createBract({...EYE_BRACT, curl: EYE_BRACT.curl + 0.8 * getJitter(), resolution: [12, 14]});
        return createInstance(
            transformMesh(bract, {rotation: [0, 0, 14 * getJitter()], position: [0, -0.06, 0.01]}),
            eye,
        );
    });
    const dryBracts = shadeMesh(mergeMeshes(bracts), 'matte', ({position, v}) => {
        const grain = style.sampleNoise(position, {frequency: 14, octaves: 2});
        return {color: blendColors(RIND_PALETTE.bract, [RIND_PALETTE.rust, 0.9 * v + 0.5 * grain]), roughness: 0.8};
    });
    return [shadeEyes(style, surface, eyes), dryBracts];
}

function createToyRind(style: Style, surface: Mesh): Mesh {
    return shadeMesh(surface, 'vinyl', ({position, u, v}) => {
        const [rising, falling] = [1, -1].map(direction =>
            Math.abs(Math.sin(Math.PI * (u * TOY_LATTICE.columnCount + direction * v * TOY_LATTICE.rowCount))),
        );
        const weight = getReliefWeight(style, position, FACE_AREA);
        const groove = weight * (1 - evaluateSmoothstep(0, 0.5, rising) * evaluateSmoothstep(0, 0.5, falling));
        const stud = weight * evaluateSmoothstep(0.9, 0.97, rising * falling);
        return {
            color: blendColors(TOY_PALETTE.gold, [TOY_PALETTE.groove, groove ** 2 + stud]),
            height: 0.015 * stud - 0.04 * groove,
        };
    });
}

function shadeLeaf(style: Style, leaf: Mesh): Mesh {
    const palette = style.resolveValues(LEAF_PALETTE);
    return shadeMesh(leaf, 'satin', ({position, u, v}) => {
        const streak = style.sampleNoise(getStreakPosition(u, v, {axialScale: 0.2}), {frequency: 6});
        const patch = style.sampleNoise(position, {frequency: 3, octaves: 4});
        const margin = style.realism * evaluateSmoothstep(0.3, 0, Math.abs(Math.cos(u * TAU)));
        return {
            color: blendColors(
                palette.dark,
                [palette.light, style.selectValue({realistic: 0.7 - v, toy: v}) + 0.25 * streak + 0.7 * margin],
                [palette.bloom, 0.22 * style.realism + 0.35 * patch],
                [palette.dry, style.realism * evaluateSmoothstep(0.72, 0.86, v + 0.12 * patch)],
            ),
            roughness: 0.42 + 0.1 * patch,
            height: 0.0015 * streak,
        };
    });
}

function createCrown(style: Style, baseHeight: number): Mesh {
    const {leafCount, outerLength, innerLength, height, ...section} = style.resolveValues(CROWN);
    const getJitter = style.createJitter(5);
    const leaves = Array.from({length: leafCount}, (_, index) => {
        const level = index / (leafCount - 1);
        const leaf = createBract({
            ...section,
            length: mixValues(outerLength, innerLength, Math.sqrt(level)) * (1 + 0.14 * getJitter()),
            lift: mixValues(1.05, 0.04, level ** 0.7) + 0.08 * getJitter(),
            curl: mixValues(1, 0.2, level ** 2) + 0.35 * getJitter(),
            cup: 0.1 + 0.15 * style.realism,
        });
        const normal = createRadialDirection(index * GOLDEN_ANGLE);
        const position = createVector(0, 0, baseHeight - 0.1 + height * level).addScaledVector(
            normal,
            mixValues(0.2, 0.03, level),
        );
        return createInstance(transformMesh(leaf, {rotation: [0, 12 * getJitter(), 4 * getJitter()]}), {
            position,
            normal,
        });
    });
    return shadeLeaf(style, mergeMeshes(leaves));
}

export default function buildPineapple(style: Style): Mesh[] {
    const oval = style.resolveValues(OVAL);
    const surface = createLathe({profile: createOvalProfile(oval), asymmetry: 0.03 * style.realism});
    const rind = style.isToy ? [createToyRind(style, surface)] : createRealisticRind(style, surface);
    return addToyFace(style, poseGroup([...rind, createCrown(style, oval.halfHeight)], style.selectValue(POSE)), FACE);
}
