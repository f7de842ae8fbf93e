import { useEffect, useEffectEvent, useState } from 'react';
import { mergeText } from '../domain/editing/mergeText';

/** A spell of typing ends after this long without a keystroke, or when the field is left. */
const SPELL_MS = 10_000;

interface Spell {
  text: string;
  /** The stored text before the first keystroke, and before the latest. */
  base: string;
  previous: string;
}

export interface TypedText {
  value: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

/**
 * For a field that saves each keystroke. It follows the stored text, but a version that arrives from another
 * device in the middle of typing is merged with it. Text over `limit` stays in the field, unsaved.
 */
export function useTypedText(
  stored: string,
  save: (text: string) => void,
  limit: number = Infinity,
): TypedText {
  const [spell, setSpell] = useState<Spell | null>(null);
  if (spell && stored !== spell.text && stored !== spell.previous) {
    setSpell({ text: mergeText(spell.base, spell.text, stored), base: stored, previous: stored });
  }
  const value = spell?.text ?? stored;
  const fits = value.length <= limit;

  const saveMerged = useEffectEvent(save);
  useEffect(() => {
    if (!spell || !fits) return undefined;
    if (spell.text !== stored) saveMerged(spell.text);
    const timer = setTimeout(() => setSpell(null), SPELL_MS);
    return () => clearTimeout(timer);
  }, [spell, stored, fits]);

  return {
    value,
    onChangeText: (text) => {
      setSpell({ text, base: spell?.base ?? stored, previous: stored });
      if (text.length <= limit) save(text);
    },
    onBlur: () => {
      if (fits) setSpell(null);
    },
  };
}
