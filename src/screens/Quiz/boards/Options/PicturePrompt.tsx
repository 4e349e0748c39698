import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Question} from '../../../../entities/Question';
import {useScreenSize} from '../../../../hooks/useScreenSize';
import {Instruction} from '../Instruction';

type Props = {question: Question; children: ReactNode};

/** The instruction above a picture. A small phone puts it beside the picture, which leaves that more height. */
export function PicturePrompt({question, children}: Props): ReactElement {
    const {sizeClass, gap} = useScreenSize();
    const isCompact = sizeClass === 'compact';

    return (
        <View style={[styles.prompt, {gap}, isCompact && styles.row]}>
            <Instruction question={question} isStacked={isCompact} />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    prompt: {flex: 1},
    row: {flexDirection: 'row'},
});
