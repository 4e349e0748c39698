export function DuelResultScreen(): null {
    return null;
}
