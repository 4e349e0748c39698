import {usePausableTimeout} from '../../../../hooks/usePausableTimeout';

const MISTAKE_DURATION_MS = 900;

/** Clears the mark of a wrong move after MISTAKE_DURATION_MS of time not paused. */
export function useMistakeTimeout(
    dispatch: (action: {type: 'clearMistake'}) => void,
    hasMistake: boolean,
    isPaused: boolean,
): void {
    usePausableTimeout(() => dispatch({type: 'clearMistake'}), hasMistake ? MISTAKE_DURATION_MS : null, isPaused);
}
