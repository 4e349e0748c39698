import {ListItem} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import type {Language} from '../../../entities/Language';
import {COLORS} from '../../../styles/colors';
import {SPACING} from '../../../styles/metrics';
import {ListRow} from '../rows/ListRow';
import {RowIcon, type RowIconProps} from '../rows/RowIcon';

type Props = RowIconProps & {title: string; text: string; language?: Language};

/** A titled paragraph. */
export function InfoRow({icon, hue, title, text, language}: Props): ReactElement {
    return (
        <ListRow accessible>
            <View style={styles.icon}>
                <RowIcon icon={icon} hue={hue} />
            </View>
            <ListItem.Content style={styles.content}>
                <AppText variant="body" language={language}>
                    {title}
                </AppText>
                <AppText variant="caption" language={language} color={COLORS.secondaryText}>
                    {text}
                </AppText>
            </ListItem.Content>
        </ListRow>
    );
}

const styles = StyleSheet.create({
    icon: {alignSelf: 'flex-start', paddingVertical: SPACING.small},
    content: {alignItems: 'stretch', gap: SPACING.tiny, paddingVertical: SPACING.small},
});
