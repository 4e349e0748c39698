import {memo, type ReactElement} from 'react';
import {OptionPicture} from '../../../../components/play/OptionPicture';
import type {ImageStyle} from '../../../../entities/ImageStyle';
import {OptionCard} from './OptionCard';
import type {Option} from './useOptions';

type Props = Option & {imageStyle: ImageStyle; isNameHidden: boolean};

export const PictureOption = memo(({imageStyle, ...cardProps}: Props): ReactElement => (
    <OptionCard {...cardProps}>
        <OptionPicture foodId={cardProps.foodId} imageStyle={imageStyle} state={cardProps.state} />
    </OptionCard>
));
