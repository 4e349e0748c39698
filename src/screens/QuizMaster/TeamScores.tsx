import type {ReactElement} from 'react';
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
    const teams = useAppSelector(selectTeams);
    const isGrid = teams.length > MAX_ROW_COUNTS[isLandscape ? 'landscape' : 'portrait'][sizeClass];
    const hasToys = sizeClass === 'tablet' && isLandscape && teams.length === MIN_TEAM_COUNT;

    return (
        <Grid columnCount={isGrid ? 2 : 1} fillsHeight={isLandscape}>
            {teams.map(({name, score}, teamIndex) => (
                <TeamScoreCard
                    key={name}
                    teamIndex={teamIndex}
                    name={name}
                    score={score}
                    isStacked={isGrid || hasToys}
                    hasToy={hasToys}
                />
            ))}
        </Grid>
    );
}
