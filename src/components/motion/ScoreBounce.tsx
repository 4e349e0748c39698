import type {ReactElement, ReactNode} from 'react';
import {Animated} from 'react-native';
import {useIsReduceMotionEnabled} from '../../hooks/useAccessibility';
import {useTimedValue} from '../../hooks/useTimedValue';

const DURATION_MS = 320;
const PEAK_SCALE = 1.4;

/** Bounces its children once for each point that `score` gains or loses, except under reduced motion. */
export function ScoreBounce({score, children}: {score: number; children: ReactNode}): ReactElement {
    const peakScale = useIsReduceMotionEnabled() ? 1 : PEAK_SCALE;
    const animatedScore = useTimedValue(score, {durationMs: DURATION_MS});
    const progress = Animated.modulo(animatedScore, 1);
    const scale = progress.interpolate({inputRange: [0, 0.7, 1], outputRange: [1, peakScale, 1]});

    return <Animated.View style={{transform: [{scale}]}}>{children}</Animated.View>;
}
