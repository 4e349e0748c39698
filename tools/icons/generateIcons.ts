import {generateTabIcons} from './generateTabIcons';

generateTabIcons();
