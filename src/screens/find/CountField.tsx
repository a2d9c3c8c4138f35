import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '~/components/ui/FormField';
import { IconButton } from '~/components/ui/IconButton';
import { Text } from '~/components/ui/Text';
import { TextInput } from '~/components/ui/TextInput';
import { FONT_FAMILIES } from '~/components/ui/fonts';
import { MAX_COUNT, parseCount } from '~/lib/finds/findDraft';

interface CountFieldProps {
  text: string;
  isInvalid: boolean;
  onChange: (text: string) => void;
}

/** Minus steps from 1 to 0 (absent) and then to uncounted; from uncounted it gives 0. */
function decrementCount(count: number | null): string {
  if (count === null) return '0';
  return count === 0 ? '' : String(count - 1);
}

export function CountField({ text, isInvalid, onChange }: CountFieldProps): ReactElement {
  const { t } = useTranslation();
  const count = parseCount(text) ?? null;
  return (
    <View className="border-b border-border py-2 pl-4 pr-3">
      <View className="flex-row items-center">
        <View className="flex-1">
          <Text variant="caption" color="secondary">
            {t('find.count')}
          </Text>
          {(text === '' || count === 0) && (
            <Text variant="metadata" color={count === 0 ? 'warning' : 'secondary'}>
              {t(count === 0 ? 'find.absentHint' : 'find.notCounted')}
            </Text>
          )}
        </View>
        <IconButton
          icon="remove"
          label={t('find.decreaseCount')}
          onPress={() => onChange(decrementCount(count))}
        />
        <TextInput
          aria-label={t('find.count')}
          value={text}
          onChangeText={onChange}
          placeholder="–"
          keyboardType="number-pad"
          maxLength={String(MAX_COUNT).length}
          selectTextOnFocus
          className="min-h-12 w-[84px]"
          style={{ fontFamily: FONT_FAMILIES.semibold.upright, fontSize: 21, textAlign: 'center' }}
        />
        <IconButton
          icon="add"
          label={t('find.increaseCount')}
          onPress={() => onChange(String((count ?? 0) + 1))}
        />
      </View>
      {isInvalid && <FieldError message={t('find.countInvalid')} />}
    </View>
  );
}
