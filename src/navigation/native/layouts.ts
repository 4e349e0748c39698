import type {Layout, LayoutOrientation, Options} from 'react-native-navigation';
import {COLORS} from '../../styles/colors';
import type {Tab} from '../Navigator';
import {getOrientation, isBackIntercepted, type Orientation, type Route} from '../routes';

export const MAIN_STACK_ID = 'MainStack';

const NATIVE_ORIENTATIONS: Record<Orientation, LayoutOrientation[]> = {
    portrait: ['portrait'],
    // Android reads the first entry, which iOS ignores.
    landscape: ['sensorLandscape', 'landscape'],
    any: ['portrait', 'landscape'],
};

// The library ignores these in its default options, so each screen sets them.
const INTERCEPT_BACK_OPTIONS: Options = {
    hardwareBackButton: {popStackOnPress: false, dismissModalOnPress: false},
    popGesture: false,
};

// Without this, Android can place the tab bar under the system's navigation buttons.
const TAB_SCREEN_OPTIONS: Options = {navigationBar: {drawBehind: false, backgroundColor: COLORS.surface}};

export function createScreenLayout(route: Route, extraOptions?: Options): Layout {
    const options: Options = {
        layout: {orientation: NATIVE_ORIENTATIONS[getOrientation(route.name)]},
        ...(isBackIntercepted(route.name) && INTERCEPT_BACK_OPTIONS),
        ...extraOptions,
    };
    return {component: {name: route.name, passProps: {route}, options}};
}

export function createStackLayout(route: Route): Layout {
    return {stack: {children: [createScreenLayout(route)]}};
}

export function createRootLayout(): Layout {
    return {stack: {id: MAIN_STACK_ID, children: [createScreenLayout({name: 'Home'})]}};
}

function createTabLayout({route, title, fontFamily, icon, selectedColor}: Tab): Layout {
    const bottomTab = {
        text: title,
        fontFamily,
        icon,
        iconColor: COLORS.secondaryText,
        textColor: COLORS.secondaryText,
        selectedIconColor: selectedColor,
        selectedTextColor: selectedColor,
    };
    return {stack: {children: [createScreenLayout(route, TAB_SCREEN_OPTIONS)], options: {bottomTab}}};
}

export function createTabsLayout(tabs: Tab[], selectedIndex: number): Layout {
    const options: Options = {
        bottomTabs: {backgroundColor: COLORS.surface, titleDisplayMode: 'alwaysShow', currentTabIndex: selectedIndex},
    };
    return {bottomTabs: {children: tabs.map(createTabLayout), options}};
}
