import {createTuberBody, createTuberFlesh} from '../../builders/tuber';
import {blendColors} from '../../geometry/color';
import {evaluateGaussian, fract, smoothstep} from '../../geometry/math';
import type {Mesh, Vertex} from '../../geometry/mesh';
import {getStreakPosition} from '../../geometry/noise';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {type Body, createCrosswiseHalf, createWhole} from '../../parts/body';
import {getReliefWeight} from '../../parts/faceArea';
import {createHairs} from '../../parts/hairs';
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
    color: {realistic: 0xece2d4, toy: 0xece0ec},
    skinColor: SKIN_COLOR,
    ringColor: 0xdcccd0,
    speckColor: {realistic: 0x884c78, toy: 0x8c40b0},
    specks: {realistic: {frequency: 17, radius: 0.5}, toy: {frequency: 6, radius: 0.5}},
};
const RING_COUNT = {realistic: 17, toy: 9};
const FIBERS = {
    realistic: {count: 9000, length: 0.11, radius: 0.0035, color: 0xb88c58, curl: 1.8, spread: 1.2},
    toy: {count: 420, length: 0.16, radius: 0.036, color: 0xc89458, curl: 0.6, spread: 0.4},
};
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [0, -56, -14]}, toy: {rotation: [0, -8, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.85, rotation: [56, 0, -14], position: [1.05, -1.5, 0]}],
        toy: [{scale: 0.74, rotation: [58, 0, 6], position: [1.15, -1.15, 0]}],
    },
    face: {expression: 'smile', offset: [-0.03, 0.04], size: 1, roll: 8},
};
const FACE_AREA = {radii: [0.75, 0.46], centerZ: 0.3} as const;

/** Returns the signed distance to the nearest leaf scar, in ring spacings. */
function getRingOffset(style: Style, {position, v}: Vertex): number {
    const waver = 0.016 * style.sampleNoise(position, {frequency: 0.9, octaves: 5});
    return fract((v + waver) * style.selectValue(RING_COUNT)) - 0.5;
}

function getScarCoverage(style: Style, vertex: Vertex): number {
    const reliefWeight = getReliefWeight(style, vertex.position, FACE_AREA);
    return reliefWeight * evaluateGaussian(getRingOffset(style, vertex), 0.13);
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
            const scar = getScarCoverage(style, vertex);
            const band = style.realism * evaluateGaussian(getRingOffset(style, vertex) + 0.26, 0.15);
            return {
                color: blendColors(
                    color,
                    [palette.band, band * (0.45 + 0.5 * wear) + 0.3 * fiber],
                    [palette.scar, scar * (0.7 - 0.4 * wear) - 0.3 * fiber],
                    [palette.bud, smoothstep(0.9, 0.93, vertex.v + 0.03 * fiber)],
                ),
                roughness: 0.8,
                height: height + 0.012 * scar * (1 + fiber - wear) + 0.004 * fiber,
            };
        },
    };
}

export default function buildTaro(style: Style): Mesh[] {
    const body = createBody(style);
    const corm = createWhole(body);
    const fibers = createHairs(corm, {
        ...style.selectValue(FIBERS),
        getCoverage: vertex => getScarCoverage(style, vertex),
    });
    const half = createCrosswiseHalf(style, body, {
        ...createTuberFlesh(style, style.resolveValues(FLESH)),
        level: 0.44,
    });
    return arrangePieces(style, ARRANGEMENT, [corm, fibers], half);
}
