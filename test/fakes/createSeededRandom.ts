const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;
const WARM_UP_STEP_COUNT = 3;

/** A Lehmer generator. Equal values of `seed`, a non-negative integer, give equal sequences. */
export function createSeededRandom(seed: number) {
    let state = (seed % (MODULUS - 1)) + 1;

    function getRandom() {
        state = (state * MULTIPLIER) % MODULUS;
        return state / MODULUS;
    }

    // The first values of a small seed are all close to 0.
    for (let step = 0; step < WARM_UP_STEP_COUNT; step++) {
        getRandom();
    }
    return getRandom;
}
