import sharp from 'sharp';

export type Pixel = {red: number; green: number; blue: number; alpha: number};

/** A point in grid coordinates, from the top left corner. */
export type GridPoint = readonly [x: number, y: number];

/** A square in grid coordinates. */
export type Square = {left: number; top: number; size: number};

/** Images are analysed at GRID_SIZE x GRID_SIZE pixels, as arrays in row-major order. */
export const GRID_SIZE = 100;

// The contact shadow reaches an alpha of 204, so it stays below this threshold.
const MIN_OPAQUE_ALPHA = 240;

export async function readPixelGrid(image: string | Buffer): Promise<Pixel[]> {
    const rgba = await sharp(image).resize(GRID_SIZE, GRID_SIZE).ensureAlpha().raw().toBuffer();
    return Array.from({length: GRID_SIZE ** 2}, (_, index) => ({
        red: rgba[index * 4],
        green: rgba[index * 4 + 1],
        blue: rgba[index * 4 + 2],
        alpha: rgba[index * 4 + 3],
    }));
}

export function isOpaque(pixel: Pixel): boolean {
    return pixel.alpha >= MIN_OPAQUE_ALPHA;
}

function clampToGrid(coordinate: number): number {
    return Math.min(Math.max(coordinate, 0), GRID_SIZE);
}

/** Builds a summed-area table that returns the mean of `values` over a square. Values outside the grid count as 0. */
export function createMeanSampler(values: number[] | boolean[]): (square: Square) => number {
    const sums = Array.from({length: GRID_SIZE + 1}, () => new Float64Array(GRID_SIZE + 1));
    for (let y = 0; y < GRID_SIZE; y++) {
        for (let x = 0; x < GRID_SIZE; x++) {
            sums[y + 1][x + 1] = Number(values[y * GRID_SIZE + x]) + sums[y][x + 1] + sums[y + 1][x] - sums[y][x];
        }
    }
    const getSum = (x: number, y: number): number => sums[clampToGrid(y)][clampToGrid(x)];
    return ({left, top, size}) => {
        const right = left + size;
        const bottom = top + size;
        return (getSum(right, bottom) - getSum(left, bottom) - getSum(right, top) + getSum(left, top)) / size ** 2;
    };
}

export function dilateMask(mask: boolean[], radius: number): boolean[] {
    const getMean = createMeanSampler(mask);
    return mask.map((_, index) => {
        const left = (index % GRID_SIZE) - radius;
        const top = Math.floor(index / GRID_SIZE) - radius;
        return getMean({left, top, size: 2 * radius + 1}) > 0;
    });
}
