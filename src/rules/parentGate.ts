import {pickItem, type RandomSource} from './random';

const DIGITS = [1, 2, 3, 4, 5, 6, 7, 8, 9];

export const MAX_ANSWER_LENGTH = 3;

export type GateChallenge = {firstAddend: number; secondAddend: number};

/** Two two-digit addends whose ones digits produce a carry. */
export function createGateChallenge(getRandom: RandomSource): GateChallenge {
    const firstOnesDigit = pickItem(DIGITS, getRandom);
    const carryDigits = DIGITS.filter(digit => firstOnesDigit + digit >= 10);
    return {
        firstAddend: pickItem(DIGITS, getRandom) * 10 + firstOnesDigit,
        secondAddend: pickItem(DIGITS, getRandom) * 10 + pickItem(carryDigits, getRandom),
    };
}

export function isGateAnswerCorrect({firstAddend, secondAddend}: GateChallenge, answer: string): boolean {
    return Number(answer) === firstAddend + secondAddend;
}
