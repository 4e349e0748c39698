import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../components/PillButton';
import {NextImagesPreloader} from '../../components/play/NextImagesPreloader';
import {PauseMenu} from '../../components/play/PauseMenu';
import {PlayHeader} from '../../components/play/PlayHeader';
import {Screen} from '../../components/Screen';
import {useSessionLifecycle} from '../../hooks/useSessionLifecycle';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {finishMasterSession} from '../../store/masterThunks';
import {selectSessionId} from '../../store/sessionSelectors';
import {HostButtons} from './HostButtons';
import {HostPicture} from './HostPicture';
import {SplitLayout} from './SplitLayout';
import {TeamScores} from './TeamScores';
import {useWakeLock} from './useWakeLock';

export function MasterPlayScreen(): ReactElement {
    const {t} = useTranslation();
    const dispatch = useAppDispatch();
    const {isPaused} = useSessionLifecycle('QuizMaster/Result');
    const sessionId = useAppSelector(selectSessionId);

    useWakeLock();

    // On a restart, the key discards a pending press and keeps each score from bouncing once per lost point.
    return (
        <Screen isFullWidth backdrop={<NextImagesPreloader />} dialog={isPaused && <PauseMenu />}>
            <PlayHeader>
                <PillButton
                    text={t('master.finish')}
                    icon="flag-checkered"
                    onPress={() => dispatch(finishMasterSession())}
                />
            </PlayHeader>
            <SplitLayout key={sessionId} main={<HostPicture />} sidebarWidth="48%">
                <TeamScores />
                <HostButtons />
            </SplitLayout>
        </Screen>
    );
}
