import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useSound} from '../../../../hooks/useSound';
import {useSpeech} from '../../../../hooks/useSpeech';
import {isBlockingError, type VoiceStatus} from '../../../../rules/voiceAttempts';
import {useServices} from '../../../../services/useServices';
import {useAppSelector} from '../../../../store/hooks';
import {selectUiLanguage} from '../../../../store/profileSelectors';

/** Tells a pre-reader and a screen reader about a second try or a blocking error. */
export function useSpokenStatus(status: VoiceStatus, isPaused: boolean): void {
    const {t} = useTranslation();
    const {accessibility} = useServices();
    const {narratePhrases} = useSpeech();
    const playSound = useSound();
    const language = useAppSelector(selectUiLanguage);

    function announceText(text: string): void {
        accessibility.announceText(text);
        narratePhrases([{text, language}]);
    }

    const announceStatus = useEffectEvent((newStatus: VoiceStatus) => {
        if (isPaused) {
            return;
        }
        if (newStatus === 'missed') {
            playSound('wrong');
            announceText(t('voice.status.missed'));
        } else if (isBlockingError(newStatus)) {
            announceText(t(`voice.error.${newStatus}.title`));
        }
    });

    useEffect(() => announceStatus(status), [status]);
}
