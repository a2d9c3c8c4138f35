import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { AddAttributeRow } from '~/components/attributes/AddAttributeRow';
import { IconButton } from '~/components/ui/IconButton';
import { SectionCaption } from '~/components/ui/SectionCaption';
import { Text } from '~/components/ui/Text';
import { FILL_STYLE } from '~/components/ui/theme';
import type { AttributeDefinition } from '~/lib/attributes/attributeDefinition';
import { AttributeRow, DRAG_HANDLE_WIDTH } from './AttributeRow';
import { DeletedAttributes } from './DeletedAttributes';
import type { TemplateEditor } from './useTemplateEditor';

const DRAG_ACTIVATION_DISTANCE = 5;

// The drag gesture activates before the scroll gesture would, so it is limited to the handles.
const DRAG_AREA = { right: 0, width: DRAG_HANDLE_WIDTH };

// A drag in a scrolled list starts with one spurious step, so a step stays below half a row.
const AUTOSCROLL_STEP = 24;

export type AttributeListView = FlatList<AttributeDefinition>;

interface AttributeListProps {
  editor: TemplateEditor;
  /** Scrolls with the list, above it. */
  header: ReactNode;
  ref: Ref<AttributeListView>;
}

export function AttributeList({ editor, header, ref }: AttributeListProps): ReactElement {
  const { t } = useTranslation();
  const [hasMoveButtons, setHasMoveButtons] = useState(false);
  const caption = (
    <View className="min-h-14 flex-row items-center justify-between border-b border-border pr-1">
      <SectionCaption title={t('templates.attributes')} />
      {editor.attributes.length > 1 && (
        <IconButton
          icon="swap-vertical"
          variant={hasMoveButtons ? 'selected' : 'plain'}
          label={t(hasMoveButtons ? 'templates.reorderByDragging' : 'templates.reorderWithButtons')}
          onPress={() => setHasMoveButtons(!hasMoveButtons)}
        />
      )}
    </View>
  );
  return (
    <DraggableFlatList
      ref={ref}
      data={editor.attributes}
      // A new key makes the list measure a moved row again. With buttons, the row must keep the focus.
      keyExtractor={({ id }, index) => (hasMoveButtons ? id : `${index}:${id}`)}
      testID="attributeList"
      containerStyle={FILL_STYLE}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      autoscrollSpeed={AUTOSCROLL_STEP}
      dragHitSlop={DRAG_AREA}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onDragEnd={({ from, to }) => editor.moveAttribute(from, to)}
      ListHeaderComponent={
        <>
          {header}
          {caption}
        </>
      }
      ListEmptyComponent={
        <Text variant="label" color="secondary" className="bg-surface px-4 pt-3">
          {t('templates.noAttributes')}
        </Text>
      }
      ListFooterComponent={
        <>
          <AddAttributeRow onPress={editor.addAttribute} />
          <DeletedAttributes
            attributes={editor.deletedAttributes}
            onRestore={editor.restoreAttribute}
          />
        </>
      }
      renderItem={({ item, drag, isActive }) => (
        <AttributeRow
          attribute={item}
          editor={editor}
          isDragging={isActive}
          hasMoveButtons={hasMoveButtons}
          onDragStart={drag}
        />
      )}
    />
  );
}
