export interface WakeLock {
    acquireLock(): void;
    releaseLock(): void;
}
