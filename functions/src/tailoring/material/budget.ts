import { sumBy } from 'es-toolkit';

/** The highest-scoring texts that fit in so many characters, in their own order. The earlier wins a tie. */
export function bestWithin<Piece extends { text: string }>(
  characters: number,
  pieces: Piece[],
  score: (piece: Piece, index: number) => number,
): Piece[] {
  const ranked = pieces.map((piece, index) => ({ piece, score: score(piece, index) }));
  const chosen = new Set<Piece>();
  let left = characters;
  for (const { piece } of ranked.sort((a, b) => b.score - a.score)) {
    if (piece.text.length > left) continue;
    chosen.add(piece);
    left -= piece.text.length;
  }
  return pieces.filter((piece) => chosen.has(piece));
}

/** Runs of neighbours that weigh at most `limit` together. A heavier piece is a batch alone. */
export function batches<Piece>(pieces: Piece[], limit: number, weigh: (piece: Piece) => number): Piece[][] {
  const result: Piece[][] = [];
  for (const piece of pieces) {
    const last = result.at(-1);
    if (last && sumBy([...last, piece], weigh) <= limit) last.push(piece);
    else result.push([piece]);
  }
  return result;
}
