import {blendColors} from '../geometry/color';
import {evaluateSmoothstep} from '../geometry/math';
import type {Shader, Vertex} from '../geometry/mesh';
import {type SpotOptions, getStreakPosition} from '../geometry/noise';
import type {Style, Styled} from '../style';

export interface MottledSkin {
    palette: Record<'base' | 'patch' | 'speck' | 'blemish', number | Styled<number>>;
    specks: SpotOptions;
    lumps: {frequency: number; height: number};
    roughness: number;
    /** Weight of the lengthwise streaks in the patches. */
    streakWeight?: number;
    /** Returns the coverage of the patch color before noise is added. */
    getPatchCoverage: (vertex: Vertex) => number;
}

/** Returns a lathe skin with two-color patches, fine specks, a few blemishes and shallow lumps. */
export function createMottledSkinShader(style: Style, skin: MottledSkin): Shader {
    const {sampleNoise, sampleSpots} = style;
    const {specks, lumps, roughness, streakWeight = 0.1, getPatchCoverage} = skin;
    const palette = style.resolveValues(skin.palette);
    return vertex => {
        const {position, u, v} = vertex;
        const patch = sampleNoise(position, {frequency: 1.15, octaves: 4});
        const grain = sampleNoise(position, {frequency: 21, octaves: 3});
        const streak = sampleNoise(getStreakPosition(u, v, {axialScale: 0.45}), {frequency: 4.5, octaves: 3});
        const speck = sampleSpots(position, specks);
        const scuff = evaluateSmoothstep(
            0.72,
            1.05,
            sampleNoise(position, {frequency: 2.7, octaves: 3}) + 0.25 * grain,
        );
        const blemish = scuff + sampleSpots(position, {frequency: 7, radius: 0.15, density: 0.5});
        const coverage = getPatchCoverage(vertex) + 0.3 * patch + 0.13 * grain + streakWeight * streak;
        return {
            color: blendColors(
                palette.base,
                [palette.patch, evaluateSmoothstep(0, 1, coverage)],
                [palette.speck, 0.6 * speck],
                [palette.blemish, 0.65 * blemish],
            ),
            roughness: roughness + 0.06 * patch + 0.15 * (speck + blemish),
            height: lumps.height * sampleNoise(position, {frequency: lumps.frequency, octaves: 2}) + 0.0007 * grain,
        };
    };
}
