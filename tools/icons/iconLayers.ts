import sharp from 'sharp';
import {renderSvg} from '../renderSvg';

// An adaptive icon's layers are 108 dp square. A launcher shows the central 72 dp, masked to its own shape.
const LAYER_SIZE_DP = 108;
const VISIBLE_SIZE_DP = 72;
const MASCOT_SIZE_DP = 68;

const MASCOT_PATH = 'assets/images/toy/strawberry.webp';

const BACKGROUND_SHAPES = `
    <linearGradient id="sky" x2="0" y2="1">
        <stop offset="0.15" stop-color="#7FD0FF"/>
        <stop offset="0.7" stop-color="#EAF8FF"/>
    </linearGradient>
    <rect width="108" height="108" fill="url(#sky)"/>
    <path d="M0 68Q22 58 54 69T108 62V108H0z" fill="#B6E58F"/>
    <path d="M0 82Q54 62 108 82V108H0z" fill="#8FD46B"/>`;

// A themed icon keeps only the alpha channel, so the mascot is redrawn as a stencil.
const MONOCHROME_SHAPES = `
    <mask id="stencil" stroke-linecap="round" stroke-linejoin="round">
        <path d="M54 41C42 38 34 44 34 54c0 11 11 24 20 24s20-13 20-24c0-10-8-16-20-13z" fill="#fff"/>
        <path d="M54 36q-10-4-16 4q5 2 9 1q-2 3-1 6q5 0 8-4q3 4 8 4q1-3-1-6q4 1 9-1q-6-8-16-4z"
            fill="#fff" stroke="#000" stroke-width="3.2" paint-order="stroke"/>
        <path d="M54 37q0-5 3-7" fill="none" stroke="#fff" stroke-width="3.2"/>
        <ellipse cx="45.5" cy="56.5" rx="2.8" ry="3.3"/>
        <ellipse cx="62.5" cy="56.5" rx="2.8" ry="3.3"/>
        <path d="M49.5 61.5h9a4.5 4.5 0 0 1-9 0z"/>
        <path d="M39.5 50v1.4M68.5 50v1.4M43 64l.6 1.3M65 64l-.6 1.3M54 71v1.4" stroke="#000" stroke-width="1.8"/>
    </mask>
    <rect width="108" height="108" mask="url(#stencil)"/>`;

export function renderBackgroundLayer(size: number): Promise<Buffer> {
    return renderSvg(BACKGROUND_SHAPES, LAYER_SIZE_DP, size);
}

export function renderMonochromeLayer(size: number): Promise<Buffer> {
    return renderSvg(MONOCHROME_SHAPES, LAYER_SIZE_DP, size);
}

export async function renderMascotLayer(size: number): Promise<Buffer> {
    const mascotSize = Math.round((size * MASCOT_SIZE_DP) / LAYER_SIZE_DP);
    const mascot = await sharp(MASCOT_PATH).resize(mascotSize).png().toBuffer();
    return sharp({create: {width: size, height: size, channels: 4, background: 'transparent'}})
        .composite([{input: mascot}])
        .png()
        .toBuffer();
}

/** The visible part of the mascot over the background. `cornerRadius` is an SVG length, such as '20%'. */
export async function renderFlatIcon(size: number, cornerRadius: string): Promise<Buffer> {
    const layerSize = (size * LAYER_SIZE_DP) / VISIBLE_SIZE_DP;
    const margin = (layerSize - size) / 2;
    const layers = await sharp(await renderBackgroundLayer(layerSize))
        .composite([{input: await renderMascotLayer(layerSize)}])
        .toBuffer();
    const mask = await renderSvg(`<rect width="100%" height="100%" rx="${cornerRadius}"/>`, LAYER_SIZE_DP, size);
    return sharp(layers)
        .extract({left: margin, top: margin, width: size, height: size})
        .composite([{input: mask, blend: 'dest-in'}])
        .toBuffer();
}
