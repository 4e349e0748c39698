import {useEffect} from 'react';
import {Animated, Easing, useAnimatedValue} from 'react-native';
import {useIsReduceMotionEnabled} from './useAccessibility';
import {useIsScreenVisible} from './useIsScreenVisible';

/** A value that swings between 0 and 1. It rests under reduced motion and while another screen covers this one. */
export function useOscillation(periodMs: number): Animated.Value {
    const value = useAnimatedValue(0);
    const isReduceMotionEnabled = useIsReduceMotionEnabled();
    const isScreenVisible = useIsScreenVisible();

    useEffect(() => {
        if (isReduceMotionEnabled || !isScreenVisible) {
            return undefined;
        }
        const config = {duration: periodMs / 2, easing: Easing.inOut(Easing.sin), useNativeDriver: true};
        const swings = [1, 0].map(toValue => Animated.timing(value, {...config, toValue}));
        const animation = Animated.loop(Animated.sequence(swings));
        animation.start();
        return () => animation.stop();
    }, [value, periodMs, isReduceMotionEnabled, isScreenVisible]);

    return value;
}
