export function LanguageScreen(): null {
    return null;
}
