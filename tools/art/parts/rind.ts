import {evaluateSmoothstep, createVector} from '../geometry/math';
import type {Mesh} from '../geometry/mesh';
import {deformMesh} from '../geometry/transform';
import type {Style} from '../style';

const EDGE_WIDTH = 0.014;
const FRACTURE_DEPTH = 0.3;

/** Returns 1 where the `depth` of a cut face lies within a rind of `thickness`, and 0 farther inside. */
export function getRindCoverage(depth: number, thickness: number): number {
    return evaluateSmoothstep(thickness + EDGE_WIDTH, thickness, depth);
}

/** Makes the rim of a crosswise `half` uneven by up to `amplitude`, as if it were broken. A toy stays even. */
export function fractureRim(style: Style, half: readonly Mesh[], {amplitude}: {amplitude: number}): Mesh[] {
    return half.map(mesh =>
        deformMesh(mesh, point => {
            const fracture = style.sampleNoise(createVector(point.x, point.y), {frequency: 1.3, octaves: 3});
            return point.setZ(point.z + amplitude * fracture * evaluateSmoothstep(-FRACTURE_DEPTH, 0, point.z));
        }),
    );
}
