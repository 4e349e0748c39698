import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import {type DragHandlers, DragSource} from '../Puzzle/DragSource';
import type {Rect} from '../Puzzle/geometry';

type Props = {
    pieceIndex: number;
    rect: Rect;
    isSelected: boolean;
    isPlaced: boolean;
    isPaused: boolean;
    dragHandlers: DragHandlers;
    onSelect: () => void;
};

/** A piece's invisible touch target, which stays in the tray. */
export function PieceHandle(props: Props): ReactElement {
    const {pieceIndex, rect, isSelected, isPlaced, isPaused, dragHandlers, onSelect} = props;
    const {t} = useTranslation();
    const testId = `piece-${pieceIndex}`;

    return (
        <DragSource rect={rect} isEnabled={!isPlaced && !isPaused} gestureTestId={testId} {...dragHandlers}>
            <Pressable
                testID={testId}
                role="button"
                aria-label={t('puzzle.jigsaw.piece', {number: pieceIndex + 1})}
                aria-selected={isSelected}
                aria-hidden={isPlaced}
                disabled={isPlaced}
                onPressIn={onSelect}
                onPress={onSelect}
                style={StyleSheet.absoluteFill}
            />
        </DragSource>
    );
}
