import type {ColorInput} from '../geometry/color';
import {createEllipsoid} from '../geometry/lathe';
import type {Tuple3} from '../geometry/math';
import {type Mesh, shadeMesh} from '../geometry/mesh';
import {deformMesh} from '../geometry/transform';
import type {MaterialName} from '../materials';

export interface SeedOptions {
    /** Half the width, length and thickness. */
    radii: Tuple3;
    color: ColorInput;
    /** 0 gives an ellipsoid and 0.5 a sharp teardrop. */
    taper?: number;
    material?: MaterialName;
}

/** Returns a small teardrop that lies in the XY plane and points along +Y. */
export function createSeed({radii, color, taper = 0.3, material = 'gloss'}: SeedOptions): Mesh {
    const ellipsoid = createEllipsoid({radii, segmentCount: 20});
    const teardrop = deformMesh(ellipsoid, point => point.setX(point.x * (1 - (taper * point.y) / radii[1])));
    return shadeMesh(teardrop, material, () => ({color, roughness: 0.25}));
}
