import {memo, type ReactElement} from 'react';
import {AppText} from '../../../../components/AppText';
import {COLORS, HUES} from '../../../../styles/colors';
import {EmptySlot} from '../Puzzle/EmptySlot';
import type {Rect} from '../Puzzle/geometry';

type Props = {rects: Rect[]; currentIndex: number};

export const NumberedSlots = memo(({rects, currentIndex}: Props): ReactElement[] => {
    return rects.map((rect, slotIndex) => {
        const isCurrent = slotIndex === currentIndex;
        return (
            <EmptySlot key={slotIndex} rect={rect} isHighlighted={isCurrent}>
                <AppText
                    variant={isCurrent ? 'display' : 'title'}
                    color={isCurrent ? HUES.blue.fill : COLORS.secondaryText}
                    allowFontScaling={false}>
                    {slotIndex + 1}
                </AppText>
            </EmptySlot>
        );
    });
});
