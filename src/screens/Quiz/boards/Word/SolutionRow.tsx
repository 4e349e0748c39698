import type {ReactElement} from 'react';
import {PopIn, STAGGER_MS} from '../../../../components/motion/PopIn';
import type {WordSlot} from '../../../../entities/Question';
import {getRectStyle, type Rect} from '../Puzzle/geometry';
import {LetterTile} from './LetterTile';
import {SlotRow} from './SlotRow';

type Props = {slots: WordSlot[]; rects: Rect[]};

/** The right spelling, letter by letter. */
export function SolutionRow({slots, rects}: Props): ReactElement {
    return (
        <>
            <SlotRow slots={slots} rects={rects} />
            {slots.map(
                ({text, isPrefilled}, slotIndex) =>
                    !isPrefilled && (
                        <PopIn key={slotIndex} delayMs={slotIndex * STAGGER_MS} style={getRectStyle(rects[slotIndex])}>
                            <LetterTile testID="solution-tile" text={text} rect={rects[slotIndex]} state="correct" />
                        </PopIn>
                    ),
            )}
        </>
    );
}
