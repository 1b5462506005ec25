import type { Phone } from '@/e2e/support/Phone';
import type { Preview } from '@/e2e/support/Preview';
import { addScripts } from '@/e2e/support/scripts';

export const LIGHTING_SCRIPT = `# Hook
[Hold up the lamp]
This lamp cost **twelve dollars**. It is the only light in this video.

# Key light
Find a window and turn until the light [Point to the left] falls on **one side** of your face. That is your key light.

# Fill light
Now take a sheet of white paper. Hold it on the dark side, just out of frame. [B-roll: paper on a stand]

# Background
${'Put the lamp behind you, and aim it at the wall. Move it until the glow ends at your shoulder. '.repeat(6)}

# Outro
[Smile]
That is the whole setup. See you next week.`;

/** Opens the teleprompter on `LIGHTING_SCRIPT`, which a second script follows. */
export async function openSectionedScript(preview: Preview, { isPro = true } = {}) {
  await addScripts(preview.monitor, [
    { title: 'Lighting on a budget', body: LIGHTING_SCRIPT },
    { title: 'Channel trailer', body: 'Welcome to the channel.' },
  ]);
  await preview.pairPhones({ isPro });
  await preview.monitor.getButton('Teleprompter').click();
}

export async function jumpToSection(phone: Phone, title: string) {
  await phone.getButton('Sections').click();
  await phone.screen.getByRole('radio', { name: title }).click();
}

export async function editCurrentScript(phone: Phone) {
  await phone.getButton(/^Choose a script/).click();
  await phone.getButton('Edit script').click();
}
