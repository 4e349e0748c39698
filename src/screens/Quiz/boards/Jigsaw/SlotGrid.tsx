import {memo, type ReactElement, useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import {COLORS} from '../../../../styles/colors';
import {RADII} from '../../../../styles/metrics';
import {getRectStyle} from '../Puzzle/geometry';
import type {JigsawLayout} from './getJigsawLayout';
import {type Picture, PictureCrop} from './PictureCrop';
import {Slot} from './Slot';

type Props = {
    picture: Picture;
    layout: JigsawLayout;
    filledIndexes: number[];
    isHighlighted: boolean;
    wrongSlotIndex: number | null;
    onTapSlot: (slotIndex: number) => void;
};

/** The outlined slots over a faint copy of the picture. Announces a wrong slot, and each filled one but the last. */
export const SlotGrid = memo((props: Props): ReactElement => {
    const {picture, layout, filledIndexes, isHighlighted, wrongSlotIndex, onTapSlot} = props;
    const {t} = useTranslation();
    const placedCount = useDeferredValue(filledIndexes.length);
    const pieceCount = layout.pieces.length;
    const isInProgress = placedCount > 0 && placedCount < pieceCount;

    useAnnouncement(wrongSlotIndex === null ? null : t('puzzle.jigsaw.wrongSlot'));
    useAnnouncement(isInProgress ? t('puzzle.jigsaw.progress', {placedCount, pieceCount}) : null);

    return (
        <View style={[getRectStyle(layout.pictureRect), styles.grid]}>
            <PictureCrop picture={picture} cropRect={{...layout.pictureRect, left: 0, top: 0}} style={styles.guide} />
            {layout.pieces.map(({cropRect}, slotIndex) => (
                <Slot
                    key={slotIndex}
                    slotIndex={slotIndex}
                    rect={cropRect}
                    pictureSize={picture.size}
                    isFilled={filledIndexes.includes(slotIndex)}
                    isHighlighted={isHighlighted}
                    isWrong={wrongSlotIndex === slotIndex}
                    onTap={onTapSlot}
                />
            ))}
        </View>
    );
});

const styles = StyleSheet.create({
    grid: {borderRadius: RADII.card, backgroundColor: COLORS.emptySlot},
    guide: {borderRadius: RADII.card, opacity: 0.22},
});
