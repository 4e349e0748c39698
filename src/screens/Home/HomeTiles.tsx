import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FoodImage} from '../../components/FoodImage';
import {Grid} from '../../components/Grid';
import {Icon} from '../../components/Icon';
import {FOODS} from '../../data/foods';
import {LEVELS} from '../../data/levels';
import {MODES} from '../../data/modes';
import {useNavigator} from '../../navigation/useNavigator';
import {useAppSelector} from '../../store/hooks';
import {selectClearedLevelCount} from '../../store/progressSelectors';
import {HUES} from '../../styles/colors';
import {HomeTile} from './HomeTile';
import {useOpenLevelMap} from './useOpenLevelMap';

export function HomeTiles(): ReactElement {
    const {t} = useTranslation();
    const navigator = useNavigator();
    const openLevelMap = useOpenLevelMap();
    const clearedCount = useAppSelector(selectClearedLevelCount);

    return (
        <Grid columnCount={2} fillsHeight>
            <HomeTile
                title={t('quizList.title')}
                caption={t('home.gameCount', {gameCount: MODES.length})}
                hue="red"
                renderArt={size => <FoodImage foodId="apple" variant="toy" size={size} />}
                onPress={() => navigator.pushScreen({name: 'Quiz/List'})}
            />
            <HomeTile
                title={t('home.levelMode')}
                caption={t('home.clearedCount', {clearedCount, levelCount: LEVELS.length})}
                hue="yellow"
                renderArt={size => <FoodImage foodId="banana" variant="toy" size={size} />}
                onPress={openLevelMap}
            />
            <HomeTile
                title={t('home.learn')}
                caption={t('home.foodCount', {foodCount: FOODS.length})}
                hue="green"
                renderArt={size => <FoodImage foodId="broccoli" variant="toy" size={size} />}
                onPress={() => navigator.pushScreen({name: 'Learn/Categories'})}
            />
            <HomeTile
                title={t('home.settings')}
                caption={t('home.forGrownUps')}
                hue="blue"
                renderArt={size => <Icon name="gear" size={size * 0.6} color={HUES.blue.fill} />}
                onPress={() => navigator.showModal({name: 'Settings/Gate'})}
            />
        </Grid>
    );
}
