const EVENT_TYPES = [
    'pointerover',
    'pointerenter',
    'pointerout',
    'pointerleave',
    'gotpointercapture',
    'lostpointercapture',
] as const;

/**
 * A browser surrounds every touch with hover and pointer capture events, which React Native does not send. The app
 * handles none of them, but React DOM would dispatch each one, and the gesture library would measure its view for some.
 * That library also cancels a gesture on a lost capture, which a touch reports only after `pointerup` or
 * `pointercancel` while its view is mounted.
 */
export function suppressTouchHoverEvents(): void {
    function stopTouchPropagation(event: PointerEvent): void {
        if (event.pointerType === 'touch') {
            event.stopPropagation();
        }
    }

    EVENT_TYPES.forEach(eventType => addEventListener(eventType, stopTouchPropagation, {capture: true}));
}
