import { useRef } from 'react';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { PRESET_FORMATS } from '@domain/format/presets';
import type { Format } from '@domain/format/rulesSchema';
import { Button } from '@ui/shared/components/Button';
import { Screen } from '@ui/shared/components/Screen';
import { ScreenHeader } from '@ui/shared/components/ScreenHeader';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { DeferredContent } from '@ui/shared/components/DeferredContent';
import type { RouteProps } from '@ui/shared/navigation/routes';
import { useSheet } from '@ui/shared/sheets/useSheet';
import { useStoreState } from '@ui/shared/StoreContext';
import { layout } from '@ui/shared/theme';
import { DeleteFormatStep } from '../components/DeleteFormatStep';
import { FormatItem } from '../components/FormatItem';

export function FormatsScreen({
  navigation,
}: RouteProps<'Formats'>): ReactNode {
  const savedFormats = useStoreState(state => state.savedFormats);
  const sheet = useSheet<Format>();
  const scrollRef = useRef<ScrollView>(null);
  const laidOutCountRef = useRef(savedFormats.length);

  function scrollToNewFormat(): void {
    if (savedFormats.length > laidOutCountRef.current) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
    laidOutCountRef.current = savedFormats.length;
  }

  function renderFormat(format: Format): ReactNode {
    return (
      <FormatItem key={format.id} format={format} onDelete={sheet.showStep} />
    );
  }

  return (
    <Screen
      sheet={sheet}
      renderSheetStep={format => <DeleteFormatStep format={format} />}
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
        onContentSizeChange={scrollToNewFormat}
        contentContainerStyle={layout.page}
      >
        <ThemedText role="heading" variant="label">
          Presets
        </ThemedText>
        {PRESET_FORMATS.map(renderFormat)}
        <ThemedText role="heading" variant="label">
          Your formats
        </ThemedText>
        <DeferredContent>{savedFormats.map(renderFormat)}</DeferredContent>
        {savedFormats.length === 0 && (
          <ThemedText color="secondary">
            No formats of your own yet. Save your competition’s rules once and
            pick them for every match.
          </ThemedText>
        )}
      </ScrollView>
    </Screen>
  );
}
