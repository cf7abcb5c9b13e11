import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ComponentProps } from 'react';
import { palette } from '@/constants/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: whatever holds an icon carries the label. */
export const Icon = memo(function Icon({ name, size = 20, color = palette.supporting }: Props) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
});
