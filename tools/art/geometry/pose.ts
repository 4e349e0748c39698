import type {Mesh} from './mesh';
import {type Transform, computeBounds, transformGroup} from './transform';

const HEIGHT_MAP_CELL_SIZE = 0.05;
const HEIGHT_MAP_ROW_STRIDE = 4096;

/** Hairs bend under a food, so they do not count as contact. */
function isRigid(mesh: Mesh): boolean {
    return mesh.material !== 'hair';
}

function visitHeights(meshes: readonly Mesh[], visitHeight: (cellKey: number, z: number) => void): void {
    for (const {positions} of meshes.filter(isRigid)) {
        for (let offset = 0; offset < positions.length; offset += 3) {
            const column = Math.round(positions[offset] / HEIGHT_MAP_CELL_SIZE);
            const row = Math.round(positions[offset + 1] / HEIGHT_MAP_CELL_SIZE);
            visitHeight(row * HEIGHT_MAP_ROW_STRIDE + column, positions[offset + 2]);
        }
    }
}

/** Transforms `meshes` as one piece, then moves it along Z until it rests on the floor (z = 0). */
export function poseGroup(meshes: readonly Mesh[], transform: Transform = {}): Mesh[] {
    const group = transformGroup(meshes, transform);
    return transformGroup(group, {position: [0, 0, -computeBounds(group.filter(isRigid)).min.z]});
}

export function omitFromSilhouette(meshes: readonly Mesh[]): Mesh[] {
    return meshes.map(mesh => ({...mesh, isAccessory: true}));
}

/** The same as poseGroup, for a secondary piece (a cut half, a kernel) that the silhouette omits. */
export function poseAccessory(meshes: readonly Mesh[], transform: Transform): Mesh[] {
    return omitFromSilhouette(poseGroup(meshes, transform));
}

/** The same as poseGroup, but the piece rests on the posed `supports` where they are under it. */
export function poseOnSupports(meshes: readonly Mesh[], supports: readonly Mesh[], transform: Transform): Mesh[] {
    const supportHeights = new Map<number, number>();
    visitHeights(supports, (cellKey, z) => supportHeights.set(cellKey, Math.max(z, supportHeights.get(cellKey) ?? 0)));
    const group = poseGroup(meshes, transform);
    let lift = 0;
    visitHeights(group, (cellKey, z) => {
        lift = Math.max(lift, (supportHeights.get(cellKey) ?? 0) - z);
    });
    return transformGroup(group, {position: [0, 0, lift]});
}
