import {createContext} from 'react';
import type {OptionState} from './optionState';

/** The current state by option index. It recolours a tapped button without rendering the views around it. */
export const OptionStatesContext = createContext<OptionState[]>([]);
