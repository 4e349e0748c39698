import type {Hue} from '../../styles/colors';

/** Each team's colour and toy, by team index. */
export const TEAM_STYLES: {hue: Hue; toyFoodId: string}[] = [
    {hue: 'red', toyFoodId: 'apple'},
    {hue: 'blue', toyFoodId: 'blueberry'},
    {hue: 'purple', toyFoodId: 'eggplant'},
    {hue: 'green', toyFoodId: 'broccoli'},
];
