import {type ReactElement, useDeferredValue} from 'react';
import type {ConnectQuestion} from '../../../../entities/Question';
import {useScreenSize} from '../../../../hooks/useScreenSize';
import {INITIAL_CONNECT_STATE, isItemAvailable, reduceConnect} from '../../../../rules/puzzles/connect';
import type {BoardProps} from '../BoardProps';
import {PuzzleFrame} from '../Puzzle/PuzzleFrame';
import {useMistakeTimeout} from '../Puzzle/useMistakeTimeout';
import {useSpokenName} from '../Puzzle/useSpokenName';
import {useBoardReducer} from '../useBoardReducer';
import {ConnectItemView} from './ConnectItemView';
import {Connections} from './Connections';
import {getItemLayouts, type ItemLayout} from './connectLayout';
import {ConnectTip} from './ConnectTip';
import {getItemState} from './getItemState';

export function ConnectBoard(props: BoardProps<ConnectQuestion>): ReactElement {
    const {question, phase, isPaused, imageStyle} = props;
    const {gap} = useScreenSize();
    const [state, dispatch] = useBoardReducer(props, reduceConnect, INITIAL_CONNECT_STATE);
    const deferredState = useDeferredValue(state);
    const {selectedItem, wrongConnection} = deferredState;

    useMistakeTimeout(dispatch, wrongConnection !== null, isPaused);
    useSpokenName(selectedItem?.column === 'name' ? selectedItem.foodId : null);

    function renderPuzzle(layouts: ItemLayout[]): ReactElement {
        return (
            <>
                <Connections layouts={layouts} state={deferredState} />
                {layouts.map((layout, layoutIndex) => (
                    <ConnectItemView
                        key={layoutIndex}
                        layout={layout}
                        boardLayouts={layouts}
                        imageStyle={imageStyle}
                        state={getItemState(state, layout.item)}
                        isEnabled={!isPaused && isItemAvailable(deferredState, layout.item)}
                        dispatch={dispatch}
                    />
                ))}
            </>
        );
    }

    return (
        <PuzzleFrame
            question={question}
            getLayout={area => getItemLayouts(question, area, gap)}
            phase={phase}
            footer={<ConnectTip />}>
            {renderPuzzle}
        </PuzzleFrame>
    );
}
