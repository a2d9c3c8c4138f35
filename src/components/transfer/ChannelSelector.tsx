import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useFeedback } from '~/hooks/useFeedback';
import { useSetting, useUpdateSettings } from '~/hooks/useSettings';
import { useSubmit } from '~/hooks/useSubmit';
import { EXPORT_CHANNELS, type ExportChannel } from '~/lib/entities';
import { useServices } from '~/services/context';
import { Chip } from '../ui/Chip';
import { Icon, type IconName } from '../ui/Icon';
import { SectionCaption } from '../ui/SectionCaption';
import { BAR_MAX_FONT_SCALE, Text } from '../ui/Text';
import { useDestination } from './useDestination';

const CHANNEL_ICONS: Record<ExportChannel, IconName> = {
  email: 'mail-outline',
  lan: 'wifi',
  files: 'laptop-outline',
};

interface ChannelTileProps {
  channel: ExportChannel;
  isSelected: boolean;
  onPress: () => void;
}

function ChannelTile({ channel, isSelected, onPress }: ChannelTileProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`transfer.channels.${channel}.label`);
  const color = isSelected ? 'accent' : 'foreground';
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-[72px] flex-1 items-center justify-center gap-0.5 rounded-2xl active:opacity-70 ${isSelected ? 'border-2 border-accent bg-accentTint p-[3px]' : 'border border-border bg-surface p-1'}`}
    >
      <Icon name={CHANNEL_ICONS[channel]} size={26} color={color} />
      <Text
        variant="label"
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        className="text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** Shows the directory that the user picked, and lets them pick another. */
function DirectoryChip(): ReactElement | null {
  const { t } = useTranslation();
  const { sharedDirectory } = useServices();
  const { runWithRetry } = useFeedback();
  const { submitTask } = useSubmit();
  const { pickDirectory } = useDestination();
  const directoryUri = useSetting('exportDirectoryUri');
  if (directoryUri === null) return null;
  return (
    <View className="flex-row">
      <Chip
        icon="folder-outline"
        label={t('transfer.directory', { name: sharedDirectory.getDirectoryName(directoryUri) })}
        trailingIcon="chevron-forward"
        onPress={() => submitTask(() => runWithRetry(pickDirectory))}
      />
    </View>
  );
}

/** Selects the remembered channel that `useTransfer` sends through. */
export function ChannelSelector(): ReactElement {
  const { t } = useTranslation();
  const selectedChannel = useSetting('exportChannel');
  const updateSettings = useUpdateSettings();
  return (
    <>
      <SectionCaption title={t('transfer.sendBy')} />
      <View role="radiogroup" aria-label={t('transfer.sendBy')} className="flex-row gap-2 px-3">
        {EXPORT_CHANNELS.map((channel) => (
          <ChannelTile
            key={channel}
            channel={channel}
            isSelected={channel === selectedChannel}
            onPress={() => updateSettings({ exportChannel: channel })}
          />
        ))}
      </View>
      <View className="px-4 pb-4 pt-2">
        <Text variant="metadata" color="secondary">
          {t(`transfer.channels.${selectedChannel}.hint`)}
        </Text>
        {selectedChannel === 'files' && <DirectoryChip />}
      </View>
    </>
  );
}
