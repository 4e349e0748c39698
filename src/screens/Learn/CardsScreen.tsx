export function CardsScreen(): null {
    return null;
}
