import { memo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { Badge } from '@ui/shared/components/Badge';
import { Icon } from '@ui/shared/components/Icon';
import { Tappable } from '@ui/shared/components/Tappable';
import { ThemedText } from '@ui/shared/components/ThemedText';
import {
  BORDER_WIDTHS,
  defineThemedStyles,
  layout,
  SIZES,
  SPACING,
} from '@ui/shared/theme';
import type { ToneName } from '@ui/shared/theme';
import { EventIcon } from './EventIcon';
import type { IconEventType } from './EventIcon';

// Rows take strings, so a change renders only the rows whose text it changed.
interface RowProps {
  eventId: string;
  /** Without it, the row is read-only. */
  onPress?: (eventId: string) => void;
}

interface RowFrameProps extends RowProps {
  label: string;
  style: StyleProp<ViewStyle>;
  testID: string;
  children: ReactNode;
}

function RowFrame({
  eventId,
  onPress,
  label,
  ...props
}: RowFrameProps): ReactNode {
  return onPress ? (
    <Tappable
      role="button"
      accessibilityLabel={label}
      onPress={() => onPress(eventId)}
      {...props}
    />
  ) : (
    <View accessible {...props} />
  );
}

export interface EventItemContent {
  type: IconEventType;
  tone: ToneName;
  time: string;
  title: string;
  detail: string;
}

export const EventItem = memo(
  ({
    type,
    tone,
    time,
    title,
    detail,
    ...props
  }: EventItemContent & RowProps): ReactNode => {
    const styles = useStyles();
    return (
      <RowFrame
        {...props}
        label={`${time} ${title}, ${detail}`}
        style={styles.row}
        testID="event-item"
      >
        <ThemedText variant="label" style={styles.time}>
          {time}
        </ThemedText>
        <Badge tone={tone}>
          <EventIcon type={type} />
        </Badge>
        <View style={styles.text}>
          <ThemedText variant="strong">{title}</ThemedText>
          <ThemedText variant="caption" color="secondary">
            {detail}
          </ThemedText>
        </View>
        {props.onPress && <Icon name="chevron-right" />}
      </RowFrame>
    );
  },
);

export const EventDivider = memo(
  ({ text, ...props }: RowProps & { text: string }): ReactNode => {
    const styles = useStyles();
    return (
      <RowFrame
        {...props}
        label={text}
        style={styles.row}
        testID="event-divider"
      >
        <View style={styles.line} />
        <ThemedText
          variant="caption"
          color="secondary"
          style={[layout.shrink, layout.centeredText]}
        >
          {text}
        </ThemedText>
        <View style={styles.line} />
      </RowFrame>
    );
  },
);

const useStyles = defineThemedStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.sm,
  },
  time: { minWidth: SIZES.minuteColumn, textAlign: 'right' },
  text: { flex: 1, paddingVertical: SPACING.sm, paddingLeft: SPACING.xs },
  line: {
    flex: 1,
    height: BORDER_WIDTHS.thin,
    backgroundColor: palette.divider,
  },
}));
