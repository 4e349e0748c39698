import {memo, type ReactElement, useDeferredValue} from 'react';
import {StyleSheet} from 'react-native';
import {PopIn} from '../../../../components/motion/PopIn';
import {OptionPicture} from '../../../../components/play/OptionPicture';
import type {ImageStyle} from '../../../../entities/ImageStyle';
import {useFoodLabels} from '../../../../hooks/useFoodLabels';
import type {Rect} from '../Puzzle/geometry';
import type {ItemState} from '../Puzzle/itemState';
import {MovingView} from '../Puzzle/MovingView';
import {CurrentItemStateContext} from '../Puzzle/PuzzleButton';
import {PuzzleCard} from '../Puzzle/PuzzleCard';

type Props = {foodId: string; imageStyle: ImageStyle; rect: Rect; state: ItemState; onTap: (foodId: string) => void};

export const RecallPicture = memo(({foodId, imageStyle, rect, state, onTap}: Props): ReactElement => {
    const getFoodLabels = useFoodLabels();
    const deferredRect = useDeferredValue(rect);
    const deferredState = useDeferredValue(state);

    return (
        <CurrentItemStateContext value={state}>
            <MovingView rect={deferredRect}>
                <PopIn style={StyleSheet.absoluteFill}>
                    <PuzzleCard
                        testID={`picture-${foodId}`}
                        name={getFoodLabels(foodId).name.text}
                        state={deferredState}
                        onPress={() => onTap(foodId)}>
                        <OptionPicture foodId={foodId} imageStyle={imageStyle} state="idle" />
                    </PuzzleCard>
                </PopIn>
            </MovingView>
        </CurrentItemStateContext>
    );
});
