import {spawnSync} from 'node:child_process';
import {appendFileSync, existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {ImageStyle} from '../../../src/entities/ImageStyle';
import {type Mesh, getVertexCount, mergeMeshes} from '../geometry/mesh';
import {MATERIAL_PRESETS, resolveMaterial} from '../materials';
import type {RenderQuality} from './quality';

interface RenderSettings extends RenderQuality {
    imageStyle: ImageStyle;
    threadCount: number;
    denoiserPath: string;
}

/** Square 8-bit images, top row first. */
export interface RenderResult {
    size: number;
    rgba: Buffer;
    /** One channel: the coverage without accessories and shadow. */
    silhouette: Buffer;
}

const ART_DIRECTORY = join(__dirname, '..');

export function getDenoiserPath(): string {
    const path = process.env.OIDN_LIBRARY;
    if (!path || !existsSync(path)) {
        throw new Error(`OIDN_LIBRARY must be the path of the Open Image Denoise 2 library; it is ${path}.`);
    }
    return path;
}

/** Blender has a fixed cost per object, so meshes with the same material and accessory flag become one. */
function batchMeshes(meshes: Mesh[], imageStyle: ImageStyle): Mesh[] {
    const batches = new Map<string, Mesh[]>();
    meshes.forEach((mesh, index) => {
        if (mesh.positions.includes(NaN) || mesh.colors.includes(NaN)) {
            throw new Error(`The mesh at index ${index} (material ${mesh.material}) has a NaN position or color.`);
        }
        const material = resolveMaterial(mesh.material, imageStyle);
        const key = `${material}:${mesh.isAccessory}`;
        const batch = batches.get(key) ?? [];
        batch.push({...mesh, material});
        batches.set(key, batch);
    });
    return [...batches.values()].map(mergeMeshes);
}

function writeScene(meshes: Mesh[], settings: RenderSettings, sceneDirectory: string): void {
    for (const array of meshes.flatMap(mesh => [mesh.positions, mesh.colors, mesh.indices])) {
        appendFileSync(join(sceneDirectory, 'scene.bin'), new Uint8Array(array.buffer));
    }
    const manifest = {
        ...settings,
        materials: Object.fromEntries(meshes.map(({material}) => [material, MATERIAL_PRESETS[material]])),
        meshes: meshes.map(mesh => ({
            vertexCount: getVertexCount(mesh),
            indexCount: mesh.indices.length,
            material: mesh.material,
            isAccessory: mesh.isAccessory,
        })),
    };
    writeFileSync(join(sceneDirectory, 'scene.json'), JSON.stringify(manifest));
}

function runBlender(sceneDirectory: string, threadCount: number): void {
    const blenderArguments = [
        ['--background', '--factory-startup', '-noaudio', '--python-use-system-env'],
        ['--threads', String(threadCount)],
        ['--python-exit-code', '1'],
        ['--python', join(ART_DIRECTORY, 'render_scene.py')],
        ['--', sceneDirectory],
    ].flat();
    const env = {...process.env, PYTHONPATH: ART_DIRECTORY, OPENBLAS_NUM_THREADS: '1'};
    const {error, status, stderr} = spawnSync('blender', blenderArguments, {env, stdio: ['ignore', 'ignore', 'pipe']});
    if (error) {
        throw new Error(`Cannot start blender (${error.message}). Blender 3.4 must be on PATH; see docs/art.md.`);
    }
    if (status !== 0) {
        throw new Error(`blender exited with status ${status}:\n${stderr}`);
    }
}

export function renderMeshes(meshes: Mesh[], settings: RenderSettings): RenderResult {
    const sceneDirectory = mkdtempSync(join(tmpdir(), 'peekaberry-scene-'));
    try {
        writeScene(batchMeshes(meshes, settings.imageStyle), settings, sceneDirectory);
        runBlender(sceneDirectory, settings.threadCount);
        return {
            size: settings.size,
            rgba: readFileSync(join(sceneDirectory, 'image.raw')),
            silhouette: readFileSync(join(sceneDirectory, 'silhouette.raw')),
        };
    } finally {
        rmSync(sceneDirectory, {recursive: true});
    }
}
