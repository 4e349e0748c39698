export interface Accessibility {
    isScreenReaderEnabled(): boolean;
    isReduceMotionEnabled(): boolean;
    /** Calls `listener` when either setting changes. Returns a function that removes the listener. */
    addListener(listener: () => void): () => void;
    announceText(text: string): void;
}
