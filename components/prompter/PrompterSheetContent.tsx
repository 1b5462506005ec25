import type { ReactElement } from 'react';

import type { PrompterSheet } from '@/components/prompter/PrompterControls';
import { PrompterOptions } from '@/components/prompter/PrompterOptions';
import { ScriptPicker } from '@/components/prompter/ScriptPicker';
import { SectionList } from '@/components/prompter/SectionList';

export const PROMPTER_SHEET_TITLE_KEYS = {
  scriptPicker: 'prompter.picker.title',
  sections: 'prompter.sections.title',
  prompterOptions: 'prompter.options.title',
} as const;

export function PrompterSheetContent({ name, onDone }: { name: PrompterSheet; onDone(): void }): ReactElement {
  switch (name) {
    case 'scriptPicker':
      return <ScriptPicker onDone={onDone} />;
    case 'sections':
      return <SectionList onDone={onDone} />;
    case 'prompterOptions':
      return <PrompterOptions />;
  }
}
