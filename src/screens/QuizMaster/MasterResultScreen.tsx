export function MasterResultScreen(): null {
    return null;
}
