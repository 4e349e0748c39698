import {type StalkedLeaf, type StalkedLeafPose, createStalkedLeaf} from '../../builders/stalkedLeaf';
import {TAU, type Tuple3, vec3} from '../../geometry/math';
import {type Mesh, getVertexCount} from '../../geometry/mesh';
import {poseGroup} from '../../geometry/pose';
import {computeBounds} from '../../geometry/transform';
import {createTube} from '../../parts/stem';
import {addToyFace} from '../../parts/toyFace';
import type {Style} from '../../style';

const LEAF: StalkedLeaf = {
    blade: {
        palette: {
            young: {realistic: 0x346448, toy: 0x14785c},
            mature: {realistic: 0x68a46c, toy: 0x1c8460},
            patch: 0x407460,
            vein: {realistic: 0xb0cc9c, toy: 0xa0e0b0},
        },
        outline: [
            [0.05, 0],
            [0.55, 0.1],
            [0.92, 0.34],
            [1, 0.58],
            [0.8, 0.82],
            [0.4, 0.96],
            [0, 1],
        ],
        ruffles: {
            realistic: [
                {wavelength: 0.55, height: 0.2, extent: 0.8},
                {wavelength: 0.15, height: 0.1, extent: 0.42},
                {wavelength: 0.05, height: 0.025, extent: 0.14},
            ],
            toy: [],
        },
        midrib: {halfWidth: {realistic: 0.048, toy: 0.08}, height: 0.04, end: 0.96},
        veins: {count: {realistic: 14, toy: 10}, angle: 0.8, width: {realistic: 0.014, toy: 0.03}, opacity: 0.7},
        blisterHeight: -0.014,
        fanRatio: 0.8,
        crumple: {frequency: 5.5, amplitude: 0.085},
        resolution: [170, 1200],
        roughness: 0.55,
    },
    petiole: {
        colors: {
            realistic: [
                [0, 0xacc880],
                [1, 0xa8c490],
            ],
            toy: [[0, 0xa0e0b0]],
        },
        streakColor: 0x78a468,
        cutColor: 0xd8e0b4,
        radius: {realistic: 0.058, toy: 0.12},
        taper: [
            [0, 1.1],
            [0.8, 0.9],
            [1, 0.6],
        ],
        resolution: [40, 160],
    },
    bladeLength: {realistic: 2.5, toy: 2.3},
    bladeWidth: {realistic: 1.35, toy: 1.55},
    cup: -0.15,
};
const LEAF_POSES: StalkedLeafPose[] = [
    {
        path: [
            [0, -0.14, -0.75],
            [0, -0.2, -0.3],
            [0, -0.32, 0.25],
        ],
        maturity: 0.7,
        faceLevel: 0.47,
        seed: 1,
    },
    {
        path: [
            [0.34, 0.1, -0.7],
            [-0.06, 0.06, -0.2],
            [-0.42, 0.26, 0.3],
        ],
        scale: 0.92,
        roll: 8,
        maturity: 0.5,
        seed: 2,
    },
    {
        path: [
            [-0.34, 0.2, -0.7],
            [0.06, 0.18, -0.2],
            [0.42, 0.36, 0.3],
        ],
        scale: 0.95,
        roll: -8,
        maturity: 0.5,
        seed: 3,
    },
];
const TOY_FRILL = {color: 0x3ca870, radius: 0.075, waveHeight: 0.11, waveCount: 7.25, start: 0.03};
const POSE = {realistic: {rotation: [-34, 12, -8]}, toy: {rotation: [-22, 0, 0]}} as const;
const FACE = {expression: 'wink', size: 0.74, offset: [0, -0.08], blushColor: 0xff9a96} as const;

/** Returns a meandering cord along the margin of `blade` at u = `marginU`, which is 0 or 1. */
function createToyFrill(blade: Mesh, marginU: number): Mesh {
    const {color, radius, waveHeight, waveCount, start} = TOY_FRILL;
    const center = computeBounds([blade]).getCenter(vec3());
    const path: Tuple3[] = [];
    // The first half of the vertices is the front side.
    for (let index = 0; index < getVertexCount(blade) / 2; index++) {
        const [u, v] = blade.uvs.subarray(index * 2);
        if (u === marginU && v > start) {
            const angle = v * waveCount * TAU;
            const point = vec3().fromArray(blade.positions, index * 3);
            const outward = point.clone().sub(center).normalize();
            const forward = vec3(0, 2 * marginU - 1, 0).cross(outward);
            point.addScaledVector(outward, waveHeight * (Math.sin(angle) - 0.2));
            point.addScaledVector(forward, 0.36 * waveHeight * Math.sin(2 * angle));
            path.push(point.setY(point.y - 0.5 * radius).toArray());
        }
    }
    return createTube({path, radius, color, smoothing: 0, capLength: 0.008, resolution: [20, 800]});
}

export default function buildKale(style: Style): Mesh[] {
    const leaves = LEAF_POSES.flatMap(pose => {
        const [blade, petiole] = createStalkedLeaf(style, LEAF, pose);
        const frills = style.isToy ? [createToyFrill(blade, 0), createToyFrill(blade, 1)] : [];
        return [blade, petiole, ...frills];
    });
    return addToyFace(style, poseGroup(leaves, style.selectValue(POSE)), FACE);
}
