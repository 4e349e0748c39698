import type {ReactElement} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {HUES} from '../../styles/colors';
import {Icon} from '../Icon';

const SPARKLES = [
    {left: '6%', top: '-6%', size: 20},
    {left: '48%', top: '-12%', size: 14},
    {left: '72%', top: '84%', size: 18},
    {left: '20%', top: '88%', size: 13},
] as const;

/** A few stars that burst out around the parent view and fade, as `progress` runs from 0 to 1. */
export function Sparkles({progress}: {progress: Animated.Value}): ReactElement {
    const opacity = progress.interpolate({inputRange: [0, 0.1, 0.8, 1], outputRange: [0, 1, 1, 0]});
    const scale = progress.interpolate({inputRange: [0, 0.3, 0.6, 1], outputRange: [0.7, 0.95, 1.07, 1.12]});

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
