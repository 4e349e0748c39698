import type {ReactElement} from 'react';
import {Animated, StyleSheet, type ViewStyle} from 'react-native';
import {FoodImage} from '../../../../components/FoodImage';
import type {ImageStyle} from '../../../../entities/ImageStyle';
import {COLORS, HUES} from '../../../../styles/colors';
import {BORDER_WIDTH, EDGE_HEIGHT, RADII, SPACING} from '../../../../styles/metrics';

type Props = {
    foodId: string;
    imageStyle: ImageStyle;
    isMatched: boolean;
    style: Animated.WithAnimatedObject<ViewStyle>;
};

/** A food's picture, which turns green on a match. It fills its parent. */
export function CardFace({foodId, imageStyle, isMatched, style}: Props): ReactElement {
    return (
        <Animated.View style={[StyleSheet.absoluteFill, styles.face, isMatched && styles.matched, style]}>
            <FoodImage foodId={foodId} variant={imageStyle} size="100%" />
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    face: {
        padding: SPACING.tiny,
        borderRadius: RADII.card,
        borderWidth: BORDER_WIDTH,
        borderBottomWidth: BORDER_WIDTH + EDGE_HEIGHT,
        borderColor: COLORS.border,
        backgroundColor: COLORS.surface,
    },
    matched: {borderColor: HUES.green.fill, backgroundColor: HUES.green.tint},
});
