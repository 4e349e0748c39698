import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {ChoiceCard} from '../../../components/ChoiceCard';
import {FoodImage} from '../../../components/FoodImage';
import {Grid} from '../../../components/Grid';
import {CATEGORIES} from '../../../data/categories';
import type {CategoryId} from '../../../entities/Category';
import {useScreenSize} from '../../../hooks/useScreenSize';
import {useAppSelector} from '../../../store/hooks';
import {selectUiLanguage} from '../../../store/profileSelectors';
import {countWords} from '../../../styles/countWords';

const ICON_SIZES = {compact: 40, regular: 66, tablet: 128};
const ALL_ICON_FOOD_IDS = ['broccoli', 'orange'];

type Props = {selectedId: CategoryId | null; onSelect: (categoryId: CategoryId | null) => void};

export function CategoryPicker({selectedId, onSelect}: Props): ReactElement {
    const {t} = useTranslation();
    const uiLanguage = useAppSelector(selectUiLanguage);
    const iconSize = ICON_SIZES[useScreenSize().sizeClass];
    const choices = [
        {id: null, name: t('setup.allCategories'), iconFoodIds: ALL_ICON_FOOD_IDS},
        ...CATEGORIES.map(({id, names, iconFoodId}) => ({id, name: names[uiLanguage], iconFoodIds: [iconFoodId]})),
    ];

    return (
        <Grid columnCount={3}>
            {choices.map(({id, name, iconFoodIds}) => (
                <ChoiceCard key={name} label={name} isSelected={id === selectedId} onSelect={() => onSelect(id)}>
                    <View style={styles.icons}>
                        {iconFoodIds.map(foodId => (
                            <FoodImage
                                key={foodId}
                                foodId={foodId}
                                variant="toy"
                                size={iconSize}
                                style={{marginHorizontal: -iconSize / 4}}
                            />
                        ))}
                    </View>
                    <View style={styles.name}>
                        <AppText variant="label" numberOfLines={countWords(name)} isCentered>
                            {name}
                        </AppText>
                    </View>
                </ChoiceCard>
            ))}
        </Grid>
    );
}

const styles = StyleSheet.create({
    icons: {flexDirection: 'row'},
    name: {flexGrow: 1, alignSelf: 'stretch', justifyContent: 'center'},
});
