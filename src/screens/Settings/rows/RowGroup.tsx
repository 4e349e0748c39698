import {Divider} from '@rneui/themed';
import {Children, type ReactElement, type ReactNode} from 'react';
import {Panel} from '../../../components/Panel';
import {useScreenSize} from '../../../hooks/useScreenSize';

/** A panel with a divider between neighbouring rows. */
export function RowGroup({children}: {children: ReactNode}): ReactElement {
    const {gap} = useScreenSize();

    return (
        <Panel>
            {Children.map(children, (row, rowIndex) => (
                <>
                    {rowIndex > 0 && <Divider style={{marginHorizontal: gap}} />}
                    {row}
                </>
            ))}
        </Panel>
    );
}
