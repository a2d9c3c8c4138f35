import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '~/components/ui/IconButton';
import { BAR_MAX_FONT_SCALE, Text } from '~/components/ui/Text';
import type { FindSequence } from '~/db/finds';

interface FindStepperProps {
  sequence: FindSequence;
  onStep: (findId: string) => void;
}

export function FindStepper({ sequence, onStep }: FindStepperProps): ReactElement {
  const { t } = useTranslation();
  const { index, findCount, previousFindId, nextFindId } = sequence;
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="chevron-back"
        label={t('find.previous')}
        isDisabled={!previousFindId}
        onPress={() => previousFindId && onStep(previousFindId)}
      />
      <Text variant="metadata" color="secondary" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {`${index + 1} / ${findCount}`}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('find.next')}
        isDisabled={!nextFindId}
        onPress={() => nextFindId && onStep(nextFindId)}
      />
    </View>
  );
}
