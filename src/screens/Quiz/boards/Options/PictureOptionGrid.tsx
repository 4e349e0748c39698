import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Grid} from '../../../../components/Grid';
import {MeasuredView} from '../../../../components/MeasuredView';
import {OptionStatesContext} from '../../../../components/play/OptionStatesContext';
import type {OptionQuestion} from '../../../../entities/Question';
import type {BoardProps} from '../BoardProps';
import {PictureOption} from './PictureOption';
import {useOptions} from './useOptions';

const MAX_HEIGHT_TO_WIDTH_RATIO = 1.25;

export function PictureOptionGrid(props: BoardProps<OptionQuestion>): ReactElement {
    const {question, imageStyle} = props;
    const {states, options} = useOptions(props);

    return (
        <OptionStatesContext value={states}>
            <MeasuredView>
                {({width, height}) => (
                    <View style={{width, height: Math.min(height, width * MAX_HEIGHT_TO_WIDTH_RATIO)}}>
                        <Grid columnCount={2} fillsHeight>
                            {options.map(option => (
                                <PictureOption
                                    key={option.foodId}
                                    {...option}
                                    imageStyle={imageStyle}
                                    isNameHidden={question.kind === 'photo'}
                                />
                            ))}
                        </Grid>
                    </View>
                )}
            </MeasuredView>
        </OptionStatesContext>
    );
}
