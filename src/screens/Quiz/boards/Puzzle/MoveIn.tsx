import type {ReactElement, ReactNode} from 'react';
import {Animated} from 'react-native';
import {useIsReduceMotionEnabled} from '../../../../hooks/useAccessibility';
import {useTimedValue} from '../../../../hooks/useTimedValue';
import {getCenter, getOffsetFromCenter, getRectStyle, type Rect} from './geometry';

const DURATION_MS = 240;

type Props = {sourceRect: Rect; rect: Rect; children: ReactNode};

/** Lays its children out in `rect` and moves them there from `sourceRect` on mount; under reduced motion it fades. */
export function MoveIn({sourceRect, rect, children}: Props): ReactElement {
    const isReduceMotionEnabled = useIsReduceMotionEnabled();
    const progress = useTimedValue(1, {initialValue: 0, durationMs: DURATION_MS});
    const offset = getOffsetFromCenter(rect, getCenter(sourceRect));
    const transform = [
        {translateX: progress.interpolate({inputRange: [0, 1], outputRange: [offset.x, 0]})},
        {translateY: progress.interpolate({inputRange: [0, 1], outputRange: [offset.y, 0]})},
        {scale: progress.interpolate({inputRange: [0, 1], outputRange: [sourceRect.height / rect.height, 1]})},
    ];

    return (
        <Animated.View style={[getRectStyle(rect), isReduceMotionEnabled ? {opacity: progress} : {transform}]}>
            {children}
        </Animated.View>
    );
}
