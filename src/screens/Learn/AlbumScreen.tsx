export function AlbumScreen(): null {
    return null;
}
