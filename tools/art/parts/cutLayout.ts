import type {Mesh} from '../geometry/mesh';
import {poseAccessory, poseGroup} from '../geometry/pose';
import type {Transform} from '../geometry/transform';
import type {Style, Styled} from '../style';
import {type ToyFaceOptions, addToyFace} from './toyFace';

export interface CutLayout {
    wholePose: Styled<Transform>;
    piecePose: Styled<Transform>;
    face: ToyFaceOptions;
}

/** Poses a `whole` food, which carries the toy face, and a cut `piece`, which the silhouette omits. */
export function poseWithPiece(style: Style, {whole, piece}: {whole: Mesh[]; piece: Mesh[]}, layout: CutLayout): Mesh[] {
    return [
        ...addToyFace(style, poseGroup(whole, style.selectValue(layout.wholePose)), layout.face),
        ...poseAccessory(piece, style.selectValue(layout.piecePose)),
    ];
}
