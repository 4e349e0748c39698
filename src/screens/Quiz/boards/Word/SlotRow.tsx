import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {WordSlot} from '../../../../entities/Question';
import {EmptySlot} from '../Puzzle/EmptySlot';
import {getRectStyle, type Rect} from '../Puzzle/geometry';
import {getTileRadius} from './getWordLayout';
import {Letter} from './Letter';

type Props = {slots: WordSlot[]; rects: Rect[]; highlightedIndex?: number};

/** The empty slots of a name, with its spaces, hyphens and apostrophes between them. */
export const SlotRow = memo(({slots, rects, highlightedIndex}: Props): ReactElement[] => {
    return slots.map(({text, isPrefilled}, slotIndex) => {
        const rect = rects[slotIndex];
        return isPrefilled ? (
            <View key={slotIndex} aria-hidden style={[getRectStyle(rect), styles.prefilled]}>
                <Letter text={text} fontSize={rect.width * 2} />
            </View>
        ) : (
            <EmptySlot
                key={slotIndex}
                rect={rect}
                radius={getTileRadius(rect)}
                isHighlighted={slotIndex === highlightedIndex}
            />
        );
    });
});

const styles = StyleSheet.create({
    prefilled: {alignItems: 'center', justifyContent: 'center'},
});
