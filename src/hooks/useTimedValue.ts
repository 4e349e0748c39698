import {useEffect, useRef} from 'react';
import {Animated, Easing, type EasingFunction, useAnimatedValue} from 'react-native';

export const EASE_OUT = Easing.out(Easing.cubic);

type Options = {
    durationMs: number;
    delayMs?: number;
    /** Defaults to the first `targetValue`, so that nothing animates on mount. */
    initialValue?: number;
    /** Must keep its identity between renders. */
    easing?: EasingFunction;
};

/** An animated value that eases to `targetValue` on the native driver whenever `targetValue` changes. */
export function useTimedValue(targetValue: number, options: Options): Animated.Value {
    const {durationMs, delayMs = 0, initialValue = targetValue, easing = EASE_OUT} = options;
    const value = useAnimatedValue(initialValue);
    const previousTargetRef = useRef(initialValue);

    useEffect(() => {
        if (targetValue === previousTargetRef.current) {
            return;
        }
        previousTargetRef.current = targetValue;
        Animated.timing(value, {
            toValue: targetValue,
            duration: durationMs,
            delay: delayMs,
            easing,
            useNativeDriver: true,
        }).start();
    }, [value, targetValue, durationMs, delayMs, easing]);

    return value;
}
