import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {PopIn} from '../../../../components/motion/PopIn';
import {OutcomeBadge} from '../../../../components/play/OutcomeBadge';
import type {Outcome} from '../../../../entities/Outcome';
import type {WordSlot} from '../../../../entities/Question';
import {EmptySlot} from '../Puzzle/EmptySlot';
import {getRectStyle} from '../Puzzle/geometry';
import {getTileRadius, type WordLayout} from './getWordLayout';
import {SolutionRow} from './SolutionRow';

const BADGE_SIZE = 64;

type Props = {slots: WordSlot[]; layout: WordLayout; outcome: Outcome | null};

/** The slots under the loose tiles. A check mark or the right spelling replaces them once the word is judged. */
export function TrayArea({slots, layout, outcome}: Props): ReactElement | ReactElement[] {
    switch (outcome) {
        case null:
            return layout.tileRects.map((rect, tileIndex) => (
                <EmptySlot key={tileIndex} rect={rect} radius={getTileRadius(rect)} />
            ));
        case 'correct':
            return (
                <PopIn initialScale={0.4} style={[getRectStyle(layout.trayRect), styles.centered]}>
                    <OutcomeBadge outcome="correct" size={BADGE_SIZE} />
                </PopIn>
            );
        case 'wrong':
            return <SolutionRow slots={slots} rects={layout.solutionRects} />;
    }
}

const styles = StyleSheet.create({
    centered: {alignItems: 'center', justifyContent: 'center'},
});
