import {useEffect} from 'react';
import {useServices} from '../services/useServices';

/** Announces `text` to a screen reader whenever it changes, unless it is null. */
export function useAnnouncement(text: string | null): void {
    const {accessibility} = useServices();

    useEffect(() => {
        if (text !== null) {
            accessibility.announceText(text);
        }
    }, [accessibility, text]);
}
