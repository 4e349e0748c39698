import {type SoapberryInterior, createPeeledSoapberry} from '../../builders/soapberry';
import {blendColors} from '../../geometry/color';
import {createOvalProfile} from '../../geometry/lathe';
import {computeSmoothMin, evaluateSmoothstep} from '../../geometry/math';
import {type Mesh, type Vertex, mergeMeshes, shadeMesh} from '../../geometry/mesh';
import {createInstance, scatterEvenly} from '../../geometry/scatter';
import {createSweep} from '../../geometry/sweep';
import {deformMesh, transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {type Body, createWhole} from '../../parts/body';
import {getReliefWeight} from '../../parts/faceArea';
import {type MottledSkin, createMottledSkinShader} from '../../parts/mottledSkin';
import type {Style} from '../../style';

const SPINE_PALETTE = {
    base: {realistic: 0xc01e26, toy: 0xee2c38},
    middle: {realistic: 0xe8484a, toy: 0xff5c50},
    tip: {realistic: 0xb8cc48, toy: 0x98dc3c},
};
const SKIN: MottledSkin = {
    palette: {base: SPINE_PALETTE.base, patch: 0xdc5a28, speck: 0x8a141c, blemish: 0x5a1416},
    specks: {frequency: 18, radius: 0.35},
    lumps: {frequency: 9, height: 0.012},
    roughness: 0.42,
    getPatchCoverage: () => 0.2,
};
const OVAL = {radius: 1, halfHeight: {realistic: 1.14, toy: 1.02}};
const SPINE = {
    path: [
        [0, 0, -0.08],
        [0, 0.01, 0.22],
        [0, 0.1, 0.46],
        [0.04, 0.3, 0.6],
    ],
    radius: {
        realistic: [
            [0, 0.11],
            [0.22, 0.032],
            [0.5, 0.017],
            [1, 0.008],
        ],
        toy: [
            [0, 0.13],
            [0.35, 0.08],
            [1, 0.065],
        ],
    },
    capLength: 0.09,
    resolution: {realistic: [8, 22], toy: [16, 32]},
} as const;
const SPINES = {count: {realistic: 420, toy: 110}, scale: {realistic: 1, toy: 0.72}};
/** The spines under the fruit bend against the floor at this distance from its center. */
const FLOOR_DISTANCE = 1.28;
const INTERIOR: SoapberryInterior = {arilRadii: [0.84, 0.84, 1], shellColor: 0xc02a2c, liningColor: 0xecd8a8};
const FACE_AREA = {radii: [0.8, 0.58], centerZ: 0.14} as const;
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [0, 0, 20]}, toy: {rotation: [0, -4, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.92, rotation: [16, 10, 0], position: [1.6, -2.15, 0]}],
        toy: [{scale: 0.6, rotation: [14, 8, 0], position: [1.4, -1.3, 0]}],
    },
    face: {expression: 'laugh', offset: [0, -0.02], roll: 4, blushColor: 0xffa0a0},
};

function createSpines(style: Style, sites: Vertex[]): Mesh {
    const palette = style.resolveValues(SPINE_PALETTE);
    const template = createSweep(style.resolveValues(SPINE));
    const getJitter = style.createJitter(7);
    const spines = sites.map(site => {
        const spine = transformMesh(template, {
            scale: style.selectValue(SPINES.scale) * (1 + 0.2 * getJitter()),
            rotation: [16 * getJitter(), 16 * getJitter(), 120 * getJitter()],
        });
        return createInstance(spine, site);
    });
    const bentSpines = deformMesh(mergeMeshes(spines), point =>
        point.setZ(-computeSmoothMin(-point.z, FLOOR_DISTANCE - 0.2 * (point.z + FLOOR_DISTANCE), 0.2)),
    );
    return shadeMesh(bentSpines, 'satin', ({position, v}) => {
        const level = v + 0.2 * style.sampleNoise(position, {frequency: 1.2, octaves: 3});
        return {
            color: blendColors(
                palette.base,
                [palette.middle, evaluateSmoothstep(0.15, 0.45, v)],
                [palette.tip, evaluateSmoothstep(0.48, 0.8, level)],
            ),
        };
    });
}

export default function buildRambutan(style: Style): Mesh[] {
    const body: Body = {
        profile: createOvalProfile(style.resolveValues(OVAL)),
        resolution: [400, 220],
        material: 'satin',
        shadeSkin: createMottledSkinShader(style, SKIN),
    };
    const fruit = createWhole(body);
    const sites = scatterEvenly(fruit, {count: style.selectValue(SPINES.count)});
    const wholeSites = sites.filter(({position}) => getReliefWeight(style, position, FACE_AREA) > 0.5);
    const lowerSites = sites.filter(({v}) => v < 0.46);
    const piece = [...createPeeledSoapberry(style, body, INTERIOR), createSpines(style, lowerSites)];
    return arrangePieces(style, ARRANGEMENT, [fruit, createSpines(style, wholeSites)], piece);
}
