import { READER_STEP_MS, SimulatedReader, type ReaderBehavior } from '@/dev/speech/SimulatedReader';
import { MANNERS, type Manner, type SpeechTrace } from '@/test/speech/speechTraces';

/** Machine-written. They cover scripts without spaces, right-to-left text, compounds and combining marks. */
export const LANGUAGE_SAMPLES = {
  de: {
    script:
      'Gutes Licht muss überhaupt nicht teuer sein. Stell dich zuerst neben ein großes Fenster. Dreh dich langsam, bis eine Gesichtshälfte heller ist als die andere. Eine weiße Pappe für 2,50 € hellt die Schatten auf. Schalte die Deckenlampe aus, sonst wird die Haut gelb. Sperre danach die Belichtung auf deinem Telefon. Nimm zehn Sekunden zur Probe auf. Wenn der Hintergrund zu dunkel wirkt, hilft eine kleine Schreibtischlampe. Nächste Woche kümmern wir uns um den Ton.',
    adLib: 'Entschuldigung, es hat gerade geklingelt, das ist bestimmt wieder ein Paket für die Nachbarn',
  },
  ru: {
    script:
      'Хороший свет совсем не обязан быть дорогим. Сначала встаньте рядом с большим окном. Медленно повернитесь, пока одна половина лица не станет светлее другой. Белый картон за 200 рублей смягчит тени. Выключите люстру, иначе кожа будет жёлтой. Затем зафиксируйте экспозицию на своём телефоне. Запишите десять секунд для проверки. Если фон кажется слишком тёмным, поможет маленькая настольная лампа. На следующей неделе мы займёмся звуком.',
    adLib: 'Извините, кто-то звонит в дверь, это наверное опять посылка для наших соседей',
  },
  ar: {
    script:
      'الإضاءة الجيدة لا تحتاج إلى مال كثير. قِف أولًا بجانب نافذة كبيرة. استدر ببطء حتى يصبح نصف وجهك أفتح من النصف الآخر. قطعة ورق بيضاء بسعر ٥ دراهم تخفف الظلال. أطفئ مصباح السقف وإلا أصبحت البشرة صفراء. بعد ذلك ثبّت التعريض في هاتفك. سجّل عشر ثوان للتجربة. إذا بدت الخلفية مظلمة جدًا فاستخدم مصباح مكتب صغيرًا. في الأسبوع القادم سنتحدث عن الصوت.',
    adLib: 'عذرا هناك شخص يطرق الباب وربما هو طرد آخر من أجل الجيران',
  },
  hi: {
    script:
      'अच्छी रोशनी का महँगा होना ज़रूरी नहीं है। पहले किसी बड़ी खिड़की के पास खड़े हों। धीरे घूमें जब तक चेहरे का एक हिस्सा उजला न हो जाए। 50 रुपये का सफ़ेद गत्ता परछाईं को हल्का करता है। छत की बत्ती बंद कर दें। फिर अपने फ़ोन पर एक्सपोज़र लॉक करें। जाँच के लिए दस सेकंड रिकॉर्ड करें। पीछे अँधेरा लगे तो छोटा लैंप रखें। अगले हफ़्ते हम आवाज़ की बात करेंगे।',
    adLib: 'माफ़ कीजिए दरवाज़े पर कोई आया है शायद पड़ोसियों का पार्सल होगा',
  },
  ko: {
    script:
      '좋은 조명이 꼭 비쌀 필요는 없습니다. 먼저 집에서 가장 큰 창문 옆에 서 보세요. 얼굴 한쪽이 다른 쪽보다 밝아질 때까지 천천히 돌아보세요. 3000원짜리 흰 종이 한 장이면 그림자가 부드러워집니다. 천장 등을 끄지 않으면 피부가 노랗게 나옵니다. 그다음 휴대폰에서 노출을 고정하세요. 확인을 위해 십 초만 찍어 봅니다. 배경이 너무 어두우면 작은 책상 램프가 도움이 됩니다. 다음 주에는 소리를 다루겠습니다.',
    adLib: '죄송해요 방금 초인종이 울렸는데 아마 또 옆집 택배인 것 같아요',
  },
  th: {
    script:
      'แสงที่ดีไม่จำเป็นต้องมีราคาแพง ขั้นแรกให้ยืนข้างหน้าต่างบานใหญ่ หมุนตัวอย่างช้าจนใบหน้าด้านหนึ่งสว่างกว่าอีกด้าน กระดาษสีขาวแผ่นเดียวช่วยให้เงานุ่มลงได้ ปิดไฟเพดานไม่อย่างนั้นผิวจะออกเหลือง จากนั้นล็อกค่าแสงบนโทรศัพท์ของคุณ ลองถ่ายสิบวินาทีเพื่อตรวจสอบภาพ ถ้าฉากหลังมืดเกินไปให้ใช้โคมไฟตั้งโต๊ะ สัปดาห์หน้าเราจะมาคุยกันเรื่องเสียง',
    adLib: 'ขอโทษครับมีคนมากดกริ่งน่าจะเป็นพัสดุของเพื่อนบ้านอีกแล้ว',
  },
  ja: {
    script:
      '良い照明にお金をかける必要はありません。まず大きな窓の横に立ってください。顔の片側が明るくなるまで、ゆっくり体を回します。300円の白いボードで影がやわらかくなります。天井のライトを消さないと肌が黄色く写ります。次にスマートフォンの露出を固定しましょう。確認のために十秒だけ撮影します。背景が暗すぎるときは小さなランプが役に立ちます。来週は音についてお話しします。',
    adLib: 'すみません、今チャイムが鳴りました、たぶんまたお隣の荷物だと思います',
  },
  'zh-Hans': {
    script:
      '好的光线不一定要花很多钱。首先站到一扇大窗户的旁边。慢慢转身，直到脸的一边比另一边更亮。一张15元的白纸板就能让阴影变得柔和。关掉天花板上的灯，不然皮肤会发黄。然后在你的手机上锁定曝光。先录十秒钟检查一下画面。如果背景看起来太暗，可以放一盏小台灯。下个星期我们来讲声音。',
    adLib: '不好意思，刚才有人按门铃，可能又是邻居家的快递到了',
  },
};

const AD_LIB: ReaderBehavior[] = Array(12).fill('adLib');
const READING: ReaderBehavior[] = Array(14).fill('read');
/** What the reader does before reading the rest. */
const OPENING_BEHAVIORS: Record<Manner, ReaderBehavior[]> = {
  straight: [],
  repeat: [...READING, 'repeat', ...READING, ...READING, 'repeat'],
  skip: [...READING, 'skip'],
  adLib: [...READING, ...AD_LIB, ...READING, ...AD_LIB],
  mixed: [...READING, ...AD_LIB, 'repeat', ...READING, 'skip', ...READING, 'repeat'],
};

function simulateTrace(manner: Manner, { script, adLib }: { script: string; adLib: string }): SpeechTrace {
  const reader = new SimulatedReader(script, MANNERS.indexOf(manner), adLib);
  const trace: SpeechTrace = { manner, script, transcripts: [], segments: [] };
  for (let stepIndex = 0; !reader.isFinished; stepIndex++) {
    const result = reader.takeStep(OPENING_BEHAVIORS[manner][stepIndex] ?? 'read');
    const startMs = stepIndex * READER_STEP_MS;
    const endMs = startMs + READER_STEP_MS;
    if (result === null) continue;
    trace.transcripts.push({ ...result, atMs: endMs });
    const offset = reader.characterOffset;
    if (!result.isFinal) trace.segments.push({ startMs, endMs, startOffset: offset, endOffset: offset });
  }
  return trace;
}

/** One trace in each manner, read by the preview's simulated reader. */
export function simulateTraces(languageCode: keyof typeof LANGUAGE_SAMPLES): SpeechTrace[] {
  return MANNERS.map((manner) => simulateTrace(manner, LANGUAGE_SAMPLES[languageCode]));
}
