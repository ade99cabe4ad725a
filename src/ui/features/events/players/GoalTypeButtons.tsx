import { memo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { GoalEvent } from '@domain/match/events/MatchEvent';
import { CheckableButton } from '@ui/shared/components/CheckableButton';
import { layout } from '@ui/shared/theme';
import { useMatchController } from '../hooks/useMatchController';

const GOAL_TYPES = [
  { goalType: 'penalty', label: 'Penalty' },
  { goalType: 'ownGoal', label: 'Own goal' },
] as const;

export const GoalTypeButtons = memo(
  ({ goal }: { goal: GoalEvent }): ReactNode => {
    const { submitCommand } = useMatchController();
    return (
      <View style={layout.grid}>
        {GOAL_TYPES.map(({ goalType, label }) => (
          <CheckableButton
            key={goalType}
            role="checkbox"
            label={label}
            hasUserText={false}
            isChecked={goal.goalType === goalType}
            isWrite
            onPress={() =>
              submitCommand(
                {
                  name: 'setGoalType',
                  eventId: goal.id,
                  goalType: goal.goalType === goalType ? null : goalType,
                },
                'unchanged',
              )
            }
            testID={`goal-type-${goalType}`}
          />
        ))}
      </View>
    );
  },
);
