import type {Mesh} from '../geometry/mesh';
import {poseAccessory, poseGroup} from '../geometry/pose';
import type {Transform} from '../geometry/transform';
import type {Style, Styled} from '../style';
import {type ToyFaceOptions, addToyFace} from './toyFace';

/** One main piece, which has the face and forms the silhouette, among copies of an accessory. */
export interface Arrangement {
    mainPose: Styled<Transform>;
    accessoryPoses: Styled<readonly Transform[]>;
    face: ToyFaceOptions;
}

export function arrangePieces(style: Style, arrangement: Arrangement, main: Mesh[], accessory = main): Mesh[] {
    const {mainPose, accessoryPoses, face} = style.resolveValues(arrangement);
    return [
        ...addToyFace(style, poseGroup(main, mainPose), face),
        ...accessoryPoses.flatMap(pose => poseAccessory(accessory, pose)),
    ];
}
