import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '~/components/ui/Icon';
import { IconButton } from '~/components/ui/IconButton';
import { IconTile } from '~/components/ui/IconTile';
import { SwipeableRow } from '~/components/ui/SwipeableRow';
import { Text } from '~/components/ui/Text';
import { FLOATING_SHADOW } from '~/components/ui/theme';
import { useLanguage } from '~/hooks/useLanguage';
import type { AttributeDefinition } from '~/lib/attributes/attributeDefinition';
import { describeAttribute } from '~/lib/attributes/describeAttribute';
import type { AttributeType } from '~/lib/entities';
import type { TemplateEditor } from './useTemplateEditor';

export const DRAG_HANDLE_WIDTH = 56;

const TYPE_ICONS: Record<AttributeType, IconName> = {
  text: 'text-outline',
  number: 'speedometer-outline',
  integer: 'calculator-outline',
  choice: 'list-outline',
  boolean: 'toggle-outline',
  date: 'calendar-outline',
};

interface AttributeRowProps {
  attribute: AttributeDefinition;
  editor: TemplateEditor;
  isDragging: boolean;
  hasMoveButtons: boolean;
  onDragStart: () => void;
}

function MoveButtons({ attribute, editor }: AttributeRowProps): ReactElement {
  const { t } = useTranslation();
  const index = editor.attributes.indexOf(attribute);
  return (
    <View className="flex-row pr-2">
      <IconButton
        icon="arrow-up"
        label={t('attributes.moveUp', { label: attribute.label })}
        isDisabled={index === 0}
        onPress={() => editor.moveAttribute(index, index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('attributes.moveDown', { label: attribute.label })}
        isDisabled={index === editor.attributes.length - 1}
        onPress={() => editor.moveAttribute(index, index + 1)}
      />
    </View>
  );
}

/** Hidden from screen readers, whose users reorder with the move buttons. */
function DragHandle({ isDragging, onDragStart }: AttributeRowProps): ReactElement {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="dragHandle"
      onPressIn={onDragStart}
      className="items-center justify-center self-stretch"
      style={{ width: DRAG_HANDLE_WIDTH }}
    >
      <Icon name="reorder-three" size={28} color={isDragging ? 'accent' : 'secondary'} />
    </Pressable>
  );
}

export function AttributeRow(props: AttributeRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { attribute, editor, isDragging, hasMoveButtons } = props;
  return (
    <View
      testID={isDragging ? 'draggedAttribute' : 'attribute'}
      className="border-b border-border"
      style={isDragging && FLOATING_SHADOW}
    >
      <SwipeableRow
        itemId={attribute.id}
        actions={[
          {
            label: t('common.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => editor.deleteAttribute(attribute.id),
          },
        ]}
        onPress={() => editor.editAttribute(attribute)}
        trailing={hasMoveButtons ? <MoveButtons {...props} /> : <DragHandle {...props} />}
        className="flex-row items-center gap-3 py-2.5 pl-4"
      >
        <IconTile icon={TYPE_ICONS[attribute.type]} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {attribute.label}
          </Text>
          <Text variant="metadata" color="secondary">
            {describeAttribute(attribute, language, t)}
          </Text>
        </View>
      </SwipeableRow>
    </View>
  );
}
