import type {ReactElement} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {useIsReduceMotionEnabled} from '../../hooks/useAccessibility';
import {useScreenSize} from '../../hooks/useScreenSize';
import {useTimedValue} from '../../hooks/useTimedValue';
import {HUES} from '../../styles/colors';

const PIECE_COUNT = 30;
const FALL_DURATION_MS = 2200;
const PIECE_COLORS = Object.values(HUES).map(hue => hue.fill);

// Multiples of these irrational steps, modulo 1, spread the pieces evenly without forming rows.
const PIECES = Array.from({length: PIECE_COUNT}, (_, pieceIndex) => ({
    xFraction: (0.5 + pieceIndex * 0.7549) % 1,
    yFraction: (0.5 + pieceIndex * 0.5698) % 1,
    angleDegrees: pieceIndex * 47,
    length: 9 + (pieceIndex % 3) * 4,
    color: PIECE_COLORS[pieceIndex % PIECE_COLORS.length],
}));

/** Confetti that falls from the top of its parent and comes to rest within `height`. */
export function Confetti({height}: {height: number}): ReactElement {
    const {width, scale} = useScreenSize();
    const isReduceMotionEnabled = useIsReduceMotionEnabled();
    const progress = useTimedValue(1, {initialValue: isReduceMotionEnabled ? 1 : 0, durationMs: FALL_DURATION_MS});

    return (
        <View testID="confetti" style={StyleSheet.absoluteFill}>
            {PIECES.map(({xFraction, yFraction, angleDegrees, length, color}) => {
                const translateY = progress.interpolate({
                    inputRange: [0, 1],
                    outputRange: [-length * 8, yFraction * height],
                });
                const rotate = progress.interpolate({inputRange: [0, 1], outputRange: ['0deg', `${angleDegrees}deg`]});
                const shape = {left: xFraction * width, width: length * scale, height: 8 * scale};
                return (
                    <Animated.View
                        key={angleDegrees}
                        style={[styles.piece, shape, {backgroundColor: color, transform: [{translateY}, {rotate}]}]}
                    />
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    piece: {position: 'absolute', borderRadius: 3, opacity: 0.7},
});
