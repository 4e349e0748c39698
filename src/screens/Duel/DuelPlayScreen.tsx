export function DuelPlayScreen(): null {
    return null;
}
