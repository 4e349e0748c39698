import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G} from 'react-native-svg';
import {useCountdownProgress} from '../hooks/useCountdownProgress';
import {HUES, type Hue} from '../styles/colors';

const STROKE_WIDTH = 7;
const RADIUS = 50 - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = {cx: 50, cy: 50, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH};

type ArcProps = {hue: Hue; durationMs: number; isPaused: boolean};

/** The only part of the ring that renders as time passes. */
function Arc({hue, durationMs, isPaused}: ArcProps): ReactElement {
    const progress = useCountdownProgress(durationMs, isPaused);

    return (
        <Circle
            {...RING}
            stroke={HUES[hue].fill}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeDashoffset={progress * CIRCUMFERENCE}
        />
    );
}

type Props = ArcProps & {size: number; children?: ReactNode};

/** A ring around its children that is full on mount and empty after `durationMs` of time not paused. */
export function CountdownRing({size, hue, durationMs, isPaused, children}: Props): ReactElement {
    return (
        <View style={[styles.frame, {width: size, height: size}]}>
            <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
                <Circle {...RING} stroke={HUES[hue].border} />
                <G transform="rotate(-90 50 50)">
                    <Arc hue={hue} durationMs={durationMs} isPaused={isPaused} />
                </G>
            </Svg>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {alignItems: 'center', justifyContent: 'center'},
});
