import {Quaternion, type Vector3} from 'three';
import type {Metaball} from '../geometry/implicit';
import {createVector} from '../geometry/math';
import {packDirections} from '../geometry/scatter';
import type {Style, Styled} from '../style';

export interface Floret extends Metaball {
    /** Direction of growth. */
    axis: Vector3;
    clusters: Metaball[];
}

/** A dome of florets, each of which is a dome of smaller clusters. */
export interface FloretDome {
    floretCount: Styled<number>;
    radii: Styled<Vector3>;
    center: Styled<Vector3>;
    floretRadius: Styled<number>;
    clusterCount: Styled<number>;
    /** Radius of a cluster, as a fraction of its floret's radius. */
    clusterRatio: Styled<number>;
}

export function createFlorets(style: Style, dome: FloretDome): Floret[] {
    const crown = style.resolveValues(dome);
    const getJitter = style.createJitter(5);
    return packDirections({count: crown.floretCount, minZ: 0.02}).map(direction => {
        const center = direction.clone().multiply(crown.radii);
        center.multiplyScalar(1 + 0.11 * getJitter()).add(crown.center);
        const radius = crown.floretRadius + 0.07 * getJitter();
        const axis = createVector(0, 0, 0.55).add(direction).normalize();
        const rotation = new Quaternion().setFromUnitVectors(createVector(0, 0, 1), axis);
        const clusters = packDirections({count: crown.clusterCount, minZ: -0.25}).map(offset => {
            offset.applyQuaternion(rotation).addScaledVector(createVector(getJitter(), getJitter(), getJitter()), 0.13);
            return {
                center: offset.multiplyScalar(radius * (1 - 0.8 * crown.clusterRatio)).add(center),
                radius: radius * crown.clusterRatio * (1 + 0.28 * getJitter()),
            };
        });
        return {center: center.addScaledVector(axis, 0.08 * style.realism), radius: 0.7 * radius, axis, clusters};
    });
}
