import type {Animated, ViewStyle} from 'react-native';
import {useIsReduceMotionEnabled} from '../../../../hooks/useAccessibility';
import {useTimedValue} from '../../../../hooks/useTimedValue';

const DURATION_MS = 360;
const PERSPECTIVE = 800;
/** The sides swap halfway, where the card is edge-on. */
const KEYFRAMES = [0, 0.499, 0.5, 1];
const ANGLES = ['0deg', '90deg', '-90deg', '0deg'];

type FlipStyles = Record<'cardStyle' | 'backStyle' | 'faceStyle', Animated.WithAnimatedObject<ViewStyle>>;

/** Styles for a card that turns over and for its two stacked sides; under reduced motion the face fades in. */
export function useFlipStyles(isFaceUp: boolean): FlipStyles {
    const isReduceMotionEnabled = useIsReduceMotionEnabled();
    const progress = useTimedValue(isFaceUp ? 1 : 0, {durationMs: DURATION_MS});

    if (isReduceMotionEnabled) {
        return {cardStyle: {}, backStyle: {}, faceStyle: {opacity: progress}};
    }
    const rotateY = progress.interpolate({inputRange: KEYFRAMES, outputRange: ANGLES});
    return {
        cardStyle: {transform: [{perspective: PERSPECTIVE}, {rotateY}]},
        backStyle: {opacity: progress.interpolate({inputRange: KEYFRAMES, outputRange: [1, 1, 0, 0]})},
        faceStyle: {opacity: progress.interpolate({inputRange: KEYFRAMES, outputRange: [0, 0, 1, 1]})},
    };
}
