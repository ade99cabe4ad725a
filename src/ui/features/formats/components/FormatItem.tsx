import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { summarizeFormat } from '@domain/format/summary';
import type { Format } from '@domain/format/types';
import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { useStackNavigation } from '@ui/shared/navigation/routes';
import { layout } from '@ui/shared/theme';

interface FormatItemProps {
  format: Format;
  onDelete: (format: Format) => void;
}

export function FormatItem({ format, onDelete }: FormatItemProps): ReactNode {
  const navigation = useStackNavigation();
  const openEditor = (mode: 'edit' | 'duplicate'): void =>
    navigation.navigate('FormatEditor', { mode, source: format });

  function renderAction(label: string, onPress: () => void): ReactNode {
    return (
      <Button
        label={label}
        accessibilityLabel={`${label} ${format.name}`}
        size="control"
        onPress={onPress}
        style={styles.action}
      />
    );
  }

  return (
    <Card testID="format-item">
      <View>
        <ThemedText role="heading" variant="heading">
          {format.name}
        </ThemedText>
        <ThemedText color="secondary">{summarizeFormat(format)}</ThemedText>
      </View>
      <View style={[layout.row, styles.actions]}>
        {format.isPreset ? (
          <View style={[layout.row, styles.action]}>
            <Icon name="lock-outline" size="sm" color="secondary" />
            <ThemedText variant="caption" color="secondary">
              Preset, read-only
            </ThemedText>
          </View>
        ) : (
          renderAction('Edit', () => openEditor('edit'))
        )}
        {renderAction('Duplicate', () => openEditor('duplicate'))}
        {!format.isPreset && renderAction('Delete', () => onDelete(format))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1 },
});
