import type { MainsHz } from '@/services/protocol/cameraSettings';

const REGIONS_WITH_60_HZ =
  'AG AI AS AW BL BM BR BS BZ CA CO CR CU DO EC FM GT GU GY HN HT KN KR KY LR MH MP MS MX NI PA PE PF PH PR PW SA SR SV SX TC TT TW UM US VE VG VI';
/** Japan has 50 Hz in the east and 60 Hz in the west. */
const REGION_WITH_BOTH = 'JP';
/** Android also names areas such as Latin America, by number. */
const COUNTRY_CODE_PATTERN = /^[A-Z]{2}$/;

/** The frequency of a region's power grid. Lamps flicker at twice that. Null where the region does not settle it. */
export function getRegionMainsHz(regionCode: string | null): MainsHz | null {
  if (regionCode === null || regionCode === REGION_WITH_BOTH || !COUNTRY_CODE_PATTERN.test(regionCode)) return null;
  return REGIONS_WITH_60_HZ.split(' ').includes(regionCode) ? 60 : 50;
}
