import {blendColors} from '../../geometry/color';
import {createEllipsoid, createLathe, createOvalProfile} from '../../geometry/lathe';
import {evaluateGaussian, evaluateSmoothstep} from '../../geometry/math';
import {type Mesh, mergeMeshes, shadeMesh} from '../../geometry/mesh';
import {getStreakPosition} from '../../geometry/noise';
import {sampleSectors} from '../../geometry/sectors';
import {deformMesh, transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {createAxialStem} from '../../parts/axialStem';
import {type Body, createCrosswiseHalf, createWhole} from '../../parts/body';
import type {Flesh} from '../../parts/cutFace';
import {type MottledSkin, createMottledSkinShader} from '../../parts/mottledSkin';
import {getRindCoverage} from '../../parts/rind';
import {GREEN_STEM} from '../../parts/stem';
import type {Style} from '../../style';

const PALETTE = {
    skin: {realistic: 0x361420, toy: 0x7c2c60},
    sepal: {realistic: 0x728a2a, toy: 0x68c438},
    sepalStain: 0x74381e,
    rind: {realistic: 0x9c2440, toy: 0xdc4078},
    lightRind: {realistic: 0xcc6470, toy: 0xf06c98},
    aril: {realistic: 0xf2eee4, toy: 0xfffcf6},
    arilCrease: 0xd4bca8,
};
const SKIN: MottledSkin = {
    palette: {base: PALETTE.skin, patch: {realistic: 0x5e1e2c, toy: 0x9c3c74}, speck: 0x5a3430, blemish: 0x86603c},
    specks: {frequency: 22, radius: 0.3},
    lumps: {frequency: 3, height: 0.004},
    roughness: 0.38,
    getPatchCoverage: ({v}) => 0.75 * v,
};
const OVAL = {radius: 1, halfHeight: 0.9, exponent: 2.15};
const SEPAL = {radii: {realistic: [0.36, 0.36, 0.045], toy: [0.36, 0.31, 0.11]}, segmentCount: 140, count: 4} as const;
const ARIL = {radius: 0.72, halfHeight: 0.58, exponent: 2.3};
const SEGMENT_COUNT = 6;
const STEM = {
    ...GREEN_STEM,
    baseZ: 0.86,
    length: {realistic: 0.62, toy: 0.52},
    radius: 0.095,
    lean: 0.25,
    palette: {base: 0x70842a, tip: 0x747c2c, cut: 0x8a6a3c},
};
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [-3, -12, 0]}, toy: {rotation: [8, -6, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.95, rotation: [30, 4, 0], position: [1.1, -1.6, 0]}],
        toy: [{scale: 0.68, rotation: [36, 4, 0], position: [1.22, -1.15, 0]}],
    },
    face: {expression: 'laugh', offset: [-0.05, -0.08], roll: 6},
};

function createCap(style: Style): Mesh {
    const palette = style.resolveValues(PALETTE);
    const dish = deformMesh(createEllipsoid(style.resolveValues(SEPAL)), point =>
        point.setZ(point.z - 0.9 * (point.x ** 2 + point.y ** 2)),
    );
    const getJitter = style.createJitter(2);
    const sepals = Array.from({length: SEPAL.count}, (_, index) => {
        const sepal = transformMesh(dish, {
            rotation: [12 * getJitter(), 2 + 12 * getJitter(), 0],
            position: [0.37, 0, 0.97 + 0.03 * (index % 2)],
        });
        return transformMesh(sepal, {rotation: [0, 0, 40 + (index * 360) / SEPAL.count]});
    });
    return shadeMesh(mergeMeshes(sepals), 'waxy', ({position, v}) => {
        const patch = style.sampleNoise(position, {frequency: 3.2, octaves: 5});
        const margin = style.realism * evaluateGaussian(v - 0.5, 0.17);
        return {
            color: blendColors(palette.sepal, [palette.sepalStain, 0.85 * margin + 0.55 * patch]),
            height: 0.012 * patch,
        };
    });
}

function createAril(style: Style): Mesh {
    const palette = style.resolveValues(PALETTE);
    return shadeMesh(
        createLathe({profile: createOvalProfile(ARIL), resolution: [480, 200]}),
        'berry',
        ({position, u, v}) => {
            const sectors = {count: SEGMENT_COUNT, irregularity: 0.09 * style.realism};
            const {edgeDistance} = sampleSectors(u + 0.04, Math.hypot(position.x, position.y), sectors);
            const crease = Math.exp(-edgeDistance * 13);
            const fiber = style.sampleNoise(getStreakPosition(u, v, {axialScale: 1.4}), {frequency: 7, octaves: 3});
            return {
                color: blendColors(palette.aril, [palette.arilCrease, crease ** 3 + 0.2 * fiber]),
                roughness: 0.32,
                height: 0.03 + 0.003 * fiber - 0.16 * crease,
            };
        },
    );
}

function createRind(style: Style): Flesh {
    const palette = style.resolveValues(PALETTE);
    return {
        material: 'matte',
        createDetails: () => [transformMesh(createAril(style), {position: [0, 0, 0.06]})],
        shadeFace: ({position, depth}) => {
            const grain = style.sampleNoise(position, {frequency: 14, octaves: 4});
            return {
                color: blendColors(
                    palette.rind,
                    [palette.lightRind, evaluateSmoothstep(0.06, 0.32, depth) + 0.35 * grain],
                    [palette.skin, getRindCoverage(depth + 0.006 * grain, 0.03)],
                ),
                roughness: 0.55,
                height: 0.005 * grain - 0.1 * evaluateSmoothstep(0.25, 0.32, depth),
            };
        },
    };
}

export default function buildMangosteen(style: Style): Mesh[] {
    const body: Body = {
        profile: createOvalProfile(OVAL),
        resolution: [520, 280],
        asymmetry: 0.02 * style.realism,
        material: 'waxy',
        shadeSkin: createMottledSkinShader(style, SKIN),
    };
    const whole = [createWhole(body), createCap(style), createAxialStem(style, STEM)];
    return arrangePieces(style, ARRANGEMENT, whole, createCrosswiseHalf(style, body, createRind(style)));
}
