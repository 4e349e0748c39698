import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigator} from '../../navigation/useNavigator';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectLiveSession} from '../../store/sessionSelectors';
import {abandonSession, restartSession, resumeSession} from '../../store/sessionThunks';
import {Button} from '../Button';
import {Dialog} from '../Dialog';

export function PauseMenu(): ReactElement {
    const {t} = useTranslation();
    const dispatch = useAppDispatch();
    const navigator = useNavigator();
    const isLevel = useAppSelector(state => selectLiveSession(state).config.kind === 'level');

    function quitSession(): void {
        dispatch(abandonSession());
        if (isLevel) {
            navigator.dismissModal();
        } else {
            navigator.returnToQuizList();
        }
    }

    return (
        <Dialog title={t('pause.title')} toyFoodId="banana">
            <Button label={t('pause.resume')} icon="play" hue="green" onPress={() => dispatch(resumeSession())} />
            <Button label={t('pause.restart')} icon="rotate-left" onPress={() => dispatch(restartSession())} />
            <Button
                label={t(isLevel ? 'pause.quitLevel' : 'pause.quitToList')}
                icon={isLevel ? 'door-open' : 'table-cells-large'}
                onPress={quitSession}
            />
        </Dialog>
    );
}
