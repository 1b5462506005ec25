import { getFontStyle } from '@/styles/getFontStyle';

test.each(['Settings', 'Настройки', 'Cài đặt', '02:17'])('sets "%s" in Inter', (text) => {
  expect(getFontStyle(text, 'bold')).toEqual({ fontFamily: 'Inter-Bold' });
});

test.each(['الإعدادات', 'सेटिंग', 'การตั้งค่า', 'カメラ', '设置', '설정'])('sets "%s" in the system font', (text) => {
  expect(getFontStyle(text, 'bold')).toEqual({ fontWeight: '700' });
});
