import {createGrid} from '../geometry/grid';
import {TAU, type Tuple2} from '../geometry/math';
import {type Mesh, shadeMesh} from '../geometry/mesh';
import {createSweep} from '../geometry/sweep';
import type {MaterialName} from '../materials';
import type {FaceProjector} from './faceProjector';

export interface FaceContext {
    projectPoint: FaceProjector;
    size: number;
    lineColor: number;
}

interface Dome {
    center: Tuple2;
    radii: Tuple2;
    /** Flattens the top of the outline and deepens its bottom. */
    sag?: number;
    /** Height of the dome's rim above the body. */
    lift?: number;
    height: number;
    color: number;
    material?: MaterialName;
}

interface Arc {
    center: Tuple2;
    halfWidth: number;
    /** Positive for an arch, negative for a smile. */
    rise: number;
}

const PALETTE = {eye: 0x22100c, mouth: 0x4a0e14, tongue: 0xff6f80};
const HIGHLIGHT = {lift: 0.055, height: 0.008, color: 0xffffff, material: 'emissive'} as const;
const ARC_ANGLES = [-1.2, -0.8, -0.4, 0, 0.4, 0.8, 1.2];
const BORDER_WIDTH = 0.016;
const LINE_RADIUS = 0.028;

function createDome({projectPoint}: FaceContext, dome: Dome): Mesh {
    const {center, radii, sag = 0, lift = 0.003, height, color, material = 'gloss'} = dome;
    const mesh = createGrid({resolution: [80, 14], isPeriodic: true}, (u, v) => {
        const ringScale = Math.max(1e-3, Math.cos((v * Math.PI) / 2));
        const x = radii[0] * Math.cos(u * TAU);
        const y = radii[1] * Math.sin(u * TAU) + sag * (0.75 - Math.sin(u * TAU) ** 2);
        const point: Tuple2 = [center[0] + x * ringScale, center[1] + y * ringScale];
        return projectPoint(point, lift + height * Math.sin((v * Math.PI) / 2));
    });
    return shadeMesh(mesh, material, () => ({color, roughness: 0.2}));
}

function createArc({projectPoint, size, lineColor}: FaceContext, {center: [x, y], halfWidth, rise}: Arc): Mesh {
    const path = ARC_ANGLES.map(angle =>
        projectPoint([x + halfWidth * Math.sin(angle), y + rise * Math.cos(angle)], 0.008).toArray(),
    );
    const line = createSweep({path, radius: LINE_RADIUS * size, capLength: 0.08, resolution: [16, 120]});
    return shadeMesh(line, 'gloss', () => ({color: lineColor, roughness: 0.3}));
}

/** A light lineColor turns the border into an outline, which keeps a dark feature visible on a dark body. */
function createBorderedDome(face: FaceContext, dome: Dome): Mesh[] {
    const innerRadii: Tuple2 = [dome.radii[0] - BORDER_WIDTH, dome.radii[1] - BORDER_WIDTH];
    return [
        createDome(face, {...dome, height: 0.004, color: face.lineColor}),
        createDome(face, {...dome, radii: innerRadii}),
    ];
}

export function createOpenEye(face: FaceContext, x: number): Mesh[] {
    return [
        ...createBorderedDome(face, {center: [x, 0.09], radii: [0.13, 0.158], height: 0.056, color: PALETTE.eye}),
        createDome(face, {...HIGHLIGHT, center: [x - 0.038, 0.148], radii: [0.042, 0.046]}),
        createDome(face, {...HIGHLIGHT, center: [x + 0.046, 0.03], radii: [0.019, 0.019]}),
    ];
}

export function createArchedEye(face: FaceContext, x: number): Mesh[] {
    return [createArc(face, {center: [x, 0.01], halfWidth: 0.115, rise: 0.12})];
}

export function createClosedEye(face: FaceContext, x: number): Mesh[] {
    return [createArc(face, {center: [x, 0.13], halfWidth: 0.125, rise: -0.1})];
}

export function createSmilingMouth(face: FaceContext): Mesh[] {
    return [createArc(face, {center: [0, -0.05], halfWidth: 0.16, rise: -0.15})];
}

export function createCatMouth(face: FaceContext): Mesh[] {
    return [-0.075, 0.075].map(x => createArc(face, {center: [x, -0.08], halfWidth: 0.088, rise: -0.1}));
}

export function createLaughingMouth(face: FaceContext): Mesh[] {
    const tongue: Dome = {
        center: [0, -0.217],
        radii: [0.078, 0.044],
        lift: 0.012,
        height: 0.018,
        color: PALETTE.tongue,
    };
    return [
        ...createBorderedDome(face, {
            center: [0, -0.17],
            radii: [0.16, 0.106],
            sag: 0.042,
            height: 0.012,
            color: PALETTE.mouth,
        }),
        createDome(face, {...tongue, material: 'vinyl'}),
    ];
}

export function createRoundMouth(face: FaceContext): Mesh[] {
    return createBorderedDome(face, {center: [0, -0.18], radii: [0.075, 0.09], height: 0.012, color: PALETTE.mouth});
}
