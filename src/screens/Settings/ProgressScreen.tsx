export function ProgressScreen(): null {
    return null;
}
