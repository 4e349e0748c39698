import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import {COLORS, HUES} from '../../../../styles/colors';
import {getRectStyle, type Rect} from '../Puzzle/geometry';
import {getOuterCornerStyle} from './PictureCrop';

const TINT_ALPHA_HEX = '33';

type Props = {
    slotIndex: number;
    /** Relative to the picture. */
    rect: Rect;
    pictureSize: number;
    isFilled: boolean;
    isHighlighted: boolean;
    isWrong: boolean;
    onTap: (slotIndex: number) => void;
};

export const Slot = memo((props: Props): ReactElement => {
    const {slotIndex, rect, pictureSize, isFilled, isHighlighted, isWrong, onTap} = props;
    const {t} = useTranslation();

    return (
        <Pressable
            testID={`slot-${slotIndex}`}
            role="button"
            aria-label={t('puzzle.jigsaw.slot', {number: slotIndex + 1})}
            disabled={isFilled}
            onPress={() => onTap(slotIndex)}
            style={({pressed}) => [
                getRectStyle(rect),
                getOuterCornerStyle(rect, pictureSize),
                styles.slot,
                isHighlighted && styles.highlighted,
                pressed && styles.pressed,
                isFilled && styles.filled,
                isWrong && styles.wrong,
            ]}
        />
    );
});

const styles = StyleSheet.create({
    slot: {borderWidth: 1, borderStyle: 'dashed', borderColor: COLORS.disabledIcon},
    highlighted: {borderColor: HUES.blue.fill},
    pressed: {backgroundColor: HUES.blue.fill + TINT_ALPHA_HEX},
    filled: {backgroundColor: HUES.green.fill + TINT_ALPHA_HEX},
    wrong: {borderColor: HUES.red.fill, backgroundColor: HUES.red.fill + TINT_ALPHA_HEX},
});
