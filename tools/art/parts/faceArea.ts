import type {Vector3} from 'three';
import {type Tuple2, evaluateSmoothstep} from '../geometry/math';
import type {Style} from '../style';

/** An ellipse on the camera side of an upright body. */
export interface FaceArea {
    /** Half the width and height. */
    radii: Tuple2;
    centerZ: number;
}

/** Returns less than 1 where `position` is inside the face `area` of a toy, and Infinity on a side without a face. */
export function getFaceDistance(style: Style, {x, y, z}: Vector3, area?: FaceArea): number {
    if (!style.isToy || !area || y > 0) {
        return Infinity;
    }
    return Math.hypot(x / area.radii[0], (z - area.centerZ) / area.radii[1]);
}

/** Returns the weight of surface relief at `position`: 0 where a toy has its face, and 1 elsewhere. */
export function getReliefWeight(style: Style, position: Vector3, area: FaceArea): number {
    return evaluateSmoothstep(0.8, 1.2, getFaceDistance(style, position, area));
}
