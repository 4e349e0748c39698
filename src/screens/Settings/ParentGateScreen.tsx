export function ParentGateScreen(): null {
    return null;
}
