export const TOUCH_TARGET = 44;
export const PAGE_MARGIN = 16;
export const SECTION_GAP = 12;
export const MAX_CONTENT_WIDTH = 720;

export const RADII = {control: 8, chip: 10, panel: 14, header: 20, pill: 999};
