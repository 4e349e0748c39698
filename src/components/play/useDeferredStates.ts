import {useDeferredValue} from 'react';
import type {OptionState} from './optionState';

/** The states for the views around the buttons. The feedback renders all of those anyway, so it defers nothing. */
export function useDeferredStates(states: OptionState[], isFeedback: boolean): OptionState[] {
    const deferredStates = useDeferredValue(states);
    return isFeedback ? states : deferredStates;
}
