import {type ReactElement, type ReactNode, useRef} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {getRectStyle, type Point} from '../Puzzle/geometry';
import type {ItemLayout} from './connectLayout';
import {DragLine, type DragLineHandle} from './DragLine';

type Props = {
    layout: ItemLayout;
    isEnabled: boolean;
    onStart: () => void;
    /** Receives the release point within the board. Not called for a cancelled drag. */
    onDrop: (point: Point) => void;
    children: ReactNode;
};

/** Positions a card, and draws a line from it while a finger drags. */
export function LineSource({layout: {item, rect, anchor}, isEnabled, onStart, onDrop, children}: Props): ReactElement {
    const lineRef = useRef<DragLineHandle>(null);

    // A gesture's x and y stay relative to its view after the finger has left that view.
    function getBoardPoint({x, y}: Point): Point {
        return {x: rect.left + x, y: rect.top + y};
    }

    const gesture = Gesture.Pan()
        .withTestId(`${item.column}-${item.foodId}`)
        .runOnJS(true)
        .enabled(isEnabled)
        .onStart(onStart)
        .onUpdate(event => lineRef.current?.setEnd(getBoardPoint(event)))
        .onEnd((event, isReleased) => {
            lineRef.current?.setEnd(null);
            if (isReleased) {
                onDrop(getBoardPoint(event));
            }
        });

    return (
        <>
            <GestureDetector gesture={gesture}>
                <View style={getRectStyle(rect)}>{children}</View>
            </GestureDetector>
            <DragLine ref={lineRef} start={anchor} />
        </>
    );
}
