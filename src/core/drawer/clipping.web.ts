// To reveal a field that takes focus while the sheet slides in, a browser scrolls any ancestor
// with `overflow: hidden`, and the sheet ends too high. `detached` removes the library's.
export const CLIPPING_STYLE = { overflow: "clip" } as const;
export const SHEET_CLIPPING_PROPS = { detached: true, enableOverDrag: false };
