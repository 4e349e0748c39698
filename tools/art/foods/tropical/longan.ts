import {type SoapberryInterior, createPeeledSoapberry} from '../../builders/soapberry';
import {createEllipsoid, createOvalProfile} from '../../geometry/lathe';
import {type Tuple3, createVector} from '../../geometry/math';
import {type Mesh, shadeMesh} from '../../geometry/mesh';
import {createInstance} from '../../geometry/scatter';
import {createPathCurve} from '../../geometry/sweep';
import {transformMesh} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import {type Body, createWhole} from '../../parts/body';
import {createLeaf} from '../../parts/leaf';
import {type MottledSkin, createMottledSkinShader} from '../../parts/mottledSkin';
import {createStem, createTwig} from '../../parts/stem';
import type {Style} from '../../style';

interface FruitSite {
    center: Tuple3;
    scale: number;
    /** The v of the branch from which the fruit's stalk grows. */
    branchLevel: number;
}

const SKIN: MottledSkin = {
    palette: {
        base: {realistic: 0xd0aa68, toy: 0xe0ac5c},
        patch: {realistic: 0xac7e46, toy: 0xcc9048},
        speck: 0x7c5428,
        blemish: 0x644020,
    },
    specks: {frequency: 13, radius: 0.42},
    lumps: {frequency: 11, height: 0.007},
    roughness: 0.68,
    getPatchCoverage: ({v}) => 0.15 + 0.45 * v,
};
const OVAL = {radius: 1, halfHeight: 0.95, exponent: 2.08};
const BRANCH = {
    path: [
        [1.4, 1.1, 5.1],
        [0.95, 0.9, 4.4],
        [0.7, 0.7, 3.3],
        [0.75, 0.6, 2.2],
    ],
    radius: {realistic: 0.11, toy: 0.16},
} as const;
const FRUIT_SITES: FruitSite[] = [
    {center: [-0.15, -0.95, 1.16], scale: 1.2, branchLevel: 0.9},
    {center: [-1.6, 0.6, 0.95], scale: 0.98, branchLevel: 0.95},
    {center: [2.05, 0.35, 0.97], scale: 1, branchLevel: 0.85},
    {center: [0.3, 1.3, 0.95], scale: 0.98, branchLevel: 0.8},
    {center: [-0.55, 0.55, 2.62], scale: 0.97, branchLevel: 0.25},
    {center: [1.8, 0.9, 2.75], scale: 0.94, branchLevel: 0.2},
];
const STALK_RADIUS = {realistic: 0.07, toy: 0.1};
const LEAF = {length: {realistic: 3, toy: 2.3}, width: 0.95, veinCount: 12, bend: 0.5};
const LEAF_POSE = {rotation: [-55, -14, 180], position: [1.12, 0.98, 4.65]} as const;
const INTERIOR: SoapberryInterior = {arilRadii: [0.93, 0.93, 0.36], shellColor: 0xb08446, liningColor: 0xe0cc9c};
const SEED = {radii: [0.56, 0.52, 0.52], segmentCount: 120, color: 0x38140a, lift: 0.26} as const;
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {}, toy: {}},
    accessoryPoses: {
        realistic: [{scale: 1.08, rotation: [26, 10, 0], position: [1.95, -1.8, 0]}],
        toy: [{scale: 0.92, rotation: [28, 10, 0], position: [2, -1.6, 0]}],
    },
    face: {expression: 'smile', size: 1.4},
};

function createCluster(style: Style, fruit: Mesh): Mesh[] {
    const branchCurve = createPathCurve(BRANCH.path);
    const fruits = FRUIT_SITES.flatMap(({center, scale, branchLevel}) => {
        const position = createVector(...center);
        const joint = branchCurve.getPoint(branchLevel);
        const normal = joint.clone().sub(position).normalize();
        const shoulder = position.clone().addScaledVector(normal, 0.86 * scale);
        const elbow = joint
            .clone()
            .lerp(shoulder, 0.5)
            .add(createVector(0, 0, 0.07));
        const path = [joint, elbow, shoulder].map(point => point.toArray());
        return [
            createInstance(fruit, {position, normal, scale}),
            createStem(style, {path, radius: style.selectValue(STALK_RADIUS)}),
        ];
    });
    const leaf = transformMesh(createLeaf(style, style.resolveValues(LEAF)), LEAF_POSE);
    return [...fruits, createTwig(style, style.resolveValues(BRANCH)), leaf];
}

export default function buildLongan(style: Style): Mesh[] {
    const body: Body = {
        profile: createOvalProfile(OVAL),
        resolution: [340, 180],
        asymmetry: 0.045 * style.realism,
        material: 'matte',
        shadeSkin: createMottledSkinShader(style, SKIN),
    };
    const seed = shadeMesh(createEllipsoid(SEED), 'polished', () => ({color: SEED.color, roughness: 0.2}));
    const piece = [...createPeeledSoapberry(style, body, INTERIOR), transformMesh(seed, {position: [0, 0, SEED.lift]})];
    return arrangePieces(style, ARRANGEMENT, createCluster(style, createWhole(body)), piece);
}
