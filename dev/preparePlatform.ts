/** A phone has Skia and SQLite natively. preparePlatform.web.ts loads them for the browser. */
export async function preparePlatform(): Promise<void> {}
