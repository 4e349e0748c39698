import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import type {Phrase} from '../../hooks/useSpeech';

/** Such a name shrinks to fit one line, since a second line would break it mid-word. */
const SINGLE_LATIN_WORD_PATTERN = /^[A-Za-zÀ-ſ]+$/;
/** Kana has no spaces, so a compound longer than one line gets a line break before its last word. */
const LAST_KANA_WORD_PATTERN = /(フルーツ|ベリー|ナッツ|メロン|キャベツ|ピース|チョーク)$/;
const MAX_KANA_LINE_LENGTH = 6;

export function AlbumTileName({text, language}: Phrase): ReactElement {
    const lineCount = SINGLE_LATIN_WORD_PATTERN.test(text) ? 1 : 2;

    return (
        <AppText variant="caption" language={language} numberOfLines={lineCount} isCentered>
            {text.length > MAX_KANA_LINE_LENGTH ? text.replace(LAST_KANA_WORD_PATTERN, '\n$1') : text}
        </AppText>
    );
}
