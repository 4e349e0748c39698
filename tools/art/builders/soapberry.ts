import {blendColors} from '../geometry/color';
import {createEllipsoid} from '../geometry/lathe';
import {type Tuple3, evaluateSmoothstep} from '../geometry/math';
import {type Mesh, shadeMesh} from '../geometry/mesh';
import {getStreakPosition} from '../geometry/noise';
import {type Body, createCrosswiseHalf} from '../parts/body';
import {fractureRim, getRindCoverage} from '../parts/rind';
import type {Style} from '../style';

/** The inside of a lychee, rambutan or longan. */
export interface SoapberryInterior {
    arilRadii: Tuple3;
    shellColor: number;
    liningColor: number;
}

const ARIL_PALETTE = {white: {realistic: 0xf4f0e2, toy: 0xfffaf0}, translucent: 0xccbca8};

function createAril({realism, resolveValues, sampleNoise}: Style, radii: Tuple3): Mesh {
    const palette = resolveValues(ARIL_PALETTE);
    return shadeMesh(createEllipsoid({radii, segmentCount: 280}), 'polished', ({position, u, v}) => {
        const fiber = sampleNoise(getStreakPosition(u, v, {axialScale: 0.5}), {frequency: 4, octaves: 4});
        const patch = sampleNoise(position, {frequency: 1.8, octaves: 3});
        // The dark seed dims the sides, where the flesh is thinnest.
        const translucency = realism * evaluateSmoothstep(1, 0.68, v) * (0.55 + 0.25 * fiber + 0.25 * patch);
        return {
            color: blendColors(palette.white, [palette.translucent, translucency]),
            roughness: 0.16,
            height: (0.0025 * fiber + 0.006 * patch) * evaluateSmoothstep(1, 0.85, v),
        };
    });
}

/** Returns the lower half of the shell, listed first, with the pearly aril rising from it along +Z. */
export function createPeeledSoapberry(style: Style, body: Body, interior: SoapberryInterior): Mesh[] {
    const shell = createCrosswiseHalf(style, body, {
        material: 'satin',
        shadeFace: ({depth}) => ({
            color: blendColors(interior.liningColor, [interior.shellColor, getRindCoverage(depth, 0.025)]),
            roughness: 0.6,
        }),
    });
    return [...fractureRim(style, shell, {amplitude: 0.1}), createAril(style, interior.arilRadii)];
}
