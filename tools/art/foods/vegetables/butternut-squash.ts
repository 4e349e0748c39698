import {MathUtils} from 'three';
import {createGourdBody, createGourdStem} from '../../builders/gourd';
import {blendColors} from '../../geometry/color';
import {TAU, createRadialDirection, createVector, evaluateGaussian, evaluateSmoothstep} from '../../geometry/math';
import {type Mesh, findNearestPosition} from '../../geometry/mesh';
import {transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {createLengthwiseHalf, createWhole} from '../../parts/body';
import type {Flesh} from '../../parts/cutFace';
import {createSeed} from '../../parts/seed';
import type {Style} from '../../style';

const FLESH_PALETTE = {
    flesh: {realistic: 0xf08c14, toy: 0xff8c14},
    light: 0xfaac34,
    pulp: 0xdc640c,
    rind: {realistic: 0xf0cc78, toy: 0xe8b470},
};
const GOURD = {
    profile: [
        [0, -1.62],
        [0.4, -1.64],
        [0.82, -1.38],
        [1, -0.85],
        [0.88, -0.3],
        [0.67, 0.2],
        [0.61, 0.8],
        [0.6, 1.3],
        [0.45, 1.62],
        [0.18, 1.7],
        [0, 1.67],
    ],
    color: {realistic: 0xe2b074, toy: 0xe8b470},
    stripeColor: {realistic: 0xb8a458, toy: 0xd09850},
    palette: {dark: 0xdaa464, light: 0xeac088, fleck: 0xc08c54},
    ribs: {count: 10, depth: 0.012},
    stripes: {
        width: 0.08,
        opacity: [
            [0, 0.2],
            [0.65, 0.06],
            [0.85, 0.4],
            [1, 1],
        ],
    },
    flecks: {frequency: 22, radius: 0.22, density: 0.6},
    roughness: 0.48,
} as const;
const STEM = {
    path: [
        [0, 0, 1.62],
        [0, 0, 1.85],
        [-0.06, 0, 2.06],
    ],
    radius: {
        realistic: [
            [0, 0.22],
            [0.35, 0.11],
            [1, 0.09],
        ],
        toy: [
            [0, 0.22],
            [0.4, 0.14],
            [1, 0.14],
        ],
    },
    palette: {
        realistic: {ridge: 0xac9460, furrow: 0x585028, cut: 0xc8b080},
        toy: {ridge: 0x74a838, furrow: 0x50882c, cut: 0x8cbc48},
    },
} as const;
const CAVITY = {
    center: createVector(0, -0.86),
    radii: createVector(0.44, 0.53, 1),
    depth: {realistic: 0.24, toy: 0.12},
};
const SEED_COUNT = {realistic: 28, toy: 7};
const SEED = {
    radii: {realistic: [0.052, 0.1, 0.016], toy: [0.07, 0.12, 0.04]},
    color: {realistic: 0xecc888, toy: 0xfff0c8},
    material: 'wet',
} as const;
const FIBER_SCALE = createVector(1, 0.2, 1);
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [0, -3, 0]}, toy: {scale: [1.08, 1.08, 0.92], rotation: [0, -4, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.92, rotation: [66, 4, -10], position: [1.7, -0.95, 0]}],
        toy: [{scale: [0.78, 0.7, 0.78], rotation: [74, 6, -6], position: [1.6, -1, 0]}],
    },
    face: {expression: 'calm', offset: [-0.02, -0.55], size: 1.1, roll: 4},
};

function createSeeds(style: Style, face: Mesh): Mesh[] {
    const seed = createSeed(style.resolveValues(SEED));
    const seedCount = style.selectValue(SEED_COUNT);
    const getJitter = style.createJitter(2);
    return Array.from({length: seedCount}, (_, index) => {
        const angle = (index / seedCount) * TAU;
        const offset = createRadialDirection(angle).multiplyScalar(0.52 + 0.26 * getJitter());
        const site = offset.multiply(CAVITY.radii).add(CAVITY.center).setZ(-style.selectValue(CAVITY.depth));
        const {x, y, z} = findNearestPosition(face, site);
        return transformMesh(seed, {
            rotation: [25 * getJitter(), 40 * getJitter(), MathUtils.radToDeg(angle) - 90 + 35 * getJitter()],
            position: [x, y, z + 0.05 + 0.04 * getJitter()],
        });
    });
}

function createFlesh(style: Style): Flesh {
    const palette = style.resolveValues(FLESH_PALETTE);
    const cavityDepth = style.selectValue(CAVITY.depth);
    const rindThickness = style.selectValue({realistic: 0.05, toy: 0.12});
    return {
        createDetails: face => createSeeds(style, face),
        shadeFace: ({position, depth}) => {
            const fiber = style.sampleNoise(position.clone().multiply(FIBER_SCALE), {frequency: 16, octaves: 3});
            const patch = style.sampleNoise(position, {frequency: 3, octaves: 4});
            const cavityRatio = position.clone().sub(CAVITY.center).divide(CAVITY.radii).length() + 0.05 * patch;
            const cavity = evaluateSmoothstep(1.02, 0.7, cavityRatio);
            const core = style.realism * evaluateGaussian(position.x, 0.22);
            return {
                color: blendColors(
                    palette.flesh,
                    [palette.light, 0.3 * fiber + 0.25 * patch + 0.45 * core],
                    [palette.pulp, evaluateSmoothstep(1.15, 0.9, cavityRatio) * (0.85 - 0.5 * fiber)],
                    [palette.rind, evaluateSmoothstep(rindThickness, rindThickness - 0.04, depth)],
                ),
                roughness: 0.38 - 0.2 * cavity,
                height: cavity * (0.035 * fiber - cavityDepth) + 0.0008 * fiber + 0.002 * patch,
            };
        },
    };
}

export default function buildButternutSquash(style: Style): Mesh[] {
    const body = createGourdBody(style, style.resolveValues(GOURD));
    const stem = createGourdStem(style, style.resolveValues(STEM));
    const whole = [createWhole(body), stem];
    const half = createLengthwiseHalf(style, body, createFlesh(style));
    return arrangePieces(style, ARRANGEMENT, whole, half);
}
