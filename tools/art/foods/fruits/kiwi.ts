import {MathUtils, type Vector3} from 'three';
import {blendColors} from '../../geometry/color';
import {createOvalProfile} from '../../geometry/lathe';
import {TAU, evaluateGaussian, evaluateSmoothstep, createVector} from '../../geometry/math';
import {type Mesh, findNearestPosition} from '../../geometry/mesh';
import {getStreakPosition} from '../../geometry/noise';
import {sampleSectors} from '../../geometry/sectors';
import {createSiteSampler} from '../../geometry/sites';
import {transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {type Body, createCrosswiseHalf, createWhole} from '../../parts/body';
import type {Flesh} from '../../parts/cutFace';
import {createHairs} from '../../parts/hairs';
import {getRindCoverage} from '../../parts/rind';
import {createSeed} from '../../parts/seed';
import type {Style} from '../../style';

interface SeedSite {
    position: Vector3;
    angle: number;
    isSubmerged: boolean;
}

const SKIN_PALETTE = {brown: {realistic: 0x9f7846, toy: 0xa06a38}, olive: 0x8c8040, light: 0xcfab78, dark: 0x4e3216};
const FLESH_PALETTE = {
    green: {realistic: 0x7fa020, toy: 0x76c424},
    darkGreen: {realistic: 0x4f7f0c, toy: 0x68b01c},
    lightGreen: 0xb0c24c,
    ray: 0xd2e284,
    core: 0xe9e8ac,
    seedShadow: 0x232c08,
    skin: {realistic: 0x5e4420, toy: 0xa06a38},
};
const OVAL = {radius: 1, halfHeight: {realistic: 1.32, toy: 1.16}, exponent: 2.2};
const FUZZ = {count: 16000, length: 0.06, color: 0xf4dcb0};
const SECTION = {
    seedCount: {realistic: 170, toy: 14},
    rayCount: {realistic: 36, toy: 14},
    rayWidth: {realistic: 0.012, toy: 0.028},
    coreAspect: {realistic: 1.16, toy: 1},
    coreRadius: {realistic: 0.24, toy: 0.31},
    skinThickness: {realistic: 0.012, toy: 0.088},
};
const SEED = {
    radii: {realistic: [0.0135, 0.029, 0.008], toy: [0.04, 0.084, 0.023]},
    color: 0x1f1208,
    taper: 0.4,
} as const;
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [0, 88, 32]}, toy: {rotation: [0, -6, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.95, rotation: [50, 0, -8], position: [1.2, -1.7, 0]}],
        toy: [{scale: 0.72, rotation: [57, 0, 12], position: [1.2, -1.1, 0]}],
    },
    face: {expression: 'cat', offset: [-0.06, 0.16], roll: 6},
};

function createBody({realism, resolveValues, sampleNoise, sampleSpots}: Style): Body {
    const palette = resolveValues(SKIN_PALETTE);
    return {
        profile: createOvalProfile(resolveValues(OVAL)),
        asymmetry: 0.03 * realism,
        material: 'matte',
        shadeSkin: ({position, v}) => {
            const grain = sampleNoise(position, {frequency: 36, octaves: 2});
            const speck = sampleSpots(position, {frequency: 17, radius: 0.4});
            const scar = evaluateSmoothstep(0.05, 0.035, Math.min(v, 1 - v) + 0.005 * grain);
            return {
                color: blendColors(
                    palette.brown,
                    [palette.olive, 0.3 * realism + 0.5 * sampleNoise(position, {frequency: 1.2, octaves: 3})],
                    [palette.light, 0.6 * grain + 0.3 * sampleNoise(position, {frequency: 6, octaves: 2})],
                    [palette.dark, 0.75 * speck - 0.4 * grain + 0.7 * scar],
                ),
                roughness: 0.75,
                height: 0.002 * grain + 0.02 * scar,
            };
        },
    };
}

function addFuzz(style: Style, piece: Mesh[]): Mesh[] {
    return style.isToy ? piece : [...piece, createHairs(piece[0], FUZZ)];
}

function createSeedSites(style: Style): SeedSite[] {
    const {seedCount, rayCount, coreAspect} = style.resolveValues(SECTION);
    const getJitter = style.createJitter(6);
    return Array.from({length: seedCount}, (_, index) => {
        const angle = ((index + 0.5 + 0.3 * getJitter()) / rayCount) * TAU;
        const radius = style.isToy ? 0.5 : 0.365 + 0.2 * (index / seedCount) ** 1.3 + 0.03 * getJitter();
        const position = createVector(Math.cos(angle), Math.sin(angle) / coreAspect).multiplyScalar(radius);
        return {position, angle: angle + 0.3 * getJitter(), isSubmerged: getJitter() > 0.16};
    });
}

function createSeeds(style: Style, face: Mesh, sites: SeedSite[]): Mesh[] {
    const seed = createSeed(style.resolveValues(SEED));
    const exposedSites = sites.filter(site => !site.isSubmerged);
    return exposedSites.map(({position, angle}) =>
        transformMesh(seed, {
            rotation: [0, 0, MathUtils.radToDeg(angle) + 90],
            position: findNearestPosition(face, position).toArray(),
        }),
    );
}

function createFlesh(style: Style): Flesh {
    const palette = style.resolveValues(FLESH_PALETTE);
    const {rayCount, rayWidth, coreAspect, coreRadius, skinThickness} = style.resolveValues(SECTION);
    const seedSites = createSeedSites(style);
    const sampleSeeds = createSiteSampler(seedSites, {range: 0.08});
    return {
        createDetails: face => createSeeds(style, face, seedSites),
        shadeFace: ({position, u, v, depth}) => {
            const waver = style.sampleNoise(position, {frequency: 6, octaves: 3});
            const radius = Math.hypot(position.x, position.y * coreAspect);
            const turns = Math.atan2(position.y * coreAspect, position.x) / TAU + 0.002 * waver;
            const {edgeDistance} = sampleSectors(turns, radius, {count: rayCount});
            const ray =
                evaluateGaussian(edgeDistance, rayWidth) * evaluateSmoothstep(0.92 + 0.15 * waver, 0.45, radius);
            const fiber = style.sampleNoise(getStreakPosition(u, v, {axialScale: 0.3}), {frequency: 17, octaves: 3});
            const core = evaluateSmoothstep(0.35, coreRadius, radius + 0.02 * waver - 0.025 * ray);
            const seedShadow = style.realism * evaluateGaussian(sampleSeeds(position).distance, 0.022);
            return {
                color: blendColors(
                    palette.green,
                    [palette.darkGreen, 0.75 * evaluateGaussian(radius - 0.48, 0.16) - 0.25 * fiber],
                    [palette.lightGreen, 0.3 * fiber + 0.4 * evaluateGaussian(depth - 0.15, 0.1)],
                    [palette.ray, 0.6 * ray],
                    [palette.seedShadow, 0.7 * seedShadow],
                    [palette.core, core],
                    [palette.skin, getRindCoverage(depth, skinThickness)],
                ),
                roughness: 0.17 + 0.2 * core,
                height: (0.0007 * fiber + 0.003 * waver) * (1 - core),
            };
        },
    };
}

export default function buildKiwi(style: Style): Mesh[] {
    const body = createBody(style);
    const whole = addFuzz(style, [createWhole(body)]);
    const half = addFuzz(style, createCrosswiseHalf(style, body, createFlesh(style)));
    return arrangePieces(style, ARRANGEMENT, whole, half);
}
