import {blendColors} from '../geometry/color';
import {TAU, type Tuple2, type Tuple3} from '../geometry/math';
import {type Mesh, shadeMesh} from '../geometry/mesh';
import {createSweep} from '../geometry/sweep';
import type {Style} from '../style';

interface BunchTie {
    /** Radii of the coil along X and Y. */
    radii: Tuple2;
    /** The z of the coil's center. */
    level: number;
    toyColor: number;
}

const PALETTE = {twine: 0xd2b078, crevice: 0x8a6636};
const CORD = {radius: {realistic: 0.024, toy: 0.06}, turnCount: {realistic: 4, toy: 2}};
const POINTS_PER_TURN = 12;
const TWISTS_PER_TURN = 14;

/** Returns a cord that is coiled around the Z axis. Both of its ends are behind the bunch. */
export function createBunchTie(style: Style, {radii, level, toyColor}: BunchTie): Mesh {
    const {radius, turnCount} = style.resolveValues(CORD);
    const getJitter = style.createJitter(3);
    const path = Array.from({length: turnCount * POINTS_PER_TURN + 1}, (_, index): Tuple3 => {
        const turns = index / POINTS_PER_TURN;
        const z = level + radius * (1.8 * (turns - turnCount / 2) + 0.35 * getJitter());
        return [radii[0] * Math.sin(turns * TAU), radii[1] * Math.cos(turns * TAU), z];
    });
    const cord = createSweep({path, radius, smoothing: 0, capLength: 0.005, resolution: [20, 900]});
    return shadeMesh(cord, 'matte', ({position, u, v}) => {
        const crevice = style.realism * Math.sin((u + v * turnCount * TWISTS_PER_TURN) * TAU) ** 4;
        const fiber = style.sampleNoise(position, {frequency: 50});
        return {
            color: blendColors(style.isToy ? toyColor : PALETTE.twine, [PALETTE.crevice, 0.6 * crevice + 0.3 * fiber]),
            roughness: 0.8,
            height: radius * (0.1 * fiber - 0.3 * crevice),
        };
    });
}
