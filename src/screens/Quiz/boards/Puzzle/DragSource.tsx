import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import type {Point} from '../../../../styles/metrics';
import {getRectStyle, type Rect} from './geometry';

export type DragHandlers = {
    onStart: () => void;
    onMove: (point: Point) => void;
    /** `releasePoint` is null for a cancelled drag. */
    onEnd: (releasePoint: Point | null) => void;
};

type Props = DragHandlers & {
    rect: Rect;
    /** Turning it off cancels a drag in progress. */
    isEnabled: boolean;
    gestureTestId: string;
    children: ReactNode;
};

/** Positions its children in `rect` and reports a drag that starts on them, in the board's coordinates. */
export function DragSource({rect, isEnabled, gestureTestId, onStart, onMove, onEnd, children}: Props): ReactElement {
    // A gesture's x and y stay relative to its view after the finger has left that view. Its translation would omit
    // the movement before activation.
    function getBoardPoint({x, y}: Point): Point {
        return {x: rect.left + x, y: rect.top + y};
    }

    const gesture = Gesture.Pan()
        .withTestId(gestureTestId)
        .runOnJS(true)
        .enabled(isEnabled)
        .onStart(onStart)
        .onUpdate(event => onMove(getBoardPoint(event)))
        .onEnd((event, isReleased) => onEnd(isReleased ? getBoardPoint(event) : null));

    return (
        <GestureDetector gesture={gesture}>
            <View style={getRectStyle(rect)}>{children}</View>
        </GestureDetector>
    );
}
