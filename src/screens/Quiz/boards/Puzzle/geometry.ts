import type {ViewStyle} from 'react-native';
import type {Point, Size} from '../../../../styles/metrics';

export type Rect = Size & {left: number; top: number};

export function getRectStyle(rect: Rect): ViewStyle {
    return {position: 'absolute', ...rect};
}

export function getCenter({left, top, width, height}: Rect): Point {
    return {x: left + width / 2, y: top + height / 2};
}

export function getOffsetFromCenter(rect: Rect, point: Point): Point {
    const center = getCenter(rect);
    return {x: point.x - center.x, y: point.y - center.y};
}

/** 0 for a point inside the rectangle. */
export function getDistanceToRect({x, y}: Point, {left, top, width, height}: Rect): number {
    return Math.hypot(Math.max(left - x, 0, x - left - width), Math.max(top - y, 0, y - top - height));
}

/** A negative `inset` grows the rectangle. */
export function insetRect({left, top, width, height}: Rect, inset: number): Rect {
    return {left: left + inset, top: top + inset, width: width - 2 * inset, height: height - 2 * inset};
}

/** The length of each of `cellCount` cells that fill `totalLength` with `gap` between them. */
export function getCellLength(totalLength: number, cellCount: number, gap: number): number {
    return (totalLength + gap) / cellCount - gap;
}
