import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ImageStyle} from '../../../../entities/ImageStyle';
import {HUES} from '../../../../styles/colors';
import {RADII, SPACING} from '../../../../styles/metrics';
import {getRectStyle} from '../Puzzle/geometry';
import type {SequenceLayout} from './getSequenceLayout';
import {SequenceSummary} from './SequenceSummary';

type Props = {layout: SequenceLayout; foodIds: string[]; imageStyle: ImageStyle; isFinished: boolean};

/** The surface and the slots under the pictures to tap. Once they have all left it, it lists their names. */
export const RecallTray = memo(({layout, foodIds, imageStyle, isFinished}: Props): ReactElement => {
    return (
        <>
            <View style={[getRectStyle(layout.panelRect), styles.tray]}>
                {isFinished && <SequenceSummary foodIds={foodIds} imageStyle={imageStyle} />}
            </View>
            {!isFinished &&
                layout.pictureRects.map((rect, pictureIndex) => (
                    <View key={pictureIndex} style={[getRectStyle(rect), styles.slot]} />
                ))}
        </>
    );
});

const styles = StyleSheet.create({
    tray: {padding: SPACING.medium, borderRadius: RADII.panel, backgroundColor: HUES.blue.tint},
    slot: {borderRadius: RADII.card, backgroundColor: HUES.blue.border, opacity: 0.45},
});
