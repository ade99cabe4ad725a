import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_ROSTER_SIZE } from '@domain/team/roster';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { FieldLabel } from '@ui/shared/forms/FieldLabel';
import { layout } from '@ui/shared/theme';
import type { RosterEntry, RosterGroup } from '../form/resolveRoster';
import { RosterChip } from './RosterChip';

/** Bounds the rendering cost of a long paste. */
const MAX_RENDERED_COUNT = MAX_ROSTER_SIZE + 10;

const HEADINGS = {
  player: { label: 'Players', hint: 'Tap one to leave it out.' },
  excluded: { label: 'Left out', hint: 'Tap one to add it as a player.' },
};

interface RosterEntryGroupProps {
  group: RosterGroup;
  entries: RosterEntry[];
  onMoveEntry: (key: string) => void;
}

export function RosterEntryGroup({
  group,
  entries,
  onMoveEntry,
}: RosterEntryGroupProps): ReactNode {
  return (
    entries.length > 0 && (
      <>
        <FieldLabel {...HEADINGS[group]} />
        <View style={layout.grid}>
          {entries.slice(0, MAX_RENDERED_COUNT).map(({ key, label }) => (
            <RosterChip
              key={key}
              entryKey={key}
              group={group}
              label={label}
              onMove={onMoveEntry}
            />
          ))}
        </View>
        {entries.length > MAX_RENDERED_COUNT && (
          <ThemedText color="secondary">{`and ${entries.length - MAX_RENDERED_COUNT} more`}</ThemedText>
        )}
      </>
    )
  );
}
