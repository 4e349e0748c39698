import {blendColors} from '../../geometry/color';
import {createEllipsoid} from '../../geometry/lathe';
import {evaluateGaussian, evaluateSmoothstep, createVector} from '../../geometry/math';
import {type Mesh, shadeMesh} from '../../geometry/mesh';
import {sampleCells} from '../../geometry/noise';
import {deformMesh, transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {createAxialStem} from '../../parts/axialStem';
import {type Body, createLengthwiseHalf, createWhole} from '../../parts/body';
import type {Flesh} from '../../parts/cutFace';
import {getReliefWeight} from '../../parts/faceArea';
import {getRindCoverage} from '../../parts/rind';
import type {Style} from '../../style';

const SKIN_PALETTE = {
    green: {realistic: 0x2c4012, toy: 0x38862a},
    light: {realistic: 0x586e1e, toy: 0x4c9c30},
    dark: 0x1a180e,
};
const FLESH_PALETTE = {
    yellow: {realistic: 0xe0d474, toy: 0xf4ec7c},
    lime: {realistic: 0xb4c444, toy: 0xb8e04a},
    green: {realistic: 0x669420, toy: 0x94d038},
    skin: {realistic: 0x1c220c, toy: 0x2c7424},
    seam: 0x8a6a24,
};
const STONE_PALETTE = {brown: {realistic: 0x7a3a1a, toy: 0x9c5226}, tan: 0xb87a46, dark: 0x4e220e};
const PROFILE = [
    [0, -1.2],
    [0.52, -1.07],
    [0.9, -0.66],
    [0.98, -0.2],
    [0.85, 0.3],
    [0.66, 0.75],
    [0.52, 1.12],
    [0.3, 1.38],
    [0, 1.44],
] as const;
const STONE = {radii: [0.47, 0.54, 0.42], centerY: -0.27} as const;
const STEM = {baseZ: 1.36, length: 0.14, radius: 0.065, lean: 0.07};
const PEBBLES = {frequency: {realistic: 16, toy: 5}, height: {realistic: 0.014, toy: 0.02}};
const FACE_AREA = {radii: [0.8, 0.5], centerZ: 0.05} as const;
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [-4, -24, 0]}, toy: {scale: [1.06, 1, 0.95], rotation: [0, -6, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.94, rotation: [42, 16, -22], position: [1.05, -1.7, 0]}],
        toy: [{scale: 0.72, rotation: [62, 8, -4], position: [1.35, -1.05, 0]}],
    },
    face: {expression: 'smile', offset: [-0.06, -0.22], roll: 6, blushColor: 0xff9088},
};

function createBody(style: Style): Body {
    const palette = style.resolveValues(SKIN_PALETTE);
    const pebbles = style.resolveValues(PEBBLES);
    return {
        profile: PROFILE,
        resolution: [600, 380],
        asymmetry: 0.04 * style.realism,
        material: 'waxy',
        shadeSkin: ({position}) => {
            const pebble =
                evaluateSmoothstep(0.75, 0.1, sampleCells(position, pebbles).distance) *
                getReliefWeight(style, position, FACE_AREA);
            const patch = style.sampleNoise(position, {frequency: 1.2, octaves: 3});
            const lump = style.sampleNoise(position, {frequency: 6, octaves: 2});
            return {
                color: blendColors(
                    palette.green,
                    [palette.light, 0.7 * pebble + 0.2 * lump],
                    [palette.dark, 0.3 * style.realism + 0.55 * patch],
                    [STONE_PALETTE.tan, 0.6 * style.sampleSpots(position, {frequency: 22, radius: 0.2, density: 0.5})],
                ),
                roughness: 0.42 - 0.08 * pebble,
                height: pebbles.height * pebble + 0.007 * lump,
            };
        },
    };
}

/** Returns the width factor of the stone at `offsetY` from its center: it narrows toward the stem. */
function getStoneTaper(style: Style, offsetY: number): number {
    return 1 - 0.3 * style.realism * offsetY;
}

function createStone(style: Style): Mesh {
    const palette = style.resolveValues(STONE_PALETTE);
    const ovoid = deformMesh(createEllipsoid({radii: STONE.radii, segmentCount: 380}), point =>
        point.setX(point.x * getStoneTaper(style, point.y)),
    );
    const stone = shadeMesh(ovoid, 'waxy', ({position}) => {
        const patch = style.sampleNoise(position, {frequency: 2, octaves: 6});
        const veinNoise = style.sampleNoise(position.clone().multiply(createVector(1, 0.35, 1)), {
            frequency: 6,
            octaves: 3,
        });
        const vein = style.realism * evaluateGaussian(veinNoise, 0.07);
        const seedCoat = evaluateSmoothstep(0.42, 0.48, patch);
        return {
            color: blendColors(
                palette.brown,
                [palette.tan, 0.25 + 0.15 * patch + 0.4 * seedCoat],
                [palette.dark, 0.35 * vein - 0.2 * patch],
            ),
            roughness: 0.24 + 0.35 * seedCoat,
            height: 0.003 * seedCoat - 0.0012 * vein,
        };
    });
    return transformMesh(stone, {position: [0, STONE.centerY, 0]});
}

function createFlesh(style: Style): Flesh {
    const palette = style.resolveValues(FLESH_PALETTE);
    const skinThickness = style.selectValue({realistic: 0.02, toy: 0.08});
    return {
        material: 'satin',
        createDetails: () => [createStone(style)],
        shadeFace: ({position, depth}) => {
            const {x, y} = position;
            const patch = style.sampleNoise(position, {frequency: 5, octaves: 5});
            const knifeMark = style.sampleNoise(createVector(0.06 * x, y + 0.6 * x + 0.15 * x * x), {
                frequency: 7,
                octaves: 4,
            });
            const smear = style.sampleNoise(position, {frequency: 1.7, octaves: 3});
            const stoneY = y - STONE.centerY;
            const stoneDistance = Math.hypot(
                x / STONE.radii[0] / getStoneTaper(style, stoneY),
                stoneY / STONE.radii[1],
            );
            const seam = evaluateGaussian(stoneDistance - 1, 0.06 + 0.04 * smear + 0.02 * patch);
            return {
                color: blendColors(
                    palette.yellow,
                    [
                        palette.lime,
                        evaluateSmoothstep(0.36, 0.08, depth + 0.04 * patch + 0.06 * smear + 0.03 * knifeMark) +
                            0.1 * knifeMark,
                    ],
                    [palette.green, evaluateSmoothstep(0.14, 0.01, depth + 0.02 * (patch + smear + knifeMark))],
                    [
                        palette.seam,
                        0.7 * style.realism * seam +
                            0.06 * smear +
                            0.45 * style.sampleSpots(position, {frequency: 10, radius: 0.17}),
                    ],
                    [palette.skin, getRindCoverage(depth + 0.012 * patch, skinThickness)],
                ),
                roughness: 0.33 + 0.08 * patch,
                height: 0.004 * knifeMark * (0.8 + smear) + 0.003 * patch + 0.01 * smear - 0.04 * seam,
            };
        },
    };
}

export default function buildAvocado(style: Style): Mesh[] {
    const body = createBody(style);
    const whole = [createWhole(body), createAxialStem(style, STEM)];
    return arrangePieces(style, ARRANGEMENT, whole, createLengthwiseHalf(style, body, createFlesh(style)));
}
