import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../../components/AppText';
import {Romanization} from '../../../../components/Romanization';
import {useFoodLabels} from '../../../../hooks/useFoodLabels';
import {getFittingFontSize} from '../../../../styles/getFittingFontSize';
import {SPACING, type Size} from '../../../../styles/metrics';

const MAX_FONT_SIZE = 36;
const MAX_FONT_SIZE_TO_HEIGHT_RATIO = 0.29;
const TEXT_WIDTH_FRACTION = 0.84;

/** Two lines: a name and its romanisation, or a name that may wrap at a space. */
export function NameFace({foodId, cardSize}: {foodId: string; cardSize: Size}): ReactElement {
    const getFoodLabels = useFoodLabels();
    const {name, romanization} = getFoodLabels(foodId);
    const lineCount = romanization === undefined && name.text.includes(' ') ? 2 : 1;
    const fittingFontSize = getFittingFontSize(name.text, cardSize.width * TEXT_WIDTH_FRACTION, lineCount);
    const fontSize = Math.min(fittingFontSize, cardSize.height * MAX_FONT_SIZE_TO_HEIGHT_RATIO, MAX_FONT_SIZE);

    return (
        <View style={styles.face}>
            <AppText variant="option" language={name.language} numberOfLines={lineCount} isCentered style={{fontSize}}>
                {name.text}
            </AppText>
            <Romanization text={romanization} numberOfLines={1} isCentered />
        </View>
    );
}

const styles = StyleSheet.create({
    face: {flexShrink: 1, alignSelf: 'stretch', paddingLeft: SPACING.tiny, paddingRight: SPACING.small},
});
