export function CategoriesScreen(): null {
    return null;
}
