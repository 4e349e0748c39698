import {type Options, OptionsModalPresentationStyle} from 'react-native-navigation';
import {COLORS} from '../../styles/colors';

// Android derives the navigation bar's icon colour from this colour's RGB part; 'transparent' would give white icons.
const TRANSPARENT_WHITE = '#FFFFFF00';

/** Screens draw their own header behind the system bars and pad themselves with the safe-area insets. */
export const DEFAULT_OPTIONS: Options = {
    topBar: {visible: false, drawBehind: true},
    statusBar: {style: 'dark', drawBehind: true, backgroundColor: TRANSPARENT_WHITE},
    navigationBar: {drawBehind: true, backgroundColor: TRANSPARENT_WHITE},
    layout: {backgroundColor: COLORS.background, componentBackgroundColor: COLORS.background},
    modalPresentationStyle: OptionsModalPresentationStyle.fullScreen,
    animations: {setRoot: {waitForRender: true}, push: {waitForRender: true}},
};
