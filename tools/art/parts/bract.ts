import {CatmullRomCurve3} from 'three';
import {createGridByRow} from '../geometry/grid';
import {TAU, type Tuple2, createVector} from '../geometry/math';
import type {Mesh} from '../geometry/mesh';

interface BractOptions {
    length: number;
    width: number;
    thickness: number;
    /** Angle from +Y toward +Z at the base, in radians. */
    lift: number;
    /** Angle added to `lift` at the tip, in radians. */
    curl: number;
    /** Offset of the margins toward the inner side, as a fraction of the local width. */
    cup: number;
    /** 0.5 gives a rounded tip, 1 a pointed one and 2 a drawn-out one. */
    tipExponent: number;
    resolution?: Tuple2;
}

const MIDRIB_SEGMENT_COUNT = 12;

function createMidrib({length, lift, curl}: BractOptions): CatmullRomCurve3 {
    const points = [createVector()];
    for (let index = 0; index < MIDRIB_SEGMENT_COUNT; index++) {
        const angle = lift + curl * ((index + 0.5) / MIDRIB_SEGMENT_COUNT) ** 2;
        const step = createVector(0, Math.cos(angle), Math.sin(angle)).multiplyScalar(length / MIDRIB_SEGMENT_COUNT);
        points.push(step.add(points[index]));
    }
    return new CatmullRomCurve3(points);
}

/** Returns an unshaded fleshy blade that is widest at its base (v = 0), oriented as a template for createInstance. */
export function createBract(options: BractOptions): Mesh {
    const {width, thickness, cup, tipExponent, resolution = [48, 64]} = options;
    const midrib = createMidrib(options);
    return createGridByRow({resolution, isPeriodic: true}, v => {
        // The sine concentrates rows at the tip, where the outline curves most.
        const lengthRatio = Math.sin((v * Math.PI) / 2);
        const center = midrib.getPoint(lengthRatio);
        const outerNormal = createVector(1, 0, 0).cross(midrib.getTangent(lengthRatio));
        const taper = 1 - lengthRatio ** 2;
        const rowWidth = width * taper ** tipExponent;
        return u => {
            const side = Math.sin(u * TAU);
            const offset = (thickness * Math.sqrt(taper) * Math.cos(u * TAU)) / 2 - cup * rowWidth * side ** 2;
            return createVector((side * rowWidth) / 2)
                .add(center)
                .addScaledVector(outerNormal, offset);
        };
    });
}
