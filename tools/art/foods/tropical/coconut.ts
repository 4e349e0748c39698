import {blendColors} from '../../geometry/color';
import {createOvalProfile} from '../../geometry/lathe';
import {TAU, type Tuple3, clampValue, mixValues, evaluateSmoothstep, createVector} from '../../geometry/math';
import {type Mesh, mergeMeshes} from '../../geometry/mesh';
import {createRandom, getStreakPosition, sampleNoise} from '../../geometry/noise';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {createInstance, packDirections, scatterEvenly, scatterRandomly} from '../../geometry/scatter';
import {transformMesh} from '../../geometry/transform';
import {type Body, createCrosswiseHalf, createWhole} from '../../parts/body';
import type {Flesh} from '../../parts/cutFace';
import {getReliefWeight} from '../../parts/faceArea';
import {createHairs} from '../../parts/hairs';
import {fractureRim, getRindCoverage} from '../../parts/rind';
import {createTube} from '../../parts/stem';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const PALETTE = {
    shell: {realistic: 0x744626, toy: 0x9c6234},
    darkShell: 0x34190c,
    fiber: {realistic: 0xd09e68, toy: 0xbc8248},
    darkFiber: 0x8c5630,
    meat: 0xf4f1e8,
    cavity: {realistic: 0xeee9dc, toy: 0xeae4d8},
};
const OVAL = {radius: 1, halfHeight: {realistic: 1.12, toy: 1}, exponent: {realistic: 1.92, toy: 2}};
const PORES = {count: 3, ringRadius: 0.21, radius: 0.105};
const FIBERS = {count: 5200, variantCount: 60, maxLevel: 0.88};
const LOOSE_FIBERS = {count: 900, length: 0.13, radius: 0.004, color: 0xe0b27c, spread: 1.8, curl: -1.8};
const TOY_FIBERS = {count: 620, length: 0.42, radius: 0.022, tipRadius: 0.007};
const TOY_TUFT = {count: 16, minZ: 0.72};
const SECTION = {
    shellThickness: {realistic: 0.07, toy: 0.12},
    cavityRatio: {realistic: 0.72, toy: 0.64},
    cavityDepth: 0.66,
};
const FACE_AREA = {radii: [0.76, 0.56], centerZ: 0.34} as const;
const PORE_POSE = {realistic: {rotation: [42, -26, 0]}, toy: {rotation: [-70, 0, 0]}} as const;
const HALF_POSE = {
    realistic: {scale: 0.92, rotation: [42, 0, -14], position: [1.1, -1.5, 0]},
    toy: {scale: 0.62, rotation: [44, 0, -4], position: [1.12, -1, 0]},
} as const;
const FACE = {expression: 'wink', offset: [-0.02, -0.08], roll: 3} as const;

function createBody(style: Style): Body {
    const palette = style.resolveValues(PALETTE);
    const poreCenters = Array.from({length: PORES.count}, (_, index) =>
        createVector(0, -PORES.ringRadius).applyAxisAngle(createVector(0, 0, 1), (index * TAU) / PORES.count),
    );
    return {
        profile: createOvalProfile(style.resolveValues(OVAL)),
        resolution: [480, 260],
        asymmetry: 0.04 * style.realism,
        material: 'matte',
        shadeSkin: ({position, u, v}) => {
            const streak = style.sampleNoise(getStreakPosition(u, v, {axialScale: 0.3}), {frequency: 16, octaves: 3});
            const grain = style.sampleNoise(position, {frequency: 16, octaves: 3});
            const poreDistance = Math.min(...poreCenters.map(({x, y}) => Math.hypot(position.x - x, position.y - y)));
            const pore =
                v > 0.5 ? evaluateSmoothstep(PORES.radius * 1.15, PORES.radius * 0.8, poreDistance + 0.012 * grain) : 0;
            return {
                color: blendColors(
                    palette.shell,
                    [palette.fiber, 0.35 * (streak + grain) + 0.4 * evaluateSmoothstep(0.8, 0.92, v)],
                    [palette.darkShell, pore + Math.max(0, -0.5 * streak)],
                ),
                roughness: 0.8,
                height: 0.005 * (streak + grain) - 0.035 * pore,
            };
        },
    };
}

/** Returns a path that follows a meridian of the unit sphere downward, for createInstance. */
function createFiberPath(length: number, getOffset: () => number): Tuple3[] {
    return [0, 0.25, 0.5, 0.75, 1].map(lengthRatio => {
        const angle = lengthRatio * length;
        return [
            getOffset(),
            -Math.sin(angle),
            Math.cos(angle) - 1 + 2 * Math.sqrt(lengthRatio) * Math.abs(getOffset()),
        ];
    });
}

function createHusk(shell: Mesh, {coverage}: {coverage: number}): Mesh[] {
    const getRandom = createRandom(4);
    const variants = Array.from({length: FIBERS.variantCount}, () => {
        const fiber = createTube({
            path: createFiberPath(mixValues(0.25, 0.7, getRandom()), () => 0.04 * (getRandom() - 0.5)),
            radius: mixValues(0.0025, 0.0055, getRandom()),
            color: blendColors(PALETTE.darkFiber, [PALETTE.fiber.realistic, 1.2 * getRandom()]),
            resolution: [3, 10],
        });
        return transformMesh(fiber, {rotation: [0, 0, 240 * (getRandom() - 0.5) ** 3]});
    });
    const fibers = scatterRandomly(shell, {count: FIBERS.count * coverage})
        .filter(({v}) => v < FIBERS.maxLevel)
        .map((site, index) => {
            const patch = sampleNoise(site.position, {frequency: 2.2, octaves: 2});
            const tint = blendColors(0xffffff, [PALETTE.darkFiber, 0.6 * patch]);
            return createInstance(variants[index % variants.length], {...site, tint});
        });
    const looseFibers = createHairs(shell, {
        ...LOOSE_FIBERS,
        count: LOOSE_FIBERS.count * coverage,
        getCoverage: ({v}) => evaluateSmoothstep(FIBERS.maxLevel, 0.6, v),
    });
    return [{...mergeMeshes(fibers), material: 'hair'}, looseFibers];
}

function createToyHusk(style: Style, shell: Mesh): Mesh[] {
    const {count, length, ...radii} = TOY_FIBERS;
    const getRandom = createRandom(2);
    const colors = {color: PALETTE.darkFiber, tipColor: PALETTE.fiber.realistic};
    const fiber = createTube({...radii, ...colors, path: createFiberPath(length, () => 0.018), resolution: [8, 16]});
    const fibers = scatterEvenly(shell, {count})
        .filter(({position}) => getReliefWeight(style, position, FACE_AREA) > 0.5)
        .map(site => createInstance(transformMesh(fiber, {rotation: [0, 0, 24 * (getRandom() - 0.5)]}), site));
    const strand = createTube({
        ...colors,
        path: [
            [0, 0, 0],
            [0, 0, 0.24],
            [0, -0.08, 0.44],
        ],
        radius: 0.06,
        tipRadius: 0.014,
    });
    const tuft = packDirections(TOY_TUFT).map(normal =>
        createInstance(strand, {position: createVector(0, 0, 0.92), normal, scale: mixValues(0.75, 1.1, getRandom())}),
    );
    return [mergeMeshes([...fibers, ...tuft])];
}

function createFlesh(style: Style): Flesh {
    const palette = style.resolveValues(PALETTE);
    const {shellThickness, cavityRatio, cavityDepth} = style.resolveValues(SECTION);
    return {
        shadeFace: ({position, u, v, depth}) => {
            const grain = style.sampleNoise(position, {frequency: 18, octaves: 3});
            const fiber = style.sampleNoise(getStreakPosition(u, v, {axialScale: 0.5}), {frequency: 12, octaves: 2});
            const bowl = Math.sqrt(clampValue(1 - (v / cavityRatio) ** 2));
            const shell = getRindCoverage(depth + 0.008 * grain, shellThickness);
            return {
                color: blendColors(
                    palette.meat,
                    [palette.cavity, 2 * bowl + 0.5 * fiber],
                    [palette.shell, shell],
                    [palette.darkShell, style.realism * evaluateSmoothstep(0.06, 0.045, depth) * (0.7 + 0.5 * grain)],
                ),
                roughness: 0.6 + 0.3 * shell - 0.3 * bowl,
                height: 0.004 * grain + 0.005 * fiber * (1 - bowl) - cavityDepth * bowl,
            };
        },
    };
}

function createCrackedHalf(style: Style, body: Body): Mesh[] {
    const half = createCrosswiseHalf(style, body, createFlesh(style));
    const husk = style.isToy ? [] : createHusk(half[0], {coverage: 0.5});
    return fractureRim(style, [...half, ...husk], {amplitude: 0.035});
}

export default function buildCoconut(style: Style): Mesh[] {
    const body = createBody(style);
    const shell = transformMesh(createWhole(body), style.selectValue(PORE_POSE));
    const husk = style.isToy ? createToyHusk(style, shell) : createHusk(shell, {coverage: 1});
    const half = poseAccessory(createCrackedHalf(style, body), style.selectValue(HALF_POSE));
    return [...addToyFace(style, poseGroup([shell, ...husk]), FACE), ...half];
}
