export const MAX_FORM_TITLE_LENGTH = 300;
export const MAX_OPTION_COUNT = 200;
export const SCALE_LOW_RANGE = { min: 0, max: 1 } as const;
export const SCALE_HIGH_RANGE = { min: 2, max: 10 } as const;
export const RATING_RANGE = { min: 3, max: 10 } as const;
export const POINTS_RANGE = { min: 0, max: 1000 } as const;
