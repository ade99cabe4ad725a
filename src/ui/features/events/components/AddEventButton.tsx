import { memo } from 'react';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '@ui/shared/components/Button';
import { useMatchController } from '../hooks/useMatchController';

export const AddEventButton = memo(
  ({ style }: { style?: StyleProp<ViewStyle> }): ReactNode => {
    const { showStep } = useMatchController();
    return (
      <Button
        label="Add event"
        icon="plus"
        size="control"
        onPress={() => showStep({ kind: 'addType' })}
        style={style}
        testID="event-add"
      />
    );
  },
);
