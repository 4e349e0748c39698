import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {MeasuredView} from '../../../../components/MeasuredView';
import type {Question, QuestionPhase} from '../../../../entities/Question';
import {MIN_TOUCH_SIZE} from '../../../../styles/metrics';
import {Instruction} from '../Instruction';
import {useFooterHeight} from '../useFooterHeight';
import type {Rect} from './geometry';

type Props = {
    question: Question;
    phase: QuestionPhase;
    /** Shown in the strip that is kept free for the feedback banner, until the banner appears. */
    footer: ReactNode;
    /** Positions its views absolutely within `area`, whose sides are never so small that a layout divides by zero. */
    children: (area: Rect) => ReactNode;
};

export function PuzzleFrame({question, phase, footer, children}: Props): ReactElement {
    const footerHeight = useFooterHeight();

    // Fabric hoists the children of a collapsable view, and their zIndex would then put them above the pause menu.
    return (
        <>
            <Instruction question={question} />
            <MeasuredView>
                {size => (
                    <View collapsable={false} style={size}>
                        {Math.min(size.width, size.height) >= MIN_TOUCH_SIZE && children({left: 0, top: 0, ...size})}
                    </View>
                )}
            </MeasuredView>
            <View style={[styles.footer, {height: footerHeight}]}>{phase === 'answering' && footer}</View>
        </>
    );
}

const styles = StyleSheet.create({
    footer: {flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end'},
});
