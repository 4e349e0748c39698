import {memo, type ReactElement} from 'react';
import type {Connection, ConnectState} from '../../../../rules/puzzles/connect';
import {COLORS, HUES} from '../../../../styles/colors';
import {getAnsweredState, ITEM_HUES, type ItemState} from '../Puzzle/itemState';
import type {ItemLayout} from './connectLayout';
import {getItemState} from './getItemState';
import {Curve, Dot, LineLayer} from './lineShapes';

type Props = {layouts: ItemLayout[]; state: ConnectState};

function getStateColor(itemState: ItemState): string {
    return itemState === 'idle' ? COLORS.disabledIcon : HUES[ITEM_HUES[itemState]].fill;
}

/** The finished lines, and the dot on each card where lines attach. */
export const Connections = memo(({layouts, state}: Props): ReactElement => {
    function renderLine(connection: Connection, itemState: ItemState): ReactElement {
        const [name, picture] = layouts.filter(({item}) => connection[item.column] === item.foodId);
        return (
            <Curve key={connection.name} start={name.anchor} end={picture.anchor} color={getStateColor(itemState)} />
        );
    }

    return (
        <>
            <LineLayer>
                {state.answers.map(answer =>
                    renderLine({name: answer.foodId, picture: answer.foodId}, getAnsweredState(answer)),
                )}
                {state.wrongConnection && renderLine(state.wrongConnection, 'wrong')}
            </LineLayer>
            {layouts.map(({item, anchor}, layoutIndex) => (
                <Dot key={layoutIndex} center={anchor} color={getStateColor(getItemState(state, item))} />
            ))}
        </>
    );
});
