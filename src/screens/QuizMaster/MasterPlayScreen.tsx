export function MasterPlayScreen(): null {
    return null;
}
