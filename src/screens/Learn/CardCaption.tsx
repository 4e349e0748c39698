import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Romanization} from '../../components/Romanization';
import {useContentWidth} from '../../hooks/useContentWidth';
import {useFoodLabels} from '../../hooks/useFoodLabels';
import {useScreenSize} from '../../hooks/useScreenSize';
import {COLORS} from '../../styles/colors';

const MIN_HEIGHTS = {compact: 108, regular: 138, tablet: 190};

export function CardCaption({foodId}: {foodId: string}): ReactElement {
    const {isLandscape, sizeClass, gap} = useScreenSize();
    const contentWidth = useContentWidth({isFullWidth: true});
    const getFoodLabels = useFoodLabels();
    const {name, romanization, translation} = getFoodLabels(foodId);

    return (
        <View style={[styles.caption, {minHeight: MIN_HEIGHTS[sizeClass], paddingTop: gap}]}>
            <Romanization text={romanization} variant="body" isCentered />
            <AppText
                variant="display"
                fitWidth={contentWidth / (isLandscape ? 2 : 1) - 3 * gap}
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
