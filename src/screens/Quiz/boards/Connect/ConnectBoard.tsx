import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ConnectQuestion} from '../../../../entities/Question';
import {useScreenSize} from '../../../../hooks/useScreenSize';
import {
    INITIAL_CONNECT_STATE,
    isItemAvailable,
    reduceConnect,
    type ConnectItem,
} from '../../../../rules/puzzles/connect';
import type {BoardProps} from '../BoardProps';
import {PuzzleFrame} from '../Puzzle/PuzzleFrame';
import {PuzzleTip} from '../Puzzle/PuzzleTip';
import {useMistakeTimeout} from '../Puzzle/useMistakeTimeout';
import {useBoardReducer} from '../useBoardReducer';
import {useSpokenName} from '../Puzzle/useSpokenName';
import {ConnectCard} from './ConnectCard';
import {Connections} from './Connections';
import {findDropTarget, getItemLayouts, type ItemLayout} from './connectLayout';
import {getItemState} from './getItemState';
import {LineSource} from './LineSource';

export function ConnectBoard(props: BoardProps<ConnectQuestion>): ReactElement {
    const {question, phase, isPaused, imageStyle} = props;
    const {t} = useTranslation();
    const {gap} = useScreenSize();
    const [state, dispatch] = useBoardReducer(props, reduceConnect, INITIAL_CONNECT_STATE);
    const {selectedItem, wrongConnection} = state;

    useMistakeTimeout(dispatch, wrongConnection !== null, isPaused);
    useSpokenName(selectedItem?.column === 'name' ? selectedItem.foodId : null);

    function dropLine(source: ConnectItem, target: ConnectItem | undefined): void {
        if (target) {
            dispatch({type: 'connectItems', source, target});
        }
    }

    function renderPuzzle(layouts: ItemLayout[]): ReactElement {
        return (
            <>
                <Connections layouts={layouts} state={state} />
                {layouts.map((layout, layoutIndex) => (
                    <LineSource
                        key={layoutIndex}
                        layout={layout}
                        isEnabled={!isPaused && isItemAvailable(state, layout.item)}
                        onStart={() => dispatch({type: 'selectItem', item: layout.item})}
                        onDrop={point => dropLine(layout.item, findDropTarget(layouts, point))}>
                        <ConnectCard
                            layout={layout}
                            imageStyle={imageStyle}
                            state={getItemState(state, layout.item)}
                            onPress={() => dispatch({type: 'tapItem', item: layout.item})}
                        />
                    </LineSource>
                ))}
            </>
        );
    }

    return (
        <PuzzleFrame
            question={question}
            getLayout={area => getItemLayouts(question, area, gap)}
            phase={phase}
            footer={<PuzzleTip text={t('puzzle.connect.tip')} />}>
            {renderPuzzle}
        </PuzzleFrame>
    );
}
