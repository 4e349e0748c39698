import type {ReactElement, ReactNode} from 'react';
import {Animated, Easing, type StyleProp, type ViewStyle} from 'react-native';
import {useIsReduceMotionEnabled} from '../../hooks/useAccessibility';
import {useTimedValue} from '../../hooks/useTimedValue';

/** The delay between the entrances of neighbouring options. */
export const STAGGER_MS = 40;

const DURATION_MS = 280;
const OVERSHOOT_EASING = Easing.out(Easing.back(1.6));

type Props = {delayMs?: number; initialScale?: number; style?: StyleProp<ViewStyle>; children: ReactNode};

/** Scales and fades its children in on mount; under reduced motion it only fades. */
export function PopIn({delayMs, initialScale = 0.85, style, children}: Props): ReactElement {
    const isReduceMotionEnabled = useIsReduceMotionEnabled();
    const progress = useTimedValue(1, {initialValue: 0, durationMs: DURATION_MS, delayMs, easing: OVERSHOOT_EASING});
    const opacity = progress.interpolate({inputRange: [0, 0.6], outputRange: [0, 1], extrapolate: 'clamp'});
    const scale = progress.interpolate({
        inputRange: [0, 1],
        outputRange: [isReduceMotionEnabled ? 1 : initialScale, 1],
    });

    return <Animated.View style={[style, {opacity, transform: [{scale}]}]}>{children}</Animated.View>;
}
