import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Format } from '@domain/format/rulesSchema';
import { summarizeFormat } from '@domain/format/summary';
import { isolateText } from '@domain/text';
import { ButtonFrame } from '@ui/shared/components/ButtonFrame';
import { Card } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import type { IconName } from '@ui/shared/components/Icon';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { useStackNavigation } from '@ui/shared/navigation/routes';
import { layout, SPACING } from '@ui/shared/theme';
import { FormatStrip } from './FormatStrip';

interface FormatItemProps {
  format: Format;
  onDelete: (format: Format) => void;
}

export const FormatItem = memo(
  ({ format, onDelete }: FormatItemProps): ReactNode => {
    const navigation = useStackNavigation();
    const openEditor = (mode: 'edit' | 'duplicate'): void =>
      navigation.navigate('FormatEditor', { mode, source: format });

    function renderAction(
      label: string,
      icon: IconName,
      onPress: () => void,
    ): ReactNode {
      return (
        <ButtonFrame
          accessibilityLabel={`${label} ${isolateText(format.name)}`}
          size="control"
          onPress={onPress}
          style={[styles.action, !format.isPreset && styles.stretched]}
          testID={`format-${label.toLowerCase()}`}
        >
          <Icon name={icon} size="sm" />
          <ThemedText variant="actionLabel">{label}</ThemedText>
        </ButtonFrame>
      );
    }

    const duplicateButton = renderAction('Duplicate', 'content-copy', () =>
      openEditor('duplicate'),
    );
    return (
      <Card testID="format-item">
        <View style={layout.row}>
          <View style={layout.fill}>
            <ThemedText role="heading" variant="heading">
              {format.name}
            </ThemedText>
            {format.isPreset && (
              <View style={styles.presetLabel}>
                <Icon name="lock-outline" size="sm" color="secondary" />
                <ThemedText
                  variant="caption"
                  color="secondary"
                  style={layout.shrink}
                >
                  Preset, read-only
                </ThemedText>
              </View>
            )}
          </View>
          {format.isPreset && duplicateButton}
        </View>
        <ThemedText>{summarizeFormat(format)}</ThemedText>
        {!format.isPreset && <FormatStrip rules={format} />}
        {!format.isPreset && (
          <View style={layout.buttonRow}>
            {renderAction('Edit', 'pencil-outline', () => openEditor('edit'))}
            {duplicateButton}
            {renderAction('Delete', 'trash-can-outline', () =>
              onDelete(format),
            )}
          </View>
        )}
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  presetLabel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  action: { flexDirection: 'row', gap: SPACING.xs },
  stretched: { flexGrow: 1 },
});
