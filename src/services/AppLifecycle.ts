export type LifecycleState = 'active' | 'background';

export interface AppLifecycle {
    /** Returns a function that removes the listener. A system permission dialog is not reported as 'background'. */
    addListener(listener: (state: LifecycleState) => void): () => void;
}
