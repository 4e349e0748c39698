import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {MeasuredView} from '../../components/MeasuredView';
import type {MasterTeam} from '../../entities/MasterTeam';
import {SPACING} from '../../styles/metrics';
import {PodiumStep} from './PodiumStep';

type Props = {teams: MasterTeam[]; ranks: number[]};

export function Podium({teams, ranks}: Props): ReactElement {
    const [first, second, ...others] = teams
        .map(({name, score}, teamIndex) => ({name, score, teamIndex, rank: ranks[teamIndex]}))
        .sort((left, right) => left.rank - right.rank || left.teamIndex - right.teamIndex);

    return (
        <MeasuredView style={styles.podium}>
            {({width, height}) => (
                <View style={[styles.row, {width, height}]}>
                    {[second, first, ...others].map(standing => (
                        <PodiumStep key={standing.name} {...standing} size={{width: width / teams.length, height}} />
                    ))}
                </View>
            )}
        </MeasuredView>
    );
}

const styles = StyleSheet.create({
    podium: {marginBottom: SPACING.medium},
    row: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.tiny},
});
