import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Grid} from '../../components/Grid';
import {PillButton} from '../../components/PillButton';
import {NextImagesPreloader} from '../../components/play/NextImagesPreloader';
import {PauseMenu} from '../../components/play/PauseMenu';
import {PlayHeader} from '../../components/play/PlayHeader';
import {Screen} from '../../components/Screen';
import {useSessionLifecycle} from '../../hooks/useSessionLifecycle';
import {useAppDispatch} from '../../store/hooks';
import {finishMasterSession} from '../../store/masterThunks';
import {HostPicture} from './HostPicture';
import {NextButton} from './NextButton';
import {RevealButton} from './RevealButton';
import {SplitLayout} from './SplitLayout';
import {TeamScores} from './TeamScores';
import {useWakeLock} from './useWakeLock';

export function MasterPlayScreen(): ReactElement {
    const {t} = useTranslation();
    const dispatch = useAppDispatch();
    const {isPaused} = useSessionLifecycle('QuizMaster/Result');

    useWakeLock();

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
                <Grid columnCount={2}>
                    <RevealButton isPaused={isPaused} />
                    <NextButton isPaused={isPaused} />
                </Grid>
            </SplitLayout>
        </Screen>
    );
}
