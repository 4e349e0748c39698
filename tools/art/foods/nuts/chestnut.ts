import {type Nut, createNut} from '../../builders/nut';
import {type OpenShell, createOpenShell} from '../../builders/openShell';
import {blendColors} from '../../geometry/color';
import {TAU, createRadialDirection, createVector} from '../../geometry/math';
import {type Mesh, mergeMeshes} from '../../geometry/mesh';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {createInstance, scatterEvenly} from '../../geometry/scatter';
import {transformMesh} from '../../geometry/transform';
import {createHairs} from '../../parts/hairs';
import {createTube} from '../../parts/stem';
import {addToyFace} from '../../parts/toyFace';
import {offsetNoise} from '../../parts/variation';
import type {Style} from '../../style';

const NUT: Nut = {
    profile: [
        [0, -0.8],
        [0.55, -0.77],
        [0.94, -0.48],
        [1.03, -0.05],
        [0.85, 0.42],
        [0.46, 0.76],
        [0.14, 0.95],
        [0.04, 1.12],
        [0, 1.18],
    ],
    thicknessRatio: 0.72,
    palette: {
        base: {realistic: 0x5e2410, toy: 0x94441e},
        light: {realistic: 0x80381a, toy: 0xac5828},
        dark: {realistic: 0x40160a, toy: 0x803818},
    },
    material: 'waxy',
    roughness: 0.33,
    grooves: {frequency: {realistic: 6, toy: 1.4}, axialScale: 0.2, depth: 0.003, opacity: 0.42},
    hilum: {level: 0.35, color: 0xcca672, waviness: 0.014},
    down: {level: 0.76, color: 0xc4ac8c},
};
const BURR: Omit<OpenShell, 'getRimLevel'> = {
    radii: [1.1, 1.1, 1.05],
    thickness: {realistic: 0.07, toy: 0.16},
    skin: {
        ...NUT,
        palette: {base: {realistic: 0x909038, toy: 0x7cbc34}, light: 0x9ca840, dark: 0x6c7a24},
        hilum: undefined,
    },
    rimColor: 0xdcd09c,
    liningColor: 0xe0c898,
};
const SPINES = {
    tuftCount: {realistic: 330, toy: 110},
    spinesPerTuft: {realistic: 10, toy: 1},
    length: {realistic: 0.46, toy: 0.36},
    radius: {realistic: 0.014, toy: 0.11},
    tipRadius: {realistic: 0.003, toy: 0.025},
    color: {realistic: 0xc8dc58, toy: 0x7cbc34},
    tipColor: {realistic: 0xfce0a0, toy: 0xc0e050},
    resolution: {realistic: [4, 6], toy: [14, 24]},
} as const;
const DRY_SPINE_TINT = 0xe0a878;
const RIM_FUZZ = {count: 5000, length: 0.1, color: 0xe4d0a0};
const ENCLOSED_NUT_POSES = {
    realistic: [
        {scale: [0.76, 0.62, 0.8], rotation: [-16, 0, 82], position: [-0.36, 0, 0.24]},
        {scale: [0.72, 0.6, 0.76], rotation: [20, 6, 86], position: [0.42, -0.02, 0.22]},
    ],
    toy: [{scale: 0.82, rotation: [-52, 0, 0], position: [0, 0.02, 0.22]}],
} as const;
const BURR_POSE = {
    realistic: {scale: 1.15, rotation: [40, 0, 12], position: [-0.75, 1, 0]},
    toy: {scale: 0.8, rotation: [60, 0, -8], position: [-1.25, 1.6, 0]},
} as const;
const MAIN_POSE = {
    realistic: {scale: 0.9, rotation: [-22, 14, 0], position: [1.55, -0.75, 0]},
    toy: {rotation: [-12, 5, 0]},
} as const;
const SIDE_POSE = {
    realistic: {scale: [0.84, 0.7, 0.74], rotation: [-34, -24, -14], position: [-0.35, -2.2, 0]},
    toy: {scale: 0.46, rotation: [-20, -16, 0], position: [-1.3, -0.9, 0]},
} as const;
const FACE = {expression: 'cat', size: 0.95, offset: [0, -0.08], roll: -5} as const;

function createSpines(style: Style, husk: Mesh): Mesh {
    const {tuftCount, spinesPerTuft, length, ...tube} = style.resolveValues(SPINES);
    const template = createTube({
        ...tube,
        path: [
            [0, 0, -0.04],
            [0, 0, length],
        ],
    });
    const getJitter = style.createJitter(4);
    const spines = scatterEvenly(husk, {count: tuftCount}).flatMap(({position, normal}) =>
        Array.from({length: spinesPerTuft}, () =>
            createInstance(template, {
                position,
                normal: createVector(getJitter(), getJitter(), getJitter()).multiplyScalar(0.85).add(normal),
                scale: 1 + 0.35 * getJitter(),
                tint: blendColors(0xffffff, [
                    DRY_SPINE_TINT,
                    0.25 * style.realism + 0.4 * getJitter() + 0.6 * style.sampleNoise(position, {frequency: 1}),
                ]),
            }),
        ),
    );
    return mergeMeshes(spines);
}

/** Returns the rim of a burr that has split into four valves. */
function getRimLevel(style: Style, u: number): number {
    const tear = style.sampleNoise(createRadialDirection(u * TAU), {frequency: 1.4, octaves: 4});
    return 0.74 - 0.13 * Math.abs(Math.sin(2 * u * TAU)) - 0.03 * style.realism + 0.03 * tear;
}

function createBurr(style: Style): Mesh[] {
    const [husk, rim, lining] = createOpenShell(style, {...BURR, getRimLevel: u => getRimLevel(style, u)});
    const nuts = style
        .selectValue(ENCLOSED_NUT_POSES)
        .map((pose, index) => transformMesh(createNut(offsetNoise(style, index + 2), NUT), pose));
    const spines = createSpines(style, husk);
    // poseGroup ignores the 'hair' material, so the burr rests on its husk and not on its longest spine.
    const covering: Mesh[] = style.isToy ? [spines] : [{...spines, material: 'hair'}, createHairs(rim, RIM_FUZZ)];
    return [husk, rim, lining, ...nuts, ...covering];
}

export default function buildChestnut(style: Style): Mesh[] {
    return [
        ...addToyFace(style, poseGroup([createNut(style, NUT)], style.selectValue(MAIN_POSE)), FACE),
        ...poseGroup(createBurr(style), style.selectValue(BURR_POSE)),
        ...poseAccessory([createNut(offsetNoise(style, 1), NUT)], style.selectValue(SIDE_POSE)),
    ];
}
