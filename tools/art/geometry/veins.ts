import {clampValue, getFractionalPart, mixValues} from './math';
import {createRandom} from './noise';

export interface Vein {
    x: number;
    y: number;
    /** Radians from +Y toward +X. */
    angle: number;
    length: number;
    width: number;
    /** Radians per unit length. */
    curvature?: number;
    /** Number of generations of side branches. */
    branchDepth: number;
}

interface VeinMapOptions {
    roots: readonly Vein[];
    /** Random change of direction per step, in radians. */
    tortuosity: number;
    branchSpacing: number;
    seed?: number;
}

interface VeinSample {
    /** Height of the rounded vein cross-section. */
    ridge: number;
    /** Distance to the nearest vein, at most 0.07. */
    distance: number;
}

type VeinPoint = Pick<Vein, 'x' | 'y' | 'width'>;

const MAP_SIZE = 512;
const STEP_LENGTH = 0.004;
const MIN_WIDTH = 0.0032;
const MAX_DISTANCE = 0.07;

function traceVeins({roots, tortuosity, branchSpacing, seed = 1}: VeinMapOptions): VeinPoint[] {
    const getRandom = createRandom(seed);
    const queue = [...roots];
    const points: VeinPoint[] = [];
    for (const vein of queue) {
        let {x, y, angle} = vein;
        let deviation = 0;
        let side = getRandom() < 0.5 ? 1 : -1;
        let nextBranchLength = vein.length * 0.15 + branchSpacing * getRandom();
        for (let arcLength = 0; arcLength < vein.length; arcLength += STEP_LENGTH) {
            const width = Math.max(MIN_WIDTH, vein.width * (1 - (0.9 * arcLength) / vein.length) ** 1.3);
            deviation = deviation * 0.93 + (getRandom() - 0.5) * tortuosity;
            angle += (vein.curvature ?? 0) * STEP_LENGTH;
            x += Math.sin(angle + deviation) * STEP_LENGTH;
            y += Math.cos(angle + deviation) * STEP_LENGTH;
            points.push({x, y, width});
            if (vein.branchDepth > 0 && arcLength > nextBranchLength) {
                side = -side;
                nextBranchLength += branchSpacing * (0.5 + getRandom());
                queue.push({
                    x,
                    y,
                    angle: angle + side * (0.45 + 0.45 * getRandom()),
                    length: (vein.length - arcLength) * 0.35 + 0.08,
                    width: width * 0.6,
                    curvature: -side * 0.8,
                    branchDepth: vein.branchDepth - 1,
                });
            }
        }
    }
    return points;
}

function getPixelCoordinate(coordinate: number): number {
    return clampValue(((coordinate + 1) / 2) * MAP_SIZE, 0, MAP_SIZE - 1.001);
}

function stampPoint({x, y, width}: VeinPoint, ridges: Float32Array, distances: Float32Array): void {
    const ridgeExtent = width * 2.5;
    const extent = Math.max(MAX_DISTANCE, ridgeExtent);
    const [left, right, bottom, top] = [x - extent, x + extent, y - extent, y + extent].map(getPixelCoordinate);
    for (let row = Math.floor(bottom); row <= top; row++) {
        for (let column = Math.floor(left); column <= right; column++) {
            const deltaX = (column / MAP_SIZE) * 2 - 1 - x;
            const deltaY = (row / MAP_SIZE) * 2 - 1 - y;
            const distance = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
            const index = row * MAP_SIZE + column;
            distances[index] = Math.min(distances[index], distance);
            if (distance < ridgeExtent) {
                ridges[index] = Math.max(ridges[index], width * Math.exp(-((distance / width) ** 2)));
            }
        }
    }
}

function sampleBilinear(map: Float32Array, column: number, row: number): number {
    const index = Math.floor(row) * MAP_SIZE + Math.floor(column);
    const lower = mixValues(map[index], map[index + 1], getFractionalPart(column));
    const upper = mixValues(map[index + MAP_SIZE], map[index + MAP_SIZE + 1], getFractionalPart(column));
    return mixValues(lower, upper, getFractionalPart(row));
}

/** Grows branching veins over the square [-1, 1] x [-1, 1] and returns their sampler. */
export function createVeinMap(options: VeinMapOptions): (x: number, y: number) => VeinSample {
    const ridges = new Float32Array(MAP_SIZE * MAP_SIZE);
    const distances = new Float32Array(MAP_SIZE * MAP_SIZE).fill(MAX_DISTANCE);
    for (const point of traceVeins(options)) {
        stampPoint(point, ridges, distances);
    }
    return (x, y) => {
        const column = getPixelCoordinate(x);
        const row = getPixelCoordinate(y);
        return {ridge: sampleBilinear(ridges, column, row), distance: sampleBilinear(distances, column, row)};
    };
}
