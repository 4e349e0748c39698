import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {PopIn, STAGGER_MS} from '../../../../components/motion/PopIn';
import {OptionPicture} from '../../../../components/play/OptionPicture';
import type {ImageStyle} from '../../../../entities/ImageStyle';
import {useFoodLabels} from '../../../../hooks/useFoodLabels';
import type {ItemState} from '../Puzzle/itemState';
import {PuzzleCard} from '../Puzzle/PuzzleCard';
import type {ItemLayout} from './connectLayout';
import {NameFace} from './NameFace';

type Props = {layout: ItemLayout; imageStyle: ImageStyle; state: ItemState; onPress: () => void};

export function ConnectCard({layout: {item, rowIndex, rect}, imageStyle, state, onPress}: Props): ReactElement {
    const {column, foodId} = item;
    const {t} = useTranslation();
    const getFoodLabels = useFoodLabels();
    // A picture's label must not give its name away.
    const name = column === 'name' ? getFoodLabels(foodId).name.text : t('play.pictureNumber', {number: rowIndex + 1});

    return (
        <PopIn delayMs={rowIndex * STAGGER_MS} style={styles.filled}>
            <PuzzleCard testID={`${column}-${foodId}`} name={name} state={state} onPress={onPress}>
                {column === 'name' ? (
                    <NameFace foodId={foodId} cardSize={rect} />
                ) : (
                    <OptionPicture foodId={foodId} imageStyle={imageStyle} state="idle" />
                )}
            </PuzzleCard>
        </PopIn>
    );
}

const styles = StyleSheet.create({
    filled: {flex: 1},
});
