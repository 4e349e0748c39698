import type {ReactElement} from 'react';
import {
    Image,
    type DimensionValue,
    type ImageProps,
    type ImageStyle as NativeImageStyle,
    type StyleProp,
} from 'react-native';
import {getFoodImage} from '../data/foodImages';
import type {ImageStyle} from '../entities/ImageStyle';
import {COLORS} from '../styles/colors';

type Props = {
    foodId: string;
    variant: ImageStyle | 'silhouette';
    /** The width and height; a percentage refers to the parent. */
    size: DimensionValue;
    /** 'resize' makes Android decode the image at its displayed size. */
    resizeMethod?: ImageProps['resizeMethod'];
    style?: StyleProp<NativeImageStyle>;
};

/** Decorative: the view around it decides whether a label may name the food. */
export function FoodImage({foodId, variant, size, resizeMethod, style}: Props): ReactElement {
    // iOS decodes an image once, at its first layout size, so a new size needs a new view.
    const sizeKey = typeof size === 'number' ? Math.round(size) : undefined;

    return (
        <Image
            key={sizeKey}
            aria-hidden
            testID={`food-${foodId}`}
            source={getFoodImage(foodId, variant)}
            resizeMode="contain"
            resizeMethod={resizeMethod}
            tintColor={variant === 'silhouette' ? COLORS.text : undefined}
            fadeDuration={0}
            style={[{width: size, height: size}, style]}
        />
    );
}
