import type {WordQuestion} from '../../../../entities/Question';
import type {BoardProps} from '../BoardProps';

export function WordBoard(_props: BoardProps<WordQuestion>): null {
    return null;
}
