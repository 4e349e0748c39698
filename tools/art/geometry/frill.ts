import {getColumnCount} from './grid';
import {TAU, createVector} from './math';
import {type Mesh, computeNormals, getVertex, getVertexCount} from './mesh';

export interface FrillSample {
    /** In turns; 0 is a crest. */
    phase: number;
    amplitude: number;
}

/** Largest sideways displacement, as a fraction of the wavelength. Above 0.08, the folds overhang. */
const MAX_OVERHANG = 0.14;

/** Folds a grid `sheet` along v into rounded loops. A plain sine wave of the same amplitude has sharp crests. */
export function addFrill(sheet: Mesh, sampleFrill: (u: number, v: number) => FrillSample): Mesh {
    const vertexCount = getVertexCount(sheet);
    const columnCount = getColumnCount(sheet);
    const normals = computeNormals(sheet);
    const positions = new Float32Array(sheet.positions.length);
    const phases = new Float64Array(vertexCount);
    for (let index = 0; index < vertexCount; index++) {
        const {position, normal, u, v} = getVertex(sheet, normals, index);
        const {phase, amplitude} = sampleFrill(u, v);
        const previousIndex = index < columnCount ? index : index - columnCount;
        const step = position.clone().sub(createVector().fromArray(sheet.positions, previousIndex * 3));
        phases[index] = phase;
        // Earlier frills stretch the sheet, so the wavelength is measured on it.
        const waveVector = step.divideScalar(phase - phases[previousIndex] || 1);
        const overhang = MAX_OVERHANG * Math.tanh((2.5 * amplitude) / (waveVector.length() || 1));
        position
            .addScaledVector(normal, amplitude * Math.cos(phase * TAU))
            .addScaledVector(waveVector, overhang * Math.sin(2 * phase * TAU))
            .toArray(positions, index * 3);
    }
    return {...sheet, positions};
}
