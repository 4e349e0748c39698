import {type ReactElement, useDeferredValue} from 'react';
import type {CardsQuestion} from '../../../../entities/Question';
import {usePausableTimeout} from '../../../../hooks/usePausableTimeout';
import {useScreenSize} from '../../../../hooks/useScreenSize';
import {hasMismatch, INITIAL_CARDS_STATE, isCardFaceUp, reduceCards} from '../../../../rules/puzzles/cards';
import {findAnswer} from '../../../../rules/puzzles/PuzzleAnswer';
import type {BoardProps} from '../BoardProps';
import type {Rect} from '../Puzzle/geometry';
import {getGridRects} from '../Puzzle/getGridRects';
import {PuzzleFrame} from '../Puzzle/PuzzleFrame';
import {useBoardReducer} from '../useBoardReducer';
import {CardsFooter} from './CardsFooter';
import {FlipCard} from './FlipCard';

const MISMATCH_DURATION_MS = 1300;
const CARD_ASPECT_RATIO = {min: 0.75, max: 1.1};

export function CardsBoard(props: BoardProps<CardsQuestion>): ReactElement {
    const {question, phase, isPaused, imageStyle} = props;
    const {cardFoodIds} = question;
    const {gap} = useScreenSize();
    const [state, dispatch] = useBoardReducer(props, reduceCards, INITIAL_CARDS_STATE);
    const deferredState = useDeferredValue(state);

    usePausableTimeout(
        () => dispatch({type: 'clearMismatch'}),
        hasMismatch(state) ? MISMATCH_DURATION_MS : null,
        isPaused,
    );

    function flipCard(cardIndex: number): void {
        dispatch({type: 'flipCard', cardIndex});
    }

    function renderCards(cardRects: Rect[]): ReactElement[] {
        return cardFoodIds.map((foodId, cardIndex) => (
            <FlipCard
                key={cardIndex}
                cardIndex={cardIndex}
                foodId={foodId}
                imageStyle={imageStyle}
                rect={cardRects[cardIndex]}
                isFaceUp={isCardFaceUp(state, cardIndex, question)}
                isFlipped={deferredState.faceUpIndexes.includes(cardIndex)}
                isMatched={findAnswer(deferredState.answers, foodId) !== undefined}
                onFlip={flipCard}
            />
        ));
    }

    return (
        <PuzzleFrame
            question={question}
            getLayout={area => getGridRects(area, {cellCount: cardFoodIds.length, gap, aspectRatio: CARD_ASPECT_RATIO})}
            phase={phase}
            footer={<CardsFooter lastMatchedId={deferredState.answers.at(-1)?.foodId} />}>
            {renderCards}
        </PuzzleFrame>
    );
}
