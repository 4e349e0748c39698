const MIN_PAGE_FRACTION = 0.25;
/** The release velocity extends the translation for this long, so that a short flick also changes the card. */
const PROJECTION_SECONDS = 0.15;

export type Pager = {index: number; pageCount: number; pageWidth: number};

/** `translationX` is in dp and `velocityX` in dp per second. */
type Swipe = {translationX: number; velocityX: number};

/** The index that a released swipe selects: the current one or a neighbour. */
export function getSwipeTargetIndex({index, pageCount, pageWidth}: Pager, {translationX, velocityX}: Swipe): number {
    const projectedX = translationX + velocityX * PROJECTION_SECONDS;
    if (Math.abs(projectedX) < pageWidth * MIN_PAGE_FRACTION) {
        return index;
    }
    return projectedX < 0 ? Math.min(index + 1, pageCount - 1) : Math.max(index - 1, 0);
}
