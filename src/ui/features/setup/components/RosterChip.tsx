import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_PLAYER_LABEL_LENGTH } from '@domain/team/playerLabel';
import { isolateText, truncateText } from '@domain/text';
import { ButtonFrame } from '@ui/shared/components/ButtonFrame';
import { Icon } from '@ui/shared/components/Icon';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { ICON_SIZES, SPACING } from '@ui/shared/theme';
import type { RosterGroup } from '../form/resolveRoster';

interface RosterChipProps {
  entryKey: string;
  group: RosterGroup;
  label: string;
  onMove: (key: string) => void;
}

/** An entry of the roster preview. A press moves it to the other group. */
export const RosterChip = memo(
  ({ entryKey, group, label, onMove }: RosterChipProps): ReactNode => {
    const isPlayer = group === 'player';
    const text = truncateText(label, MAX_PLAYER_LABEL_LENGTH);
    // The icon is a font glyph: as a sibling, it stays out of the button's text.
    return (
      <View style={styles.root}>
        <ButtonFrame
          accessibilityLabel={`${isPlayer ? 'Leave out' : 'Add'} ${isolateText(text)}`}
          tone={isPlayer ? 'outlined' : 'disabled'}
          size="control"
          onPress={() => onMove(entryKey)}
          style={styles.button}
          testID={`roster-${group}`}
        >
          <ThemedText
            variant={isPlayer ? 'strong' : 'body'}
            style={!isPlayer && styles.excludedText}
          >
            {text}
          </ThemedText>
        </ButtonFrame>
        <View style={styles.icon}>
          <Icon
            name={isPlayer ? 'close' : 'plus'}
            size="sm"
            color="secondary"
          />
        </View>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  root: { maxWidth: '100%', justifyContent: 'center' },
  button: {
    alignItems: 'stretch',
    paddingLeft: SPACING.md,
    paddingRight: ICON_SIZES.sm + SPACING.md,
  },
  excludedText: { textDecorationLine: 'line-through' },
  icon: { position: 'absolute', right: SPACING.sm, pointerEvents: 'none' },
});
