import type {ReactElement} from 'react';
import {type DimensionValue, Image, type ImageStyle as NativeImageStyle, type StyleProp} from 'react-native';
import {getFoodImage} from '../data/foodImages';
import type {ImageStyle} from '../entities/ImageStyle';
import {COLORS} from '../styles/colors';

type Props = {
    foodId: string;
    variant: ImageStyle | 'silhouette';
    /** The width and height; a percentage refers to the parent. */
    size: DimensionValue;
    style?: StyleProp<NativeImageStyle>;
};

/** Decorative: the view around it decides whether a label may name the food. */
export function FoodImage({foodId, variant, size, style}: Props): ReactElement {
    return (
        <Image
            aria-hidden
            testID={`food-${foodId}`}
            source={getFoodImage(foodId, variant)}
            resizeMode="contain"
            tintColor={variant === 'silhouette' ? COLORS.text : undefined}
            fadeDuration={0}
            style={[{width: size, height: size}, style]}
        />
    );
}
