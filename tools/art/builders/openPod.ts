import {Quaternion} from 'three';
import {blendColors} from '../geometry/color';
import {sampleColorStops} from '../geometry/colorStops';
import {type Tuple3, mixValues, evaluateSmoothstep, createVector} from '../geometry/math';
import {type Mesh, shadeMesh} from '../geometry/mesh';
import {createPathCurve} from '../geometry/sweep';
import {deformMesh} from '../geometry/transform';
import type {Style} from '../style';
import {type Pod, createPod} from './pod';

interface OpenPodOptions {
    /** In the XZ plane, from the stem end. */
    path: readonly Tuple3[];
    /** Centered on the origin, with its long axis along X. */
    bean: Mesh;
    liningColor: number;
}

const RIM_HEIGHT = 0.07;
/** As a fraction of the valve's depth. */
const CAVITY_DEPTH = 0.8;

/** Returns one valve that opens toward the camera, its cap, and a bean in each of the pod's bulges. */
export function createOpenPod(style: Style, pod: Pod, {path, bean, liningColor}: OpenPodOptions): Mesh[] {
    const {colors, seeds = {count: 0, range: [0, 1]}} = style.resolveValues(pod);
    const [hull, ...cap] = createPod(style, pod, path);
    const linedHull = shadeMesh(hull, pod.material, ({position, v}) => ({
        color: blendColors(sampleColorStops(colors, v), [liningColor, evaluateSmoothstep(-0.05, -0.13, position.y)]),
    }));
    const valve = deformMesh(linedHull, point =>
        point.y < 0 ? point.setY(RIM_HEIGHT * Math.tanh((2 * point.y) / RIM_HEIGHT) - CAVITY_DEPTH * point.y) : point,
    );
    const curve = createPathCurve(path);
    const beans = Array.from({length: seeds.count}, (_, index) => {
        const v = mixValues(seeds.range[0], seeds.range[1], (index + 0.5) / seeds.count);
        const rotation = new Quaternion().setFromUnitVectors(createVector(1), curve.getTangent(v));
        const center = curve.getPoint(v);
        return deformMesh(bean, point => point.applyQuaternion(rotation).add(center));
    });
    return [valve, ...cap, ...beans];
}
