import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RulesSummary } from '@ui/features/formats';
import { Card } from '@ui/shared/components/Card';
import { Tappable } from '@ui/shared/components/Tappable';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { ChoiceGroup } from '@ui/shared/forms/ChoiceGroup';
import { useStackNavigation } from '@ui/shared/navigation/routes';
import { SPACING } from '@ui/shared/theme';
import type { FormatSelection } from '../hooks/useFormatSelection';

export const FormatCard = memo(
  ({ formats, selectedFormat, selectFormat }: FormatSelection): ReactNode => {
    const navigation = useStackNavigation();
    return (
      <Card
        title="Format"
        action={
          <Tappable
            role="button"
            accessibilityLabel="Manage formats"
            onPress={() => navigation.navigate('Formats')}
            style={styles.manageButton}
            testID="setup-formats"
          >
            <ThemedText variant="strong" color="accent">
              Manage
            </ThemedText>
          </Tappable>
        }
      >
        <ChoiceGroup
          accessibilityLabel="Format"
          choices={formats.map(({ id, name }) => ({ value: id, label: name }))}
          value={selectedFormat.id}
          onChange={selectFormat}
          testIDPrefix="setup-format"
        />
        <RulesSummary />
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  manageButton: {
    justifyContent: 'center',
    paddingLeft: SPACING.lg,
    marginVertical: -SPACING.sm,
  },
});
