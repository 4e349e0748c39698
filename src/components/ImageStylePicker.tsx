import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IMAGE_STYLES, type ImageStyle} from '../entities/ImageStyle';
import {AppText} from './AppText';
import {ChoiceCard} from './ChoiceCard';
import {FoodImage} from './FoodImage';
import {Grid} from './Grid';
import {MASCOT_FOOD_ID} from './Mascot';

type Props = {
    selectedStyle: ImageStyle;
    imageSize: number;
    isInline?: boolean;
    onSelect: (imageStyle: ImageStyle) => void;
};

export function ImageStylePicker({selectedStyle, imageSize, isInline, onSelect}: Props): ReactElement {
    const {t} = useTranslation();

    return (
        <Grid columnCount={IMAGE_STYLES.length}>
            {IMAGE_STYLES.map(imageStyle => (
                <ChoiceCard
                    key={imageStyle}
                    label={t(`imageStyle.${imageStyle}`)}
                    isSelected={imageStyle === selectedStyle}
                    isInline={isInline}
                    onSelect={() => onSelect(imageStyle)}>
                    <FoodImage foodId={MASCOT_FOOD_ID} variant={imageStyle} size={imageSize} />
                    <AppText variant="label" isCentered>
                        {t(`imageStyle.${imageStyle}`)}
                    </AppText>
                </ChoiceCard>
            ))}
        </Grid>
    );
}
