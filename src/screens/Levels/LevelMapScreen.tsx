export function LevelMapScreen(): null {
    return null;
}
