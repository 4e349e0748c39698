import type {ReactElement} from 'react';
import {Animated, Easing, StyleSheet} from 'react-native';
import {useTimedValue} from '../../hooks/useTimedValue';
import {HUES} from '../../styles/colors';
import {Icon} from '../Icon';

const DURATION_MS = 700;
/** A cubic ease-out would spend its last fifth on stars that are almost transparent. */
const EASING = Easing.out(Easing.quad);

const SPARKLES = [
    {left: '6%', top: '-6%', size: 20},
    {left: '48%', top: '-12%', size: 14},
    {left: '72%', top: '84%', size: 18},
    {left: '20%', top: '88%', size: 13},
] as const;

/** A few stars that burst out around the parent view and fade. */
export function Sparkles(): ReactElement {
    const progress = useTimedValue(1, {initialValue: 0, durationMs: DURATION_MS, easing: EASING});
    const opacity = progress.interpolate({inputRange: [0, 0.2, 0.9, 1], outputRange: [0, 1, 1, 0]});
    const scale = progress.interpolate({inputRange: [0, 1], outputRange: [0.7, 1.12]});

    return (
        <Animated.View style={[StyleSheet.absoluteFill, styles.layer, {opacity, transform: [{scale}]}]}>
            {SPARKLES.map(({left, top, size}) => (
                <Icon
                    key={left}
                    name="star"
                    size={size}
                    color={HUES.yellow.fill}
                    style={[styles.sparkle, {left, top}]}
                />
            ))}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    layer: {pointerEvents: 'none'},
    sparkle: {position: 'absolute'},
});
