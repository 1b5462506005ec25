/** The first is longer than the free teleprompter's limit, and the others are shorter. */
export const SAMPLE_SCRIPTS = [
  {
    title: 'Back lens basics',
    body: [
      'Most people film with the wrong camera. Today I’ll show you what the back lens can really do, and how to use it when nobody is there to hold the phone.',
      'Start with the light. Put a window in front of you and a little to one side, then turn off the lamp on the ceiling. Mixed light is what makes skin look grey. If the window is too bright, hang a thin white curtain over it and watch the shadows soften.',
      'Next, set the height. The lens belongs at eye level, about two steps away. Any closer and your nose grows. Any lower and we are all looking at your ceiling. Put your eyes on the upper line of the grid and leave a little room above your hair.',
      'Now lock everything. Tap your face to focus, lock the exposure, and lock the color, so that nothing pumps when you lift your hands or hold something up. It takes ten seconds and it saves an hour of editing.',
      'Then check the sound. Say your loudest sentence and watch the meter. If it turns red, move the microphone a hand further away. People forgive a soft picture, but they leave when they cannot hear you.',
      'Last, read slowly. You will feel as if you are crawling, and on screen you will sound calm. When you stumble, breathe, go back one line and say it again. That is all there is to it. Try it today, and tell me what changed.',
    ].join('\n\n'),
  },
  {
    title: 'Channel trailer',
    body: 'Welcome! Every week I take one piece of gear that you already own and show you how to get more from it. No studio, no crew and no jargon. If that sounds useful, stay a while.',
  },
  {
    title: 'Three lighting mistakes',
    body: 'One: the window is behind you, so your face is a shadow.\n\nTwo: the lamp is above you, so your eyes disappear.\n\nThree: you are standing against the wall. Take two steps forward and the room gains depth.',
  },
];
