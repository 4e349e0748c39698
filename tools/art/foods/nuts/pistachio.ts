import {type Nut, createNut} from '../../builders/nut';
import {type OpenShell, createOpenShell} from '../../builders/openShell';
import {createOvalProfile} from '../../geometry/lathe';
import type {Mesh} from '../../geometry/mesh';
import {deformMesh, transformGroup} from '../../geometry/transform';
import {type Arrangement, arrangePieces} from '../../parts/arrangement';
import type {Style} from '../../style';

const HALF_LENGTH = 1.2;
const TAPER = 0.16;
const OPENING_ANGLE = {realistic: 11, toy: 20};
const VALVE: OpenShell = {
    radii: [HALF_LENGTH, 0.76, 0.68],
    thickness: {realistic: 0.06, toy: 0.1},
    skin: {
        palette: {
            base: {realistic: 0xdcbc8c, toy: 0xf0d4a0},
            light: 0xeedcb8,
            dark: {realistic: 0xa47848, toy: 0xe4c48c},
        },
        material: 'matte',
        roughness: 0.5,
        grooves: {frequency: {realistic: 1, toy: 1}, axialScale: 4, depth: 0, opacity: 0.06},
    },
    rimColor: 0xf4e6c8,
    liningColor: 0xdcc098,
    getRimLevel: () => 0.5,
};
const KERNEL: Nut = {
    profile: createOvalProfile({radius: 0.66, halfHeight: 1.06}),
    resolution: [260, 160],
    palette: {
        base: {realistic: 0x94ac34, toy: 0x88c838},
        light: {realistic: 0xc0c454, toy: 0xa8dc48},
        dark: {realistic: 0x64782c, toy: 0x88c838},
    },
    material: 'satin',
    roughness: 0.5,
    grooves: {frequency: {realistic: 2.6, toy: 0}, axialScale: 1.2, depth: 0.012, opacity: 0.3},
    grainHeight: 0.002,
};
const SEED_COAT = {realistic: {coverage: 0.52, color: 0x804050, edgeWidth: 0.3}, toy: undefined};
const ARRANGEMENT: Arrangement = {
    mainPose: {realistic: {rotation: [4, 14, 6]}, toy: {scale: [1.15, 1.05, 1.08], rotation: [-4, 0, 0]}},
    accessoryPoses: {
        realistic: [
            {scale: 0.78, rotation: [-14, -58, 28], position: [-0.02, -1.15, 0]},
            {scale: 0.78, rotation: [-24, 70, -38], position: [-0.05, -2.5, 0]},
        ],
        toy: [
            {scale: 0.45, rotation: [0, -24, 10], position: [-0.75, -1.2, 0]},
            {scale: 0.48, rotation: [0, 28, -10], position: [0.7, -1.3, 0]},
        ],
    },
    face: {expression: 'laugh', size: 0.72, offset: [0, 0.22]},
};

function taperMesh(mesh: Mesh): Mesh {
    return deformMesh(mesh, point => {
        const scale = 1 - TAPER * point.z;
        return point.set(point.x * scale, point.y * scale, point.z + HALF_LENGTH);
    });
}

/** The valves hinge at the origin and gape toward +Z. */
export default function buildPistachio(style: Style): Mesh[] {
    const closedValve = transformGroup(createOpenShell(style, VALVE), {rotation: [0, -90, 0]}).map(taperMesh);
    const valves = [0, 180].flatMap(azimuth =>
        transformGroup(closedValve, {rotation: [0, style.selectValue(OPENING_ANGLE), azimuth]}),
    );
    const kernel = taperMesh(createNut(style, {...KERNEL, blotches: style.selectValue(SEED_COAT)}));
    return arrangePieces(style, ARRANGEMENT, [kernel, ...valves]);
}
