import { memo } from 'react';
import type { ReactNode } from 'react';
import type { RosterAmbiguity } from '@domain/team/roster';
import { Button } from '@ui/shared/components/Button';
import { ThemedText } from '@ui/shared/components/ThemedText';
import type { ResolvedRoster } from '../form/resolveRoster';
import { RosterEntryGroup } from './RosterEntryGroup';

interface InterpretationText {
  description: string;
  /** The label of the button that selects the other interpretation. */
  action: string;
}

const INTERPRETATION_TEXTS: Record<
  RosterAmbiguity['kind'],
  Record<'primary' | 'alternative', InterpretationText>
> = {
  surnameFirst: {
    primary: {
      description: 'Each line was read as one player, surname first.',
      action: 'Split at the commas',
    },
    alternative: {
      description: 'The commas were read as separating players.',
      action: 'One player a line',
    },
  },
  listNumbering: {
    primary: {
      description: '1, 2, 3 were read as list numbers.',
      action: 'Use as shirt numbers',
    },
    alternative: {
      description: '1, 2, 3 were read as shirt numbers.',
      action: 'Drop the numbers',
    },
  },
};

interface RosterPreviewProps {
  roster: ResolvedRoster;
  usesAlternative: boolean;
  onMoveEntry: (key: string) => void;
  onToggleAlternative: () => void;
}

/** Shows what would be saved from a roster's text, and what would not. */
export const RosterPreview = memo(
  ({
    roster: { players, excludedLines, ambiguity },
    usesAlternative,
    onMoveEntry,
    onToggleAlternative,
  }: RosterPreviewProps): ReactNode => {
    const interpretation =
      ambiguity &&
      INTERPRETATION_TEXTS[ambiguity.kind][
        usesAlternative ? 'alternative' : 'primary'
      ];
    return (
      <>
        {interpretation && (
          <>
            <ThemedText testID="roster-interpretation">
              {interpretation.description}
            </ThemedText>
            <Button
              label={interpretation.action}
              icon="swap-horizontal"
              size="control"
              onPress={onToggleAlternative}
              testID="roster-ambiguity"
            />
          </>
        )}
        <RosterEntryGroup
          group="player"
          entries={players}
          onMoveEntry={onMoveEntry}
        />
        <RosterEntryGroup
          group="excluded"
          entries={excludedLines}
          onMoveEntry={onMoveEntry}
        />
      </>
    );
  },
);
