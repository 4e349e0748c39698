import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {useFoodLabels} from '../../hooks/useFoodLabels';
import {useSpeech} from '../../hooks/useSpeech';
import {useServices} from '../../services/useServices';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {markAnswerRevealed} from '../../store/liveSessionSlice';
import {selectCurrentTargetId, selectIsFeedbackPhase} from '../../store/sessionSelectors';
import {usePendingPress} from './usePendingPress';

export function RevealButton(): ReactElement {
    const {t} = useTranslation();
    const dispatch = useAppDispatch();
    const {accessibility} = useServices();
    const {narratePhrases} = useSpeech();
    const getFoodLabels = useFoodLabels();
    const {name} = getFoodLabels(useAppSelector(selectCurrentTargetId));
    const isRevealed = useAppSelector(selectIsFeedbackPhase);

    function revealName(): void {
        dispatch(markAnswerRevealed());
        accessibility.announceText(name.text);
        narratePhrases([name]);
    }

    const {isPending, handlePress} = usePendingPress(revealName);

    return (
        <Button
            label={t('master.reveal')}
            icon="eye"
            hue="green"
            isDisabled={isRevealed || isPending}
            onPress={handlePress}
        />
    );
}
