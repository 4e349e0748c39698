import {type Dispatch, memo, type ReactElement, useDeferredValue} from 'react';
import {StyleSheet} from 'react-native';
import {PopIn} from '../../../../components/motion/PopIn';
import {useThrottledPress} from '../../../../hooks/useThrottledPress';
import type {WordAction} from '../../../../rules/puzzles/word';
import type {Rect} from '../Puzzle/geometry';
import type {ItemState} from '../Puzzle/itemState';
import {MovingView} from '../Puzzle/MovingView';
import {CurrentItemStateContext} from '../Puzzle/PuzzleButton';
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
    const deferredRect = useDeferredValue(rect);
    const deferredState = useDeferredValue(state);
    const isInTray = deferredState === 'idle';
    const handlePress = useThrottledPress(() => dispatch({type: isInTray ? 'placeTile' : 'removeTile', tileIndex}));

    return (
        <CurrentItemStateContext value={state}>
            <MovingView rect={deferredRect}>
                <PopIn style={StyleSheet.absoluteFill}>
                    <LetterTile
                        testID={isInTray ? 'tray-tile' : 'placed-tile'}
                        text={text}
                        rect={deferredRect}
                        state={deferredState}
                        onPress={handlePress}
                    />
                </PopIn>
            </MovingView>
        </CurrentItemStateContext>
    );
});
