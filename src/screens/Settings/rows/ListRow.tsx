import {ListItem, type ListItemProps} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useScreenSize} from '../../../hooks/useScreenSize';
import {SPACING} from '../../../styles/metrics';

const MIN_HEIGHTS = {compact: 54, regular: 60, tablet: 84};

/** A list row sized for the screen. */
export function ListRow(props: ListItemProps): ReactElement {
    const {sizeClass, gap} = useScreenSize();
    const containerStyle = {minHeight: MIN_HEIGHTS[sizeClass], paddingHorizontal: gap, paddingVertical: SPACING.tiny};

    return <ListItem pad={gap} containerStyle={containerStyle} {...props} />;
}
