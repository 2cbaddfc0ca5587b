const MOST_LINES = 3;
const WIDEST = 200;
/** A letter's usual width, as a part of the font size. */
const LETTER = 0.56;

/** About the width at which a text keeps its words whole and does not turn into a tall column. */
export function textRoom(text: string, fontSize: number): number {
  const words = text.split(/[\s-]/).map((word) => word.length + 1);
  return Math.min(Math.max(text.length / MOST_LINES, ...words) * fontSize * LETTER, WIDEST);
}
