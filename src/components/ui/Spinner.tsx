import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { type ColorRole, useTheme } from './theme';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorRole;
}

export function Spinner({ size = 'small', color = 'accent' }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator size={size} color={colors[color]} aria-label={t('common.loading')} />;
}
