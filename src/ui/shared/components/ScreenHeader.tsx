import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStackNavigation } from '../navigation/routes';
import { layout, SIZES, SPACING } from '../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { ThemedText } from './ThemedText';

interface ScreenHeaderProps {
  title: ReactNode;
  titleTestID?: string;
  backLabel?: string;
  action?: ReactNode;
}

export function ScreenHeader({
  title,
  titleTestID,
  backLabel = 'Back',
  action,
}: ScreenHeaderProps): ReactNode {
  const navigation = useStackNavigation();
  return (
    <View style={styles.header}>
      <Tappable
        role="button"
        accessibilityLabel={backLabel}
        onPress={() => navigation.goBack()}
        style={styles.side}
        testID="header-back"
      >
        <Icon name="chevron-left" size="lg" color="accent" />
        <ThemedText variant="actionLabel" color="accent">
          {backLabel}
        </ThemedText>
      </Tappable>
      <ThemedText
        role="heading"
        variant="title"
        style={[layout.fill, layout.centeredText]}
        testID={titleTestID}
      >
        {title}
      </ThemedText>
      <View style={[styles.side, styles.action]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  side: { width: SIZES.headerSide, flexDirection: 'row', alignItems: 'center' },
  action: { justifyContent: 'flex-end' },
});
