import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollArea} from '../../components/ScrollArea';
import type {ScreenProps} from '../../navigation/routes';
import {useNavigator} from '../../navigation/useNavigator';
import {addDefaultTeamName, DEFAULT_TEAM_NAMES, getTeamNameErrors, MIN_TEAM_COUNT} from '../../rules/teams';
import {useAppDispatch} from '../../store/hooks';
import {startMasterSession} from '../../store/masterThunks';
import {TeamLineup} from './TeamLineup';
import {TeamNameField} from './TeamNameField';

export function TeamsScreen({config}: ScreenProps<'QuizMaster/Teams'>): ReactElement {
    const {t} = useTranslation();
    const dispatch = useAppDispatch();
    const navigator = useNavigator();
    const [names, setNames] = useState(DEFAULT_TEAM_NAMES.slice(0, MIN_TEAM_COUNT));
    const errors = getTeamNameErrors(names);

    function renameTeam(teamIndex: number, newName: string): void {
        setNames(names.map((name, index) => (index === teamIndex ? newName : name)));
    }

    function removeTeam(teamIndex: number): void {
        setNames(names.filter((_, index) => index !== teamIndex));
    }

    function startGame(): void {
        Keyboard.dismiss();
        dispatch(startMasterSession(config, names));
        navigator.showModal({name: 'QuizMaster/Play'});
    }

    return (
        <Screen>
            <ScreenHeader title={t('teams.title')} />
            <ScrollArea>
                {names.map((name, teamIndex) => (
                    <TeamNameField
                        key={teamIndex}
                        teamIndex={teamIndex}
                        name={name}
                        error={errors[teamIndex]}
                        onRename={newName => renameTeam(teamIndex, newName)}
                        onRemove={names.length > MIN_TEAM_COUNT ? () => removeTeam(teamIndex) : undefined}
                    />
                ))}
                {names.length < DEFAULT_TEAM_NAMES.length && (
                    <Button label={t('teams.add')} icon="plus" onPress={() => setNames(addDefaultTeamName(names))} />
                )}
                <TeamLineup teamCount={names.length} />
                <Notice hue="yellow" text={t('teams.howToPlay')} />
            </ScrollArea>
            <Button
                label={t('setup.start')}
                icon="play"
                hue="green"
                isDisabled={errors.some(Boolean)}
                onPress={startGame}
            />
        </Screen>
    );
}
