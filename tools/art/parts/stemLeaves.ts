import type {Tuple3} from '../geometry/math';
import type {Mesh} from '../geometry/mesh';
import {createPathCurve} from '../geometry/sweep';
import {transformMesh} from '../geometry/transform';
import {type LeafOptions, createLeaf} from './leaf';
import type {Style} from '../style';

/** `v` is the position along the stem, and `angle` the counterclockwise degrees from +X as the camera sees it. */
type LeafSite = readonly [v: number, angle: number];

/** Returns leaves that grow from the stem along `path` and face the camera. */
export function createStemLeaves(
    style: Style,
    path: readonly Tuple3[],
    sites: readonly LeafSite[],
    leaf: LeafOptions,
): Mesh[] {
    const curve = createPathCurve(path);
    const getJitter = style.createJitter(sites.length);
    return sites.map(([v, angle]) =>
        transformMesh(createLeaf(style, {...leaf, bend: 0.6 + 0.4 * getJitter(), twist: 0.7 * getJitter()}), {
            scale: 1 + 0.18 * getJitter(),
            rotation: [(Math.abs(angle) < 90 ? 68 : 112) + 15 * getJitter(), -angle, 16 * getJitter()],
            position: curve.getPoint(v).toArray(),
        }),
    );
}
