import type {Food} from '../entities/Food';
import type {CardsQuestion, ConnectQuestion, SequenceQuestion} from '../entities/Question';
import {getBoardSizes, getSequenceLengths, partitionTargets} from '../rules/boardPartition';
import {shuffleItems, shuffleSolution} from '../rules/random';
import type {QuestionContext} from './QuestionContext';

function createBoards(targets: Food[], boardSizes: number[], {language, getRandom}: QuestionContext): string[][] {
    const boards = partitionTargets(targets, boardSizes, language);
    return boards.map(foods => shuffleItems(foods, getRandom).map(food => food.id));
}

export function createCardsQuestions(targets: Food[], context: QuestionContext): CardsQuestion[] {
    return createBoards(targets, getBoardSizes(targets.length), context).map(targetIds => ({
        kind: 'cards',
        targetIds,
        cardFoodIds: shuffleItems([...targetIds, ...targetIds], context.getRandom),
    }));
}

export function createConnectQuestions(targets: Food[], context: QuestionContext): ConnectQuestion[] {
    return createBoards(targets, getBoardSizes(targets.length), context).map(targetIds => ({
        kind: 'connect',
        targetIds,
        pictureIds: shuffleSolution(targetIds, context.getRandom),
    }));
}

export function createSequenceQuestions(targets: Food[], context: QuestionContext): SequenceQuestion[] {
    return createBoards(targets, getSequenceLengths(targets.length), context).map(targetIds => ({
        kind: 'sequence',
        targetIds,
        // The solved order stays possible; otherwise a sequence of two would always be offered reversed.
        pictureIds: shuffleItems(targetIds, context.getRandom),
    }));
}
