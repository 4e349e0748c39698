import type {ReactElement} from 'react';
import {Animated, Easing, StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import type {LevelProgress} from '../../entities/LevelProgress';
import {useIsReduceMotionEnabled} from '../../hooks/useAccessibility';
import {useSelectorSnapshot} from '../../hooks/useSelectorSnapshot';
import {useTimedValue} from '../../hooks/useTimedValue';
import {selectIsNewlyUnlocked} from '../../store/progressSelectors';
import {COLORS} from '../../styles/colors';
import {RADII} from '../../styles/metrics';

const UNLOCK_TIMING = {delayMs: 300, durationMs: 900, easing: Easing.linear};
const KEYFRAMES = [0, 0.15, 0.3, 0.45, 0.6, 0.7, 1];
const ANGLES = ['0deg', '-16deg', '16deg', '-16deg', '16deg', '0deg', '0deg'];
const SCALES = [1, 1, 1, 1, 1.05, 1.1, 1.6];
const OPACITIES = [1, 1, 1, 1, 1, 1, 0];

type Props = {progress: LevelProgress; size: number};

/** Covers a locked node. On an unlock the padlock shakes and pops; under reduced motion it only fades. */
export function PadlockCover({progress, size}: Props): ReactElement {
    const isReduceMotionEnabled = useIsReduceMotionEnabled();
    const isNewlyUnlocked = useSelectorSnapshot(state => selectIsNewlyUnlocked(state, progress));
    const targetValue = progress.unlocked ? 1 : 0;
    const value = useTimedValue(targetValue, {...UNLOCK_TIMING, initialValue: isNewlyUnlocked ? 0 : targetValue});
    const opacity = value.interpolate({inputRange: KEYFRAMES, outputRange: OPACITIES});
    const scale = value.interpolate({inputRange: KEYFRAMES, outputRange: SCALES});
    const rotate = value.interpolate({inputRange: KEYFRAMES, outputRange: ANGLES});

    return (
        <Animated.View
            style={[
                StyleSheet.absoluteFill,
                styles.cover,
                {opacity},
                !isReduceMotionEnabled && {transform: [{scale}]},
            ]}>
            <Card radius={RADII.round} style={styles.card} faceStyle={styles.face}>
                <Animated.View style={!isReduceMotionEnabled && {transform: [{rotate}]}}>
                    <Icon name="lock" size={size * 0.38} color={COLORS.disabledIcon} />
                </Animated.View>
            </Card>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    cover: {pointerEvents: 'none'},
    card: {flex: 1},
    face: {alignItems: 'center', justifyContent: 'center'},
});
