import {type Nut, createNut} from '../../builders/nut';
import {type OpenShell, createOpenShell} from '../../builders/openShell';
import {TAU, vec3} from '../../geometry/math';
import {type Mesh, mergeMeshes} from '../../geometry/mesh';
import {poseAccessory, poseGroup} from '../../geometry/pose';
import {createInstance, scatterEvenly} from '../../geometry/scatter';
import {transformMesh} from '../../geometry/transform';
import {createTube} from '../../parts/stem';
import {addToyFace} from '../../parts/toyFace';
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
        base: {realistic: 0x6a2c12, toy: 0x94441e},
        light: {realistic: 0x9a4e1e, toy: 0xac5828},
        dark: {realistic: 0x2c1008, toy: 0x803818},
    },
    material: 'waxy',
    roughness: 0.28,
    grooves: {frequency: {realistic: 3.6, toy: 1.4}, axialScale: 0.2, depth: 0.003, opacity: 0.42},
    hilum: {level: 0.35, color: 0xcca672},
    down: {level: 0.8, color: 0xc4ac8c},
};
const BURR: OpenShell = {
    radii: [1.1, 1.1, 1.05],
    thickness: {realistic: 0.12, toy: 0.16},
    skin: {
        ...NUT,
        palette: {base: {realistic: 0x7c8a2c, toy: 0x7cbc34}, light: 0x9ca840, dark: 0x6c7a24},
        hilum: undefined,
    },
    rimColor: 0xdcd09c,
    liningColor: 0xe0c898,
    getRimLevel: u => 0.74 - 0.13 * Math.abs(Math.sin(2 * u * TAU)),
};
const SPINES = {
    tuftCount: {realistic: 420, toy: 110},
    spinesPerTuft: {realistic: 7, toy: 1},
    length: {realistic: 0.46, toy: 0.36},
    radius: {realistic: 0.014, toy: 0.11},
    tipRadius: {realistic: 0.003, toy: 0.025},
    color: {realistic: 0x9cb83c, toy: 0x7cbc34},
    tipColor: {realistic: 0xe0d080, toy: 0xc0e050},
    resolution: {realistic: [4, 6], toy: [14, 24]},
} as const;
const ENCLOSED_NUT_POSE = {scale: 0.82, rotation: [-52, 0, 0], position: [0, 0.02, 0.22]} as const;
const BURR_POSE = {
    realistic: {rotation: [52, 0, 12], position: [-1, 1.5, 0]},
    toy: {scale: 0.8, rotation: [60, 0, -8], position: [-1.25, 1.6, 0]},
} as const;
const MAIN_POSE = {
    realistic: {scale: 0.92, rotation: [-22, 10, 0], position: [1.15, -0.3, 0]},
    toy: {rotation: [-12, 5, 0]},
} as const;
const SIDE_POSE = {
    realistic: {scale: 0.76, rotation: [-42, -34, 0], position: [-0.7, -1.9, 0]},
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
                normal: vec3(getJitter(), getJitter(), getJitter()).multiplyScalar(0.65).add(normal),
                scale: 1 + 0.25 * getJitter(),
            }),
        ),
    );
    return mergeMeshes(spines);
}

export default function buildChestnut(style: Style): Mesh[] {
    const nut = createNut(style, NUT);
    const husk = createOpenShell(style, BURR);
    const burr = [...husk, createSpines(style, husk[0]), transformMesh(nut, ENCLOSED_NUT_POSE)];
    return [
        ...addToyFace(style, poseGroup([nut], style.selectValue(MAIN_POSE)), FACE),
        ...poseGroup(burr, style.selectValue(BURR_POSE)),
        ...poseAccessory([nut], style.selectValue(SIDE_POSE)),
    ];
}
