import {type Berry, createBerry} from '../../builders/berry';
import {blendColors} from '../../geometry/color';
import {createGrid} from '../../geometry/grid';
import {createLathe, createOvalProfile} from '../../geometry/lathe';
import {createRamp, evaluateGaussian, evaluateSmoothstep} from '../../geometry/math';
import {type Mesh, type Shader, shadeMesh} from '../../geometry/mesh';
import {sampleCells, warpPosition} from '../../geometry/noise';
import {createPathCurve} from '../../geometry/sweep';
import {deformMesh, transformGroup, transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {createCalyx} from '../../parts/calyx';
import {createStem} from '../../parts/stem';
import type {Style} from '../../style';

const BERRY: Berry = {
    profile: createOvalProfile({radius: 1, halfHeight: 1}),
    resolution: [300, 180],
    material: 'peel',
    roughness: 0.3,
    palette: {
        skin: {realistic: 0xee9006, toy: 0xffa010},
        light: 0xf2a810,
        dark: {realistic: 0xe67c04, toy: 0xffa818},
        scar: {realistic: 0x9c5c14, toy: 0xffa414},
    },
    scarLength: 0.012,
};
/** The toy's blossom end is turned away from its face. */
const BERRY_POSE = {realistic: {}, toy: {rotation: [-90, 0, 0]}} as const;
const HUSK_PALETTE = {
    paper: {realistic: 0xf8dca4, toy: 0xe4bc70},
    light: 0xfcecc4,
    vein: {realistic: 0xc49858, toy: 0xc89c58},
};
const SEPAL = {
    midrib: [
        [0, 0, 0],
        [0.8, 0, 0.12],
        [1.28, 0, 0.85],
        [1.25, 0, 1.7],
        [0.85, 0, 2.5],
        [0.55, 0, 3.2],
    ],
    halfWidths: [
        [0, 0.05],
        [0.3, 0.66],
        [0.55, 0.76],
        [0.8, 0.36],
        [1, 0.005],
    ],
    baseZ: -1.05,
    ribCount: 4,
} as const;
/** Degrees about the axis, and degrees by which the sepal is folded away from the berry. */
const SEPAL_POSES = [
    {azimuth: 24, opening: 16},
    {azimuth: 90, opening: 3},
    {azimuth: 152, opening: 10},
    {azimuth: 205, opening: 30},
    {azimuth: 338, opening: 28},
];
const TOY_HUSK = {
    count: 5,
    lift: 26,
    length: 2.3,
    width: 1.35,
    widestAt: 0.55,
    roundness: 0.1,
    bend: 0.3,
    seed: 0.5,
    toyPalette: {dark: 0xd8b068, light: 0xf4dca4, vein: 0xb88c48},
};
const TOY_HUSK_POSE = {position: [0, 0, -1.1]} as const;
const LANTERN = {
    profile: [
        [0, -1.7],
        [0.2, -1.4],
        [0.75, -0.75],
        [1.15, 0.1],
        [1.05, 0.8],
        [0.5, 1.15],
        [0, 1.05],
    ],
    ribCount: 10,
} as const;
const LANTERN_STALK = {
    path: [
        [0, 0, 1],
        [0.03, 0, 1.5],
        [0.35, 0, 1.85],
    ],
    radius: {realistic: 0.035, toy: 0.08},
} as const;
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [8, 12, -6]}, toy: {rotation: [68, 0, 0]}},
    accessoryPoses: {
        realistic: [{scale: 1.2, rotation: [-10, 38, 0], position: [-2.1, 3.2, 0]}],
        toy: [{scale: 0.62, rotation: [0, 18, 0], position: [1.75, -1.7, 0]}],
    },
    face: {expression: 'joy', size: 1.08, blushColor: 0xff6a50},
};

function createHuskShader(style: Style, ribCount: number): Shader {
    const palette = style.resolveValues(HUSK_PALETTE);
    return ({position, u}) => {
        const patch = style.sampleNoise(position, {frequency: 1.3, octaves: 4});
        const ribDistance = Math.abs(Math.sin((u * ribCount + 0.04 * patch) * Math.PI));
        const rib = evaluateGaussian(ribDistance, style.isToy ? 0.25 : 0.1);
        const vein = style.realism * evaluateSmoothstep(0.09, 0, sampleCells(position, {frequency: 4.5}).edge);
        const venule = style.realism * evaluateSmoothstep(0.16, 0, sampleCells(position, {frequency: 12}).edge);
        return {
            color: blendColors(
                palette.paper,
                [palette.light, 0.3 + 0.6 * patch],
                [palette.vein, 0.75 * rib + 0.45 * vein + 0.22 * venule - 0.2 * patch],
            ),
            roughness: 0.6,
            height: 0.025 * patch + 0.006 * vein + 0.012 * rib,
        };
    };
}

/** u runs across the sepal and v from its base to its tip. */
function createSepal(style: Style, {azimuth, opening}: {azimuth: number; opening: number}): Mesh {
    const midrib = createPathCurve(SEPAL.midrib);
    const getHalfWidth = createRamp(SEPAL.halfWidths);
    const sheet = createGrid({resolution: [150, 240]}, (u, v) => {
        const lateral = (2 * u - 1) * getHalfWidth(v);
        const point = midrib.getPoint(v);
        return point.set(point.x - 0.4 * lateral ** 2, lateral, point.z + 0.12 * lateral);
    });
    const crumpled = deformMesh(
        transformMesh(sheet, {rotation: [0, opening, azimuth], position: [0, 0, SEPAL.baseZ]}),
        point =>
            warpPosition(point, {
                frequency: 0.6,
                octaves: 4,
                amplitude: 0.15 * evaluateSmoothstep(1, 2.2, point.length()),
            }),
    );
    return shadeMesh(crumpled, 'papery', createHuskShader(style, SEPAL.ribCount));
}

function createOpenHusk(style: Style): Mesh[] {
    return style.isToy
        ? [transformMesh(createCalyx(style, TOY_HUSK), TOY_HUSK_POSE)]
        : SEPAL_POSES.map(pose => createSepal(style, pose));
}

function createLantern(style: Style): Mesh[] {
    const husk = createLathe({
        profile: LANTERN.profile,
        resolution: [440, 240],
        asymmetry: 0.08 * style.realism,
        getSectionScale: u => 1 - 0.09 * Math.abs(Math.sin(u * LANTERN.ribCount * Math.PI)),
    });
    return [
        shadeMesh(husk, 'papery', createHuskShader(style, LANTERN.ribCount)),
        createStem(style, style.resolveValues(LANTERN_STALK)),
    ];
}

export default function buildGoldenBerry(style: Style): Mesh[] {
    const berry = transformGroup(createBerry(style, BERRY), style.selectValue(BERRY_POSE));
    return arrangePieces(style, ARRANGEMENT, [...berry, ...createOpenHusk(style)], createLantern(style));
}
