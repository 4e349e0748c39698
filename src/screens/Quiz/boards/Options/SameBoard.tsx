import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {FoodImage} from '../../../../components/FoodImage';
import {PicturePanel} from '../../../../components/PicturePanel';
import type {SameQuestion} from '../../../../entities/Question';
import {useFoodLabels} from '../../../../hooks/useFoodLabels';
import type {BoardProps} from '../BoardProps';
import {PicturePrompt} from './PicturePrompt';
import {PictureOptionGrid} from './PictureOptionGrid';

export function SameBoard(props: BoardProps<SameQuestion>): ReactElement {
    const {question, imageStyle} = props;
    const getFoodLabels = useFoodLabels();

    return (
        <>
            <PicturePrompt question={question}>
                <PicturePanel hue="green" label={getFoodLabels(question.targetId).name.text}>
                    {size => <FoodImage foodId={question.targetId} variant={imageStyle} size={size} />}
                </PicturePanel>
            </PicturePrompt>
            <View style={styles.options}>
                <PictureOptionGrid {...props} />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    options: {flex: 1.35},
});
