import sharp from 'sharp';

/** Renders SVG `shapes`, drawn on a square of `viewBoxSize` units, as a PNG of `size` pixels. */
export function renderSvg(shapes: string, viewBoxSize: number, size: number): Promise<Buffer> {
    const svg = `<svg width="${size}" height="${size}" viewBox="0 0 ${viewBoxSize} ${viewBoxSize}">${shapes}</svg>`;
    return sharp(Buffer.from(svg)).png().toBuffer();
}
