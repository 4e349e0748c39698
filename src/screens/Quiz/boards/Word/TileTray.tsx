import {Fragment, type ReactElement} from 'react';
import {PopIn} from '../../../../components/motion/PopIn';
import {isTilePlaced, type WordState} from '../../../../rules/puzzles/word';
import {EmptySlot} from '../Puzzle/EmptySlot';
import {getRectStyle, type Rect} from '../Puzzle/geometry';
import {getTileRadius} from './getWordLayout';
import {LetterTile} from './LetterTile';

type Props = {tiles: string[]; rects: Rect[]; state: WordState; onPlace: (tileIndex: number) => void};

/** The tiles to choose from. A placed tile leaves an empty slot, so the others keep their positions. */
export function TileTray({tiles, rects, state, onPlace}: Props): ReactElement[] {
    return rects.map((rect, tileIndex) => (
        <Fragment key={tileIndex}>
            <EmptySlot rect={rect} radius={getTileRadius(rect)} />
            {!isTilePlaced(state, tileIndex) && (
                <PopIn style={getRectStyle(rect)}>
                    <LetterTile
                        testID="tray-tile"
                        text={tiles[tileIndex]}
                        rect={rect}
                        state="idle"
                        onPress={() => onPlace(tileIndex)}
                    />
                </PopIn>
            )}
        </Fragment>
    ));
}
