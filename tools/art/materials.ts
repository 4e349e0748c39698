import type {ImageStyle} from '../../src/entities/ImageStyle';
import type {Tuple3} from './geometry/math';

/** Read by blender/materials.py. Color and, unless it is set here, roughness come from the vertices. */
interface MaterialPreset {
    specular: number;
    roughness?: number;
    /** Weight of a sharp clear coat. */
    coat?: number;
    /** Noise relief that is finer than the mesh. */
    bump?: {frequency: number; slope: number};
    /** Fraction of the light that passes through a thin sheet. */
    translucency?: number;
    /** Fraction of the light that is refracted into a closed mesh. */
    transmission?: number;
    /** Self-illumination. A small amount approximates subsurface scattering at no cost. */
    emission?: number;
    /** Linear color that covers the surface at grazing angles. */
    rim?: {color: Tuple3; weight: number};
}

export const MATERIAL_PRESETS = {
    /** Shells, bark, roots and dry skins. */
    matte: {specular: 0.28, bump: {frequency: 130, slope: 0.9}},
    /** Stalks, pods, kernels and banana skin. */
    satin: {specular: 0.4, emission: 0.015},
    /** Apple, pear and squash skin. */
    waxy: {specular: 0.42, coat: 0.15, bump: {frequency: 100, slope: 0.15}},
    /** Citrus peel. */
    peel: {specular: 0.55, coat: 0.2, emission: 0.02},
    /** Taut, shiny skin: cherry, tomato, pepper, eggplant. */
    polished: {specular: 0.5, coat: 0.5, emission: 0.02},
    /** Soft, juicy skin: strawberry, raspberry. */
    berry: {specular: 0.65, emission: 0.03, bump: {frequency: 120, slope: 0.35}},
    /** Cut flesh. */
    wet: {specular: 0.6, emission: 0.03, bump: {frequency: 40, slope: 0.3}},
    /** A bluish wax film: plum, grape, blueberry. */
    bloom: {specular: 0.35, rim: {color: [0.3, 0.35, 0.5], weight: 0.5}},
    /** Fine pale fuzz: peach, apricot, quince. */
    velvet: {specular: 0.1, roughness: 0.8, emission: 0.02, rim: {color: [0.9, 0.78, 0.68], weight: 0.65}},
    /** Translucent flesh that shows the seeds inside it: currants, arils, jelly. */
    glassy: {specular: 0.6, roughness: 0.12, coat: 0.4, transmission: 0.7, emission: 0.12},
    leaf: {specular: 0.6, translucency: 0.3, bump: {frequency: 100, slope: 0.4}},
    /** Dry, thin sheets: husks, onion and garlic skin. */
    papery: {specular: 0.3, translucency: 0.4},
    hair: {specular: 0.15, translucency: 0.4},
    /** Replaces the other materials in the toy style. */
    vinyl: {specular: 0.3, roughness: 0.36, coat: 1},
    /** Dark seeds and toy eyes, in both styles. */
    gloss: {specular: 0.25},
    /** The highlights of toy eyes. */
    emissive: {specular: 0, emission: 1},
} satisfies Record<string, MaterialPreset>;

export type MaterialName = keyof typeof MATERIAL_PRESETS;

const TOY_MATERIALS: MaterialName[] = ['vinyl', 'gloss', 'emissive'];

export function resolveMaterial(material: MaterialName, imageStyle: ImageStyle): MaterialName {
    return imageStyle === 'toy' && !TOY_MATERIALS.includes(material) ? 'vinyl' : material;
}
