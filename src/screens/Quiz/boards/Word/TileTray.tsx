import {type Dispatch, Fragment, type ReactElement} from 'react';
import {isTilePlaced, type WordAction, type WordState} from '../../../../rules/puzzles/word';
import {EmptySlot} from '../Puzzle/EmptySlot';
import type {Rect} from '../Puzzle/geometry';
import {getTileRadius} from './getWordLayout';
import {WordTile} from './WordTile';

type Props = {tiles: string[]; rects: Rect[]; state: WordState; dispatch: Dispatch<WordAction>};

/** The tiles to choose from. A placed tile leaves an empty slot, so the others keep their positions. */
export function TileTray({tiles, rects, state, dispatch}: Props): ReactElement[] {
    return rects.map((rect, tileIndex) => (
        <Fragment key={tileIndex}>
            <EmptySlot rect={rect} radius={getTileRadius(rect)} />
            {!isTilePlaced(state, tileIndex) && (
                <WordTile
                    tileIndex={tileIndex}
                    text={tiles[tileIndex]}
                    trayRect={rect}
                    state="idle"
                    dispatch={dispatch}
                />
            )}
        </Fragment>
    ));
}
