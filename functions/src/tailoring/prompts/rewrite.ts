import type { Choices } from '../../../../src/types/choices';
import { adviser } from './adviser';

export function rewritePrompt({ language }: Choices): string {
  return `${adviser(language)}

A check stopped the lines in "stopped" for the faults given. Rewrite each once, keeping its form and its purpose. Cite
the fact that was missing, or take out what no fact says, and stay close to the facts' own words. It must read well
among the lines in "kept" without repeating them. A label is a plain translation of its fact (of a heading, only the
title), with any " | " kept. Give null where nothing true is left to say.

Reply with JSON only, with every stopped line's key: {"L2":"[ids] ...","L5":null}`;
}
