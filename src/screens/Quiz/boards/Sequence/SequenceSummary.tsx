import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../../components/AppText';
import {FoodImage} from '../../../../components/FoodImage';
import {FoodName} from '../../../../components/FoodName';
import {MeasuredView} from '../../../../components/MeasuredView';
import {PopIn, STAGGER_MS} from '../../../../components/motion/PopIn';
import type {ImageStyle} from '../../../../entities/ImageStyle';
import {useScreenSize} from '../../../../hooks/useScreenSize';
import {HUES} from '../../../../styles/colors';

const NAME_VARIANTS = {compact: 'section', regular: 'button', tablet: 'title'} as const;
const MAX_PICTURE_WIDTH_FRACTION = 0.36;

type Props = {foodIds: string[]; imageStyle: ImageStyle};

/** A finished sequence as a numbered list of names. Fills its parent. */
export function SequenceSummary({foodIds, imageStyle}: Props): ReactElement {
    const {sizeClass, gap, scale} = useScreenSize();

    function renderRows(pictureSize: number): ReactElement[] {
        return foodIds.map((foodId, foodIndex) => (
            <PopIn key={foodId} delayMs={foodIndex * STAGGER_MS} style={[styles.row, {gap}]}>
                <AppText variant="title" color={HUES.blue.text} isCentered style={{minWidth: 24 * scale}}>
                    {foodIndex + 1}
                </AppText>
                <FoodImage foodId={foodId} variant={imageStyle} size={pictureSize} />
                <FoodName foodId={foodId} variant={NAME_VARIANTS[sizeClass]} hasTranslation />
            </PopIn>
        ));
    }

    return (
        <MeasuredView>
            {({width, height}) => (
                <View style={{maxWidth: width}}>
                    {renderRows(Math.min(height / foodIds.length, width * MAX_PICTURE_WIDTH_FRACTION))}
                </View>
            )}
        </MeasuredView>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center'},
});
