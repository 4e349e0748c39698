import {useEffect, useEffectEvent} from 'react';
import {useFoodLabels} from '../../../../hooks/useFoodLabels';
import {useSpeech} from '../../../../hooks/useSpeech';

/** With sound on, speaks the food's name whenever `foodId` changes, unless it is null. */
export function useSpokenName(foodId: string | null): void {
    const {narratePhrases} = useSpeech();
    const getFoodLabels = useFoodLabels();
    const speakName = useEffectEvent((id: string) => narratePhrases([getFoodLabels(id).name]));

    useEffect(() => {
        if (foodId !== null) {
            speakName(foodId);
        }
    }, [foodId]);
}
