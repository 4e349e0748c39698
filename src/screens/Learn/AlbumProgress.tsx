import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CategoryProgressBar} from '../../components/CategoryProgressBar';
import {LearnedBadge} from '../../components/graphics/LearnedBadge';
import type {CategoryId} from '../../entities/Category';
import {useCategorySummary} from '../../hooks/useCategorySummary';
import {useScreenSize} from '../../hooks/useScreenSize';
import {CATEGORY_HUES} from '../../styles/categoryHues';
import {HUES} from '../../styles/colors';
import {RADII} from '../../styles/metrics';

export function AlbumProgress({categoryId}: {categoryId: CategoryId}): ReactElement {
    const {t} = useTranslation();
    const {scale, gap} = useScreenSize();
    const {label, learnedCount, foodCount} = useCategorySummary(categoryId);
    const title = t(learnedCount === foodCount ? 'learn.allBadgesEarned' : 'learn.earnBadges');

    return (
        <View
            accessible
            aria-label={`${label}, ${title}`}
            style={[
                styles.banner,
                {gap: gap / 2, padding: gap, backgroundColor: HUES[CATEGORY_HUES[categoryId]].tint},
            ]}>
            <LearnedBadge size={48 * scale} />
            <CategoryProgressBar categoryId={categoryId} title={title} titleVariant="label" />
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {flexDirection: 'row', alignItems: 'center', borderRadius: RADII.card},
});
