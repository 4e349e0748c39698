import {type Dispatch, memo, type ReactElement, useDeferredValue} from 'react';
import {StyleSheet} from 'react-native';
import {PopIn} from '../../../../components/motion/PopIn';
import type {WordAction} from '../../../../rules/puzzles/word';
import type {Rect} from '../Puzzle/geometry';
import type {ItemState} from '../Puzzle/itemState';
import {MovingView} from '../Puzzle/MovingView';
import {LetterTile} from './LetterTile';

type Props = {
    tileIndex: number;
    text: string;
    rect: Rect;
    /** 'idle' while the tile is in the tray. */
    state: ItemState;
    dispatch: Dispatch<WordAction>;
};

/** A tile that a tap moves from the tray to a slot, or back. */
export const WordTile = memo(({tileIndex, text, rect, state, dispatch}: Props): ReactElement => {
    const isInTray = state === 'idle';
    const deferredRect = useDeferredValue(rect);
    // Deferred with `rect`, so that a second tap on a tile that has not moved yet does not undo the first.
    const actionType = useDeferredValue(isInTray ? 'placeTile' : 'removeTile');

    return (
        <MovingView rect={deferredRect}>
            <PopIn style={StyleSheet.absoluteFill}>
                <LetterTile
                    testID={isInTray ? 'tray-tile' : 'placed-tile'}
                    text={text}
                    rect={deferredRect}
                    state={state}
                    onPress={() => dispatch({type: actionType, tileIndex})}
                />
            </PopIn>
        </MovingView>
    );
});
