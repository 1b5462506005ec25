/** "word1 word2 …", so that a test can tell which word is shown. */
export function createNumberedWords(wordCount) {
  return Array.from({ length: wordCount }, (_, index) => `word${index + 1}`).join(' ');
}

/** One sample for each writing system of the 20 languages, and for text that is hard to wrap. */
export const SCRIPT_SAMPLES = {
  english: 'Most people film with the wrong camera. Today I’ll show you what the back lens can really do.',
  german: 'Die Bluetooth-Fernbedienung der Donaudampfschifffahrtsgesellschaft lässt größere Änderungen zu.',
  russian: 'Большинство людей снимают не той камерой. Сегодня я покажу, на что способен основной объектив.',
  vietnamese: 'Hầu hết mọi người quay bằng sai máy. Ống kính ở mặt sau cho hình ảnh đẹp hơn nhiều. Ẩn Ỗ Ệ.',
  arabic: 'Viewpair يحوّل هاتفك الثاني إلى شاشة مراقبة، ويعمل مع Pixel 9 من دون إنترنت.',
  hindi: 'ज़्यादातर लोग गलत कैमरे से वीडियो बनाते हैं। आज मैं आपको स्क्रिप्ट पढ़कर अंतर्राष्ट्रीय तरीका दिखाऊँगी।',
  thai: 'คนส่วนใหญ่ถ่ายวิดีโอด้วยกล้องผิดตัว วันนี้ผู้เชี่ยวชาญจะแสดงให้ดูว่าเลนส์หลังทำอะไรได้บ้างที่นี่',
  japanese: 'ほとんどの人は、間違ったカメラで撮影しています。「テレプロンプター」を使ってみましょう。',
  chinese: '大多数人拍视频时都用错了摄像头。今天，我来告诉你（真的）后置镜头能做什么！',
  korean: '대부분의 사람들은 잘못된 카메라로 촬영합니다. 오늘은 후면 렌즈의 성능을 보여드리겠습니다.',
  emoji: 'Welcome 👩🏽‍🚀👨‍👩‍👧‍👦🇧🇷🇯🇵🎬🎬🎬🎬🎬🎬🎬🎬🎬🎬🎬🎬🎬🎬 back ❤️',
  longWord: 'Visit viewpair.example/WWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWW today',
};

export const SECTIONED_SCRIPT = `# Hook
Most people film with the **wrong** camera.

# Key light
Find a window. Turn until the light [Point to the left] falls on one side.

# Outro
[Smile]
Thanks, all.`;
