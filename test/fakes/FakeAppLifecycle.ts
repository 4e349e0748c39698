import type {AppLifecycle, LifecycleState} from '../../src/services/AppLifecycle';

type Listener = (state: LifecycleState) => void;

export class FakeAppLifecycle implements AppLifecycle {
    private readonly listeners = new Set<Listener>();

    addListener(listener: Listener) {
        this.listeners.add(listener);
        return () => {
            this.listeners.delete(listener);
        };
    }

    emitState(state: LifecycleState) {
        [...this.listeners].forEach(listener => listener(state));
    }
}
