import type {ConnectQuestion} from '../../../../entities/Question';
import type {BoardProps} from '../BoardProps';

export function ConnectBoard(_props: BoardProps<ConnectQuestion>): null {
    return null;
}
