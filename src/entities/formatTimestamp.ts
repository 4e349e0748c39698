export function formatTimestamp(timeMs: number): string {
    return new Date(timeMs).toISOString();
}
