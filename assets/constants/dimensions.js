export const SCREEN_PADDING = 16;
export const CARD_RADIUS = 10;
export const PILL_RADIUS = 999;
export const TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 640;
