import type { ReactNode } from 'react';
import { ButtonFrame } from '@ui/shared/components/ButtonFrame';
import { Icon } from '@ui/shared/components/Icon';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { layout } from '@ui/shared/theme';
import { useMatchController } from '../hooks/useMatchController';

/** Deletes without asking, since Put back reverses it. */
export function DeleteButton({ eventId }: { eventId: string }): ReactNode {
  const { submitCommand } = useMatchController();
  return (
    <ButtonFrame
      accessibilityLabel="Delete"
      isWrite
      onPress={() => submitCommand({ name: 'deleteEvent', eventId }, null)}
      style={[layout.fill, layout.row]}
      testID="event-delete"
    >
      <Icon name="delete-outline" color="error" />
      <ThemedText variant="label" color="error">
        Delete
      </ThemedText>
    </ButtonFrame>
  );
}
