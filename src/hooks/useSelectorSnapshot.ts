import {useState} from 'react';
import {useStore} from 'react-redux';
import type {RootState} from '../store/createStore';

/** Selects once, on mount. A result screen stays mounted while the session that Retry started slides in over it. */
export function useSelectorSnapshot<Value>(selector: (state: RootState) => Value): Value {
    const store = useStore<RootState>();
    const [snapshot] = useState(() => selector(store.getState()));
    return snapshot;
}
