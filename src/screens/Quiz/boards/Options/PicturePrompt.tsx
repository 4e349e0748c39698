import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Question} from '../../../../entities/Question';
import {useScreenSize} from '../../../../hooks/useScreenSize';
import {Instruction} from '../Instruction';

const SHORT_SCREEN_MAX_HEIGHT = 640;

type Props = {question: Question; children: ReactNode};

/** The instruction above a picture. On a short screen it is beside the picture, so that the picture is larger. */
export function PicturePrompt({question, children}: Props): ReactElement {
    const {height, gap} = useScreenSize();
    const isShortScreen = height <= SHORT_SCREEN_MAX_HEIGHT;

    return (
        <View style={[styles.prompt, {gap}, isShortScreen && styles.row]}>
            <Instruction question={question} isStacked={isShortScreen} />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    prompt: {flex: 1},
    row: {flexDirection: 'row'},
});
