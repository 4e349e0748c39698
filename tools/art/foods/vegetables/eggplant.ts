import {bendAxis} from '../../geometry/axisBend';
import {blendColors} from '../../geometry/color';
import {createGrid} from '../../geometry/grid';
import {createLatheSurface} from '../../geometry/lathe';
import {evaluateGaussian, mixValues, evaluateSmoothstep} from '../../geometry/math';
import {type Mesh, type Shader, shadeMesh} from '../../geometry/mesh';
import {getStreakPosition} from '../../geometry/noise';
import {poseGroup} from '../../geometry/pose';
import {sampleSectors} from '../../geometry/sectors';
import {createSweep} from '../../geometry/sweep';
import {type Body, createWhole} from '../../parts/body';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const SKIN_PALETTE = {
    purple: {realistic: 0x34102f, toy: 0x742ca8},
    dark: 0x1c0a20,
    neck: {realistic: 0x66205c, toy: 0x9048d0},
};
const CAP_PALETTE = {green: {realistic: 0x5c8028, toy: 0x44b43c}, light: 0x9cb058, dark: 0x3c3c20};
const PROFILE = {
    realistic: [
        [0, -1.9],
        [0.5, -1.76],
        [0.88, -1.25],
        [0.95, -0.6],
        [0.8, 0.2],
        [0.63, 0.95],
        [0.52, 1.5],
        [0.3, 1.85],
        [0, 1.95],
    ],
    toy: [
        [0, -1.3],
        [0.56, -1.15],
        [0.96, -0.65],
        [0.99, -0.1],
        [0.78, 0.6],
        [0.63, 1.2],
        [0.52, 1.6],
        [0.3, 1.87],
        [0, 1.95],
    ],
} as const;
const SEPALS = {
    count: 5,
    irregularity: {realistic: 0.1, toy: 0},
    sinusLevel: 0.87,
    length: 0.125,
    thickness: {realistic: 0.04, toy: 0.1},
};
const STEM = {
    path: [
        [0, 0, 1.85],
        [0, 0, 2.2],
        [-0.06, 0, 2.45],
        [-0.2, 0, 2.65],
    ],
    radius: [
        [0, 0.36],
        [0.2, 0.2],
        [0.5, 0.125],
        [1, 0.14],
    ],
    capLength: {realistic: 0.015, toy: 0.13},
    resolution: [100, 100],
} as const;
const BEND = {curvature: -0.17};
const POSE = {realistic: {rotation: [0, 52, -8]}, toy: {scale: [1.12, 1.12, 1], rotation: [0, -8, 0]}} as const;
const FACE = {expression: 'wink', offset: [0.08, -0.5], size: 1.2, roll: 5, blushColor: 0xff8ac0} as const;

function createBody({realism, resolveValues, selectValue, sampleNoise}: Style): Body {
    const palette = resolveValues(SKIN_PALETTE);
    return {
        profile: selectValue(PROFILE),
        resolution: [400, 440],
        asymmetry: 0.04 * realism,
        material: 'polished',
        shadeSkin: ({position, u, v}) => {
            const streakPosition = getStreakPosition(u, v, {axialScale: 0.8});
            const streak = sampleNoise(streakPosition, {frequency: 5, octaves: 4});
            const patch = sampleNoise(position, {frequency: 0.9, octaves: 3});
            const grain = sampleNoise(position, {frequency: 16, octaves: 2});
            return {
                color: blendColors(
                    palette.purple,
                    [palette.dark, -0.7 * patch],
                    [palette.neck, 0.8 * evaluateSmoothstep(0.55, 0.9, v) + 0.16 * streak + 0.2 * patch],
                ),
                roughness: 0.2 + 0.04 * patch + 0.03 * grain,
                height: 0.011 * sampleNoise(streakPosition, {frequency: 1.5}) * Math.sin(v * Math.PI) + 0.0002 * grain,
            };
        },
    };
}

function createCapShader({realism, resolveValues, sampleNoise}: Style): Shader {
    const palette = resolveValues(CAP_PALETTE);
    return ({position, u, v}) => {
        const fiber = sampleNoise(getStreakPosition(u, v, {axialScale: 0.6}), {frequency: 5, octaves: 3});
        const grain = sampleNoise(position, {frequency: 30, octaves: 2});
        return {
            color: blendColors(
                palette.green,
                [palette.light, 0.2 * realism + 0.4 * fiber + 0.3 * grain + realism * evaluateSmoothstep(0.06, 0, v)],
                [palette.dark, 0.55 * sampleNoise(position, {frequency: 2.5, octaves: 4}) - 0.25 * fiber],
            ),
            roughness: 0.55,
            height: 0.009 * fiber + 0.002 * grain,
        };
    };
}

/** Returns a thick sheet that follows the top of `body` and ends in pointed sepals. */
function createCap(style: Style, body: Body, shadeCap: Shader): Mesh {
    const sepals = style.resolveValues(SEPALS);
    const getRing = createLatheSurface(body);
    const sheet = createGrid({resolution: [360, 110], isPeriodic: true}, (u, v) => {
        const {offset} = sampleSectors(u, 1, sepals);
        const extent = style.isToy
            ? Math.cos(offset * Math.PI) ** 2
            : (1 - Math.abs(Math.sin(offset * Math.PI))) ** 0.8;
        const variation = style.sampleNoise(getStreakPosition(u, 0, {axialScale: 1}), {frequency: 1.3, octaves: 3});
        return getRing(mixValues(sepals.sinusLevel - sepals.length * extent * (1 + 0.3 * variation), 1, v * v))(u);
    });
    return shadeMesh(sheet, 'satin', vertex => {
        const surface = shadeCap(vertex);
        const keel = 0.03 * style.realism * evaluateGaussian(sampleSectors(vertex.u, 1, sepals).offset, 0.13);
        const thickness = sepals.thickness + keel + (surface.height ?? 0);
        return {...surface, height: thickness * Math.sqrt(evaluateSmoothstep(0, 0.35, vertex.v))};
    });
}

export default function buildEggplant(style: Style): Mesh[] {
    const body = createBody(style);
    const shadeCap = createCapShader(style);
    const stem = shadeMesh(createSweep(style.resolveValues(STEM)), 'satin', shadeCap);
    const whole = [createWhole(body), createCap(style, body, shadeCap), stem].map(mesh => bendAxis(mesh, BEND));
    return addToyFace(style, poseGroup(whole, style.selectValue(POSE)), FACE);
}
