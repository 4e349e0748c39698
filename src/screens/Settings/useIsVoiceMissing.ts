import {useEffect, useState} from 'react';
import type {Language} from '../../entities/Language';
import {useServices} from '../../services/useServices';

/** False until the speech engine answers. It asks again on return to the app, since a voice may have been installed. */
export function useIsVoiceMissing(language: Language): boolean {
    const {speechSynthesizer, appLifecycle} = useServices();
    const [availability, setAvailability] = useState<Partial<Record<Language, boolean>>>({});

    useEffect(() => {
        async function checkVoice(): Promise<void> {
            const hasVoice = await speechSynthesizer.hasVoice(language);
            setAvailability(previous => ({...previous, [language]: hasVoice}));
        }

        checkVoice();
        return appLifecycle.addListener(lifecycleState => {
            if (lifecycleState === 'active') {
                checkVoice();
            }
        });
    }, [speechSynthesizer, appLifecycle, language]);

    return availability[language] === false;
}
