import type {Difficulty, Food} from '../entities/Food';
import type {JigsawQuestion} from '../entities/Question';
import {shuffleSolution} from '../rules/random';
import type {QuestionContext} from './QuestionContext';

const GRID_SIZES: Record<Difficulty, {rowCount: number; columnCount: number}> = {
    1: {rowCount: 2, columnCount: 2},
    2: {rowCount: 2, columnCount: 3},
    3: {rowCount: 3, columnCount: 3},
};

export function createJigsawQuestion(target: Food, {getRandom}: QuestionContext): JigsawQuestion {
    const {rowCount, columnCount} = GRID_SIZES[target.difficulty];
    const pieceIndexes = Array.from({length: rowCount * columnCount}, (_, pieceIndex) => pieceIndex);
    const trayPieceIndexes = shuffleSolution(pieceIndexes, getRandom);
    return {kind: 'jigsaw', targetId: target.id, rowCount, columnCount, trayPieceIndexes};
}
