import type {Outcome} from '../../entities/Outcome';
import type {CardAppearance} from '../Card';

/**
 * An option is 'revealed' when it is correct but was not chosen. It is 'dimmed' when a hint removed it, or in feedback
 * when it is neither chosen nor correct.
 */
export type OptionState = 'idle' | 'dimmed' | 'revealed' | Outcome;

export const OPTION_APPEARANCES: Record<OptionState, CardAppearance> = {
    idle: {variant: 'plain'},
    dimmed: {variant: 'plain'},
    revealed: {variant: 'outlined', hue: 'green'},
    correct: {variant: 'outlined', hue: 'green'},
    wrong: {variant: 'outlined', hue: 'red'},
};

const OPTION_OUTCOMES: Record<OptionState, Outcome | null> = {
    idle: null,
    dimmed: null,
    revealed: 'correct',
    correct: 'correct',
    wrong: 'wrong',
};

export function getOptionOutcome(state: OptionState): Outcome | null {
    return OPTION_OUTCOMES[state];
}
