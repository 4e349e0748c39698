import {createTheme} from '@rneui/themed';
import {COLORS, HUES} from './colors';

export const THEME = createTheme({
    mode: 'light',
    lightColors: {
        primary: HUES.green.fill,
        background: COLORS.surface,
        black: COLORS.text,
        error: HUES.red.text,
    },
    components: {
        Divider: {width: 1, color: COLORS.emptySlot},
        // A row's pressed colour is drawn behind this container.
        ListItem: {containerStyle: {backgroundColor: 'transparent'}},
    },
});
