import {GRID_SIZE, isOpaque, type Pixel} from './pixelGrid';

type EdgeMetric = {
    /** The distance between the compared pixels. */
    offset: number;
    /** Larger differences are clamped, so that one hard edge does not outweigh a textured area. */
    maxDifference: number;
    getDifference: (first: Pixel, second: Pixel) => number;
};

const TEXTURE: EdgeMetric = {offset: 1, maxDifference: 20, getDifference: getBrightnessDifference};
const PART_BOUNDARY: EdgeMetric = {offset: 5, maxDifference: 0.7, getDifference: getHueDifference};

// The hue of a nearly grey pixel is noise; this bias shrinks its hue vector towards zero.
const CHROMA_BIAS = 20;

function getBrightnessDifference(first: Pixel, second: Pixel): number {
    return Math.abs(first.red + first.green + first.blue - second.red - second.green - second.blue) / 3;
}

/** The direction of the colour in the opponent plane, which shading and highlights barely change. */
function getHueVector({red, green, blue}: Pixel): {redGreen: number; yellowBlue: number} {
    const redGreen = red - green;
    const yellowBlue = (red + green) / 2 - blue;
    const length = Math.hypot(redGreen, yellowBlue) + CHROMA_BIAS;
    return {redGreen: redGreen / length, yellowBlue: yellowBlue / length};
}

function getHueDifference(first: Pixel, second: Pixel): number {
    const firstHue = getHueVector(first);
    const secondHue = getHueVector(second);
    return Math.hypot(firstHue.redGreen - secondHue.redGreen, firstHue.yellowBlue - secondHue.yellowBlue);
}

/** From 0 to 1: how much the pixel at `index` differs from its opaque neighbours to the right and below. */
function getEdgeStrength(pixels: Pixel[], index: number, {offset, maxDifference, getDifference}: EdgeMetric): number {
    const differences = [index + offset, index + offset * GRID_SIZE]
        .filter(neighborIndex => neighborIndex < pixels.length && isOpaque(pixels[neighborIndex]))
        .map(neighborIndex => getDifference(pixels[index], pixels[neighborIndex]));
    return Math.min(Math.max(0, ...differences) / maxDifference, 1);
}

/** Scores each pixel by surface texture and by nearness to a boundary between parts, such as skin and leaf. */
export function getDetailScores(pixels: Pixel[]): number[] {
    return pixels.map((pixel, index) =>
        isOpaque(pixel) ? getEdgeStrength(pixels, index, TEXTURE) + getEdgeStrength(pixels, index, PART_BOUNDARY) : 0,
    );
}
