import type {Dispatch, ReactElement} from 'react';
import {PopIn} from '../../../../components/motion/PopIn';
import type {WordAction} from '../../../../rules/puzzles/word';
import {getRectStyle, type Rect} from '../Puzzle/geometry';
import type {ItemState} from '../Puzzle/itemState';
import {MoveIn} from '../Puzzle/MoveIn';
import {LetterTile} from './LetterTile';

type Props = {
    tileIndex: number;
    text: string;
    trayRect: Rect;
    /** Undefined while the tile is in the tray. */
    slotRect?: Rect;
    state: ItemState;
    dispatch: Dispatch<WordAction>;
};

/** A tile in the tray, or in the slot that it moved to. */
export function WordTile({tileIndex, text, trayRect, slotRect, state, dispatch}: Props): ReactElement {
    if (slotRect) {
        return (
            <MoveIn sourceRect={trayRect} rect={slotRect}>
                <LetterTile
                    testID="placed-tile"
                    text={text}
                    rect={slotRect}
                    state={state}
                    onPress={() => dispatch({type: 'removeTile', tileIndex})}
                />
            </MoveIn>
        );
    }

    return (
        <PopIn style={getRectStyle(trayRect)}>
            <LetterTile
                testID="tray-tile"
                text={text}
                rect={trayRect}
                state={state}
                onPress={() => dispatch({type: 'placeTile', tileIndex})}
            />
        </PopIn>
    );
}
