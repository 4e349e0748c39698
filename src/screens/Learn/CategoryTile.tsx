import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {CategoryProgressBar} from '../../components/CategoryProgressBar';
import {FoodImage} from '../../components/FoodImage';
import {PressableCard} from '../../components/PressableCard';
import {getCategory} from '../../data/categories';
import type {CategoryId} from '../../entities/Category';
import {useCategorySummary} from '../../hooks/useCategorySummary';
import {useScreenSize} from '../../hooks/useScreenSize';
import {useNavigator} from '../../navigation/useNavigator';
import {CATEGORY_HUES} from '../../styles/categoryHues';

const ICON_SIZES = {compact: 76, regular: 112, tablet: 176};

export function CategoryTile({categoryId}: {categoryId: CategoryId}): ReactElement {
    const navigator = useNavigator();
    const {sizeClass, gap} = useScreenSize();
    const {name, label} = useCategorySummary(categoryId);

    return (
        <PressableCard
            label={label}
            variant="tint"
            hue={CATEGORY_HUES[categoryId]}
            onPress={() => navigator.pushScreen({name: 'Learn/Album', categoryId})}
            style={styles.tile}
            faceStyle={[styles.face, {gap: gap / 2, paddingLeft: gap / 2, paddingRight: gap}]}>
            <FoodImage foodId={getCategory(categoryId).iconFoodId} variant="toy" size={ICON_SIZES[sizeClass]} />
            <CategoryProgressBar categoryId={categoryId} title={name} titleVariant="option" />
        </PressableCard>
    );
}

const styles = StyleSheet.create({
    tile: {flexGrow: 1},
    face: {flexDirection: 'row', alignItems: 'center'},
});
