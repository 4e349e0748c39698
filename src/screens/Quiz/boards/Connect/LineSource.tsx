import {useRef, type ReactElement, type ReactNode} from 'react';
import type {Point} from '../../../../styles/metrics';
import {DragSource} from '../Puzzle/DragSource';
import type {ItemLayout} from './connectLayout';
import {DragLine, type DragLineHandle} from './DragLine';

type Props = {
    layout: ItemLayout;
    isEnabled: boolean;
    onStart: () => void;
    /** Not called for a cancelled drag. */
    onDrop: (releasePoint: Point) => void;
    children: ReactNode;
};

/** Positions a card, and draws a line from it while a finger drags. */
export function LineSource({layout: {item, rect, anchor}, isEnabled, onStart, onDrop, children}: Props): ReactElement {
    const lineRef = useRef<DragLineHandle>(null);

    function endDrag(releasePoint: Point | null): void {
        lineRef.current?.setEnd(null);
        if (releasePoint) {
            onDrop(releasePoint);
        }
    }

    return (
        <>
            <DragSource
                rect={rect}
                isEnabled={isEnabled}
                gestureTestId={`${item.column}-${item.foodId}`}
                onStart={onStart}
                onMove={point => lineRef.current?.setEnd(point)}
                onEnd={endDrag}>
                {children}
            </DragSource>
            <DragLine ref={lineRef} start={anchor} />
        </>
    );
}
