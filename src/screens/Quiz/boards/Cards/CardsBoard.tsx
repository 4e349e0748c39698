import type {CardsQuestion} from '../../../../entities/Question';
import type {BoardProps} from '../BoardProps';

export function CardsBoard(_props: BoardProps<CardsQuestion>): null {
    return null;
}
