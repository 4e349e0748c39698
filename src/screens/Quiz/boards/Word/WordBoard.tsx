import {type ReactElement, useDeferredValue} from 'react';
import type {WordQuestion} from '../../../../entities/Question';
import {useScreenSize} from '../../../../hooks/useScreenSize';
import {
    getEmptySlotIndexes,
    INITIAL_WORD_STATE,
    isPlacementCorrect,
    type Placement,
    reduceWord,
} from '../../../../rules/puzzles/word';
import type {BoardProps} from '../BoardProps';
import type {ItemState} from '../Puzzle/itemState';
import {PuzzleFrame} from '../Puzzle/PuzzleFrame';
import {useBoardReducer} from '../useBoardReducer';
import {getWordLayout, type WordLayout} from './getWordLayout';
import {SlotRow} from './SlotRow';
import {TrayArea} from './TrayArea';
import {UndoButton} from './UndoButton';
import {WordPicture} from './WordPicture';
import {WordTile} from './WordTile';

const TILE_SIZES = {compact: 56, regular: 76, tablet: 108};

export function WordBoard(props: BoardProps<WordQuestion>): ReactElement {
    const {question, phase, imageStyle} = props;
    const {targetId, slots, tiles} = question;
    const {sizeClass, gap} = useScreenSize();
    const [state, dispatch] = useBoardReducer(props, reduceWord, INITIAL_WORD_STATE);
    const nextSlotIndex = useDeferredValue(getEmptySlotIndexes(state, question).at(0));
    const canUndo = useDeferredValue(state.placements.length > 0);
    const finalOutcome = state.answers.at(0)?.isCorrect ? 'correct' : 'wrong';
    const outcome = phase === 'feedback' ? finalOutcome : null;

    function getPlacedTileState(placement: Placement): ItemState {
        if (outcome === 'correct') {
            return 'correct';
        }
        return outcome === 'wrong' && !isPlacementCorrect(placement, question) ? 'wrong' : 'selected';
    }

    function renderTiles({slotRects, tileRects}: WordLayout): (ReactElement | null)[] {
        return tiles.map((text, tileIndex) => {
            const placement = state.placements.find(candidate => candidate.tileIndex === tileIndex);
            if (outcome && !placement) {
                return null;
            }
            return (
                <WordTile
                    key={tileIndex}
                    tileIndex={tileIndex}
                    text={text}
                    rect={placement ? slotRects[placement.slotIndex] : tileRects[tileIndex]}
                    state={placement ? getPlacedTileState(placement) : 'idle'}
                    dispatch={dispatch}
                />
            );
        });
    }

    function renderPuzzle(layout: WordLayout): ReactElement {
        return (
            <>
                <WordPicture foodId={targetId} imageStyle={imageStyle} rect={layout.pictureRect} outcome={outcome} />
                <SlotRow slots={slots} rects={layout.slotRects} highlightedIndex={nextSlotIndex} />
                <TrayArea slots={slots} layout={layout} outcome={outcome} />
                {renderTiles(layout)}
            </>
        );
    }

    const undoButton = <UndoButton isDisabled={!canUndo} onPress={() => dispatch({type: 'undoPlacement'})} />;

    return (
        <PuzzleFrame
            question={question}
            getLayout={area => getWordLayout(question, area, TILE_SIZES[sizeClass], gap)}
            phase={phase}
            footer={undoButton}>
            {renderPuzzle}
        </PuzzleFrame>
    );
}
