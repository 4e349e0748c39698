import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Romanization} from '../../components/Romanization';
import {useFoodLabels} from '../../hooks/useFoodLabels';
import {useScreenSize} from '../../hooks/useScreenSize';
import {COLORS} from '../../styles/colors';
import {getHeadlineVariant} from '../../styles/getHeadlineVariant';

const MIN_HEIGHTS = {compact: 108, regular: 138, tablet: 190};

export function CardCaption({foodId}: {foodId: string}): ReactElement {
    const {isLandscape, sizeClass, gap} = useScreenSize();
    const getFoodLabels = useFoodLabels();
    const {name, romanization, translation} = getFoodLabels(foodId);
    const isPortraitTablet = sizeClass === 'tablet' && !isLandscape;

    return (
        <View style={[styles.caption, {minHeight: MIN_HEIGHTS[sizeClass], paddingTop: gap}]}>
            <Romanization text={romanization} variant="body" isCentered />
            <AppText
                variant={isPortraitTablet ? 'display' : getHeadlineVariant(name.text)}
                language={name.language}
                numberOfLines={1}
                isCentered>
                {name.text}
            </AppText>
            {translation !== undefined && (
                <AppText variant="body" color={COLORS.secondaryText} isCentered>
                    {translation}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    caption: {justifyContent: 'center'},
});
