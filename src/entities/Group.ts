export const GROUP_IDS = [
    'pome',
    'citrus',
    'stone',
    'melon',
    'root',
    'leafy',
    'allium',
    'gourd',
    'nightshade',
    'pod',
    'stalk',
    'flower',
    'tropical',
    'berry',
    'nut',
] as const;

export type GroupId = (typeof GROUP_IDS)[number];
