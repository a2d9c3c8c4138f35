import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '~/components/ui/Icon';
import { useTheme } from '~/components/ui/theme';
import type { Course } from '~/lib/monitoring/siteDistance';

interface BearingArrowProps {
  course: Course | null;
  size: number;
}

/** Points along `course` with north at the top, as on a map. */
export function BearingArrow({ course, size }: BearingArrowProps): ReactElement {
  const { colors } = useTheme();
  if (!course) return <Icon name="flag-outline" size={size} color="accent" />;
  if (course.bearingDegrees === null) return <Icon name="locate" size={size} color="accent" />;
  return (
    <Svg width={size} height={size} viewBox="-12 -12 24 24">
      <Path
        d="M0,-11 L7,9 L0,5 L-7,9 Z"
        fill={colors.accent}
        transform={`rotate(${course.bearingDegrees})`}
      />
    </Svg>
  );
}
