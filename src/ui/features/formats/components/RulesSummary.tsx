import { memo, useRef } from 'react';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { createRulesFormSchema } from '@domain/format/rulesInput';
import { summarizeFormat } from '@domain/format/summary';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { layout, SPACING } from '@ui/shared/theme';
import { FormatStrip } from './FormatStrip';

const rulesFormSchema = createRulesFormSchema();

/** The sentence and the strip for the `rules` field of the enclosing form. */
export const RulesSummary = memo((): ReactNode => {
  const rules = rulesFormSchema.safeParse(useWatch({ name: 'rules' })).data;
  // Kept while a number is retyped, so that its field does not move.
  const heightRef = useRef(0);

  return (
    <View
      onLayout={event => (heightRef.current = event.nativeEvent.layout.height)}
      style={
        rules
          ? styles.summary
          : [layout.centered, { minHeight: heightRef.current }]
      }
    >
      {rules ? (
        <>
          <ThemedText testID="format-summary">
            {summarizeFormat(rules)}
          </ThemedText>
          <FormatStrip rules={rules} />
        </>
      ) : (
        <ThemedText color="secondary" style={layout.centeredText}>
          A number is missing or out of range.
        </ThemedText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ summary: { gap: SPACING.xs } });
