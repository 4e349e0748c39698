import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Grid} from '../../../../components/Grid';
import {MeasuredView} from '../../../../components/MeasuredView';
import type {OptionQuestion} from '../../../../entities/Question';
import {useFoodLabels} from '../../../../hooks/useFoodLabels';
import type {BoardProps} from '../BoardProps';
import {PictureOption} from './PictureOption';
import {type Option, useOptions} from './useOptions';

const MAX_HEIGHT_TO_WIDTH_RATIO = 1.25;

export function PictureOptionGrid(props: BoardProps<OptionQuestion>): ReactElement {
    const {question, imageStyle} = props;
    const {t} = useTranslation();
    const getFoodLabels = useFoodLabels();
    const options = useOptions(props);

    // In Find the Photo, a label with the food's name would give the answer away.
    function getPictureName({foodId, optionIndex}: Option): string {
        return question.kind === 'photo'
            ? t('play.pictureNumber', {number: optionIndex + 1})
            : getFoodLabels(foodId).name.text;
    }

    return (
        <MeasuredView>
            {({width, height}) => (
                <View style={{width, height: Math.min(height, width * MAX_HEIGHT_TO_WIDTH_RATIO)}}>
                    <Grid columnCount={2} fillsHeight>
                        {options.map(option => (
                            <PictureOption
                                key={option.foodId}
                                {...option}
                                imageStyle={imageStyle}
                                name={getPictureName(option)}
                            />
                        ))}
                    </Grid>
                </View>
            )}
        </MeasuredView>
    );
}
