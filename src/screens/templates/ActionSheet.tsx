import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { IconTile } from '~/components/ui/IconTile';
import { ListRow } from '~/components/ui/ListRow';
import { Sheet } from '~/components/ui/Sheet';
import type { SwipeAction } from '~/components/ui/SwipeableRow';

interface ActionSheetProps {
  title: string;
  actions: readonly SwipeAction[];
  onClose: () => void;
}

/** Offers a row's swipe actions without the gesture. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView>
        {actions.map(({ label, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            leading={<IconTile icon={icon} tone={isDestructive ? 'error' : 'accent'} />}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}
