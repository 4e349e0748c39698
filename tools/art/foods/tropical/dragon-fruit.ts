import {blendColors} from '../../geometry/color';
import {createOvalProfile} from '../../geometry/lathe';
import {mixValues, evaluateSmoothstep, createVector} from '../../geometry/math';
import {type Mesh, type Vertex, mergeMeshes, shadeMesh} from '../../geometry/mesh';
import {getStreakPosition} from '../../geometry/noise';
import {createInstance, scatterEvenly, scatterPhyllotaxis, scatterRandomly} from '../../geometry/scatter';
import {deformMesh, transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {type Body, createLengthwiseHalf, createWhole} from '../../parts/body';
import {createBract} from '../../parts/bract';
import type {Flesh} from '../../parts/cutFace';
import {getReliefWeight} from '../../parts/faceArea';
import {type MottledSkin, createMottledSkinShader} from '../../parts/mottledSkin';
import {getRindCoverage} from '../../parts/rind';
import {createSeed} from '../../parts/seed';
import {createSeedLayer} from '../../parts/seedLayer';
import type {Style} from '../../style';

const PALETTE = {
    pink: {realistic: 0xdc2c5c, toy: 0xf8307c},
    yellow: {realistic: 0xc4b844, toy: 0xc8dc48},
    green: {realistic: 0x76a02a, toy: 0x5cc83c},
    dry: 0x7a5a2a,
    rind: {realistic: 0xc80e5c, toy: 0xf8307c},
    flesh: {realistic: 0xf0e8dc, toy: 0xfffaf4},
    seedShadow: 0x77727a,
};
const SKIN: MottledSkin = {
    palette: {base: PALETTE.pink, patch: 0xe8486a, speck: 0xc81c50, blemish: 0x9a4a3c},
    specks: {frequency: 24, radius: 0.25},
    lumps: {frequency: 3, height: 0.009},
    roughness: 0.34,
    streakWeight: 0.25,
    getPatchCoverage: () => 0.15,
};
const OVAL = {radius: 1, halfHeight: {realistic: 1.25, toy: 1.14}};
const BRACTS = {
    count: {realistic: 32, toy: 24},
    width: {realistic: 0.72, toy: 0.7},
    thickness: {realistic: 0.045, toy: 0.2},
    tipExponent: {realistic: 1.1, toy: 0.65},
    bottomLength: {realistic: 0.72, toy: 0.72},
    topLength: {realistic: 1.02, toy: 0.8},
};
/** Over `length`, the base of a bract blends into the oval scaled by `ovalScale`. */
const FILLET = {length: 0.5, ovalScale: 0.96};
const SEED = {radii: {realistic: [0.013, 0.022, 0.009], toy: [0.036, 0.05, 0.022]}, color: 0x120e10} as const;
const SECTION = {seedCount: {realistic: 520, toy: 75}, rindThickness: {realistic: 0.1, toy: 0.16}};
const FACE_AREA = {radii: [0.85, 0.9], centerZ: -0.2} as const;
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [0, -36, 0]}, toy: {rotation: [0, -6, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.88, rotation: [42, 16, -20], position: [1, -1.85, 0]}],
        toy: [{scale: 0.6, rotation: [60, 10, -4], position: [1.28, -1.15, 0]}],
    },
    face: {expression: 'wink', offset: [-0.02, -0.04], roll: 6, blushColor: 0xffa8b8},
};

function attachBract(style: Style, bract: Mesh, {position, normal, v}: Vertex): Mesh {
    const halfHeight = style.selectValue(OVAL.halfHeight);
    // A flatter normal raises the upper bracts into a tuft.
    const flatNormal = normal.clone().setZ(normal.z * mixValues(0.8, 0.08, evaluateSmoothstep(0.45, 0.8, v)));
    const direction = createVector(0, 0, 1).projectOnPlane(flatNormal).normalize();
    return deformMesh(createInstance(bract, {position, normal: flatNormal}), point => {
        const baseDistance = point.clone().sub(position).dot(direction);
        const ovalPoint = point
            .clone()
            .multiplyScalar(FILLET.ovalScale / Math.hypot(point.x, point.y, point.z / halfHeight));
        return point.lerp(ovalPoint, evaluateSmoothstep(FILLET.length, 0, baseDistance));
    });
}

function createBracts(style: Style, sites: Vertex[]): Mesh {
    const palette = style.resolveValues(PALETTE);
    const {width, thickness, tipExponent, bottomLength, topLength} = style.resolveValues(BRACTS);
    const getJitter = style.createJitter(8);
    const bracts = sites.map(site => {
        const bract = createBract({
            length: mixValues(bottomLength, topLength, evaluateSmoothstep(0, 0.7, site.v)) * (1 + 0.15 * getJitter()),
            width: width * mixValues(0.5, 1, Math.sin(site.v * Math.PI)),
            thickness,
            tipExponent,
            lift: 0.04,
            curl: 0.7 + 0.9 * getJitter(),
            cup: 0.16,
        });
        const twist = 1.1 * getJitter();
        const sway = 0.16 * getJitter();
        const twistedBract = deformMesh(bract, ({x, y, z}) =>
            createVector(x + sway * y ** 3, y, z + twist * x * y * y),
        );
        return attachBract(style, twistedBract, site);
    });
    return shadeMesh(mergeMeshes(bracts), 'waxy', ({position, u, v}) => {
        const streak = style.sampleNoise(getStreakPosition(u, v, {axialScale: 0.3}), {frequency: 4, octaves: 2});
        const level = v + 0.05 * streak + 0.12 * style.sampleNoise(position, {frequency: 1.6, octaves: 3});
        return {
            color: blendColors(
                palette.pink,
                [palette.yellow, evaluateSmoothstep(0.28, 0.5, level)],
                [palette.green, evaluateSmoothstep(0.42, 0.62, level)],
                [palette.dry, style.realism * evaluateSmoothstep(0.68, 0.88, level)],
            ),
            roughness: 0.36,
            height: (0.009 * streak + 0.012 * style.sampleNoise(position, {frequency: 5})) * (1 - v),
        };
    });
}

function createFlesh(style: Style): Flesh {
    const palette = style.resolveValues(PALETTE);
    const {seedCount, rindThickness} = style.resolveValues(SECTION);
    const scatterSeeds = style.selectValue({realistic: scatterRandomly, toy: scatterEvenly});
    return {
        createDetails: face => {
            const sites = scatterSeeds(face, {count: seedCount}).filter(({v}) => v < 1 - 1.5 * rindThickness);
            return [
                createSeedLayer(style, createSeed(style.resolveValues(SEED)), {
                    sites,
                    maxYawDegrees: 180,
                    depth: 0.007,
                }),
            ];
        },
        shadeFace: ({position, depth}) => {
            const grain = style.sampleNoise(position, {frequency: 9, octaves: 4});
            const rindDepth =
                depth +
                0.024 * style.sampleNoise(position, {frequency: 1.6, octaves: 3}) -
                0.1 * style.realism * evaluateSmoothstep(0.7, 1.2, position.y);
            const lump = style.sampleNoise(position, {frequency: 3.4, octaves: 2});
            const submergedSeed = style.sampleSpots(position, {frequency: 15, radius: 0.45});
            return {
                color: blendColors(
                    palette.flesh,
                    [palette.seedShadow, 0.4 * submergedSeed + 0.12 * (grain + lump)],
                    [
                        palette.rind,
                        0.4 * evaluateSmoothstep(0.17, 0.1, rindDepth) +
                            getRindCoverage(rindDepth + 0.008 * grain, rindThickness),
                    ],
                ),
                roughness: 0.28,
                height: 0.005 * grain + 0.008 * lump,
            };
        },
    };
}

export default function buildDragonFruit(style: Style): Mesh[] {
    const body: Body = {
        profile: createOvalProfile(style.resolveValues(OVAL)),
        resolution: [460, 260],
        asymmetry: 0.02 * style.realism,
        material: 'waxy',
        shadeSkin: createMottledSkinShader(style, SKIN),
    };
    const fruit = createWhole(body);
    const sites = scatterPhyllotaxis(fruit, {count: style.selectValue(BRACTS.count)});
    const wholeSites = sites.filter(({position}) => getReliefWeight(style, position, FACE_AREA) > 0.5);
    const backSites = sites.filter(({position}) => position.y > 0.14);
    const piece = [
        ...createLengthwiseHalf(style, body, createFlesh(style)),
        transformMesh(createBracts(style, backSites), {rotation: [-90, 0, 0]}),
    ];
    return arrangePieces(style, ARRANGEMENT, [fruit, createBracts(style, wholeSites)], piece);
}
