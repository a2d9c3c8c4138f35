import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { Coordinates } from '~/lib/entities';
import { type CoordinateError, parseCoordinates } from '~/lib/position/parseCoordinates';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

interface CoordinateSheetProps {
  initialText: string;
  onSubmit: (coordinates: Coordinates) => void;
  onClose: () => void;
}

function CoordinateForm({ initialText, onSubmit, onClose }: CoordinateSheetProps): ReactElement {
  const { t } = useTranslation();
  const [originalText] = useState(initialText);
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<CoordinateError | null>(null);

  function submitText(): void {
    const result = parseCoordinates(text);
    if ('error' in result) {
      setError(result.error);
      return;
    }
    // Unchanged text must not turn a measured position into a rounded manual one.
    if (text !== originalText) onSubmit(result.coordinates);
    onClose();
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <TextField
        label={t('position.coordinates')}
        hint={t('position.coordinatesHint')}
        error={error ? t(`position.error.${error}`) : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        selectTextOnFocus
      />
      <Button label={t('position.useCoordinates')} onPress={submitText} className="mx-4 my-3" />
    </ScrollView>
  );
}

export function CoordinateSheet(props: CoordinateSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('position.type')} onClose={props.onClose}>
      <CoordinateForm {...props} />
    </Sheet>
  );
}
