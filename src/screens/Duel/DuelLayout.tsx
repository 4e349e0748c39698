import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {PauseButton} from '../../components/play/PauseButton';
import {SessionProgress} from '../../components/play/SessionProgress';
import type {DuelSide} from '../../entities/DuelResult';
import {useScreenSize} from '../../hooks/useScreenSize';
import {useAppSelector} from '../../store/hooks';
import {selectDuelScores} from '../../store/sessionSelectors';
import {HUES} from '../../styles/colors';
import {RADII} from '../../styles/metrics';
import {SIDE_HUES} from './sideHues';
import {SideScore} from './SideScore';

/** Keeps the options from stretching on a tablet. */
const MAX_HEIGHT_TO_WIDTH_RATIO = 0.54;

type Props = {
    renderOptions: (side: DuelSide) => ReactNode;
    /** The prompt between the two sides. */
    children: ReactNode;
};

export function DuelLayout({renderOptions, children}: Props): ReactElement {
    const {gap, width} = useScreenSize();
    const scores = useAppSelector(selectDuelScores);

    function renderSide(side: DuelSide): ReactElement {
        return (
            <View
                testID={`side-${side}`}
                style={[styles.side, {gap, padding: gap, backgroundColor: HUES[SIDE_HUES[side]].tint}]}>
                <SideScore side={side} score={scores[side]} isMirrored={side === 'right'} />
                {renderOptions(side)}
            </View>
        );
    }

    return (
        <View style={[styles.row, {gap, maxHeight: width * MAX_HEIGHT_TO_WIDTH_RATIO}]}>
            {renderSide('left')}
            <View style={[styles.middle, {gap}]}>
                <PauseButton />
                <View style={[styles.prompt, {gap}]}>{children}</View>
                <SessionProgress isStacked />
            </View>
            {renderSide('right')}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flex: 1, flexDirection: 'row', marginVertical: 'auto'},
    side: {flex: 1.25, borderRadius: RADII.button},
    middle: {flex: 1, alignItems: 'center'},
    prompt: {flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center'},
});
