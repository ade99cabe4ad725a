import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CheckableButton } from '@ui/shared/components/CheckableButton';
import { layout } from '@ui/shared/theme';

interface NoteChoicesProps {
  choices: string[];
  note: string;
  /** Receives the tapped choice, or '' if it was the selected one. */
  onChange: (note: string) => void;
  /** Gives each choice the test ID `<prefix>-<choice>`. */
  testIDPrefix: string;
}

export function NoteChoices({
  choices,
  note,
  onChange,
  testIDPrefix,
}: NoteChoicesProps): ReactNode {
  return (
    <View style={layout.grid}>
      {choices.map(choice => (
        <CheckableButton
          key={choice}
          role="checkbox"
          label={choice}
          isChecked={note === choice}
          isWrite
          onPress={() => onChange(note === choice ? '' : choice)}
          style={layout.gridCell}
          testID={`${testIDPrefix}-${choice.toLowerCase().replace(/ /g, '-')}`}
        />
      ))}
    </View>
  );
}
