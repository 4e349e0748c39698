import {type ReactElement, type ReactNode, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Question, QuestionPhase} from '../../../../entities/Question';
import {useLayoutSize} from '../../../../hooks/useLayoutSize';
import {MIN_TOUCH_SIZE} from '../../../../styles/metrics';
import {Instruction} from '../Instruction';
import {useFooterHeight} from '../useFooterHeight';
import type {Rect} from './geometry';

type Props<Layout> = {
    question: Question;
    phase: QuestionPhase;
    /** Shown in the strip that is kept free for the feedback banner, until the banner appears. */
    footer: ReactNode;
    /** The sides of `area` are never so small that a layout divides by zero. A move does not recompute the layout. */
    getLayout: (area: Rect) => Layout;
    /** Positions its views absolutely. */
    children: (layout: Layout) => ReactNode;
};

export function PuzzleFrame<Layout>({question, phase, footer, getLayout, children}: Props<Layout>): ReactElement {
    const footerHeight = useFooterHeight();
    const [size, handleLayout] = useLayoutSize();
    const hasArea = size !== null && Math.min(size.width, size.height) >= MIN_TOUCH_SIZE;
    const layout = useMemo(() => (hasArea ? getLayout({left: 0, top: 0, ...size}) : null), [hasArea, getLayout, size]);

    // Fabric hoists the children of a collapsable view, and their zIndex would then put them above the pause menu.
    return (
        <>
            <Instruction question={question} />
            <View collapsable={false} style={styles.area} onLayout={handleLayout}>
                {layout !== null && children(layout)}
            </View>
            <View style={[styles.footer, {height: footerHeight}]}>{phase === 'answering' && footer}</View>
        </>
    );
}

const styles = StyleSheet.create({
    area: {flex: 1},
    footer: {flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end'},
});
