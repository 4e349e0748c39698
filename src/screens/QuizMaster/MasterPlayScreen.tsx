import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../components/PillButton';
import {NextImagesPreloader} from '../../components/play/NextImagesPreloader';
import {PauseMenu} from '../../components/play/PauseMenu';
import {PlayHeader} from '../../components/play/PlayHeader';
import {Screen} from '../../components/Screen';
import {useSessionLifecycle} from '../../hooks/useSessionLifecycle';
import {useServices} from '../../services/useServices';
import {useAppDispatch} from '../../store/hooks';
import {finishMasterSession} from '../../store/masterThunks';
import {HostButtons} from './HostButtons';
import {HostPicture} from './HostPicture';
import {SplitLayout} from './SplitLayout';
import {TeamScores} from './TeamScores';

export function MasterPlayScreen(): ReactElement {
    const {t} = useTranslation();
    const dispatch = useAppDispatch();
    const {wakeLock} = useServices();
    const {isPaused} = useSessionLifecycle('QuizMaster/Result');

    useEffect(() => {
        wakeLock.acquireLock();
        return () => wakeLock.releaseLock();
    }, [wakeLock]);

    return (
        <Screen isFullWidth backdrop={<NextImagesPreloader />} dialog={isPaused && <PauseMenu />}>
            <PlayHeader>
                <PillButton
                    text={t('master.finish')}
                    icon="flag-checkered"
                    onPress={() => dispatch(finishMasterSession())}
                />
            </PlayHeader>
            <SplitLayout main={<HostPicture />} sidebarWidth="48%">
                <TeamScores />
                <HostButtons />
            </SplitLayout>
        </Screen>
    );
}
