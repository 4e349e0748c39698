export function TeamsScreen(): null {
    return null;
}
