import type {IconName} from '../../../components/Icon';

const OPEN_FONT_LICENSE = 'SIL Open Font License 1.1';

type Credit = {name: string; icon: IconName; copyright: string; license: string};

/** Legal notices are not translated. They use only ASCII, which every font subset contains. */
export const CREDITS: Credit[] = [
    {
        name: 'Fredoka',
        icon: 'font',
        copyright: 'Copyright 2016 The Fredoka Project Authors',
        license: OPEN_FONT_LICENSE,
    },
    {
        name: 'M PLUS Rounded 1c',
        icon: 'font',
        copyright: 'Copyright 2021 The M+ FONTS Project Authors',
        license: OPEN_FONT_LICENSE,
    },
    {name: 'Jua', icon: 'font', copyright: 'Copyright 2018 The Jua Project Authors', license: OPEN_FONT_LICENSE},
    {name: 'Noto Sans SC', icon: 'font', copyright: 'Copyright 2014-2021 Adobe', license: OPEN_FONT_LICENSE},
    {
        name: 'Font Awesome Free',
        icon: 'icons',
        copyright: 'Copyright Fonticons, Inc.',
        license: `Icons: CC BY 4.0\nFont: ${OPEN_FONT_LICENSE}`,
    },
];
