import {useEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';
import {Gesture, type PanGesture} from 'react-native-gesture-handler';
import {useIsReduceMotionEnabled} from '../../../../hooks/useAccessibility';
import type {Point} from '../Puzzle/geometry';

const SETTLE_DURATION_MS = 240;

type Options = {
    /** Where the piece rests, relative to its slot. */
    restOffset: Point;
    isEnabled: boolean;
    onStart: () => void;
    /** Not called for a cancelled drag. */
    onDrop: (distanceToSlot: number) => void;
};

type PieceDrag = {gesture: PanGesture; offset: Animated.ValueXY; isDragging: boolean};

/** `offset` follows the finger without a render, and eases to `restOffset` whenever the piece is not held. */
export function usePieceDrag({restOffset: {x, y}, isEnabled, onStart, onDrop}: Options): PieceDrag {
    const duration = useIsReduceMotionEnabled() ? 0 : SETTLE_DURATION_MS;
    const [offset] = useState(() => new Animated.ValueXY({x, y}));
    // An object, so that a drag that starts and ends between two renders still runs the effect.
    const [drag, setDrag] = useState({isActive: false});

    useEffect(() => {
        if (!drag.isActive) {
            const easing = Easing.out(Easing.cubic);
            Animated.timing(offset, {toValue: {x, y}, duration, easing, useNativeDriver: true}).start();
        }
    }, [drag, offset, x, y, duration]);

    const gesture = Gesture.Pan()
        .runOnJS(true)
        .enabled(isEnabled)
        .onStart(() => {
            setDrag({isActive: true});
            onStart();
        })
        .onUpdate(({translationX, translationY}) => offset.setValue({x: x + translationX, y: y + translationY}))
        .onEnd(({translationX, translationY}, isReleased) => {
            setDrag({isActive: false});
            if (isReleased) {
                onDrop(Math.hypot(x + translationX, y + translationY));
            }
        });

    return {gesture, offset, isDragging: drag.isActive};
}
