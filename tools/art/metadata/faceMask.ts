import {dilateMask, GRID_SIZE, isOpaque, type Pixel} from './pixelGrid';

// Includes the rendered eye and mouth colours, and excludes dark blue, purple and green skins.
const MAX_FEATURE_COLOR = {red: 85, green: 55, blue: 45};
// Eyes and mouths are glossy and reflect some white light; the shadow under a leaf has almost no blue.
const MIN_FEATURE_BLUE = 14;
// A larger spot is a dark skin or a mass of seeds.
const MAX_FEATURE_PIXEL_COUNT = 95;
const SEED_CLUSTER = {radius: 20, minSpotCount: 8};
const FACE_MARGIN = 6;

const NEIGHBOR_OFFSETS = [-GRID_SIZE, 0, GRID_SIZE].flatMap(rowOffset => [rowOffset - 1, rowOffset, rowOffset + 1]);

function isDark(pixel: Pixel): boolean {
    const {red, green, blue} = MAX_FEATURE_COLOR;
    const isBelowMaximum = pixel.red <= red && pixel.green <= green && pixel.blue <= blue;
    return isOpaque(pixel) && isBelowMaximum && pixel.blue >= MIN_FEATURE_BLUE;
}

/** The connected components of dark pixels, each as a list of pixel indexes. */
function findDarkSpots(pixels: Pixel[]): number[][] {
    const unvisitedIndexes = new Set(pixels.flatMap((pixel, index) => (isDark(pixel) ? [index] : [])));
    const spots: number[][] = [];
    for (const startIndex of unvisitedIndexes) {
        unvisitedIndexes.delete(startIndex);
        const spot = [startIndex];
        // Breadth-first search: the loop also visits the indexes that it appends to `spot`.
        for (const index of spot) {
            const neighborIndexes = NEIGHBOR_OFFSETS.map(offset => index + offset);
            spot.push(...neighborIndexes.filter(neighborIndex => unvisitedIndexes.delete(neighborIndex)));
        }
        spots.push(spot);
    }
    return spots;
}

function getPixelDistance(firstIndex: number, secondIndex: number): number {
    const columnDistance = (firstIndex % GRID_SIZE) - (secondIndex % GRID_SIZE);
    const rowDistance = Math.floor(firstIndex / GRID_SIZE) - Math.floor(secondIndex / GRID_SIZE);
    return Math.hypot(columnDistance, rowDistance);
}

function isSeed(spot: number[], spots: number[][]): boolean {
    const nearbySpots = spots.filter(other => getPixelDistance(spot[0], other[0]) <= SEED_CLUSTER.radius);
    return nearbySpots.length >= SEED_CLUSTER.minSpotCount;
}

/** Marks the area around a toy's eyes and mouth: its dark spots, except those that cluster as seeds do. */
export function getFaceMask(pixels: Pixel[]): boolean[] {
    const spots = findDarkSpots(pixels);
    const features = spots.filter(spot => spot.length <= MAX_FEATURE_PIXEL_COUNT && !isSeed(spot, spots));
    const featureIndexes = new Set(features.flat());
    const featureMask = pixels.map((_, index) => featureIndexes.has(index));
    return dilateMask(featureMask, FACE_MARGIN);
}
