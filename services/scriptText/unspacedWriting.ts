/** Thai, Lao, Burmese, Khmer, kana and Han, which set no spaces between words. */
export const UNSPACED_PATTERN = /[\u0E01-\u0EDF\u1000-\u109F\u1780-\u17DD\u3041-\u30FF\u3400-\u9FFF]/;
