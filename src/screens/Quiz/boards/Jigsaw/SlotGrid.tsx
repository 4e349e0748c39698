import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import type {JigsawState} from '../../../../rules/puzzles/jigsaw';
import {COLORS, HUES} from '../../../../styles/colors';
import {RADII} from '../../../../styles/metrics';
import {getRectStyle} from '../Puzzle/geometry';
import type {JigsawLayout} from './getJigsawLayout';
import {getOuterCornerStyle, type Picture, PictureCrop} from './PictureCrop';

const TINT_ALPHA_HEX = '33';

type Props = {picture: Picture; layout: JigsawLayout; state: JigsawState; onTapSlot: (slotIndex: number) => void};

/** The outlined slots over a faint copy of the picture. */
export function SlotGrid({picture, layout, state, onTapSlot}: Props): ReactElement {
    const {t} = useTranslation();

    return (
        <View style={[getRectStyle(layout.pictureRect), styles.grid]}>
            <PictureCrop picture={picture} cropRect={{...layout.pictureRect, left: 0, top: 0}} style={styles.guide} />
            {layout.pieces.map(({cropRect}, slotIndex) => (
                <Pressable
                    key={slotIndex}
                    testID={`slot-${slotIndex}`}
                    role="button"
                    aria-label={t('puzzle.jigsaw.slot', {number: slotIndex + 1})}
                    disabled={state.placedIndexes.includes(slotIndex)}
                    onPress={() => onTapSlot(slotIndex)}
                    style={({pressed}) => [
                        getRectStyle(cropRect),
                        getOuterCornerStyle(cropRect, picture.size),
                        styles.slot,
                        state.selectedIndex !== null && styles.available,
                        pressed && styles.pressed,
                        state.wrongSlotIndex === slotIndex && styles.wrong,
                    ]}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: {borderRadius: RADII.card, backgroundColor: COLORS.emptySlot},
    guide: {borderRadius: RADII.card, opacity: 0.22},
    slot: {borderWidth: 1, borderStyle: 'dashed', borderColor: COLORS.disabledIcon},
    available: {borderColor: HUES.blue.fill},
    pressed: {backgroundColor: HUES.blue.fill + TINT_ALPHA_HEX},
    wrong: {borderColor: HUES.red.fill, backgroundColor: HUES.red.fill + TINT_ALPHA_HEX},
});
