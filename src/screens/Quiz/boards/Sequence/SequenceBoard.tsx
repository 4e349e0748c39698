import {type ReactElement, useDeferredValue} from 'react';
import {View} from 'react-native';
import type {SequenceQuestion} from '../../../../entities/Question';
import {useIsScreenReaderEnabled} from '../../../../hooks/useAccessibility';
import {useScreenSize} from '../../../../hooks/useScreenSize';
import {INITIAL_SEQUENCE_STATE, isPreviewFinished, reduceSequence} from '../../../../rules/puzzles/sequence';
import type {BoardProps} from '../BoardProps';
import {getRectStyle} from '../Puzzle/geometry';
import {PuzzleFrame} from '../Puzzle/PuzzleFrame';
import {useMistakeTimeout} from '../Puzzle/useMistakeTimeout';
import {useBoardReducer} from '../useBoardReducer';
import {getSequenceLayout, type SequenceLayout} from './getSequenceLayout';
import {NumberedSlots} from './NumberedSlots';
import {PreviewStep} from './PreviewStep';
import {RecallPictures} from './RecallPictures';
import {RecallTray} from './RecallTray';
import {SequenceFooter} from './SequenceFooter';

export function SequenceBoard(props: BoardProps<SequenceQuestion>): ReactElement {
    const {question, phase, isPaused, imageStyle} = props;
    const {targetIds, pictureIds} = question;
    const {gap} = useScreenSize();
    const isSelfPaced = useIsScreenReaderEnabled();
    const [state, dispatch] = useBoardReducer(props, reduceSequence, INITIAL_SEQUENCE_STATE);
    const {answers, previewIndex, wrongFoodId} = state;
    const isRecalling = isPreviewFinished(state, question);
    const currentIndex = useDeferredValue(isRecalling ? answers.length : previewIndex);

    useMistakeTimeout(dispatch, wrongFoodId !== null, isPaused);

    function finishPreviewStep(): void {
        dispatch({type: 'finishPreviewStep', previewIndex});
    }

    function tapPicture(foodId: string): void {
        dispatch({type: 'tapPicture', foodId});
    }

    function renderPuzzle(layout: SequenceLayout): ReactElement {
        return (
            <>
                <NumberedSlots rects={layout.slotRects} currentIndex={currentIndex} />
                {isRecalling ? (
                    <>
                        <RecallTray
                            layout={layout}
                            foodIds={targetIds}
                            imageStyle={imageStyle}
                            isFinished={phase === 'feedback'}
                        />
                        <RecallPictures
                            pictureIds={pictureIds}
                            imageStyle={imageStyle}
                            layout={layout}
                            state={state}
                            onTap={tapPicture}
                        />
                    </>
                ) : (
                    <View testID="sequence-preview" style={getRectStyle(layout.panelRect)}>
                        <PreviewStep
                            key={previewIndex}
                            foodId={targetIds[previewIndex] ?? null}
                            previewIndex={previewIndex}
                            imageStyle={imageStyle}
                            isTimerPaused={isPaused || isSelfPaced}
                            onTimeout={finishPreviewStep}
                        />
                    </View>
                )}
            </>
        );
    }

    return (
        <PuzzleFrame
            question={question}
            getLayout={area => getSequenceLayout(targetIds.length, area, gap)}
            phase={phase}
            footer={<SequenceFooter isRecalling={isRecalling} isSelfPaced={isSelfPaced} onNext={finishPreviewStep} />}>
            {renderPuzzle}
        </PuzzleFrame>
    );
}
