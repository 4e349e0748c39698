import {createBulbBody, createWholeBulb} from '../../builders/bulb';
import {blendColors} from '../../geometry/color';
import {computeSmoothMin, evaluateGaussian, mixValues, evaluateSmoothstep, createVector} from '../../geometry/math';
import type {Mesh} from '../../geometry/mesh';
import {getStreakPosition} from '../../geometry/noise';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {type Body, createCrosswiseHalf} from '../../parts/body';
import type {FaceVertex, Flesh} from '../../parts/cutFace';
import {getRindCoverage} from '../../parts/rind';
import {distortGroup} from '../../parts/variation';
import type {Style} from '../../style';

const FLESH_PALETTE = {
    flesh: {realistic: 0xf0e8d0, toy: 0xf4e8c8},
    translucent: 0xd0c498,
    gap: {realistic: 0xb4ac6c, toy: 0xd0a040},
    core: {realistic: 0xc8cc68, toy: 0xe4ec90},
    skin: {realistic: 0xa85c1c, toy: 0xdc8c28},
};
const PATCH_PALETTE = {pale: 0xe8c088, dark: 0x9c4820};
const BULB = {
    profile: [
        [0, -0.86],
        [0.2, -0.85],
        [0.62, -0.7],
        [0.94, -0.3],
        [1, 0.1],
        [0.82, 0.52],
        [0.45, 0.82],
        [0.18, 1.02],
        [0.1, 1.22],
        [0.1, 1.42],
        [0, 1.46],
    ],
    color: {realistic: 0xd28c48, toy: 0xdc8c28},
    veinColor: {realistic: 0x8c441c, toy: 0xb86418},
    palette: {light: 0xdca05c, dark: 0xbc6c30, dry: 0x94683c},
    veinCount: {realistic: 58, toy: 12},
    material: 'waxy',
    roughness: 0.27,
} as const;
const WHOLE = {
    flaps: [
        {uRange: [0.52, 0.69], vRange: [0.36, 0.97], lift: 0.03},
        {uRange: [0.76, 0.93], vRange: [0.6, 0.99], lift: 0.07},
    ],
    flapColor: 0xe8bc78,
    neckZ: 0.9,
    rootLength: {realistic: 0.2, toy: 0.11},
} as const;
const SECTION = {ringCount: {realistic: 8, toy: 4}, skinThickness: {realistic: 0.012, toy: 0.08}};
const GROWING_POINTS = [createVector(-0.1, -0.06), createVector(0.02, 0.17)];
const HALF_DISTORTION = {frequency: 0.6, amplitude: 0.04};
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [-8, 46, 0]}, toy: {rotation: [0, -4, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.82, rotation: [40, 0, -16], position: [1.05, -1.55, 0]}],
        toy: [{scale: 0.64, rotation: [58, 0, 8], position: [1.15, -1.1, 0]}],
    },
    face: {expression: 'joy', offset: [-0.06, -0.2], roll: 4},
};

/** Adds the creases and pale, detached patches of dry skin to a realistic `body`. */
function addCreases(style: Style, body: Body): Body {
    return {
        ...body,
        shadeSkin: vertex => {
            const {color, roughness = 0, height = 0} = body.shadeSkin(vertex);
            const crease = Math.abs(style.sampleNoise(vertex.position, {frequency: 2.6, octaves: 3}));
            const patch = style.sampleNoise(vertex.position, {frequency: 0.9, octaves: 5});
            const blister = evaluateSmoothstep(0.15, 0.5, patch);
            return {
                color: blendColors(color, [PATCH_PALETTE.pale, 0.5 * blister], [PATCH_PALETTE.dark, -0.6 * patch]),
                roughness: roughness + 0.2 * blister,
                height: height + 0.009 * crease,
            };
        },
    };
}

/** Returns 0 at the heart and 1 at the skin. The inner realistic rings enclose two growing points. */
function getRingRatio(style: Style, {position, v}: FaceVertex): number {
    if (style.isToy) {
        return v;
    }
    const [leftDistance, rightDistance] = GROWING_POINTS.map(point => point.distanceTo(position));
    const ratio = mixValues(
        computeSmoothMin(leftDistance, rightDistance + 0.075, 0.06 + 0.4 * v),
        v,
        evaluateSmoothstep(0.1, 1, v),
    );
    return ratio + 0.02 * Math.sin(ratio * 17) + 0.028 * style.sampleNoise(position, {frequency: 1.5, octaves: 2});
}

function createFlesh(style: Style): Flesh {
    const palette = style.resolveValues(FLESH_PALETTE);
    const {ringCount, skinThickness} = style.resolveValues(SECTION);
    return {
        shadeFace: vertex => {
            const {position, u, v, depth} = vertex;
            const ringOffset = getRingRatio(style, vertex) * ringCount;
            const ringIndex = Math.round(ringOffset);
            const phase = ringOffset - ringIndex;
            const separation =
                1 -
                0.4 * style.realism +
                style.sampleNoise(position.clone().setZ(ringIndex), {frequency: 1.3, octaves: 2});
            const ringLift = style.sampleNoise(position.clone().setZ(Math.floor(ringOffset)), {frequency: 0.8});
            const grain = style.sampleNoise(position, {frequency: 24, octaves: 2});
            const gap = evaluateGaussian(phase, 0.085) * separation;
            const fiber = style.sampleNoise(getStreakPosition(u, v, {axialScale: 0.8}), {frequency: 26, octaves: 2});
            return {
                color: blendColors(
                    palette.flesh,
                    [
                        palette.translucent,
                        0.55 * style.realism * evaluateGaussian(phase + 0.12, 0.24) +
                            0.18 * (fiber + grain) -
                            0.25 * ringLift,
                    ],
                    [palette.core, 0.8 * evaluateGaussian(v, 0.24)],
                    [palette.gap, 0.65 * gap],
                    [palette.skin, getRindCoverage(depth, skinThickness)],
                ),
                roughness: 0.15,
                height: -0.006 * gap + 0.012 * ringLift + 0.001 * grain,
            };
        },
    };
}

export default function buildOnion(style: Style): Mesh[] {
    const body = createBulbBody(style, style.resolveValues(BULB));
    const whole = createWholeBulb(style, addCreases(style, body), style.resolveValues(WHOLE));
    const half = createCrosswiseHalf(style, body, {...createFlesh(style), level: 0.42});
    return arrangePieces(style, ARRANGEMENT, whole, distortGroup(style, half, HALF_DISTORTION));
}
