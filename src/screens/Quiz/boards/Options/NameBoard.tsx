import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CloseUpImage} from '../../../../components/CloseUpImage';
import {FoodImage} from '../../../../components/FoodImage';
import {Grid} from '../../../../components/Grid';
import {PicturePanel} from '../../../../components/PicturePanel';
import {OptionStatesContext} from '../../../../components/play/OptionStatesContext';
import type {NameQuestion} from '../../../../entities/Question';
import {useContentWidth} from '../../../../hooks/useContentWidth';
import {useScreenSize} from '../../../../hooks/useScreenSize';
import type {BoardProps} from '../BoardProps';
import {getCellLength} from '../Puzzle/geometry';
import {PicturePrompt} from './PicturePrompt';
import {ShadowImage} from './ShadowImage';
import {TextOption} from './TextOption';
import {useOptions} from './useOptions';

const PANEL_HUES = {picture: 'yellow', closeUp: 'red', shadow: 'blue'} as const;

export function NameBoard(props: BoardProps<NameQuestion>): ReactElement {
    const {question, phase, imageStyle} = props;
    const {t} = useTranslation();
    const {sizeClass, gap} = useScreenSize();
    const columnCount = sizeClass === 'tablet' ? 2 : 1;
    const optionWidth = getCellLength(useContentWidth(), columnCount, gap);
    const {states, options} = useOptions(props);

    function renderPrompt(size: number): ReactElement {
        const revealProps = {foodId: question.targetId, imageStyle, size, isRevealed: phase === 'feedback'};
        switch (question.prompt) {
            case 'picture':
                return <FoodImage foodId={question.targetId} variant={imageStyle} size={size} />;
            case 'closeUp':
                return <CloseUpImage {...revealProps} />;
            case 'shadow':
                return <ShadowImage {...revealProps} />;
        }
    }

    return (
        <OptionStatesContext value={states}>
            <PicturePrompt question={question}>
                <PicturePanel hue={PANEL_HUES[question.prompt]} label={t(`play.promptLabel.${question.prompt}`)}>
                    {renderPrompt}
                </PicturePanel>
            </PicturePrompt>
            <Grid columnCount={columnCount}>
                {options.map(option => (
                    <TextOption key={option.foodId} {...option} width={optionWidth} />
                ))}
            </Grid>
        </OptionStatesContext>
    );
}
