import type {ReactElement} from 'react';
import type {ImageStyle} from '../../../../entities/ImageStyle';
import type {SequenceState} from '../../../../rules/puzzles/sequence';
import {getAnsweredState} from '../Puzzle/itemState';
import type {SequenceLayout} from './getSequenceLayout';
import {RecallPicture} from './RecallPicture';

type Props = {
    pictureIds: string[];
    imageStyle: ImageStyle;
    layout: SequenceLayout;
    state: SequenceState;
    onTap: (foodId: string) => void;
};

/** The pictures to tap in order. Each answered one moves to its numbered slot. */
export function RecallPictures({pictureIds, imageStyle, layout, state, onTap}: Props): ReactElement[] {
    return pictureIds.map((foodId, pictureIndex) => {
        const slotIndex = state.answers.findIndex(answer => answer.foodId === foodId);
        const isAnswered = slotIndex !== -1;
        const unansweredState = state.wrongFoodId === foodId ? 'wrong' : 'idle';
        return (
            <RecallPicture
                key={foodId}
                foodId={foodId}
                imageStyle={imageStyle}
                rect={isAnswered ? layout.slotRects[slotIndex] : layout.pictureRects[pictureIndex]}
                state={isAnswered ? getAnsweredState(state.answers[slotIndex]) : unansweredState}
                onTap={onTap}
            />
        );
    });
}
