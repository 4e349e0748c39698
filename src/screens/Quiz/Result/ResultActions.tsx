import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {useSwitchSession} from '../../../hooks/useSwitchSession';
import {useNavigator} from '../../../navigation/useNavigator';
import {restartSession} from '../../../store/sessionThunks';
import {useSwitchToLevel} from '../useSwitchToLevel';
import type {LevelOutcome} from './levelOutcome';

export function ResultActions({levelOutcome}: {levelOutcome: LevelOutcome | null}): ReactElement {
    const {t} = useTranslation();
    const switchSession = useSwitchSession('Quiz/Play');
    const navigator = useNavigator();
    const switchToLevel = useSwitchToLevel();
    const isRetryPrimary = levelOutcome === null || levelOutcome.kind === 'failed';

    return (
        <>
            {levelOutcome?.kind === 'cleared' && (
                <Button
                    label={t('result.nextLevel')}
                    icon="arrow-right"
                    hue="green"
                    onPress={() => switchToLevel(levelOutcome.nextLevel)}
                />
            )}
            <ButtonRow>
                <Button
                    label={t('result.retry')}
                    icon="rotate-left"
                    hue={isRetryPrimary ? 'green' : undefined}
                    onPress={() => switchSession(restartSession())}
                />
                <Button
                    label={t('result.home')}
                    icon="house"
                    hue={levelOutcome?.kind === 'trackComplete' ? 'green' : undefined}
                    onPress={navigator.returnToHome}
                />
            </ButtonRow>
        </>
    );
}
