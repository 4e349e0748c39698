import type {ReactElement} from 'react';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import type {Language} from '../../../entities/Language';
import {useScreenSize} from '../../../hooks/useScreenSize';
import type {Route} from '../../../navigation/routes';
import {useNavigator} from '../../../navigation/useNavigator';
import {COLORS} from '../../../styles/colors';
import {PressableRow} from '../rows/PressableRow';
import {RowIcon, type RowIconProps} from '../rows/RowIcon';
import {RowTitle} from './RowTitle';

type Props = RowIconProps & {title: string; value?: string; valueLanguage?: Language; route: Route};

/** A row that opens `route`. */
export function LinkRow({icon, hue, title, value, valueLanguage, route}: Props): ReactElement {
    const navigator = useNavigator();
    const {scale} = useScreenSize();

    return (
        <PressableRow
            label={value === undefined ? title : `${title}, ${value}`}
            onPress={() => navigator.pushScreen(route)}>
            <RowIcon icon={icon} hue={hue} />
            <RowTitle title={title}>
                {value !== undefined && (
                    <AppText variant="body" language={valueLanguage} color={COLORS.secondaryText}>
                        {value}
                    </AppText>
                )}
            </RowTitle>
            <Icon name="chevron-right" size={14 * scale} color={COLORS.secondaryText} />
        </PressableRow>
    );
}
