import type {Styled} from '../style';

export interface RenderQuality {
    /** Image width and height in pixels. */
    size: number;
    /** Factor applied to every mesh resolution. */
    meshDensity: number;
    sampleCount: number;
    shadowSampleCount: number;
    denoiserQuality: 'fast' | 'balanced';
    /** Fraction of the noisy image that is mixed back in, to restore specular detail that the denoiser removes. */
    grain: number;
}

const FINAL = {size: 768, shadowSampleCount: 128, denoiserQuality: 'balanced'} as const;
const PREVIEW = {size: 384, sampleCount: 4, shadowSampleCount: 32, denoiserQuality: 'fast', grain: 0} as const;

export const FINAL_QUALITY: Styled<RenderQuality> = {
    realistic: {...FINAL, meshDensity: 1, sampleCount: 12, grain: 0.1},
    toy: {...FINAL, meshDensity: 0.6, sampleCount: 8, grain: 0},
};

export const PREVIEW_QUALITY: Styled<RenderQuality> = {
    realistic: {...PREVIEW, meshDensity: 0.5},
    toy: {...PREVIEW, meshDensity: 0.35},
};
