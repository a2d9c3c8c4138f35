import type { AttributeEditorResult } from '~/lib/attributes/attributeEditorResult';
import type { Coordinates, Identification } from '~/lib/entities';

/** What each picker screen hands back to the screen that opened it. */
interface ResultByScreen {
  SpeciesSearch: Identification;
  PositionPicker: Coordinates;
  AttributeEditor: AttributeEditorResult;
  /** The ID of the created site. */
  SiteForm: string;
}

type PickerScreen = keyof ResultByScreen;
type ResultHandlers = { [Name in PickerScreen]?: (result: ResultByScreen[Name]) => void };

/** Carries callbacks between screens, since route parameters must be serializable. */
export interface ScreenResults {
  /** Call it just before navigating to `screenName`. */
  expectResult<Name extends PickerScreen>(screenName: Name, onResult: ResultHandlers[Name]): void;
  /** Returns false if the result was submitted before, as on a double tap. */
  submitResult<Name extends PickerScreen>(screenName: Name, result: ResultByScreen[Name]): boolean;
}

export function createScreenResults(): ScreenResults {
  const handlers: ResultHandlers = {};
  return {
    expectResult(screenName, onResult) {
      handlers[screenName] = onResult;
    },
    submitResult(screenName, result) {
      const onResult = handlers[screenName];
      handlers[screenName] = undefined;
      onResult?.(result);
      return onResult !== undefined;
    },
  };
}
