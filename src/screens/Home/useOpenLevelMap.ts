import {useTranslation} from 'react-i18next';
import imageIcon from '../../../assets/icons/image.png';
import microphoneIcon from '../../../assets/icons/microphone.png';
import {TRACKS} from '../../entities/Level';
import type {Tab} from '../../navigation/Navigator';
import {useNavigator} from '../../navigation/useNavigator';
import {useAppSelector} from '../../store/hooks';
import {selectUiLanguage} from '../../store/profileSelectors';
import {selectContinueLevel} from '../../store/progressSelectors';
import {HUES} from '../../styles/colors';
import {FONT_FAMILIES} from '../../styles/fonts';
import {TRACK_HUES} from '../../styles/trackHues';

const TAB_ICONS = {image: imageIcon, voice: microphoneIcon};

/** Returns a function that opens the Level Map on the tab of the last played track. */
export function useOpenLevelMap(): () => void {
    const {t} = useTranslation();
    const navigator = useNavigator();
    const uiLanguage = useAppSelector(selectUiLanguage);
    const currentTrack = useAppSelector(state => selectContinueLevel(state).track);

    return () => {
        const tabs: Tab[] = TRACKS.map(track => ({
            route: {name: 'Levels/Map', track},
            title: t(`trackTab.${track}`),
            fontFamily: FONT_FAMILIES[uiLanguage].semibold,
            icon: TAB_ICONS[track],
            selectedColor: HUES[TRACK_HUES[track]].text,
        }));
        navigator.showTabsModal(tabs, TRACKS.indexOf(currentTrack));
    };
}
