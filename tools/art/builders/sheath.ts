import {blendColors} from '../geometry/color';
import {type ColorStops, sampleColorStops} from '../geometry/colorStops';
import {createGrid} from '../geometry/grid';
import {type Tuple2, createRamp, easeInOutSine, evaluateSmoothstep, createVector} from '../geometry/math';
import {type Mesh, type Shader, mergeMeshes, shadeMesh} from '../geometry/mesh';
import {type SpinePose, bendAlongSpine, getSpineLength} from '../geometry/spine';
import {flipNormals} from '../geometry/transform';
import type {MaterialName} from '../materials';
import type {Style, Styled} from '../style';

/** A species of parallel-veined leaf: a husk, a bract or a strap. */
export interface Sheath {
    /** From the base to the tip. */
    colors: ColorStops | Styled<ColorStops>;
    streakColor: number;
    marginColor: number | Styled<number>;
    /** [fraction of the length, fraction of the width] keyframes. */
    outline: readonly Tuple2[];
    /** 0 gives a single sheet. */
    halfThickness: Styled<number>;
    fiberHeight: number;
    /** Height of the irregular waves of the margins. */
    waviness: number;
    material: MaterialName;
    /** Vertex counts across and along the sheath. */
    resolution: Tuple2;
    /** Opacity of the blotches and speckles in `streakColor`. */
    mottling?: number;
}

interface SheathPose extends SpinePose {
    width: number;
    seed: number;
}

function createSheathShader(style: Style, sheath: Sheath, {width, seed}: SheathPose, length: number): Shader {
    const {colors, marginColor, halfThickness, mottling = 0} = style.resolveValues(sheath);
    const tone = style.createJitter(seed)();
    return ({position, u, v}) => {
        const side = -Math.cos(u * Math.PI);
        const streakPosition = createVector((side * width) / 2, 0.025 * position.y, seed);
        const streak = style.sampleNoise(streakPosition, {frequency: 6, octaves: 2});
        const fiber = style.sampleNoise(streakPosition, {frequency: 34});
        const point = createVector(position.x, 0.6 * position.y, seed);
        const patch = style.sampleNoise(point, {frequency: 3, octaves: 4});
        const speckle = evaluateSmoothstep(0.2, 0.7, style.sampleNoise(point, {frequency: 32}) + 0.4 * patch);
        const thicknessProfile = Math.sin(u * Math.PI) * Math.tanh(3 * Math.sin(v * Math.PI));
        return {
            color: blendColors(
                sampleColorStops(colors, position.y / length + 0.06 * (patch + streak + tone)),
                [sheath.streakColor, 0.3 * streak - 0.25 * fiber + 0.15 * (tone + style.realism)],
                [sheath.streakColor, mottling * (speckle + 0.6 * patch)],
                [marginColor, 0.8 * evaluateSmoothstep(0.82, 1, Math.abs(side) + 0.05 * patch)],
            ),
            roughness: 0.46 + 0.08 * patch,
            height: (halfThickness + sheath.fiberHeight * (fiber + 2.5 * streak)) * thicknessProfile,
        };
    };
}

export function createSheath(style: Style, sheath: Sheath, pose: SheathPose): Mesh {
    const length = getSpineLength(pose);
    const getWidthRatio = createRamp(sheath.outline);
    // The cosine spacing concentrates vertices on the rim, where the surface curves most.
    const sheet = createGrid({resolution: sheath.resolution}, (u, v) => {
        const lengthRatio = easeInOutSine(v);
        const side = -Math.cos(u * Math.PI) * getWidthRatio(lengthRatio) * Math.tanh(14 * (1 - v));
        const wave = style.sampleNoise(createVector(0.4 * side, lengthRatio * length, pose.seed), {
            frequency: 1.3,
            octaves: 2,
        });
        return createVector((side * pose.width) / 2, lengthRatio * length, sheath.waviness * wave * side * side);
    });
    const sides = style.selectValue(sheath.halfThickness) > 0 ? [sheet, flipNormals(sheet)] : [sheet];
    const shadeSide = createSheathShader(style, sheath, pose, length);
    return bendAlongSpine(mergeMeshes(sides.map(side => shadeMesh(side, sheath.material, shadeSide))), pose);
}
