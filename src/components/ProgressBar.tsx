import type {ReactElement} from 'react';
import {Animated, type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {useIsReduceMotionEnabled} from '../hooks/useAccessibility';
import {useLayoutSize} from '../hooks/useLayoutSize';
import {useScreenSize} from '../hooks/useScreenSize';
import {useTimedValue} from '../hooks/useTimedValue';
import {COLORS, type Hue, HUES} from '../styles/colors';
import {RADII} from '../styles/metrics';

const HEIGHT = 18;
const EASE_DURATION_MS = 400;

type Props = {value: number; maxValue: number; label: string; hue?: Hue; style?: StyleProp<ViewStyle>};

export function ProgressBar({value, maxValue, label, hue = 'green', style}: Props): ReactElement {
    const {scale} = useScreenSize();
    const [trackSize, handleLayout] = useLayoutSize();
    const isReduceMotionEnabled = useIsReduceMotionEnabled();
    const fraction = useTimedValue(value / maxValue, {durationMs: isReduceMotionEnabled ? 0 : EASE_DURATION_MS});
    // The fill is as wide as the track and slides in, since the native driver cannot animate a width.
    const translateX = fraction.interpolate({inputRange: [0, 1], outputRange: [-(trackSize?.width ?? 0) - 1, 0]});

    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={maxValue}
            aria-valuenow={value}
            style={[styles.track, {height: HEIGHT * scale}, style]}
            onLayout={handleLayout}>
            {trackSize && (
                <Animated.View style={[styles.fill, {backgroundColor: HUES[hue].fill, transform: [{translateX}]}]}>
                    <View style={styles.highlight} />
                </Animated.View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    track: {overflow: 'hidden', borderRadius: RADII.round, backgroundColor: COLORS.border},
    fill: {flex: 1, borderRadius: RADII.round},
    highlight: {
        height: '22%',
        marginTop: 4,
        marginHorizontal: 8,
        borderRadius: RADII.round,
        backgroundColor: COLORS.surface,
        opacity: 0.35,
    },
});
