import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {Animated} from 'react-native';
import {shallowEqual} from 'react-redux';
import {useIsReduceMotionEnabled} from '../../../../hooks/useAccessibility';
import {EASE_OUT} from '../../../../hooks/useTimedValue';
import {getCenter, getOffsetFromCenter, getRectStyle, type Rect} from './geometry';

const TIMING = {toValue: 1, duration: 240, easing: EASE_OUT, useNativeDriver: true};

type Move = {sourceRect: Rect; targetRect: Rect; progress: Animated.Value};

/**
 * Each move has its own `progress`, so that its first transform is committed together with the new layout. After a
 * first move, iOS applies a committed transform only when the view's size changes too.
 */
function useMove(rect: Rect): Move {
    const [move, setMove] = useState(() => ({sourceRect: rect, targetRect: rect, progress: new Animated.Value(1)}));
    if (!shallowEqual(rect, move.targetRect)) {
        setMove({sourceRect: move.targetRect, targetRect: rect, progress: new Animated.Value(0)});
    }

    useEffect(() => {
        if (move.sourceRect !== move.targetRect) {
            Animated.timing(move.progress, TIMING).start();
        }
    }, [move]);

    return move;
}

/** Lays its children out in `rect`, and moves them whenever it changes; under reduced motion it fades. */
export function MovingView({rect, children}: {rect: Rect; children: ReactNode}): ReactElement {
    const isReduceMotionEnabled = useIsReduceMotionEnabled();
    const {sourceRect, targetRect, progress} = useMove(rect);
    const offset = getOffsetFromCenter(targetRect, getCenter(sourceRect));
    const transform = [
        {translateX: progress.interpolate({inputRange: [0, 1], outputRange: [offset.x, 0]})},
        {translateY: progress.interpolate({inputRange: [0, 1], outputRange: [offset.y, 0]})},
        {scale: progress.interpolate({inputRange: [0, 1], outputRange: [sourceRect.height / targetRect.height, 1]})},
    ];

    return (
        <Animated.View style={[getRectStyle(targetRect), isReduceMotionEnabled ? {opacity: progress} : {transform}]}>
            {children}
        </Animated.View>
    );
}
