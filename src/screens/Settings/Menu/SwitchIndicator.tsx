import type {ReactElement} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {useIsReduceMotionEnabled} from '../../../hooks/useAccessibility';
import {useScreenSize} from '../../../hooks/useScreenSize';
import {useTimedValue} from '../../../hooks/useTimedValue';
import {COLORS, HUES} from '../../../styles/colors';
import {RADII} from '../../../styles/metrics';

const THUMB_SIZE = 26;
const TRAVEL_DISTANCE = 22;
const SLIDE_DURATION_MS = 160;

/** Decorative: the row around it is the switch. */
export function SwitchIndicator({isOn}: {isOn: boolean}): ReactElement {
    const {scale} = useScreenSize();
    const durationMs = useIsReduceMotionEnabled() ? 0 : SLIDE_DURATION_MS;
    const travelDistance = TRAVEL_DISTANCE * scale;
    const translateX = useTimedValue(isOn ? travelDistance : 0, {durationMs});
    const thumbLayout = {width: THUMB_SIZE * scale, height: THUMB_SIZE * scale, marginRight: travelDistance};

    return (
        <View style={[styles.track, isOn && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, thumbLayout, {transform: [{translateX}]}]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: {padding: 3, borderRadius: RADII.round, backgroundColor: COLORS.disabledIcon},
    activeTrack: {backgroundColor: HUES.green.fill},
    thumb: {borderRadius: RADII.round, backgroundColor: COLORS.surface},
});
