import { findLineIndexAtOffset } from '@/services/prompter/lineLayout';

/** Brings the first line that holds `text` to the reading line. */
export function seekToText(controller, { script, layout }, text: string) {
  controller.seekToLine(findLineIndexAtOffset(layout, script.text.indexOf(text)));
}
