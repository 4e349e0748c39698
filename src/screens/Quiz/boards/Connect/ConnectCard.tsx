import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {FoodImage} from '../../../../components/FoodImage';
import {PopIn, STAGGER_MS} from '../../../../components/motion/PopIn';
import type {ImageStyle} from '../../../../entities/ImageStyle';
import {useFoodLabels} from '../../../../hooks/useFoodLabels';
import {BORDER_WIDTH, EDGE_HEIGHT} from '../../../../styles/metrics';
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
    const pictureSize = Math.min(rect.width, rect.height) - EDGE_HEIGHT - 2 * BORDER_WIDTH;

    return (
        <PopIn delayMs={rowIndex * STAGGER_MS} style={styles.filled}>
            <PuzzleCard testID={`${column}-${foodId}`} name={name} state={state} onPress={onPress}>
                {column === 'name' ? (
                    <NameFace foodId={foodId} cardSize={rect} />
                ) : (
                    <FoodImage foodId={foodId} variant={imageStyle} size={pictureSize} />
                )}
            </PuzzleCard>
        </PopIn>
    );
}

const styles = StyleSheet.create({
    filled: {flex: 1},
});
