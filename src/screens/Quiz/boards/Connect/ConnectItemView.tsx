import {type Dispatch, memo, type ReactElement, useDeferredValue} from 'react';
import type {ImageStyle} from '../../../../entities/ImageStyle';
import type {ConnectAction} from '../../../../rules/puzzles/connect';
import type {Point} from '../../../../styles/metrics';
import type {ItemState} from '../Puzzle/itemState';
import {CurrentItemStateContext} from '../Puzzle/PuzzleButton';
import {ConnectCard} from './ConnectCard';
import {findDropTarget, type ItemLayout} from './connectLayout';
import {LineSource} from './LineSource';

type Props = {
    layout: ItemLayout;
    /** The layouts of all items, on any of which a line can end. */
    boardLayouts: ItemLayout[];
    imageStyle: ImageStyle;
    state: ItemState;
    isEnabled: boolean;
    dispatch: Dispatch<ConnectAction>;
};

/** A name or a picture that can be tapped, or dragged from. */
export const ConnectItemView = memo(
    ({layout, boardLayouts, imageStyle, state, isEnabled, dispatch}: Props): ReactElement => {
        const {item} = layout;
        const deferredState = useDeferredValue(state);

        function dropLine(releasePoint: Point): void {
            const target = findDropTarget(boardLayouts, releasePoint);
            if (target) {
                dispatch({type: 'connectItems', source: item, target});
            }
        }

        return (
            <CurrentItemStateContext value={state}>
                <LineSource
                    layout={layout}
                    isEnabled={isEnabled}
                    onStart={() => dispatch({type: 'selectItem', item})}
                    onDrop={dropLine}>
                    <ConnectCard
                        layout={layout}
                        imageStyle={imageStyle}
                        state={deferredState}
                        onPress={() => dispatch({type: 'tapItem', item})}
                    />
                </LineSource>
            </CurrentItemStateContext>
        );
    },
);
