export interface Ad {
  title: string;
  company: string;
  contactPerson: string | null;
  /** Its requirements are the lines that start with a star. */
  text: string;
}

export function requirementsOf({ text }: Ad): string[] {
  return text.match(/(?<=^\* ).+/gm) ?? [];
}
