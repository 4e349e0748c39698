export function ImageStyleScreen(): null {
    return null;
}
