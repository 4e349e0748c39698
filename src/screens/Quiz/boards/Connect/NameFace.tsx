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

/** The largest size at which the name fits `lineCount` lines without a break inside a word. */
function getFontSize(text: string, lineCount: number, {width, height}: Size): number {
    const lineLength = Math.max(Math.ceil(text.length / lineCount), ...text.split(' ').map(word => word.length));
    const fittingSize = getFittingFontSize(text.slice(0, lineLength), width * TEXT_WIDTH_FRACTION);
    return Math.min(fittingSize, height * MAX_FONT_SIZE_TO_HEIGHT_RATIO, MAX_FONT_SIZE);
}

/** Two lines: a name and its romanisation, or a name that may wrap at a space. */
export function NameFace({foodId, cardSize}: {foodId: string; cardSize: Size}): ReactElement {
    const getFoodLabels = useFoodLabels();
    const {name, romanization} = getFoodLabels(foodId);
    const lineCount = romanization === undefined && name.text.includes(' ') ? 2 : 1;
    const fontSize = getFontSize(name.text, lineCount, cardSize);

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
