import type {ComponentType} from 'react';
import type {RouteName, ScreenProps} from '../navigation/routes';
import {HomeScreen} from '../screens/Home/HomeScreen';
import {QuizListScreen} from '../screens/Quiz/List/QuizListScreen';
import {QuizPlayScreen} from '../screens/Quiz/Play/QuizPlayScreen';
import {QuizResultScreen} from '../screens/Quiz/Result/QuizResultScreen';
import {QuizSetupScreen} from '../screens/Quiz/Setup/QuizSetupScreen';
import {DuelPlayScreen} from '../screens/Duel/DuelPlayScreen';
import {DuelResultScreen} from '../screens/Duel/DuelResultScreen';
import {AlbumScreen} from '../screens/Learn/AlbumScreen';
import {CardsScreen} from '../screens/Learn/CardsScreen';
import {CategoriesScreen} from '../screens/Learn/CategoriesScreen';
import {LevelMapScreen} from '../screens/Levels/LevelMapScreen';
import {MasterPlayScreen} from '../screens/QuizMaster/MasterPlayScreen';
import {MasterResultScreen} from '../screens/QuizMaster/MasterResultScreen';
import {TeamsScreen} from '../screens/QuizMaster/TeamsScreen';
import {AboutScreen} from '../screens/Settings/AboutScreen';
import {ImageStyleScreen} from '../screens/Settings/ImageStyleScreen';
import {LanguageScreen} from '../screens/Settings/LanguageScreen';
import {ParentGateScreen} from '../screens/Settings/ParentGateScreen';
import {ProgressScreen} from '../screens/Settings/ProgressScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';

/** Metro inlines each import at its first use, so a screen's module loads only when its getter is called. */
export const SCREEN_REGISTRY: {[Name in RouteName]: () => ComponentType<ScreenProps<Name>>} = {
    Home: () => HomeScreen,
    'Quiz/List': () => QuizListScreen,
    'Quiz/Setup': () => QuizSetupScreen,
    'Quiz/Play': () => QuizPlayScreen,
    'Quiz/Result': () => QuizResultScreen,
    'Duel/Play': () => DuelPlayScreen,
    'Duel/Result': () => DuelResultScreen,
    'QuizMaster/Teams': () => TeamsScreen,
    'QuizMaster/Play': () => MasterPlayScreen,
    'QuizMaster/Result': () => MasterResultScreen,
    'Levels/Map': () => LevelMapScreen,
    'Learn/Categories': () => CategoriesScreen,
    'Learn/Album': () => AlbumScreen,
    'Learn/Cards': () => CardsScreen,
    'Settings/Gate': () => ParentGateScreen,
    'Settings/Menu': () => SettingsScreen,
    'Settings/Language': () => LanguageScreen,
    'Settings/ImageStyle': () => ImageStyleScreen,
    'Settings/Progress': () => ProgressScreen,
    'Settings/About': () => AboutScreen,
};
