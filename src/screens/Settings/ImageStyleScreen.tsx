import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {FoodImage} from '../../components/FoodImage';
import {Grid} from '../../components/Grid';
import {ImageStylePicker} from '../../components/ImageStylePicker';
import {PicturePanel} from '../../components/PicturePanel';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {getFood} from '../../data/foods';
import {useScreenSize} from '../../hooks/useScreenSize';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectProfile} from '../../store/profileSelectors';
import {changeSettings} from '../../store/profileSlice';
import {CATEGORY_HUES} from '../../styles/categoryHues';
import {Explanation} from './Explanation';

const CHOICE_IMAGE_SIZES = {compact: 64, regular: 120, tablet: 170};
const PREVIEW_FOODS = ['orange', 'broccoli', 'banana', 'walnut'].map(getFood);

export function ImageStyleScreen(): ReactElement {
    const {t} = useTranslation();
    const dispatch = useAppDispatch();
    const {sizeClass} = useScreenSize();
    const {imageStyle, uiLanguage} = useAppSelector(selectProfile);

    return (
        <Screen>
            <ScreenHeader title={t('settings.imageStyle.title')} />
            <Explanation text={t('settings.imageStyle.explanation')} />
            <ImageStylePicker
                selectedStyle={imageStyle}
                imageSize={CHOICE_IMAGE_SIZES[sizeClass]}
                onSelect={selectedStyle => dispatch(changeSettings({imageStyle: selectedStyle}))}
            />
            <AppText variant="section" role="heading">
                {t('settings.imageStyle.preview')}
            </AppText>
            <Grid key={imageStyle} columnCount={2} fillsHeight>
                {PREVIEW_FOODS.map(({id, categoryId, names}) => (
                    <PicturePanel key={id} hue={CATEGORY_HUES[categoryId]} label={names[uiLanguage]}>
                        {pictureSize => <FoodImage foodId={id} variant={imageStyle} size={pictureSize} />}
                    </PicturePanel>
                ))}
            </Grid>
        </Screen>
    );
}
