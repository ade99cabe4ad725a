import type { ReactNode } from 'react';
import { summarizeFormat } from '@domain/format/summary';
import { getAvailableActions } from '@domain/match/availableActions';
import { Button } from '../components/Button';
import { SheetStep } from '../sheets/SheetStep';
import type { MatchStepProps } from './MatchStepProps';

interface OptionsStepProps extends MatchStepProps {
  onCorrectClock?: () => void;
  onFinish: () => void;
}

export function OptionsStep({
  match,
  onCorrectClock,
  onFinish,
  onClose,
}: OptionsStepProps): ReactNode {
  return (
    <SheetStep
      title="Match options"
      subtitle={summarizeFormat(match.record.formatSnapshot)}
      onClose={onClose}
    >
      {onCorrectClock && (
        <Button
          label="Correct clock"
          icon="clock-edit-outline"
          isDisabled={!getAvailableActions(match).clockCorrection}
          onPress={onCorrectClock}
          testID="option-correct-clock"
        />
      )}
      <Button
        label="Finish match now"
        icon="flag-checkered"
        onPress={onFinish}
        testID="option-finish-match"
      />
    </SheetStep>
  );
}
