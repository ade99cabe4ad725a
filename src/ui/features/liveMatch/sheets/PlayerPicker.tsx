import { useDeferredValue } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PlayerOption } from '@domain/match/players';
import { getNameKey } from '@domain/text';
import { ButtonFrame } from '@ui/shared/components/ButtonFrame';
import { ThemedText } from '@ui/shared/components/ThemedText';
import { layout } from '@ui/shared/theme';
import type { ToneName } from '@ui/shared/theme';
import { VIOLATION_CAPTIONS } from './violationText';

/** Enough names to fill a tall phone. The rest render after the first paint. */
const INITIAL_OPTION_COUNT = 18;

interface PlayerPickerProps {
  options: PlayerOption[];
  selectedName: string | null;
  onSelect: (name: string) => void;
}

function getAppearance(
  option: PlayerOption,
  selectedName: string | null,
): { tone: ToneName; caption?: string } {
  if (option.violation) {
    return { tone: 'disabled', caption: VIOLATION_CAPTIONS[option.violation] };
  }
  if (selectedName && getNameKey(selectedName) === getNameKey(option.name)) {
    return { tone: 'primary', caption: 'Selected' };
  }
  return option.hasYellowCard
    ? { tone: 'yellow', caption: 'On a yellow' }
    : { tone: 'outlined' };
}

/** A two-column grid of names. */
export function PlayerPicker({
  options,
  selectedName,
  onSelect,
}: PlayerPickerProps): ReactNode {
  const renderedCount = useDeferredValue(Infinity, INITIAL_OPTION_COUNT);
  return (
    <View style={layout.grid}>
      {options.slice(0, renderedCount).map(option => {
        const { name, violation } = option;
        const { tone, caption } = getAppearance(option, selectedName);
        return (
          <ButtonFrame
            key={name}
            accessibilityLabel={caption ? `${name}, ${caption}` : name}
            tone={tone}
            isWrite
            isDisabled={violation !== null}
            onPress={() => onSelect(name)}
            style={layout.gridCell}
            testID="player-option"
          >
            <ThemedText variant="strong" style={layout.centeredText}>
              {name}
            </ThemedText>
            {caption !== undefined && (
              <ThemedText variant="caption">{caption}</ThemedText>
            )}
          </ButtonFrame>
        );
      })}
    </View>
  );
}
