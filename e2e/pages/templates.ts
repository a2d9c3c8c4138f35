import { buildAttribute } from '../../dev/records/builders';
import type { Attribute } from '../../src/lib/entities';
import type { PreviewApp } from '../../scripts/preview/PreviewApp';

/** Builds attributes in the given order, each with a key from its index unless it names one. */
export function buildAttributes(...overridesList: Partial<Attribute>[]) {
  return overridesList.map((overrides, order) =>
    buildAttribute({ key: `key_${order}`, order, ...overrides }),
  );
}

export function getChip(app: PreviewApp, name: string) {
  return app.page.getByRole('radio', { name, exact: true });
}

export async function openTemplate(app: PreviewApp, name: string) {
  await app.getByTestId('template').getByText(name, { exact: true }).click();
  await app.getButton('Preview').waitFor();
}

export async function runTemplateAction(app: PreviewApp, name: string, action: string) {
  await app.pressButton(`Actions for “${name}”`);
  await app.pressDialogButton(action);
}

export function buildTemplateUpload(content: string) {
  return { name: 'template.json', mimeType: 'application/json', buffer: Buffer.from(content) };
}

export function importTemplateFile(app: PreviewApp, content: string) {
  return app.pickFile('Import template', buildTemplateUpload(content));
}

/** Drags the attribute at `fromIndex` by its handle onto the one at `toIndex`. */
export async function dragAttribute(app: PreviewApp, fromIndex: number, toIndex: number) {
  const handles = app.getByTestId('dragHandle');
  await handles.nth(fromIndex).hover();
  const target = (await handles.nth(toIndex).boundingBox())!;
  await app.page.mouse.down();
  await app.getByTestId('draggedAttribute').waitFor();
  await app.page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, {
    steps: 20,
  });
  await app.page.mouse.up();
  await app.getByTestId('draggedAttribute').waitFor({ state: 'hidden' });
}
