import {Platform} from 'react-native';
import {OptionsModalPresentationStyle, type Options} from 'react-native-navigation';
import {COLORS} from '../../styles/colors';

// Android derives the navigation bar's icon colour from this colour's RGB part; 'transparent' would give white icons.
const TRANSPARENT_WHITE = '#FFFFFF00';

const FADE_DURATION_MS = 200;
const FADE_IN = {alpha: {from: 0, to: 1, duration: FADE_DURATION_MS}};
const FADE_OUT = {alpha: {from: 1, to: 0, duration: FADE_DURATION_MS}};

// Android's default transitions translate the screen, and its top inset is 0 until they end.
const ANDROID_ANIMATIONS: Options['animations'] = {
    setRoot: {waitForRender: true},
    push: {waitForRender: true, content: {enter: FADE_IN}},
    pop: {content: {exit: FADE_OUT}},
    setStackRoot: {waitForRender: true, content: {enter: FADE_IN}},
    showModal: {enter: {...FADE_IN, waitForRender: true}},
    dismissModal: {exit: FADE_OUT},
};
const IOS_ANIMATIONS: Options['animations'] = {setRoot: {waitForRender: true}, push: {waitForRender: true}};

/** Screens draw their own header behind the system bars and pad themselves with the safe-area insets. */
export const DEFAULT_OPTIONS: Options = {
    topBar: {visible: false, drawBehind: true},
    statusBar: {style: 'dark', drawBehind: true, backgroundColor: TRANSPARENT_WHITE},
    navigationBar: {drawBehind: true, backgroundColor: TRANSPARENT_WHITE},
    layout: {backgroundColor: COLORS.background, componentBackgroundColor: COLORS.background},
    modalPresentationStyle: OptionsModalPresentationStyle.fullScreen,
    animations: Platform.OS === 'android' ? ANDROID_ANIMATIONS : IOS_ANIMATIONS,
};
