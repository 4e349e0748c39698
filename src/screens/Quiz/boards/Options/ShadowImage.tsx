import type {ReactElement} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {FoodImage} from '../../../../components/FoodImage';
import type {ImageStyle} from '../../../../entities/ImageStyle';
import {useTimedValue} from '../../../../hooks/useTimedValue';

const FADE_DURATION_MS = 500;

type Props = {foodId: string; imageStyle: ImageStyle; size: number; isRevealed: boolean};

/** A food's silhouette. Revealing fades it into the picture. */
export function ShadowImage({foodId, imageStyle, size, isRevealed}: Props): ReactElement {
    const pictureOpacity = useTimedValue(isRevealed ? 1 : 0, {durationMs: FADE_DURATION_MS});

    return (
        <View>
            <Animated.View style={{opacity: Animated.subtract(1, pictureOpacity)}}>
                <FoodImage foodId={foodId} variant="silhouette" size={size} />
            </Animated.View>
            <Animated.View style={[StyleSheet.absoluteFill, {opacity: pictureOpacity}]}>
                <FoodImage foodId={foodId} variant={imageStyle} size={size} />
            </Animated.View>
        </View>
    );
}
