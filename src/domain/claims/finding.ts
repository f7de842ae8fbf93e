/** Something that a line says and its sources do not. */
export interface Finding {
  kind: 'figure' | 'name' | 'credential' | 'rank' | 'negation' | 'moved' | 'from_ad' | 'addition';
  /** The line's own words for it. */
  text: string;
}
