import {type Dispatch, memo, type ReactElement, useDeferredValue} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {Reaction} from '../../../../components/motion/Reaction';
import {useIsReduceMotionEnabled} from '../../../../hooks/useAccessibility';
import {useTimedValue} from '../../../../hooks/useTimedValue';
import type {JigsawAction} from '../../../../rules/puzzles/jigsaw';
import {RADII} from '../../../../styles/metrics';
import {getRectStyle} from '../Puzzle/geometry';
import {getItemOutcome, type ItemState} from '../Puzzle/itemState';
import type {PieceLayout} from './getJigsawLayout';
import {getOuterCornerStyle, type Picture, PictureCrop} from './PictureCrop';
import {PieceHandle} from './PieceHandle';
import {OutlineStateContext, PieceOutline} from './PieceOutline';
import {usePieceDrag} from './usePieceDrag';

const SCALE_DURATION_MS = 160;
/** Above every placed piece, whose zIndex is at most the piece count. */
export const LOOSE_Z_INDEX = 100;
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
    const deferredState = useDeferredValue(state);
    const isPlaced = deferredState === 'correct' || deferredState === 'revealed';
    const zIndex = isPlaced ? placementIndex + 1 : LOOSE_Z_INDEX;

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

    return (
        <OutlineStateContext value={isDragging ? 'dragged' : state}>
            <PieceHandle
                pieceIndex={pieceIndex}
                rect={cellRect}
                isSelected={deferredState === 'selected' || deferredState === 'wrong'}
                isPlaced={isPlaced}
                isPaused={isPaused}
                dragHandlers={dragHandlers}
                onSelect={selectPiece}
            />
            <Animated.View
                testID={`piece-image-${pieceIndex}`}
                style={[
                    getRectStyle(slotRect),
                    styles.image,
                    {zIndex},
                    isDragging && styles.dragged,
                    {transform: [...offset.getTranslateTransform(), {scale}, {rotate}]},
                ]}>
                <Reaction outcome={getItemOutcome(deferredState)} hasSparkles={false} style={styles.filled}>
                    <PictureCrop
                        picture={picture}
                        cropRect={cropRect}
                        style={isPlaced ? getOuterCornerStyle(cropRect, picture.size) : styles.rounded}
                    />
                    <PieceOutline trayScale={trayScale} />
                </Reaction>
            </Animated.View>
        </OutlineStateContext>
    );
});

const styles = StyleSheet.create({
    filled: {flex: 1},
    rounded: {borderRadius: RADII.card},
    image: {pointerEvents: 'none'},
    dragged: {zIndex: LOOSE_Z_INDEX + 1, borderRadius: RADII.card, boxShadow: '0 8px 18px rgba(59, 42, 36, 0.3)'},
});
