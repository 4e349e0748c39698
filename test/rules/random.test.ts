import {shuffleSolution} from '../../src/rules/random';

// With this source, the Fisher-Yates shuffle leaves the order unchanged.
const getMaxRandom = () => 0.999;

it('reorders a shuffle that equals the solution', () => {
    expect(shuffleSolution([0, 1, 2, 3], getMaxRandom)).toEqual([3, 0, 1, 2]);
});

it('reorders a shuffle that begins with the solution', () => {
    expect(shuffleSolution(['も', 'も'], getMaxRandom, ['り', 'な'])).toEqual(['な', 'も', 'も', 'り']);
});
