import {useDeferredValue} from 'react';
import type {OptionState} from './optionState';

/** Defers `states` for the views around the buttons, except when `isFeedback` renders those views anyway. */
export function useDeferredStates(states: OptionState[], isFeedback: boolean): OptionState[] {
    const deferredStates = useDeferredValue(states);
    return isFeedback ? states : deferredStates;
}
