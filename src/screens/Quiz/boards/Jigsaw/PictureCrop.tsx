import type {ReactElement} from 'react';
import {Image, StyleSheet, View, type ViewStyle} from 'react-native';
import backdrop from '../../../../../assets/images/jigsaw-backdrop.png';
import {FoodImage} from '../../../../components/FoodImage';
import type {ImageStyle} from '../../../../entities/ImageStyle';
import {RADII} from '../../../../styles/metrics';
import {getRectStyle, type Rect} from '../Puzzle/geometry';

/** The assembled picture, a square with sides of `size`. */
export type Picture = {foodId: string; imageStyle: ImageStyle; size: number};

type Props = {picture: Picture; cropRect: Rect; style: ViewStyle};

/** Rounds the corners that a crop shares with the picture. */
export function getOuterCornerStyle({left, top, width, height}: Rect, pictureSize: number): ViewStyle {
    const isLeft = left === 0;
    const isTop = top === 0;
    const isRight = left + width === pictureSize;
    const isBottom = top + height === pictureSize;
    return {
        borderTopLeftRadius: isTop && isLeft ? RADII.card : 0,
        borderTopRightRadius: isTop && isRight ? RADII.card : 0,
        borderBottomLeftRadius: isBottom && isLeft ? RADII.card : 0,
        borderBottomRightRadius: isBottom && isRight ? RADII.card : 0,
    };
}

/** Part of the food on its backdrop. Fills a parent of the size of `cropRect`. */
export function PictureCrop({picture, cropRect, style}: Props): ReactElement {
    const {foodId, imageStyle, size} = picture;
    const imageFrame = getRectStyle({left: -cropRect.left, top: -cropRect.top, width: size, height: size});

    return (
        <View needsOffscreenAlphaCompositing style={[StyleSheet.absoluteFill, styles.crop, style]}>
            <View style={imageFrame}>
                <Image aria-hidden source={backdrop} fadeDuration={0} style={styles.backdrop} />
                <FoodImage foodId={foodId} variant={imageStyle} size={size} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    crop: {overflow: 'hidden'},
    backdrop: {position: 'absolute', width: '100%', height: '100%'},
});
