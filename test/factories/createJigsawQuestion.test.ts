import {createJigsawQuestion} from '../../src/factories/createJigsawQuestion';
import {createFood} from '../fixtures/createFood';
import {createContext} from './createContext';

it.each([
    [1, [0, 1, 2, 3]],
    [2, [0, 1, 2, 3, 4, 5]],
    [3, [0, 1, 2, 3, 4, 5, 6, 7, 8]],
] as const)('cuts a food of difficulty %i into the pieces %j', (difficulty, expectedIndexes) => {
    const {trayPieceIndexes} = createJigsawQuestion(createFood('apple', {difficulty}), createContext([]));

    expect(trayPieceIndexes.sort()).toEqual(expectedIndexes);
});
