import {
  type Hotline,
  HOTLINE_CATEGORIES,
  type HotlineCategory,
} from '@dispatch/common/api/hotlines';

interface HotlineGroup {
  category: HotlineCategory;
  hotlines: Hotline[];
}

/** Keeps the order of `hotlines` within each group, and omits empty groups. */
export function groupHotlines(hotlines: Hotline[]): HotlineGroup[] {
  return HOTLINE_CATEGORIES.map((category) => ({
    category,
    hotlines: hotlines.filter((hotline) => hotline.category === category),
  })).filter((group) => group.hotlines.length > 0);
}
