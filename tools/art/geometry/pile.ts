import type {Mesh} from './mesh';
import {poseOnSupports} from './pose';
import type {Transform} from './transform';

export interface PilePose extends Transform {
    /** Omits the piece from the silhouette. */
    isAccessory?: boolean;
}

/** Creates one piece per pose, and rests it on the floor or on the pieces before it. */
export function createPile<Pose extends PilePose>(
    poses: readonly Pose[],
    createPiece: (pose: Pose, index: number) => Mesh[],
): Mesh[] {
    const pile: Mesh[] = [];
    for (const [index, pose] of poses.entries()) {
        const piece = poseOnSupports(createPiece(pose, index), pile, pose);
        pile.push(...piece.map(mesh => ({...mesh, isAccessory: pose.isAccessory ?? false})));
    }
    return pile;
}
