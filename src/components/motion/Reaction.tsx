import {useDeferredValue, useEffect, type ReactElement, type ReactNode} from 'react';
import {Animated, Easing, useAnimatedValue, type StyleProp, type ViewStyle} from 'react-native';
import type {Outcome} from '../../entities/Outcome';
import {useIsReduceMotionEnabled} from '../../hooks/useAccessibility';
import {Sparkles} from './Sparkles';

const DURATION_MS = 450;
const KEYFRAMES = [0, 0.2, 0.4, 0.6, 0.8, 1];
const BOUNCE_SCALES = [1, 1.07, 0.97, 1.03, 0.99, 1];
const SHAKE_OFFSETS = [0, -10, 9, -6, 4, 0];

type Props = {outcome: Outcome | null; hasSparkles?: boolean; style?: StyleProp<ViewStyle>; children?: ReactNode};

/** Bounces and sparkles when `outcome` turns 'correct', and shakes when it turns 'wrong'. */
export function Reaction({outcome, hasSparkles = true, style, children}: Props): ReactElement {
    // Deferring the motion lets the outcome's colour paint first.
    const animatedOutcome = useDeferredValue(useIsReduceMotionEnabled() ? null : outcome);
    const bounceProgress = useAnimatedValue(0);
    const shakeProgress = useAnimatedValue(0);

    useEffect(() => {
        if (animatedOutcome) {
            const progress = animatedOutcome === 'correct' ? bounceProgress : shakeProgress;
            const config = {toValue: 1, duration: DURATION_MS, easing: Easing.linear, useNativeDriver: true};
            progress.setValue(0);
            Animated.timing(progress, config).start();
        }
    }, [animatedOutcome, bounceProgress, shakeProgress]);

    const scale = bounceProgress.interpolate({inputRange: KEYFRAMES, outputRange: BOUNCE_SCALES});
    const translateX = shakeProgress.interpolate({inputRange: KEYFRAMES, outputRange: SHAKE_OFFSETS});

    return (
        <Animated.View style={[style, {transform: [{scale}, {translateX}]}]}>
            {children}
            {hasSparkles && animatedOutcome === 'correct' && <Sparkles progress={bounceProgress} />}
        </Animated.View>
    );
}
