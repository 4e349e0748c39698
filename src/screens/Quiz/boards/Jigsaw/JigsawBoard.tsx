import {type ReactElement, useDeferredValue} from 'react';
import type {JigsawQuestion} from '../../../../entities/Question';
import {useScreenSize} from '../../../../hooks/useScreenSize';
import {INITIAL_JIGSAW_STATE, reduceJigsaw, type JigsawState} from '../../../../rules/puzzles/jigsaw';
import type {BoardProps} from '../BoardProps';
import type {Rect} from '../Puzzle/geometry';
import type {ItemState} from '../Puzzle/itemState';
import {PuzzleFrame} from '../Puzzle/PuzzleFrame';
import {useMistakeTimeout} from '../Puzzle/useMistakeTimeout';
import {useBoardReducer} from '../useBoardReducer';
import {CompletionSparkles} from './CompletionSparkles';
import {getJigsawLayout, type JigsawLayout} from './getJigsawLayout';
import type {Picture} from './PictureCrop';
import {Piece} from './Piece';
import {SkipButton} from './SkipButton';
import {SlotGrid} from './SlotGrid';
import {Tray} from './Tray';

type Scene = {layout: JigsawLayout; picture: Picture};

function getPieceState(state: JigsawState, pieceIndex: number): ItemState {
    if (state.placedIndexes.includes(pieceIndex)) {
        return 'correct';
    }
    if (state.answers.length > 0) {
        return 'revealed';
    }
    if (state.selectedIndex !== pieceIndex) {
        return 'idle';
    }
    return state.wrongSlotIndex === null ? 'selected' : 'wrong';
}

export function JigsawBoard(props: BoardProps<JigsawQuestion>): ReactElement {
    const {question, phase, isPaused, imageStyle} = props;
    const {targetId, trayPieceIndexes} = question;
    const {gap} = useScreenSize();
    const [state, dispatch] = useBoardReducer(props, reduceJigsaw, INITIAL_JIGSAW_STATE);
    const hasSelection = useDeferredValue(state.selectedIndex !== null);
    const isComplete = state.placedIndexes.length === trayPieceIndexes.length;

    useMistakeTimeout(dispatch, state.wrongSlotIndex !== null, isPaused);

    function getScene(area: Rect): Scene {
        const layout = getJigsawLayout(question, area, gap);
        return {layout, picture: {foodId: targetId, imageStyle, size: layout.pictureRect.width}};
    }

    function tapSlot(slotIndex: number): void {
        dispatch({type: 'tapSlot', slotIndex});
    }

    function renderPuzzle({layout, picture}: Scene): ReactElement {
        return (
            <>
                <SlotGrid
                    picture={picture}
                    layout={layout}
                    filledIndexes={state.placedIndexes}
                    isHighlighted={hasSelection}
                    wrongSlotIndex={state.wrongSlotIndex}
                    onTapSlot={tapSlot}
                />
                <Tray rect={layout.trayRect} foodId={targetId} isEmpty={phase === 'feedback'} />
                {trayPieceIndexes.map(pieceIndex => (
                    <Piece
                        key={pieceIndex}
                        pieceIndex={pieceIndex}
                        picture={picture}
                        layout={layout.pieces[pieceIndex]}
                        state={getPieceState(state, pieceIndex)}
                        placementIndex={state.placedIndexes.indexOf(pieceIndex)}
                        isPaused={isPaused}
                        dispatch={dispatch}
                    />
                ))}
                <CompletionSparkles pictureRect={layout.pictureRect} isComplete={isComplete} />
            </>
        );
    }

    const skipButton = <SkipButton onPress={() => dispatch({type: 'skipPicture'})} />;

    return (
        <PuzzleFrame question={question} getLayout={getScene} phase={phase} footer={skipButton}>
            {renderPuzzle}
        </PuzzleFrame>
    );
}
