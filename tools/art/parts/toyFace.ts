import {Color} from 'three';
import {blendColors} from '../geometry/color';
import {evaluateSmoothstep, createVector} from '../geometry/math';
import {type Mesh, getVertexCount} from '../geometry/mesh';
import type {Style} from '../style';
import {
    type FaceContext,
    createArchedEye,
    createCatMouth,
    createClosedEye,
    createLaughingMouth,
    createOpenEye,
    createRoundMouth,
    createSmilingMouth,
} from './faceFeatures';
import {type FacePlacement, createFaceProjector} from './faceProjector';

/** Each entry holds the left eye, the right eye and the mouth. */
const EXPRESSIONS = {
    laugh: [createOpenEye, createOpenEye, createLaughingMouth],
    smile: [createOpenEye, createOpenEye, createSmilingMouth],
    wink: [createOpenEye, createArchedEye, createLaughingMouth],
    joy: [createArchedEye, createArchedEye, createLaughingMouth],
    calm: [createClosedEye, createClosedEye, createSmilingMouth],
    surprise: [createOpenEye, createOpenEye, createRoundMouth],
    cat: [createOpenEye, createOpenEye, createCatMouth],
} as const;

export interface ToyFaceOptions extends Partial<FacePlacement> {
    expression?: keyof typeof EXPRESSIONS;
    blushColor?: number;
    /** Color of the strokes and of the borders of the eyes and mouth. Use a light one on a dark body. */
    lineColor?: number;
}

const EYE_X = 0.35;
const CHEEK = {x: 0.54, y: -0.15, innerRadius: 0.08, outerRadius: 0.19, distanceScale: createVector(1, 0.7, 1.3)};

function paintBlush(body: Mesh, {projectPoint, size}: FaceContext, blushColor: number): Mesh {
    const colors = body.colors.slice();
    const offset = createVector();
    for (const cheek of [projectPoint([-CHEEK.x, CHEEK.y]), projectPoint([CHEEK.x, CHEEK.y])]) {
        for (let index = 0; index < getVertexCount(body); index++) {
            offset.fromArray(body.positions, index * 3).sub(cheek);
            const distance = offset.multiply(CHEEK.distanceScale).length() / size;
            if (distance < CHEEK.outerRadius) {
                const opacity = 0.9 * evaluateSmoothstep(CHEEK.outerRadius, CHEEK.innerRadius, distance);
                blendColors(new Color().fromArray(colors, index * 4), [blushColor, opacity]).toArray(colors, index * 4);
            }
        }
    }
    return {...body, colors};
}

/** In the toy style, adds eyes, a mouth and blush to the first mesh of a posed `group`. Otherwise returns `group`. */
export function addToyFace(style: Style, group: Mesh[], options: ToyFaceOptions = {}): Mesh[] {
    if (!style.isToy) {
        return group;
    }
    const {
        offset = [0, 0],
        size = 1,
        roll = 0,
        expression = 'laugh',
        blushColor = 0xff7f8a,
        lineColor = 0x2a120e,
    } = options;
    const [body, ...otherMeshes] = group;
    const face = {projectPoint: createFaceProjector(body, {offset, size, roll}), size, lineColor};
    const [createLeftEye, createRightEye, createMouth] = EXPRESSIONS[expression];
    return [
        paintBlush(body, face, blushColor),
        ...otherMeshes,
        ...createLeftEye(face, -EYE_X),
        ...createRightEye(face, EYE_X),
        ...createMouth(face),
    ];
}
