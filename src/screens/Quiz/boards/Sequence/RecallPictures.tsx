import type {ReactElement} from 'react';
import {PopIn} from '../../../../components/motion/PopIn';
import {OptionPicture} from '../../../../components/play/OptionPicture';
import type {ImageStyle} from '../../../../entities/ImageStyle';
import {useFoodLabels} from '../../../../hooks/useFoodLabels';
import {findAnswer} from '../../../../rules/puzzles/PuzzleAnswer';
import type {SequenceState} from '../../../../rules/puzzles/sequence';
import {getRectStyle} from '../Puzzle/geometry';
import {getAnsweredState, type ItemState} from '../Puzzle/itemState';
import {MoveIn} from '../Puzzle/MoveIn';
import {PuzzleCard} from '../Puzzle/PuzzleCard';
import type {SequenceLayout} from './getSequenceLayout';

type Props = {
    pictureIds: string[];
    imageStyle: ImageStyle;
    layout: SequenceLayout;
    state: SequenceState;
    onTap: (foodId: string) => void;
};

/** The pictures to tap in order. Each answered one moves to its numbered slot. */
export function RecallPictures({pictureIds, imageStyle, layout, state, onTap}: Props): ReactElement {
    const {pictureRects, slotRects} = layout;
    const getFoodLabels = useFoodLabels();

    function renderPicture(foodId: string, itemState: ItemState): ReactElement {
        return (
            <PuzzleCard
                testID={`picture-${foodId}`}
                name={getFoodLabels(foodId).name.text}
                state={itemState}
                onPress={() => onTap(foodId)}>
                <OptionPicture foodId={foodId} imageStyle={imageStyle} state="idle" />
            </PuzzleCard>
        );
    }

    return (
        <>
            {pictureIds.map(
                (foodId, pictureIndex) =>
                    !findAnswer(state.answers, foodId) && (
                        <PopIn key={foodId} style={getRectStyle(pictureRects[pictureIndex])}>
                            {renderPicture(foodId, state.wrongFoodId === foodId ? 'wrong' : 'idle')}
                        </PopIn>
                    ),
            )}
            {state.answers.map((answer, slotIndex) => (
                <MoveIn
                    key={answer.foodId}
                    sourceRect={pictureRects[pictureIds.indexOf(answer.foodId)]}
                    rect={slotRects[slotIndex]}>
                    {renderPicture(answer.foodId, getAnsweredState(answer))}
                </MoveIn>
            ))}
        </>
    );
}
