export type Emitter<Event> = {
    addListener: (listener: (event: Event) => void) => () => void;
    emitEvent: (event: Event) => void;
};

export function createEmitter<Event = void>(): Emitter<Event> {
    const listeners = new Set<(event: Event) => void>();

    return {
        addListener(listener) {
            listeners.add(listener);
            return () => {
                listeners.delete(listener);
            };
        },
        emitEvent: event => [...listeners].forEach(listener => listener(event)),
    };
}
