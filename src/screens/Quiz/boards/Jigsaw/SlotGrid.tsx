import {type ReactElement, useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';
import type {JigsawState} from '../../../../rules/puzzles/jigsaw';
import {COLORS} from '../../../../styles/colors';
import {RADII} from '../../../../styles/metrics';
import {getRectStyle} from '../Puzzle/geometry';
import type {JigsawLayout} from './getJigsawLayout';
import {type Picture, PictureCrop} from './PictureCrop';
import {Slot} from './Slot';

type Props = {picture: Picture; layout: JigsawLayout; state: JigsawState; onTapSlot: (slotIndex: number) => void};

/** The outlined slots over a faint copy of the picture. */
export function SlotGrid({picture, layout, state, onTapSlot}: Props): ReactElement {
    const {placedIndexes, selectedIndex} = useDeferredValue(state);

    return (
        <View style={[getRectStyle(layout.pictureRect), styles.grid]}>
            <PictureCrop picture={picture} cropRect={{...layout.pictureRect, left: 0, top: 0}} style={styles.guide} />
            {layout.pieces.map(({cropRect}, slotIndex) => (
                <Slot
                    key={slotIndex}
                    slotIndex={slotIndex}
                    rect={cropRect}
                    pictureSize={picture.size}
                    isFilled={placedIndexes.includes(slotIndex)}
                    isHighlighted={selectedIndex !== null}
                    isWrong={state.wrongSlotIndex === slotIndex}
                    onTap={onTapSlot}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: {borderRadius: RADII.card, backgroundColor: COLORS.emptySlot},
    guide: {borderRadius: RADII.card, opacity: 0.22},
});
