import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import {useSpeech, type Phrase} from '../hooks/useSpeech';
import {useTouchSize} from '../hooks/useTouchSize';
import {IconBadge} from './IconBadge';

type Props = {
    phrase: Phrase;
    /** The accessibility label; the default quotes `phrase`. */
    label?: string;
    /** The default fills the touch target. */
    discSize?: number;
    isDisabled?: boolean;
};

export function SpeakerButton({phrase, label, discSize, isDisabled}: Props): ReactElement {
    const {t} = useTranslation();
    const {speakPhrases} = useSpeech();
    const size = useTouchSize();

    return (
        <Pressable
            role="button"
            aria-label={label ?? t('common.listen', {text: phrase.text})}
            disabled={isDisabled}
            onPress={() => speakPhrases([phrase])}
            style={[styles.target, {width: size, height: size}]}>
            {({pressed}) => (
                <IconBadge icon="volume-high" hue="blue" size={discSize ?? size} variant={pressed ? 'solid' : 'tint'} />
            )}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    target: {alignItems: 'center', justifyContent: 'center'},
});
