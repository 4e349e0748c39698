import {useDeferredValue, useEffect, useState} from 'react';
import {Animated} from 'react-native';
import {useIsReduceMotionEnabled} from '../../../../hooks/useAccessibility';
import {EASE_OUT} from '../../../../hooks/useTimedValue';
import type {DragHandlers} from '../Puzzle/DragSource';
import {getCenter, getOffsetFromCenter, type Rect} from '../Puzzle/geometry';

const SETTLE_DURATION_MS = 240;

type Options = {
    slotRect: Rect;
    /** The piece is centred in it while it is not held. */
    restRect: Rect;
    onStart: () => void;
    /** Not called for a cancelled drag. */
    onDrop: (distanceToSlot: number) => void;
};

type PieceDrag = {dragHandlers: DragHandlers; offset: Animated.ValueXY; isDragging: boolean};

/** `offset` is the piece's translation from its slot. It follows the finger without a render. */
export function usePieceDrag({slotRect, restRect, onStart, onDrop}: Options): PieceDrag {
    const duration = useIsReduceMotionEnabled() ? 0 : SETTLE_DURATION_MS;
    const {x: restX, y: restY} = getOffsetFromCenter(slotRect, getCenter(restRect));
    const [offset] = useState(() => new Animated.ValueXY({x: restX, y: restY}));
    // An object, so that a drag that starts and ends between two renders still runs the effect.
    const [drag, setDrag] = useState({isActive: false});
    // `restRect` is deferred, so a dropped piece is held until it is known where the piece rests.
    const deferredDrag = useDeferredValue(drag);
    const isDragging = drag.isActive || drag !== deferredDrag;

    // The run on mount moves `offset` to the native driver, where `setValue` bypasses React.
    useEffect(() => {
        if (!isDragging) {
            const toValue = {x: restX, y: restY};
            Animated.timing(offset, {toValue, duration, easing: EASE_OUT, useNativeDriver: true}).start();
        }
    }, [isDragging, offset, restX, restY, duration]);

    const dragHandlers: DragHandlers = {
        onStart() {
            setDrag({isActive: true});
            onStart();
        },
        onMove(point) {
            offset.setValue(getOffsetFromCenter(slotRect, point));
        },
        onEnd(releasePoint) {
            setDrag({isActive: false});
            if (releasePoint) {
                const {x, y} = getOffsetFromCenter(slotRect, releasePoint);
                onDrop(Math.hypot(x, y));
            }
        },
    };

    return {dragHandlers, offset, isDragging};
}
