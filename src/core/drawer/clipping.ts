export const CLIPPING_STYLE = { overflow: "hidden" } as const;
export const SHEET_CLIPPING_PROPS = {};
