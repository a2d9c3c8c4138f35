import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends TextInputProps {
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-12 flex-row items-center rounded-full bg-inset pl-3.5">
      <Icon name="search" size={20} />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="search"
        className="min-h-12 min-w-0 flex-1 px-2.5"
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          size={20}
          color="secondary"
          label={t('common.clearText')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
