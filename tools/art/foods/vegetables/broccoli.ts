import {type Floret, createFlorets} from '../../builders/florets';
import {blendColors} from '../../geometry/color';
import {type Metaball, createBranch, createSmoothUnion} from '../../geometry/implicit';
import {createEllipsoid} from '../../geometry/lathe';
import {evaluateSmoothstep, createVector} from '../../geometry/math';
import {type Mesh, mergeMeshes, shadeMesh} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {createInstance, scatterRandomly} from '../../geometry/scatter';
import {deformMesh} from '../../geometry/transform';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const PALETTE = {
    stalk: {realistic: 0xadc673, toy: 0xb2e060},
    branch: 0x6c9c38,
    cutEnd: 0xdde3ac,
    crownBase: {realistic: 0x6c9234, toy: 0x187a30},
    crownTop: {realistic: 0x5c8634, toy: 0x36a034},
    bud: 0x4c7e40,
    lightBud: 0x84aa48,
    youngBud: 0xbccc64,
};
const CROWN = {
    floretCount: {realistic: 17, toy: 11},
    radii: {realistic: createVector(0.95, 0.9, 0.72), toy: createVector(0.78, 0.62, 0.68)},
    center: {realistic: createVector(0, 0, 0.1), toy: createVector(0, 0, 0.25)},
    floretRadius: {realistic: 0.35, toy: 0.46},
    clusterCount: {realistic: 30, toy: 17},
    clusterRatio: {realistic: 0.27, toy: 0.4},
};
const TRUNK = {
    realistic: {
        start: createVector(0.12, 0, -1.5),
        control: createVector(-0.03, 0, -1),
        end: createVector(0, 0, -0.7),
        startRadius: 0.25,
        endRadius: 0.21,
    },
    toy: {start: createVector(0, 0, -0.85), end: createVector(0, 0, -0.5), startRadius: 0.62, endRadius: 0.48},
};
const CUT_HEIGHT = -1.42;
const BUD = {count: 56000, radii: [0.0135, 0.0135, 0.018], hiddenBeyondY: 0.55} as const;
const POSE = {realistic: {rotation: [-18, -30, 4]}, toy: {rotation: [-8, 0, 0]}} as const;
const FACE = {expression: 'joy', size: 0.84, offset: [0, -0.26], blushColor: 0xff9a86} as const;

/** Returns the branch from the trunk to a floret, and the twigs from there to its lowest clusters. */
function createFloretBranches({center, axis, clusters}: Floret): Metaball[] {
    const fork = center.clone().addScaledVector(axis, -0.34);
    const start = createVector(0.12 * center.x, 0.12 * center.y, 0.65 * center.z - 1.15);
    const control = createVector(0.26 * center.x, 0.26 * center.y, -0.45);
    const twigs = clusters
        .slice(-7)
        .flatMap(cluster => createBranch({start: fork, end: cluster.center, startRadius: 0.03, endRadius: 0.02}));
    return [...createBranch({start, control, end: fork, startRadius: 0.085, endRadius: 0.055}), ...twigs];
}

function createToyBranch(side: number): Metaball[] {
    const start = createVector(0.2 * side, -0.1, -0.6);
    const end = createVector(0.58 * side, -0.25, 0.15);
    const filler = {center: createVector(0.22 * side, 0.15, -0.05), radius: 0.3};
    return [...createBranch({start, end, startRadius: 0.2, endRadius: 0.15}), filler];
}

function createBranchedStalk(style: Style, florets: Floret[]): Mesh {
    const palette = style.resolveValues(PALETTE);
    const branches = style.isToy ? [-1, 0, 1].flatMap(createToyBranch) : florets.flatMap(createFloretBranches);
    const blendRadius = style.selectValue({realistic: 0.011, toy: 0.03});
    const union = createSmoothUnion([...createBranch(style.selectValue(TRUNK)), ...branches], {blendRadius});
    const stalk = style.isToy ? union : deformMesh(union, point => point.setZ(Math.max(point.z, CUT_HEIGHT)));
    return shadeMesh(stalk, 'satin', ({position}) => {
        const {x, y, z} = position;
        const fiber = style.sampleNoise(createVector(x, y, 0.05 * z), {frequency: 9, octaves: 3});
        const patch = style.sampleNoise(position, {frequency: 3, octaves: 2});
        return {
            color: blendColors(
                palette.stalk,
                [palette.branch, 0.6 * evaluateSmoothstep(-1.1, 0.1, z) + 0.3 * patch - 0.3 * fiber],
                [palette.cutEnd, style.realism * evaluateSmoothstep(CUT_HEIGHT + 0.05, CUT_HEIGHT, z) + 0.2 * fiber],
            ),
            roughness: 0.38,
            height: 0.004 * fiber + 0.007 * patch,
        };
    });
}

function createCrown(style: Style, florets: Floret[]): Mesh {
    const palette = style.resolveValues(PALETTE);
    const metaballs = florets.flatMap(floret => [floret, ...floret.clusters]);
    const cellSize = style.selectValue({realistic: 0.013, toy: 0.008});
    return shadeMesh(createSmoothUnion(metaballs, {blendRadius: 0.008, cellSize}), 'matte', ({position}) => ({
        color: blendColors(palette.crownBase, [palette.crownTop, evaluateSmoothstep(0, 1.3, position.z)]),
        roughness: 0.8,
    }));
}

function createBuds(style: Style, crown: Mesh): Mesh {
    const getJitter = style.createJitter(7);
    const bud = shadeMesh(createEllipsoid({radii: BUD.radii, segmentCount: 5}), 'matte', () => ({color: 0xffffff}));
    const sites = scatterRandomly(crown, BUD).filter(site => site.position.y < BUD.hiddenBeyondY);
    const buds = sites.map(({position, normal}) => {
        const patch = style.sampleNoise(position, {frequency: 3, octaves: 3});
        const underside = evaluateSmoothstep(0.3, -0.5, normal.dot(position) / position.length());
        return createInstance(bud, {
            position: position.addScaledVector(normal, 0.011 * (1 + getJitter())),
            normal: normal.addScaledVector(createVector(getJitter(), getJitter(), getJitter()), 0.35),
            scale: 1 + 0.3 * getJitter(),
            tint: blendColors(
                PALETTE.bud,
                [PALETTE.lightBud, 0.3 + 0.4 * patch + 0.35 * getJitter()],
                [PALETTE.youngBud, 0.8 * underside + 0.5 * evaluateSmoothstep(0.88, 0.94, getJitter())],
            ),
        });
    });
    return mergeMeshes(buds);
}

export default function buildBroccoli(style: Style): Mesh[] {
    const florets = createFlorets(style, CROWN);
    const crown = createCrown(style, florets);
    const buds = style.isToy ? [] : [createBuds(style, crown)];
    return addToyFace(
        style,
        poseGroup([createBranchedStalk(style, florets), crown, ...buds], style.selectValue(POSE)),
        FACE,
    );
}
