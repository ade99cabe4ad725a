import { memo } from 'react';
import type { ReactNode } from 'react';
import { IconButton } from '@ui/shared/components/IconButton';
import { ScreenHeader } from '@ui/shared/components/ScreenHeader';
import { useMatchController } from '../hooks/useMatchController';

export const MatchHeader = memo(
  (props: { title: string; titleTestID?: string }): ReactNode => {
    const { showStep } = useMatchController();
    return (
      <ScreenHeader
        {...props}
        backLabel="Home"
        action={
          <IconButton
            icon="dots-vertical"
            accessibilityLabel="Match options"
            onPress={() => showStep({ kind: 'options' })}
            testID="live-options"
          />
        }
      />
    );
  },
);
