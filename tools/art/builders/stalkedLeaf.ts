import {Quaternion} from 'three';
import {type Tuple3, createVector} from '../geometry/math';
import type {Mesh} from '../geometry/mesh';
import {createPathCurve} from '../geometry/sweep';
import {deformMesh} from '../geometry/transform';
import type {Style, Styled} from '../style';
import {type BroadLeaf, createBroadLeaf} from './broadLeaf';
import {type Stalk, createStalk} from './stalk';

export interface StalkedBlade {
    blade: BroadLeaf;
    bladeLength: Styled<number>;
    bladeWidth: Styled<number>;
    /** Curvature of the blade's cross-section; a positive value bends the margins away from the camera. */
    cup: number;
}

/** A species of broad leaf on a long petiole. */
export interface StalkedLeaf extends StalkedBlade {
    petiole: Stalk;
}

export interface StalkedLeafPose {
    /** Control points of the petiole. The blade starts at the last one. */
    path: readonly Tuple3[];
    seed: number;
    scale?: number;
    /** Rotation of the blade about its midrib, in degrees; at 0 it faces the camera. */
    roll?: number;
    /** Deflection of the tip away from the camera, as a fraction of the blade's length. */
    droop?: number;
    maturity?: number;
    faceLevel?: number;
}

/** The blade starts this far before the end of the petiole, which hides the joint. */
const JOINT_OVERLAP = 0.14;

/** Returns the blade alone, at the end of `pose.path`. */
export function createStalkedBlade(style: Style, leaf: StalkedBlade, pose: StalkedLeafPose): Mesh {
    const {path, seed, scale = 1, roll = 0, droop = 0.14} = pose;
    const {bladeLength, bladeWidth} = style.resolveValues(leaf);
    const getJitter = style.createJitter(seed);
    const length = bladeLength * scale;
    const cup = leaf.cup + 0.5 * getJitter();
    const tipOffset = length * (droop + 0.1 * getJitter());
    const blade = createBroadLeaf(style, leaf.blade, {
        ...pose,
        spine: [
            [0, 0],
            [0, 0.45 * length],
            [-tipOffset, length],
        ],
        width: bladeWidth * scale,
        cup: [cup, cup],
        azimuth: roll,
    });
    const curve = createPathCurve(path);
    const direction = curve.getTangent(1);
    const rotation = new Quaternion().setFromUnitVectors(createVector(0, 0, 1), direction);
    const joint = curve.getPoint(1).addScaledVector(direction, -JOINT_OVERLAP);
    return deformMesh(blade, point => point.applyQuaternion(rotation).add(joint));
}

/** Returns the blade, then the petiole. */
export function createStalkedLeaf(style: Style, leaf: StalkedLeaf, pose: StalkedLeafPose): Mesh[] {
    return [createStalkedBlade(style, leaf, pose), createStalk(style, leaf.petiole, pose.path, pose.seed)];
}
