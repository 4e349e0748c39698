import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Notice} from '../../components/Notice';
import {CelebrationPanel} from '../../components/result/CelebrationPanel';
import {Screen} from '../../components/Screen';
import {useScreenSize} from '../../hooks/useScreenSize';
import {useSelectorSnapshot} from '../../hooks/useSelectorSnapshot';
import {useSwitchSession} from '../../hooks/useSwitchSession';
import {useNavigator} from '../../navigation/useNavigator';
import {getRanks} from '../../rules/teams';
import {continueMasterSession} from '../../store/masterThunks';
import {selectHasUnshownFoods, selectTeams} from '../../store/sessionSelectors';
import {restartSession} from '../../store/sessionThunks';
import {Podium} from './Podium';
import {SplitLayout} from './SplitLayout';

export function MasterResultScreen(): ReactElement {
    const {t} = useTranslation();
    const switchSession = useSwitchSession('QuizMaster/Play');
    const navigator = useNavigator();
    const {isLandscape} = useScreenSize();
    const teams = useSelectorSnapshot(selectTeams);
    const hasUnshownFoods = useSelectorSnapshot(selectHasUnshownFoods);
    const ranks = getRanks(teams.map(team => team.score));
    const isTie = ranks.filter(rank => rank === 1).length > 1;

    const podiumPanel = (
        <CelebrationPanel hue="yellow" headline={t(isTie ? 'together.tie' : 'master.winner')}>
            <Podium teams={teams} ranks={ranks} />
        </CelebrationPanel>
    );

    return (
        <Screen isFullWidth>
            <SplitLayout main={podiumPanel} sidebarWidth="34%">
                {hasUnshownFoods ? (
                    <Button
                        label={t('master.keepPlaying')}
                        icon="play"
                        hue="green"
                        onPress={() => switchSession(continueMasterSession())}
                    />
                ) : (
                    <Notice hue="green" text={t('master.allFoodsShown')} />
                )}
                <ButtonRow isStacked={isLandscape}>
                    <Button
                        label={t('result.retry')}
                        icon="rotate-left"
                        onPress={() => switchSession(restartSession())}
                    />
                    <Button label={t('result.home')} icon="house" onPress={navigator.returnToHome} />
                </ButtonRow>
            </SplitLayout>
        </Screen>
    );
}
