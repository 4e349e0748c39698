import type {Vector3} from 'three';
import {type Tuple2, smoothstep} from '../geometry/math';
import type {Style} from '../style';

/** An ellipse on the camera side of an upright body. */
export interface FaceArea {
    /** Half the width and height. */
    radii: Tuple2;
    centerZ: number;
}

/** Returns the weight of surface relief at `position`: 0 where a toy has its face, and 1 elsewhere. */
export function getReliefWeight(style: Style, {x, y, z}: Vector3, {radii, centerZ}: FaceArea): number {
    if (!style.isToy || y > 0) {
        return 1;
    }
    return smoothstep(0.8, 1.2, Math.hypot(x / radii[0], (z - centerZ) / radii[1]));
}
