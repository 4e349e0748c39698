import type {ReactElement} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {getCloseUpCrop} from '../data/foodImages';
import type {ImageStyle} from '../entities/ImageStyle';
import {useIsReduceMotionEnabled} from '../hooks/useAccessibility';
import {useTimedValue} from '../hooks/useTimedValue';
import {HUES} from '../styles/colors';
import {RADII} from '../styles/metrics';
import {FoodImage} from './FoodImage';

const ZOOM_DURATION_MS = 700;
/** The lens diameter as a fraction of `size`. */
const LENS_RATIO = 0.8;

type Props = {foodId: string; imageStyle: ImageStyle; size: number; isRevealed: boolean};

/** A food's Close-Up crop under a magnifying glass. Revealing zooms out to the whole picture. */
export function CloseUpImage({foodId, imageStyle, size, isRevealed}: Props): ReactElement {
    const isReduceMotionEnabled = useIsReduceMotionEnabled();
    const progress = useTimedValue(isRevealed ? 1 : 0, {durationMs: ZOOM_DURATION_MS});
    const crop = getCloseUpCrop(foodId, imageStyle);
    const lensSize = size * LENS_RATIO;
    const zoom = LENS_RATIO / crop.size;

    function interpolateZoom(start: number, end: number): Animated.AnimatedInterpolation<number> {
        return progress.interpolate({inputRange: [0, 1], outputRange: [start, isReduceMotionEnabled ? start : end]});
    }

    const transform = [
        {translateX: interpolateZoom((0.5 - crop.x - crop.size / 2) * size * zoom, 0)},
        {translateY: interpolateZoom((0.5 - crop.y - crop.size / 2) * size * zoom, 0)},
        {scale: interpolateZoom(1, 1 / zoom)},
    ];
    const pictureOpacity = progress.interpolate({inputRange: [0, 0.9, 1], outputRange: [0, 0, 1]});
    const lensOpacity = progress.interpolate({inputRange: [0, 0.9, 1], outputRange: [1, 1, 0]});

    return (
        <View>
            <Animated.View style={{opacity: pictureOpacity}}>
                <FoodImage foodId={foodId} variant={imageStyle} size={size} />
            </Animated.View>
            <Animated.View style={[StyleSheet.absoluteFill, styles.centered, {opacity: lensOpacity}]}>
                <View style={styles.handle} />
                <View style={[styles.lens, styles.centered, {width: lensSize, height: lensSize}]}>
                    <Animated.View style={{transform}}>
                        <FoodImage foodId={foodId} variant={imageStyle} size={size * zoom} />
                    </Animated.View>
                </View>
                <View style={[styles.rim, {borderWidth: size * 0.045}]} />
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    centered: {alignItems: 'center', justifyContent: 'center'},
    lens: {overflow: 'hidden', borderRadius: RADII.round, backgroundColor: HUES.red.tint},
    rim: {position: 'absolute', width: '85%', height: '85%', borderRadius: RADII.round, borderColor: HUES.red.fill},
    handle: {
        position: 'absolute',
        top: '79%',
        left: '75%',
        width: '24%',
        height: '9%',
        borderRadius: RADII.round,
        backgroundColor: HUES.red.edge,
        transform: [{rotate: '42deg'}],
    },
});
