import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import type {LevelKey} from '../../../entities/Level';
import {useNavigator} from '../../../navigation/useNavigator';
import {useAppDispatch} from '../../../store/hooks';
import {restartSession} from '../../../store/sessionThunks';
import {useSwitchToLevel} from '../useSwitchToLevel';

export function ResultActions({nextLevel}: {nextLevel?: LevelKey}): ReactElement {
    const {t} = useTranslation();
    const dispatch = useAppDispatch();
    const navigator = useNavigator();
    const switchToLevel = useSwitchToLevel();

    function retrySession(): void {
        dispatch(restartSession());
        navigator.replaceStack({name: 'Quiz/Play'});
    }

    return (
        <>
            {nextLevel && (
                <Button
                    label={t('result.nextLevel')}
                    icon="arrow-right"
                    hue="green"
                    onPress={() => switchToLevel(nextLevel)}
                />
            )}
            <ButtonRow>
                <Button
                    label={t('result.retry')}
                    icon="rotate-left"
                    hue={nextLevel ? undefined : 'green'}
                    onPress={retrySession}
                />
                <Button label={t('result.home')} icon="house" onPress={navigator.returnToHome} />
            </ButtonRow>
        </>
    );
}
