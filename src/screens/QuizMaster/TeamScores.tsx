import type {ReactElement} from 'react';
import {shallowEqual} from 'react-redux';
import {Grid} from '../../components/Grid';
import {useScreenSize} from '../../hooks/useScreenSize';
import {MIN_TEAM_COUNT} from '../../rules/teams';
import {useAppSelector} from '../../store/hooks';
import {selectTeams} from '../../store/sessionSelectors';
import {TeamScoreCard} from './TeamScoreCard';

/** How many teams fit one above the other. More form a 2x2 grid. */
const MAX_ROW_COUNTS = {
    portrait: {compact: 3, regular: 4, tablet: 3},
    landscape: {compact: 3, regular: 3, tablet: 4},
};

export function TeamScores(): ReactElement {
    const {sizeClass, isLandscape} = useScreenSize();
    const teamNames = useAppSelector(state => selectTeams(state).map(team => team.name), shallowEqual);
    const isGrid = teamNames.length > MAX_ROW_COUNTS[isLandscape ? 'landscape' : 'portrait'][sizeClass];
    const hasToys = sizeClass === 'tablet' && isLandscape && teamNames.length === MIN_TEAM_COUNT;

    return (
        <Grid columnCount={isGrid ? 2 : 1} fillsHeight={isLandscape}>
            {teamNames.map((name, teamIndex) => (
                <TeamScoreCard
                    key={name}
                    teamIndex={teamIndex}
                    name={name}
                    isStacked={isGrid || hasToys}
                    hasToy={hasToys}
                />
            ))}
        </Grid>
    );
}
