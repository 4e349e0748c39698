import {getTopPole} from '../geometry/lathe';
import {type Tuple3, createVector} from '../geometry/math';
import {type Mesh, mergeMeshes} from '../geometry/mesh';
import {poseOnSupports} from '../geometry/pose';
import {createPathCurve} from '../geometry/sweep';
import {type Transform, transformMesh} from '../geometry/transform';
import {type LeafOptions, createLeaf} from '../parts/leaf';
import {type StemOptions, createStem, createTwig} from '../parts/stem';
import {type ToyFaceOptions, addToyFace} from '../parts/toyFace';
import type {Style} from '../style';

interface Attachment {
    /** Fraction of the twig length at which the part is attached. */
    twigRatio: number;
}

interface AttachedFruit extends Attachment {
    /** An upright lathe with its stem end at v = 1. */
    mesh: Mesh;
    pose: Transform;
    face?: ToyFaceOptions;
}

interface FruitingTwig {
    twig: StemOptions;
    leaf: LeafOptions;
    leafPoses: readonly (Attachment & Omit<Transform, 'position'>)[];
    /** Each fruit rests on the floor or on the fruits that precede it. */
    fruits: readonly AttachedFruit[];
}

const PEDICEL = {radiusRatio: 0.6, inset: 0.04, straightLength: 0.14};

function createPedicel(style: Style, twig: StemOptions, fruit: Mesh, twigPoint: Tuple3): Mesh {
    const stemEnd = getTopPole(fruit);
    const axis = stemEnd.clone().sub(createVector().fromArray(fruit.positions)).normalize();
    const getAxisPoint = (distance: number): Tuple3 => stemEnd.clone().addScaledVector(axis, distance).toArray();
    const path = [twigPoint, getAxisPoint(PEDICEL.straightLength), getAxisPoint(-PEDICEL.inset)];
    return createStem(style, {...twig, path, radius: PEDICEL.radiusRatio * twig.radius});
}

/** Returns the wood as one mesh, then the fruits and the leaves. */
export function createFruitingTwig(style: Style, {twig, leaf, leafPoses, fruits}: FruitingTwig): Mesh[] {
    const curve = createPathCurve(twig.path);
    const getTwigPoint = ({twigRatio}: Attachment): Tuple3 => curve.getPoint(twigRatio).toArray();
    const wood = [createTwig(style, twig)];
    const posedFruits: Mesh[] = [];
    for (const fruit of fruits) {
        const group = poseOnSupports([fruit.mesh], posedFruits, fruit.pose);
        wood.push(createPedicel(style, twig, group[0], getTwigPoint(fruit)));
        posedFruits.push(...(fruit.face ? addToyFace(style, group, fruit.face) : group));
    }
    const blade = createLeaf(style, leaf);
    const leaves = leafPoses.map(pose => transformMesh(blade, {...pose, position: getTwigPoint(pose)}));
    return [mergeMeshes(wood), ...posedFruits, ...leaves];
}
