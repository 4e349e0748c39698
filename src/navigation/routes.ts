import type {CategoryId} from '../entities/Category';
import type {Track} from '../entities/Level';
import type {ModeId} from '../entities/QuizMode';
import type {ModeSessionConfig} from '../entities/SessionConfig';

export type Route =
    | {name: 'Home'}
    | {name: 'Quiz/List'}
    | {name: 'Quiz/Setup'; modeId: ModeId; initialCategoryId: CategoryId | null}
    | {name: 'Quiz/Play'}
    | {name: 'Quiz/Result'}
    | {name: 'Duel/Play'}
    | {name: 'Duel/Result'}
    | {name: 'QuizMaster/Teams'; config: ModeSessionConfig}
    | {name: 'QuizMaster/Play'}
    | {name: 'QuizMaster/Result'}
    | {name: 'Levels/Map'; track: Track}
    | {name: 'Learn/Categories'}
    | {name: 'Learn/Album'; categoryId: CategoryId}
    /** `categoryId` is null for a review of missed foods. */
    | {name: 'Learn/Cards'; foodIds: string[]; initialIndex: number; categoryId: CategoryId | null}
    | {name: 'Settings/Gate'}
    | {name: 'Settings/Menu'}
    | {name: 'Settings/Language'; setting: 'targetLanguage' | 'uiLanguage'}
    | {name: 'Settings/ImageStyle'}
    | {name: 'Settings/Progress'}
    | {name: 'Settings/About'};

export type RouteName = Route['name'];

/** A screen receives the fields of its route as props. */
export type ScreenProps<Name extends RouteName> = Extract<Route, {name: Name}>;

export type Orientation = 'portrait' | 'landscape' | 'any';

export function getOrientation(routeName: RouteName): Orientation {
    switch (routeName) {
        case 'Duel/Play':
        case 'Duel/Result':
            return 'landscape';
        case 'QuizMaster/Play':
        case 'QuizMaster/Result':
            return 'any';
        default:
            return 'portrait';
    }
}

/** On these screens the system's Back calls `onBack` and does not navigate. */
export function isBackIntercepted(routeName: RouteName): boolean {
    return ['Quiz/Play', 'Duel/Play', 'QuizMaster/Play', 'Settings/Menu'].includes(routeName);
}
