import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../store/hooks';
import {pauseSession} from '../../store/sessionThunks';
import {IconButton} from '../IconButton';

export function PauseButton(): ReactElement {
    const {t} = useTranslation();
    const dispatch = useAppDispatch();

    return <IconButton icon="pause" label={t('pause.open')} onPress={() => dispatch(pauseSession())} />;
}
