import {useEffect, useEffectEvent} from 'react';
import {useFoodLabels} from '../../hooks/useFoodLabels';
import {useSpeech} from '../../hooks/useSpeech';
import {useServices} from '../../services/useServices';

/** On mount and whenever `foodId` changes, speaks the food's name and announces it to a screen reader. */
export function useCardNarration(foodId: string): void {
    const {accessibility} = useServices();
    const {narratePhrases} = useSpeech();
    const getFoodLabels = useFoodLabels();

    const narrateName = useEffectEvent(() => {
        const {name, translation} = getFoodLabels(foodId);
        accessibility.announceText(translation ?? name.text);
        narratePhrases([name]);
    });

    useEffect(() => narrateName(), [foodId]);
}
