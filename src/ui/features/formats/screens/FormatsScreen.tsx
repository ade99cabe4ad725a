import { useRef } from 'react';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { PRESET_FORMATS } from '@domain/format/presets';
import type { Format } from '@domain/format/types';
import { Button } from '@ui/shared/components/Button';
import { Screen } from '@ui/shared/components/Screen';
import { ScreenHeader } from '@ui/shared/components/ScreenHeader';
import { ThemedText } from '@ui/shared/components/ThemedText';
import type { RouteProps } from '@ui/shared/navigation/routes';
import { ConfirmStep } from '@ui/shared/sheets/ConfirmStep';
import { useSheet } from '@ui/shared/sheets/useSheet';
import { useStoreActions, useStoreState } from '@ui/shared/StoreContext';
import { layout } from '@ui/shared/theme';
import { FormatItem } from '../components/FormatItem';

export function FormatsScreen({
  navigation,
}: RouteProps<'Formats'>): ReactNode {
  const { deleteFormat } = useStoreActions();
  const savedFormats = useStoreState(state => state.savedFormats);
  const sheet = useSheet<Format>();
  const scrollRef = useRef<ScrollView>(null);
  const laidOutCount = useRef(savedFormats.length);

  function revealNewFormat(): void {
    if (savedFormats.length > laidOutCount.current) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
    laidOutCount.current = savedFormats.length;
  }

  return (
    <Screen
      sheet={sheet}
      renderSheetStep={format => (
        <ConfirmStep
          title={`Delete “${format.name}”?`}
          message="Matches played with this format keep their rules."
          acceptLabel="Delete"
          isDestructive
          onAccept={() => deleteFormat(format.id, sheet.closeSheet)}
          onCancel={sheet.closeSheet}
        />
      )}
      footer={
        <Button
          label="New format"
          icon="plus"
          tone="primary"
          onPress={() => navigation.navigate('FormatEditor')}
          testID="formats-new"
        />
      }
    >
      <ScreenHeader title="Formats" />
      <ScrollView
        ref={scrollRef}
        onContentSizeChange={revealNewFormat}
        contentContainerStyle={layout.page}
      >
        {[...PRESET_FORMATS, ...savedFormats].map(format => (
          <FormatItem
            key={format.id}
            format={format}
            onDelete={sheet.showStep}
          />
        ))}
        {savedFormats.length === 0 && (
          <ThemedText color="secondary" style={layout.centeredText}>
            No formats of your own yet. Save your competition’s rules once and
            pick them for every match.
          </ThemedText>
        )}
      </ScrollView>
    </Screen>
  );
}
