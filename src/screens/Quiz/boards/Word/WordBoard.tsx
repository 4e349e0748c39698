import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PillButton} from '../../../../components/PillButton';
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
import {getRectStyle} from '../Puzzle/geometry';
import type {ItemState} from '../Puzzle/itemState';
import {PuzzleFrame} from '../Puzzle/PuzzleFrame';
import {useBoardReducer} from '../useBoardReducer';
import {getWordLayout, type WordLayout} from './getWordLayout';
import {SlotRow} from './SlotRow';
import {SolutionRow} from './SolutionRow';
import {TileTray} from './TileTray';
import {WordPicture} from './WordPicture';
import {WordTile} from './WordTile';

const TILE_SIZES = {compact: 56, regular: 76, tablet: 108};

export function WordBoard(props: BoardProps<WordQuestion>): ReactElement {
    const {question, phase, imageStyle} = props;
    const {targetId, slots, tiles} = question;
    const {t} = useTranslation();
    const {sizeClass, gap} = useScreenSize();
    const [state, dispatch] = useBoardReducer(props, reduceWord, INITIAL_WORD_STATE);
    const answer = state.answers.at(0);

    function getPlacedTileState(placement: Placement): ItemState {
        if (answer?.isCorrect) {
            return 'correct';
        }
        return answer && !isPlacementCorrect(placement, question) ? 'wrong' : 'selected';
    }

    function renderPuzzle({pictureRect, slotRects, tileRects, solutionRects}: WordLayout): ReactElement {
        return (
            <>
                <View style={getRectStyle(pictureRect)}>
                    <WordPicture foodId={targetId} imageStyle={imageStyle} />
                </View>
                <SlotRow slots={slots} rects={slotRects} highlightedIndex={getEmptySlotIndexes(state, question)[0]} />
                {answer && !answer.isCorrect ? (
                    <SolutionRow slots={slots} rects={solutionRects} />
                ) : (
                    <TileTray tiles={tiles} rects={tileRects} state={state} dispatch={dispatch} />
                )}
                {state.placements.map(({tileIndex, slotIndex}) => (
                    <WordTile
                        key={tileIndex}
                        tileIndex={tileIndex}
                        text={tiles[tileIndex]}
                        trayRect={tileRects[tileIndex]}
                        slotRect={slotRects[slotIndex]}
                        state={getPlacedTileState({tileIndex, slotIndex})}
                        dispatch={dispatch}
                    />
                ))}
            </>
        );
    }

    const undoButton = (
        <PillButton
            text={t('puzzle.word.undo')}
            icon="delete-left"
            isDisabled={state.placements.length === 0}
            onPress={() => dispatch({type: 'undoPlacement'})}
        />
    );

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
