import {type Pome, type PomeSection, createPomeBody, createPomeFlesh} from '../../builders/pome';
import {createVector} from '../../geometry/math';
import {type Mesh, findNearestPosition} from '../../geometry/mesh';
import {transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {createWedge, createWhole} from '../../parts/body';
import {createSeed} from '../../parts/seed';
import {createStem} from '../../parts/stem';
import type {Style} from '../../style';

const ASIAN_PEAR: Pome = {
    palette: {
        ground: {realistic: 0xdcb04c, toy: 0xe4ac44},
        patch: {realistic: 0xce983c, toy: 0xd89834},
        blush: {realistic: 0xccb04c, toy: 0xe4b448},
        lenticel: {realistic: 0xeed8a0, toy: 0xfff0c4},
        russet: 0xa87434,
    },
    profile: [
        [0, -0.74],
        [0.16, -0.8],
        [0.4, -0.86],
        [0.76, -0.64],
        [0.98, -0.2],
        [0.98, 0.24],
        [0.8, 0.63],
        [0.48, 0.85],
        [0.22, 0.83],
        [0.08, 0.72],
        [0, 0.67],
    ],
    material: 'waxy',
    roughness: 0.52,
    lenticels: {realistic: {frequency: 15, radius: 0.3}, toy: {frequency: 7.5, radius: 0.3}},
    blushCenter: [-0.6, -0.7, -0.4],
    russetCoverage: 0.3,
    asymmetry: 0.028,
    lumpHeight: 0.007,
};
const SECTION: PomeSection = {
    palette: {flesh: {realistic: 0xf4e6b8, toy: 0xf8eec8}, lightFlesh: 0xfff8de, core: 0xe8d090, skin: 0xc89038},
    coreRadii: [0.3, 0.34],
};
const SEED = {radii: [0.05, 0.1, 0.025], color: 0x3c1e0e, taper: 0.45} as const;
const SEED_SITE = createVector(0.13, -0.02);
const STEM = {
    path: [
        [0, 0, 0.64],
        [0.02, 0, 1],
        [0.15, 0, 1.28],
    ],
    radius: {realistic: 0.034, toy: 0.07},
} as const;
const WEDGE_ANGLE = 70;
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [16, -6, 0]}, toy: {rotation: [4, -4, 0]}},
    accessoryPoses: {
        realistic: [{scale: 0.92, rotation: [-3, -8, 16], position: [0.85, -1.35, 0]}],
        toy: [{scale: 0.7, rotation: [0, -14, 16], position: [0.9, -1.15, 0]}],
    },
    face: {expression: 'cat', offset: [-0.06, 0.04], roll: 4},
};

function createSeeds(face: Mesh): Mesh[] {
    return [transformMesh(createSeed(SEED), {position: findNearestPosition(face, SEED_SITE).toArray()})];
}

export default function buildAsianPear(style: Style): Mesh[] {
    const body = createPomeBody(style, ASIAN_PEAR);
    const stem = createStem(style, style.resolveValues(STEM));
    const whole = [createWhole(body), stem];
    const wedge = createWedge(style, body, {
        ...createPomeFlesh(style, SECTION),
        createDetails: createSeeds,
        angle: WEDGE_ANGLE,
    });
    return arrangePieces(style, ARRANGEMENT, whole, wedge);
}
