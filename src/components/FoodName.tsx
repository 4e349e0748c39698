import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFoodLabels} from '../hooks/useFoodLabels';
import {SPACING} from '../styles/metrics';
import type {TextVariant} from '../styles/typography';
import {AppText} from './AppText';
import {Romanization} from './Romanization';

type Props = {foodId: string; variant: TextVariant; hasTranslation?: boolean; isCentered?: boolean; fitWidth?: number};

/** A food's target-language name followed by its romanisation and, optionally, its UI-language name. */
export function FoodName({foodId, variant, hasTranslation, isCentered, fitWidth}: Props): ReactElement {
    const getFoodLabels = useFoodLabels();
    const {name, romanization, translation} = getFoodLabels(foodId);

    return (
        <View style={[styles.row, isCentered && styles.centered]}>
            <AppText
                variant={variant}
                language={name.language}
                isCentered={isCentered}
                fitWidth={fitWidth}
                numberOfLines={2}>
                {name.text}
            </AppText>
            <Romanization text={romanization} />
            {hasTranslation && translation !== undefined && <AppText variant="body">({translation})</AppText>}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.small},
    centered: {justifyContent: 'center'},
});
