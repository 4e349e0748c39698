import {type Citrus, createCitrusBody, createCitrusHalf, createWholeCitrus} from '../../builders/citrus';
import {blendColors} from '../../geometry/color';
import type {Mesh} from '../../geometry/mesh';
import {getStreakPosition, sampleNoise} from '../../geometry/noise';
import {transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {createWhole} from '../../parts/body';
import {getReliefWeight} from '../../parts/faceArea';
import {createSeed} from '../../parts/seed';
import type {Style} from '../../style';

const YUZU: Citrus = {
    palette: {
        peel: {realistic: 0xf2b80c, toy: 0xfac410},
        peelPatch: 0xf6cc1c,
        pore: 0xd49608,
        pith: {realistic: 0xeee0ac, toy: 0xfff6d4},
        pulp: {realistic: 0xe0b430, toy: 0xf8d030},
        lightPulp: 0xeed058,
        darkPulp: 0xc4961c,
    },
    profile: [
        [0, -0.74],
        [0.3, -0.79],
        [0.72, -0.62],
        [0.97, -0.22],
        [0.98, 0.2],
        [0.78, 0.58],
        [0.48, 0.74],
        [0.28, 0.83],
        [0.12, 0.82],
        [0, 0.8],
    ],
    getSectionScale: (u, v) => 1 + 0.022 * sampleNoise(getStreakPosition(u, v, {axialScale: 3}), {frequency: 2.6}),
    segmentCount: {realistic: 10, toy: 6},
    rindThickness: {realistic: 0.23, toy: 0.22},
    asymmetry: 0.04,
    lumpHeight: 0.017,
    cavityDepth: 0.04,
};
const SEED = {
    radii: [0.1, 0.17, 0.07],
    color: {realistic: 0xe8d6a0, toy: 0xb87c30},
    taper: 0.35,
    material: 'satin',
} as const;
const SEED_RING = {
    radius: 0.42,
    height: {realistic: 0.01, toy: 0.11},
    angles: {realistic: [16, 88, 128, 196, 268, 308], toy: [30, 90, 150, 210, 270, 330]},
};
const TOY_KNOBS = {frequency: 3.4, height: 0.028, valleyColor: 0xe89c08};
const FACE_AREA = {radii: [0.55, 0.36], centerZ: 0.2} as const;
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [18, -8, 0]}, toy: {rotation: [5, -4, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.84, rotation: [44, 0, -12], position: [1, -1.55, 0]}],
        toy: [{scale: 0.58, rotation: [56, 0, 10], position: [1.1, -1.05, 0]}],
    },
    face: {offset: [-0.08, 0.02], size: 0.95, roll: 4, blushColor: 0xff8050},
};

function createSeeds(style: Style): Mesh[] {
    const {radius, height, angles} = style.resolveValues(SEED_RING);
    const getJitter = style.createJitter(2);
    return angles.map(angle => {
        const seed = transformMesh(createSeed(style.resolveValues(SEED)), {
            scale: 1 + 0.18 * getJitter(),
            rotation: [14 * getJitter(), 20 * getJitter(), 90 + 12 * getJitter()],
            position: [radius + 0.06 * getJitter(), 0, height],
        });
        return transformMesh(seed, {rotation: [0, 0, angle]});
    });
}

function createToyPeel(style: Style): Mesh {
    const body = createCitrusBody(style, YUZU);
    return createWhole({
        ...body,
        shadeSkin: vertex => {
            const {color, height = 0} = body.shadeSkin(vertex);
            const knob = sampleNoise(vertex.position, TOY_KNOBS) * getReliefWeight(style, vertex.position, FACE_AREA);
            return {
                color: blendColors(color, [TOY_KNOBS.valleyColor, -0.7 * knob]),
                height: height + TOY_KNOBS.height * knob,
            };
        },
    });
}

function createWholeYuzu(style: Style): Mesh[] {
    const [peel, ...stemParts] = createWholeCitrus(style, YUZU, {hasLeaf: true});
    return [style.isToy ? createToyPeel(style) : peel, ...stemParts];
}

export default function buildYuzu(style: Style): Mesh[] {
    const whole = createWholeYuzu(style);
    const half = [...createCitrusHalf(style, YUZU), ...createSeeds(style)];
    return arrangePieces(style, ARRANGEMENT, whole, half);
}
