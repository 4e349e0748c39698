import {MIN_TOUCH_SIZE, type Point, type Size} from '../../styles/metrics';

export type Waypoint = Point & {
    /** The offset of the Bézier control point with which the path leaves the waypoint. */
    tangent: Point;
    /** Where the mascot stands, in node sizes from the waypoint; always on a side that the path leaves free. */
    mascotOffset: Point;
};

export type MapLayout = Size & {
    nodeSize: number;
    /** One per level, in level order, then one for the track's badge. */
    waypoints: Waypoint[];
};

const ABOVE = {x: 0, y: -1.2};
const LEFT = {x: -0.98, y: -0.55};
const RIGHT = {x: 0.98, y: -0.55};

/** `x`, `y` and `tangent` are fractions of the map's size. */
const WAYPOINTS: Waypoint[] = [
    {x: 0.19, y: 0.895, tangent: {x: 0.09, y: -0.035}, mascotOffset: ABOVE},
    {x: 0.53, y: 0.835, tangent: {x: 0.17, y: -0.015}, mascotOffset: LEFT},
    {x: 0.85, y: 0.72, tangent: {x: 0, y: -0.075}, mascotOffset: ABOVE},
    {x: 0.5, y: 0.615, tangent: {x: -0.19, y: -0.015}, mascotOffset: RIGHT},
    {x: 0.15, y: 0.505, tangent: {x: 0, y: -0.075}, mascotOffset: ABOVE},
    {x: 0.5, y: 0.395, tangent: {x: 0.19, y: -0.015}, mascotOffset: LEFT},
    {x: 0.85, y: 0.285, tangent: {x: 0, y: -0.075}, mascotOffset: ABOVE},
    {x: 0.56, y: 0.175, tangent: {x: -0.17, y: -0.012}, mascotOffset: RIGHT},
    {x: 0.17, y: 0.1, tangent: {x: -0.06, y: -0.06}, mascotOffset: {x: 1.05, y: -0.15}},
];

export function getMapLayout({width, height}: Size): MapLayout {
    return {
        width,
        height,
        nodeSize: Math.max(MIN_TOUCH_SIZE, Math.min(width * 0.19, height * 0.11)),
        waypoints: WAYPOINTS.map(({x, y, tangent, mascotOffset}) => ({
            x: x * width,
            y: y * height,
            tangent: {x: tangent.x * width, y: tangent.y * height},
            mascotOffset,
        })),
    };
}
