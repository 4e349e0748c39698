export function AboutScreen(): null {
    return null;
}
