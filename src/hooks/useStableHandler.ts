import {useCallback, useLayoutEffect, useRef} from 'react';

/**
 * Returns a function that keeps its identity and calls the latest `handler`. A list creates a new closure for each
 * item on every render, which would otherwise re-render every item.
 */
export function useStableHandler<Args extends unknown[]>(handler: (...args: Args) => void): (...args: Args) => void {
    const handlerRef = useRef(handler);

    useLayoutEffect(() => {
        handlerRef.current = handler;
    });

    return useCallback((...args: Args) => handlerRef.current(...args), []);
}
