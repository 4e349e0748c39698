import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CategoryId} from '../entities/Category';
import {useCategorySummary} from '../hooks/useCategorySummary';
import {CATEGORY_HUES} from '../styles/categoryHues';
import {COLORS} from '../styles/colors';
import {RADII, SPACING} from '../styles/metrics';
import type {TextVariant} from '../styles/typography';
import {AppText} from './AppText';
import {ProgressBar} from './ProgressBar';

type Props = {categoryId: CategoryId; title: string; titleVariant: TextVariant};

/** A category's learned foods as a count and a bar. The row around it carries the accessibility label. */
export function CategoryProgressBar({categoryId, title, titleVariant}: Props): ReactElement {
    const {label, learnedCount, foodCount} = useCategorySummary(categoryId);

    return (
        <View aria-hidden style={styles.container}>
            <View style={styles.titleRow}>
                <AppText variant={titleVariant}>{title}</AppText>
                <AppText variant="label" color={COLORS.secondaryText}>
                    {`${learnedCount} / ${foodCount}`}
                </AppText>
            </View>
            <View style={styles.outline}>
                <ProgressBar value={learnedCount} maxValue={foodCount} label={label} hue={CATEGORY_HUES[categoryId]} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: {flex: 1, gap: SPACING.tiny},
    titleRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: SPACING.tiny,
        paddingHorizontal: SPACING.tiny,
    },
    outline: {padding: 3, borderRadius: RADII.round, backgroundColor: COLORS.surface},
});
