import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {FoodImage} from '../../components/FoodImage';
import {LearnedBadge} from '../../components/graphics/LearnedBadge';
import {IconButton} from '../../components/IconButton';
import {PicturePanel} from '../../components/PicturePanel';
import {getFood} from '../../data/foods';
import {useScreenSize} from '../../hooks/useScreenSize';
import {useTouchSize} from '../../hooks/useTouchSize';
import {CATEGORY_HUES} from '../../styles/categoryHues';
import {EDGE_HEIGHT, RADII} from '../../styles/metrics';
import {CardCaption} from './CardCaption';
import {TranslationList} from './TranslationList';
import {useAlbumEntry} from './useAlbumEntry';

type Props = {foodId: string; showsAllLanguages: boolean; onToggleLanguages: () => void};

export function FoodCard({foodId, showsAllLanguages, onToggleLanguages}: Props): ReactElement {
    const {t} = useTranslation();
    const {isLandscape, gap} = useScreenSize();
    const touchSize = useTouchSize();
    const {label, imageStyle, isLearned} = useAlbumEntry(foodId);

    return (
        <Card
            radius={RADII.panel}
            style={styles.flexible}
            faceStyle={[{padding: gap, columnGap: gap}, isLandscape && styles.row]}>
            <View style={[styles.flexible, {minHeight: touchSize + EDGE_HEIGHT + gap * 2}]}>
                <PicturePanel hue={CATEGORY_HUES[getFood(foodId).categoryId]} label={label} style={styles.picture}>
                    {pictureSize => <FoodImage foodId={foodId} variant={imageStyle} size={pictureSize} />}
                </PicturePanel>
                {isLearned && (
                    <View style={[styles.corner, {top: gap, left: gap}]}>
                        <LearnedBadge size={touchSize} />
                    </View>
                )}
                <View style={[styles.corner, {top: gap, right: gap}]}>
                    <IconButton
                        icon={showsAllLanguages ? 'xmark' : 'language'}
                        label={t(showsAllLanguages ? 'learn.hideLanguages' : 'learn.showLanguages')}
                        onPress={onToggleLanguages}
                    />
                </View>
            </View>
            <View style={[styles.names, isLandscape && styles.flexible]}>
                {showsAllLanguages ? <TranslationList foodId={foodId} /> : <CardCaption foodId={foodId} />}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    flexible: {flex: 1},
    row: {flexDirection: 'row'},
    picture: {borderRadius: RADII.button},
    corner: {position: 'absolute'},
    names: {flexShrink: 1, justifyContent: 'center'},
});
