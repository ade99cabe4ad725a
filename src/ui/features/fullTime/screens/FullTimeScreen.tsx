import { memo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  MatchHeader,
  MatchScreen,
  RestoreRow,
  useMatchController,
  useUndoButton,
} from '@ui/features/events';
import type { MatchFooterProps, MatchProps } from '@ui/features/events';
import { Button } from '@ui/shared/components/Button';
import { useStackNavigation } from '@ui/shared/navigation/routes';
import { layout } from '@ui/shared/theme';
import { CopyButton } from '../components/CopyButton';
import { MatchReport } from '../components/MatchReport';

const FullTimeBody = memo(({ match }: MatchProps): ReactNode => {
  const { openEvent } = useMatchController();
  return (
    <>
      <MatchHeader title="Full Time" />
      <MatchReport match={match} onEventPress={openEvent} />
      <RestoreRow />
    </>
  );
});

const FullTimeFooter = memo((props: MatchFooterProps): ReactNode => {
  const navigation = useStackNavigation();
  return (
    <View style={layout.buttonRow}>
      <Button
        {...useUndoButton(props)}
        label={props.hasRestingStep ? 'Cancel' : 'Undo'}
        icon="undo"
        style={layout.fill}
        testID="full-time-undo"
      />
      <CopyButton match={props.match} />
      <Button
        label="Done"
        tone="primary"
        onPress={() => navigation.popToTop()}
        style={layout.fill}
        testID="full-time-done"
      />
    </View>
  );
});

/** Full Time of the latest match, which can be corrected until the next kick-off. */
export function FullTimeScreen(): ReactNode {
  return <MatchScreen Body={FullTimeBody} Footer={FullTimeFooter} />;
}
