import type { ReactNode } from 'react';
import { getInitials } from '@domain/team/initials';
import type { KitColor } from '@domain/team/kitColors';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

interface TeamBadgeProps {
  name: string;
  kitColor: KitColor;
  isLarge?: boolean;
}

/** A team's initials on its kit colour, or a shirt while it has no name. */
export function TeamBadge({
  name,
  kitColor,
  isLarge,
}: TeamBadgeProps): ReactNode {
  const initials = getInitials(name);
  return (
    <Badge tone={kitColor} isLarge={isLarge}>
      {initials ? (
        <ThemedText
          variant={isLarge ? 'heading' : 'captionStrong'}
          maxFontSizeMultiplier={1}
        >
          {initials}
        </ThemedText>
      ) : (
        <Icon name="tshirt-crew" />
      )}
    </Badge>
  );
}
