import {blendColors} from '../geometry/color';
import {METABALLS_PER_RADIUS, type Metaball, createSmoothUnion} from '../geometry/implicit';
import {type Tuple3, evaluateSmoothstep, createVector} from '../geometry/math';
import {type Mesh, type Shader, shadeMesh} from '../geometry/mesh';
import {sampleCells, warpPosition} from '../geometry/noise';
import {createPathCurve} from '../geometry/sweep';
import {deformMesh} from '../geometry/transform';
import type {Style, Styled} from '../style';

interface Fold {
    path: readonly Tuple3[];
    radius: number;
}

/** Half of a walnut or pecan kernel. */
export interface LobedKernel {
    /** The folds at x >= 0; the other side mirrors them. */
    folds: readonly Fold[];
    /** Size of the fillet between folds. */
    blendRadius: Styled<number>;
    palette: Record<'skin' | 'crest' | 'crease' | 'vein', number | Styled<number>>;
    /** Amplitude of the warp that crumples the folds in the realistic style. */
    irregularity: number;
    /** Scales the wrinkle pattern along X, Y and Z. A small factor stretches the wrinkles along that axis. */
    wrinkleScale: Tuple3;
}

const FLESH_COLOR = 0xf0e0b8;
const CELL_SIZE = 0.0065;
const DOME_CURVATURE = {x: 0.32, y: 0.16};

function createFoldMetaballs({path, radius}: Fold): Metaball[] {
    const curve = createPathCurve(path, 0.01);
    return curve
        .getSpacedPoints(Math.ceil((curve.getLength() / radius) * METABALLS_PER_RADIUS))
        .flatMap(({x, y, z}) => [-x, x].map(mirroredX => ({center: createVector(mirroredX, y, z), radius})));
}

function createPellicleShader(style: Style, kernel: LobedKernel): Shader {
    const palette = style.resolveValues(kernel.palette);
    const wrinkleScale = createVector(...kernel.wrinkleScale);
    return ({position, normal}) => {
        const wrinklePosition = warpPosition(position, {frequency: 6, amplitude: 0.018}).multiply(wrinkleScale);
        const patch = style.sampleNoise(position, {frequency: 2.4, octaves: 4});
        const grain = style.sampleNoise(position, {frequency: 42, octaves: 2});
        const facet = style.realism * sampleCells(wrinklePosition, {frequency: 7}).distance;
        const crinkle = Math.abs(style.sampleNoise(wrinklePosition, {frequency: 13, octaves: 2}));
        const veinLine = evaluateSmoothstep(0.07, 0.01, sampleCells(wrinklePosition, {frequency: 5.3}).edge);
        const vein =
            style.realism * veinLine * evaluateSmoothstep(-0.4, 0.4, style.sampleNoise(position, {frequency: 3.3}));
        const chip = evaluateSmoothstep(0.8, 0.86, style.sampleNoise(position, {frequency: 3.7, octaves: 3}));
        const exposure = evaluateSmoothstep(0.02, 0.24, position.z) * evaluateSmoothstep(0.2, 0.9, normal.z);
        return {
            color: blendColors(
                palette.skin,
                [palette.crest, 0.7 * exposure + 0.4 * patch + 0.15 * grain],
                [palette.crease, 0.5 * evaluateSmoothstep(0.16, -0.04, position.z) - 0.35 * patch + 0.25 * crinkle],
                [palette.vein, 0.55 * vein],
                [FLESH_COLOR, 0.7 * chip * exposure],
            ),
            roughness: 0.36 + 0.1 * grain + 0.3 * chip,
            height: 0.022 * facet ** 2 - 0.005 * crinkle + 0.0007 * grain - 0.003 * chip,
        };
    };
}

/** Returns a domed kernel that lies in the XY plane, with its length along Y. */
export function createLobedKernel(style: Style, kernel: LobedKernel): Mesh {
    const union = createSmoothUnion(kernel.folds.flatMap(createFoldMetaballs), {
        blendRadius: style.selectValue(kernel.blendRadius),
        cellSize: CELL_SIZE,
    });
    const warp = {frequency: 2.2, octaves: 2, amplitude: kernel.irregularity * style.realism};
    return deformMesh(shadeMesh(union, 'satin', createPellicleShader(style, kernel)), point => {
        point.z -= DOME_CURVATURE.x * point.x ** 2 + DOME_CURVATURE.y * point.y ** 2;
        return warpPosition(point, warp);
    });
}
