import {createTuberBody, createTuberFlesh} from '../../builders/tuber';
import {blendColors} from '../../geometry/color';
import {evaluateGaussian, getFractionalPart, evaluateSmoothstep, createVector} from '../../geometry/math';
import type {Mesh, Vertex} from '../../geometry/mesh';
import {getStreakPosition, warpPosition} from '../../geometry/noise';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {type Body, createCrosswiseHalf, createWhole} from '../../parts/body';
import type {Flesh} from '../../parts/cutFace';
import {getReliefWeight} from '../../parts/faceArea';
import {createHairs} from '../../parts/hairs';
import {distortGroup} from '../../parts/variation';
import type {Style} from '../../style';

const SKIN_COLOR = {realistic: 0x88603c, toy: 0x946038};
const RING_PALETTE = {
    scar: {realistic: 0x3c2414, toy: 0x603820},
    band: 0xbc9468,
    bud: {realistic: 0xb08c60, toy: 0x84c040},
};
const TUBER = {
    profile: [
        [0, -1.35],
        [0.26, -1.28],
        [0.62, -0.92],
        [0.93, -0.3],
        [0.98, 0.25],
        [0.78, 0.82],
        [0.4, 1.18],
        [0.2, 1.32],
        [0.12, 1.5],
        [0, 1.58],
    ],
    color: SKIN_COLOR,
    palette: {light: 0x9c7448, dark: 0x543420, cork: 0x5c3c24, speck: 0x34200f},
    lumpiness: {realistic: 0.07, toy: 0},
    eyes: {count: 0, radius: 0.1, color: 0xc89c84},
} as const;
const FLESH = {
    color: {realistic: 0xe4d8c4, toy: 0xece0ec},
    skinColor: SKIN_COLOR,
    ringColor: 0xdcccd0,
    speckColor: {realistic: 0xb898a0, toy: 0x8c40b0},
    specks: {realistic: {frequency: 26, radius: 0.4}, toy: {frequency: 6, radius: 0.5}},
};
const FLESH_PALETTE = {vein: 0x845068, stain: 0xb8946c};
const DISTORTION = {frequency: 0.8, octaves: 3, amplitude: 0.028};
const RING_COUNT = {realistic: 14, toy: 9};
const FIBERS = {
    realistic: {count: 18000, length: 0.115, radius: 0.0038, color: 0xc8a070, curl: 1.8, spread: 1.2},
    toy: {count: 420, length: 0.16, radius: 0.036, color: 0xc89458, curl: 0.6, spread: 0.4},
};
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [0, -68, -20]}, toy: {rotation: [0, -8, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.85, rotation: [52, 0, -26], position: [0.95, -1.75, 0]}],
        toy: [{scale: 0.74, rotation: [58, 0, 6], position: [1.15, -1.15, 0]}],
    },
    face: {expression: 'smile', offset: [-0.03, 0.04], size: 1, roll: 8},
};
const FACE_AREA = {radii: [0.75, 0.46], centerZ: 0.3} as const;

/** Returns the signed distance to the nearest leaf scar, in ring spacings. */
function getRingOffset(style: Style, {position, v}: Vertex): number {
    const waver = 0.016 * style.sampleNoise(position, {frequency: 0.9, octaves: 5});
    const drift = 0.03 * style.sampleNoise(createVector(0.1 * position.x, 0.1 * position.y, v), {frequency: 4});
    return getFractionalPart((v + waver + drift) * style.selectValue(RING_COUNT)) - 0.5;
}

function getScarCoverage(style: Style, vertex: Vertex): number {
    const reliefWeight = getReliefWeight(style, vertex.position, FACE_AREA);
    const continuity = evaluateSmoothstep(-0.6, -0.1, style.sampleNoise(vertex.position, {frequency: 1.7, octaves: 3}));
    return reliefWeight * continuity * evaluateGaussian(getRingOffset(style, vertex), 0.13);
}

function createBody(style: Style): Body {
    const tuber = createTuberBody(style, style.resolveValues(TUBER));
    const palette = style.resolveValues(RING_PALETTE);
    return {
        ...tuber,
        shadeSkin: vertex => {
            const {color, height = 0} = tuber.shadeSkin(vertex);
            const fiber = style.sampleNoise(getStreakPosition(vertex.u, vertex.v, {axialScale: 0.9}), {
                frequency: 18,
                octaves: 2,
            });
            const wear = style.sampleNoise(vertex.position, {frequency: 2.2, octaves: 3});
            const flake = evaluateSmoothstep(
                0.22,
                0.3,
                style.sampleNoise(vertex.position, {frequency: 1.3, octaves: 5}) + 0.15 * fiber,
            );
            const scar = getScarCoverage(style, vertex);
            const band = style.realism * evaluateGaussian(getRingOffset(style, vertex) + 0.26, 0.15);
            return {
                color: blendColors(
                    color,
                    [palette.band, band * (0.45 + 0.7 * wear) + 0.2 * fiber + 0.4 * wear],
                    [palette.scar, scar * (0.7 - 0.4 * wear) - 0.3 * fiber + 0.5 * flake],
                    [palette.bud, evaluateSmoothstep(0.9, 0.93, vertex.v + 0.03 * fiber)],
                ),
                roughness: 0.8,
                height: height + 0.012 * scar * (1 + fiber - wear) + 0.002 * fiber + flake * (0.016 + 0.01 * fiber),
            };
        },
    };
}

function createFlesh(style: Style): Flesh {
    const flesh = createTuberFlesh(style, style.resolveValues(FLESH));
    return {
        shadeFace: vertex => {
            const {position, depth} = vertex;
            const veinPosition = warpPosition(position, {frequency: 3.5, amplitude: 0.08}).multiply(
                createVector(0.4, 1, 1),
            );
            const vein =
                style.sampleSpots(veinPosition, {frequency: 23, radius: 0.56}) * evaluateSmoothstep(0.06, 0.4, depth);
            const patch = style.sampleNoise(position, {frequency: 3, octaves: 4});
            const knifeMark = style.sampleNoise(createVector(position.x + position.y, 0.1 * position.y), {
                frequency: 6,
                octaves: 3,
            });
            const starch = style.sampleNoise(position, {frequency: 34});
            return {
                color: blendColors(
                    flesh.shadeFace(vertex).color,
                    [FLESH_PALETTE.vein, vein * (1 + patch) + 0.12 * patch],
                    [FLESH_PALETTE.stain, 0.6 * style.realism * evaluateSmoothstep(0.11, 0, depth + 0.06 * patch)],
                    [SKIN_COLOR.realistic, style.realism * evaluateSmoothstep(0.03, 0.018, depth + 0.025 * patch)],
                ),
                roughness: 0.32,
                height: 0.005 * knifeMark + 0.0015 * starch - 0.003 * vein,
            };
        },
    };
}

function createFibers(style: Style, skin: Mesh): Mesh {
    return createHairs(skin, {...style.selectValue(FIBERS), getCoverage: vertex => getScarCoverage(style, vertex)});
}

export default function buildTaro(style: Style): Mesh[] {
    const body = createBody(style);
    const corm = createWhole(body);
    const half = createCrosswiseHalf(style, body, {...createFlesh(style), level: 0.44});
    return arrangePieces(style, ARRANGEMENT, [corm, createFibers(style, corm)], distortGroup(style, half, DISTORTION));
}
