export const MIN_TRANSITION_MS = 350;
const MAX_TRANSITION_MS = 2000;

/** Tracks screen transitions across all screens, so that the second tap of a double tap can be ignored. */
export interface TransitionTracker {
    /** The transition lasts until `completion` settles, within MIN_TRANSITION_MS and MAX_TRANSITION_MS. */
    trackTransition(completion: Promise<unknown>): Promise<void>;
    isTransitioning(): boolean;
}

function waitMs(durationMs: number): Promise<void> {
    return new Promise(resolve => setTimeout(resolve, durationMs));
}

export function createTransitionTracker(onTransitionStart: () => void): TransitionTracker {
    let pendingCount = 0;

    return {
        async trackTransition(completion) {
            onTransitionStart();
            pendingCount += 1;
            try {
                await Promise.all([waitMs(MIN_TRANSITION_MS), Promise.race([completion, waitMs(MAX_TRANSITION_MS)])]);
            } finally {
                pendingCount -= 1;
            }
        },
        isTransitioning: () => pendingCount > 0,
    };
}
