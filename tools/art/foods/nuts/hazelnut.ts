import {type Nut, createNut} from '../../builders/nut';
import {blendColors} from '../../geometry/color';
import {createGrid} from '../../geometry/grid';
import {TAU, createRadialDirection, evaluateGaussian, evaluateSmoothstep} from '../../geometry/math';
import {type Mesh, shadeMesh} from '../../geometry/mesh';
import {getStreakPosition, warpPosition} from '../../geometry/noise';
import {createPathCurve} from '../../geometry/sweep';
import {flipNormals} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import type {Style} from '../../style';

const NUT: Nut = {
    profile: [
        [0, -0.95],
        [0.5, -0.85],
        [0.88, -0.48],
        [0.99, 0],
        [0.86, 0.5],
        [0.5, 0.88],
        [0.14, 1.05],
        [0, 1.13],
    ],
    thicknessRatio: 0.92,
    palette: {
        base: {realistic: 0x985428, toy: 0xc47430},
        light: {realistic: 0xb0703a, toy: 0xd88c40},
        dark: {realistic: 0x703818, toy: 0xa85c24},
    },
    material: 'waxy',
    roughness: 0.46,
    grooves: {frequency: {realistic: 4.4, toy: 1.8}, axialScale: 0.15, depth: 0.007, opacity: 0.45},
    hilum: {level: 0.33, color: 0xccac7c, waviness: 0.035},
    down: {level: 0.68, color: 0xc8ac88},
};
const HUSK_PALETTE = {
    green: {realistic: 0x98ac50, toy: 0x48b038},
    pale: {realistic: 0xd4d490, toy: 0x90d848},
    furrow: 0x587820,
    dry: 0x9c7434,
};
const HUSK = {
    /** [radius, 0, z] points from the stalk to the tips of the teeth. */
    meridian: [
        [0, 0, -1.1],
        [0.65, 0, -0.92],
        [1.04, 0, -0.42],
        [1.13, 0, 0.1],
        [1.25, 0, 0.5],
        [1.65, 0, 0.85],
    ],
    toothCount: {realistic: 15, toy: 12},
    toothDepth: {realistic: 0.13, toy: 0.14},
    toyThickness: 0.07,
} as const;
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {scale: [0.96, 0.96, 1.1], rotation: [14, -24, 0]}, toy: {rotation: [19, -6, 0]}},
    accessoryPoses: {
        realistic: [{scale: [0.8, 0.78, 0.9], rotation: [-22, 56, 0], position: [1.4, -1.7, 0]}],
        toy: [{scale: 0.66, rotation: [-20, 16, 0], position: [1.3, -1.7, 0]}],
    },
    face: {expression: 'laugh', size: 0.88, offset: [0, 0.1], roll: 5},
};

/** The husk is shortest at u = 0.75, so that the camera sees the nut. */
function createHuskSheet(style: Style): Mesh {
    const {meridian, toothCount, toothDepth} = style.resolveValues(HUSK);
    const curve = createPathCurve(meridian);
    return createGrid({resolution: [720, 110], isPeriodic: true}, (u, v) => {
        const direction = createRadialDirection(u * TAU);
        const phase = (u * toothCount + 0.5 * style.sampleNoise(direction, {frequency: 1.7, octaves: 2})) * Math.PI;
        const notch = Math.sin(phase) ** 4;
        const frontGap = 0.27 * evaluateGaussian(1 + direction.y, 0.45);
        const extent =
            (1 - frontGap) *
            (0.95 - toothDepth * notch + 0.04 * style.sampleNoise(direction, {frequency: 5, octaves: 2}));
        const {x, z} = curve.getPoint(Math.sin((v * Math.PI) / 2) * extent);
        const pleat = 0.035 * v * Math.cos(2 * phase);
        return warpPosition(direction.multiplyScalar(x + pleat).setZ(z), {
            frequency: 1.3,
            octaves: 3,
            amplitude: 0.08 * style.realism * v ** 3,
        });
    });
}

function createHusk(style: Style): Mesh[] {
    const palette = style.resolveValues(HUSK_PALETTE);
    const sheet = createHuskSheet(style);
    const sides = style.isToy ? [sheet, flipNormals(sheet)] : [sheet];
    return sides.map(side =>
        shadeMesh(side, 'leaf', ({position, u, v}) => {
            const rib = style.sampleNoise(getStreakPosition(u, v, {axialScale: 0.25}), {frequency: 8, octaves: 3});
            const patch = style.sampleNoise(position, {frequency: 2, octaves: 4});
            return {
                color: blendColors(
                    palette.green,
                    [palette.pale, 0.5 * v + 0.4 * (rib + patch)],
                    [palette.furrow, -0.5 * rib],
                    [palette.dry, style.realism * evaluateSmoothstep(0.6, 1.05, v + 0.25 * patch)],
                ),
                roughness: 0.6,
                height: style.isToy ? HUSK.toyThickness * Math.sqrt(1 - v ** 4) : 0.012 * rib * v,
            };
        }),
    );
}

export default function buildHazelnut(style: Style): Mesh[] {
    const nut = createNut(style, NUT);
    return arrangePieces(style, ARRANGEMENT, [nut, ...createHusk(style)], [nut]);
}
