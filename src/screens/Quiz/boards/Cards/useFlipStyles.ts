import type {Animated, ViewStyle} from 'react-native';
import {useIsReduceMotionEnabled} from '../../../../hooks/useAccessibility';
import {useTimedValue} from '../../../../hooks/useTimedValue';

const DURATION_MS = 360;
const PERSPECTIVE = 800;
/** The sides swap halfway, where the card is edge-on. */
const SWAP_KEYFRAMES = [0, 0.499, 0.5, 1];

type SideStyle = Animated.WithAnimatedObject<ViewStyle>;

/** Styles for the two stacked sides of a card that turns over; under reduced motion the face fades in over the back. */
export function useFlipStyles(isFaceUp: boolean): {backStyle: SideStyle; faceStyle: SideStyle} {
    const isReduceMotionEnabled = useIsReduceMotionEnabled();
    const progress = useTimedValue(isFaceUp ? 1 : 0, {durationMs: DURATION_MS});

    function getSideStyle(angles: string[], opacities: number[]): SideStyle {
        const rotateY = progress.interpolate({inputRange: [0, 1], outputRange: angles});
        const opacity = progress.interpolate({inputRange: SWAP_KEYFRAMES, outputRange: opacities});
        return {opacity, transform: [{perspective: PERSPECTIVE}, {rotateY}]};
    }

    if (isReduceMotionEnabled) {
        return {backStyle: {}, faceStyle: {opacity: progress}};
    }
    return {
        backStyle: getSideStyle(['0deg', '180deg'], [1, 1, 0, 0]),
        faceStyle: getSideStyle(['-180deg', '0deg'], [0, 0, 1, 1]),
    };
}
