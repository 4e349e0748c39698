import type {ReactElement} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {useOscillation} from '../../hooks/useOscillation';
import {RADII} from '../../styles/metrics';

const PERIOD_MS = 1400;

type Props = {size: number; color: string};

/** A pulsing disc behind the siblings that follow it, in a parent that centres its children. */
export function PulsingHalo({size, color}: Props): ReactElement {
    const scale = useOscillation(PERIOD_MS).interpolate({inputRange: [0, 1], outputRange: [1, 0.88]});

    return (
        <Animated.View
            style={[styles.halo, {width: size, height: size, backgroundColor: color, transform: [{scale}]}]}
        />
    );
}

const styles = StyleSheet.create({
    halo: {position: 'absolute', borderRadius: RADII.round, pointerEvents: 'none'},
});
