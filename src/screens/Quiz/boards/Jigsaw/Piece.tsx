import {type Dispatch, memo, type ReactElement, useDeferredValue} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {Reaction} from '../../../../components/motion/Reaction';
import {useIsReduceMotionEnabled} from '../../../../hooks/useAccessibility';
import {useTimedValue} from '../../../../hooks/useTimedValue';
import type {JigsawAction} from '../../../../rules/puzzles/jigsaw';
import {COLORS, HUES} from '../../../../styles/colors';
import {BORDER_WIDTH, RADII} from '../../../../styles/metrics';
import {getRectStyle} from '../Puzzle/geometry';
import {getItemOutcome, type ItemState} from '../Puzzle/itemState';
import type {PieceLayout} from './getJigsawLayout';
import {getOuterCornerStyle, type Picture, PictureCrop} from './PictureCrop';
import {PieceHandle} from './PieceHandle';
import {usePieceDrag} from './usePieceDrag';

const SCALE_DURATION_MS = 160;
/** Above every placed piece, whose zIndex is at most the piece count. */
const LOOSE_Z_INDEX = 100;
const OUTLINES = {
    idle: {width: BORDER_WIDTH, color: COLORS.border},
    selected: {width: 4, color: HUES.blue.fill},
    dragged: {width: 4, color: COLORS.surface},
};
/** At scale 0. A piece straightens as it grows to its full size. */
const TILT_ANGLES = ['-6deg', '5deg', '7deg', '-4deg'];

type Props = {
    pieceIndex: number;
    picture: Picture;
    layout: PieceLayout;
    state: ItemState;
    /** The index in `placedIndexes`, or -1. A piece bounces above those placed before it. */
    placementIndex: number;
    isPaused: boolean;
    dispatch: Dispatch<JigsawAction>;
};

/**
 * Two sibling views: a touch target that stays in the tray, and an image that moves and takes no touches. Fabric
 * applies a zIndex change by re-inserting views, which must not happen to the view that holds the touch.
 */
export const Piece = memo((props: Props): ReactElement => {
    const {pieceIndex, picture, layout, state, placementIndex, isPaused, dispatch} = props;
    const {cropRect, slotRect, cellRect, trayScale} = layout;
    const isPlaced = state === 'correct' || state === 'revealed';
    const isSelected = state === 'selected' || state === 'wrong';
    const isHandlePlaced = useDeferredValue(isPlaced);
    const isHandleSelected = useDeferredValue(isSelected);

    function selectPiece(): void {
        dispatch({type: 'selectPiece', pieceIndex});
    }

    const {dragHandlers, offset, isDragging} = usePieceDrag({
        slotRect,
        restRect: isPlaced ? slotRect : cellRect,
        onStart: selectPiece,
        onDrop: distanceToSlot => dispatch({type: 'dropPiece', pieceIndex, distanceToSlot}),
    });
    const targetScale = isPlaced || isDragging ? 1 : trayScale;
    const scale = useTimedValue(targetScale, {durationMs: useIsReduceMotionEnabled() ? 0 : SCALE_DURATION_MS});
    const rotate = scale.interpolate({
        inputRange: [0, 1],
        outputRange: [TILT_ANGLES[pieceIndex % TILT_ANGLES.length], '0deg'],
    });
    const restingOutline = isSelected ? OUTLINES.selected : OUTLINES.idle;
    const {width, color} = isDragging ? OUTLINES.dragged : restingOutline;
    const outline = {borderWidth: width / targetScale, borderColor: color};

    return (
        <>
            <PieceHandle
                pieceIndex={pieceIndex}
                rect={cellRect}
                isSelected={isHandleSelected}
                isPlaced={isHandlePlaced}
                isPaused={isPaused}
                dragHandlers={dragHandlers}
                onSelect={selectPiece}
            />
            <Animated.View
                testID={`piece-image-${pieceIndex}`}
                style={[
                    getRectStyle(slotRect),
                    styles.image,
                    isPlaced && {zIndex: placementIndex + 1},
                    isDragging && styles.dragged,
                    {transform: [...offset.getTranslateTransform(), {scale}, {rotate}]},
                ]}>
                <Reaction outcome={getItemOutcome(state)} style={styles.filled}>
                    <PictureCrop
                        picture={picture}
                        cropRect={cropRect}
                        style={isPlaced ? getOuterCornerStyle(cropRect, picture.size) : styles.rounded}
                    />
                    {!isPlaced && <View style={[StyleSheet.absoluteFill, styles.rounded, outline]} />}
                </Reaction>
            </Animated.View>
        </>
    );
});

const styles = StyleSheet.create({
    filled: {flex: 1},
    rounded: {borderRadius: RADII.card},
    image: {zIndex: LOOSE_Z_INDEX, pointerEvents: 'none'},
    dragged: {zIndex: LOOSE_Z_INDEX + 1, borderRadius: RADII.card, boxShadow: '0 8px 18px rgba(59, 42, 36, 0.3)'},
});
