import type { Phone } from '@/e2e/support/Phone';
import type { ScriptContent } from '@/services/scripts/Script';

export async function addScripts(phone: Phone, contents: ScriptContent[]) {
  await phone.evaluateRuntime(({ scriptLibrary }, contents) => {
    scriptLibrary.addMissingScripts(contents);
    return scriptLibrary.saveChanges();
  }, contents);
}

/** Presses the handle of one row and moves the pointer onto another row. The caller releases the mouse. */
export async function holdScriptOver(phone: Phone, sourceIndex: number, targetIndex: number) {
  const handles = phone.screen.getByTestId('drag-handle');
  await handles.nth(sourceIndex).hover();
  const target = (await handles.nth(targetIndex).boundingBox())!;
  await phone.page.mouse.down();
  await phone.screen.getByTestId('dragged-script').waitFor();
  await phone.page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 });
}

/** Presses the button that opens the document picker, and picks a file with `buffer` as its content. */
export async function importFile(phone: Phone, buttonName: string, name: string, buffer: Buffer) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.getButton(buttonName).click();
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}
