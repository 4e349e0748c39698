import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Reaction} from '../../../../components/motion/Reaction';
import {getRectStyle, type Rect} from '../Puzzle/geometry';
import {LOOSE_Z_INDEX} from './Piece';

type Props = {pictureRect: Rect; isComplete: boolean};

export const CompletionSparkles = memo(({pictureRect, isComplete}: Props): ReactElement => (
    <Reaction outcome={isComplete ? 'correct' : null} style={[getRectStyle(pictureRect), styles.layer]} />
));

const styles = StyleSheet.create({
    layer: {zIndex: LOOSE_Z_INDEX, pointerEvents: 'none'},
});
