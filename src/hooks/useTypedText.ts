import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { mergeText } from '../domain/editing/mergeText';

/** Keystrokes this close together are one spell of typing. */
const SPELL_MS = 10_000;

interface Spell {
  base: string;
  text: string;
  lastKeyAt: number;
}

/**
 * The text of a field that saves each keystroke. It follows the stored text, but a version that arrives from
 * another device in the middle of typing is merged with it. Text over `limit` stays in the field, unsaved.
 */
export function useTypedText(
  stored: string,
  save: (text: string) => void,
  limit: number = Infinity,
): [text: string, type: (text: string) => void] {
  const [text, setText] = useState(stored);
  const spell = useRef<Spell | null>(null);

  function currentSpell(): Spell | null {
    const last = spell.current;
    return last && (Date.now() - last.lastKeyAt < SPELL_MS || last.text.length > limit) ? last : null;
  }

  function enter(next: Spell): void {
    spell.current = next;
    setText(next.text);
    if (next.text.length <= limit) save(next.text);
  }

  const receive = useEffectEvent((arrived: string) => {
    const typing = currentSpell();
    if (!typing) setText(arrived);
    else if (arrived !== typing.text) {
      enter({ ...typing, base: arrived, text: mergeText(typing.base, typing.text, arrived) });
    }
  });
  useEffect(() => receive(stored), [stored]);

  return [
    text,
    (typed) => enter({ base: currentSpell()?.base ?? stored, text: typed, lastKeyAt: Date.now() }),
  ];
}
