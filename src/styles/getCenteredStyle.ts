import type {ViewStyle} from 'react-native';
import type {Point} from './metrics';

/** Positions a view of `width` by `height` absolutely, around `center`. */
export function getCenteredStyle(center: Point, width: number, height = width): ViewStyle {
    return {position: 'absolute', left: center.x - width / 2, top: center.y - height / 2, width, height};
}
