import fc from 'fast-check';
import { expect, test } from 'vitest';
import { draftPatch, retyped } from '../../../../src/domain/editing/draft';
import { cvParts } from '../../../../src/domain/editing/evidence';
import { leftOutLines } from '../../../../src/domain/editing/leftOut';
import {
  addPart,
  changePart,
  entryList,
  itemList,
  lineList,
  movePart,
  removePart,
  withinEntry,
  type LinePlace,
} from '../../../../src/domain/editing/lists';
import { ownLine } from '../../../../src/domain/editing/ownWords';
import { withSource } from '../../../../src/domain/editing/profileParts';
import { contentSchema, type CvContent } from '../../../../src/types/content';
import { CV, LATEST_JOB, MATERIAL, SEEDED } from './samples';

const PLACES: LinePlace[] = [
  { section: 'headline' },
  { section: 'summary' },
  { section: 'motivation' },
  ...CV.experience.map(({ id }) => ({ section: 'experience' as const, entryId: id })),
  { section: 'education', entryId: CV.education[0].id },
];
const LISTS = [...PLACES.map(lineList), entryList('experience'), itemList('skills')];
const bullets = lineList(LATEST_JOB);
const [first, second, third] = bullets.read(CV);

test('any removal is undone exactly, however often Undo is tapped', () => {
  for (const list of LISTS) {
    list.read(CV).forEach((part, index) => {
      const removed = removePart(list, part.id)(CV);
      expect(list.read(removed)).not.toContain(part);
      const undo = addPart(list, part, index);
      expect(undo(undo(removed))).toEqual(CV);
    });
  }
});

test('a part moves one step, and not past either end', () => {
  expect(bullets.read(movePart(bullets, second.id, -1)(CV))).toEqual([second, first, third]);
  expect(movePart(bullets, first.id, -1)(CV)).toBe(CV);
  expect(movePart(bullets, third.id, 1)(CV)).toBe(CV);
});

test('typing follows a line that another device has moved, and brings back one that it has removed', () => {
  const typing = changePart(bullets, first, { text: 'Mine' });
  const texts = (cv: CvContent) => bullets.read(typing(cv)).map(({ text }) => text);
  expect(texts(movePart(bullets, first.id, 1)(CV))).toEqual([second.text, 'Mine', third.text]);
  expect(texts(removePart(bullets, first.id)(CV))).toEqual([second.text, third.text, 'Mine']);
});

test('typing in a job that another device has removed brings the job back', () => {
  const typing = withinEntry(LATEST_JOB, CV, changePart(bullets, first, { text: 'Mine' }));
  const typed = typing(removePart(entryList('experience'), LATEST_JOB.entryId)(CV));
  expect(typed).toEqual(typing(CV));
  expect(bullets.read(typed)[0].text).toBe('Mine');
});

test('parts that an edit leaves alone keep their identity', () => {
  const edited = changePart(bullets, first, { text: 'Mine' })(CV);
  expect(edited.summary).toBe(CV.summary);
  expect(edited.sources).toBe(CV.sources);
  expect(edited.experience[1]).toBe(CV.experience[1]);
});

test('a line typed back to its checked wording is checked again', () => {
  expect(retyped(first, { text: `${first.text}!` }).origin).toBe('user');
  expect(retyped(first, { text: first.text }).origin).toBe('written');
});

test('only an edit that changes something makes the document a draft and its PDF stale', () => {
  expect(draftPatch(CV, removePart(bullets, first.id))).toMatchObject({ state: 'draft', pdfKey: null });
  expect(draftPatch(CV, changePart(bullets, first, { text: first.text }))).toBeNull();
});

const step = fc.record({
  action: fc.constantFrom('type', 'add', 'remove', 'up', 'down', 'ownWords', 'bringIn'),
  place: fc.constantFrom(...PLACES),
  pick: fc.nat(),
  text: fc.string({ unit: 'grapheme' }),
});

function perform(cv: CvContent, { action, place, pick, text }, number: number): CvContent {
  const list = lineList(place);
  const lines = list.read(cv);
  const line = lines[pick % lines.length];
  if (action === 'bringIn') {
    const offers = leftOutLines(place, lines, { ...MATERIAL, sources: cv.sources });
    const offer = offers[pick % offers.length];
    return offer ? withSource(offer.source, addPart(list, offer.part))(cv) : cv;
  }
  if (action === 'add' || !line)
    return addPart(list, { id: `new-${number}`, text, sourceIds: [], origin: 'user' })(cv);
  if (action === 'type') return changePart(list, line, retyped(line, { text }))(cv);
  if (action === 'ownWords')
    return changePart(list, line, ownLine(line, place.section, cv.sources) ?? {})(cv);
  if (action === 'remove') return removePart(list, line.id)(cv);
  return movePart(list, line.id, action === 'up' ? -1 : 1)(cv);
}

test('after any edits the CV is valid, and no line claims more standing than it has', () => {
  const written = cvParts(CV);
  fc.assert(
    fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
      const cv = steps.reduce(perform, CV);
      expect(contentSchema.safeParse(cv).success).toBe(true);
      for (const lines of PLACES.map((place) => lineList(place).read(cv))) {
        expect(new Set(lines.map(({ id }) => id)).size).toBe(lines.length);
        for (const line of lines) {
          const cited = line.sourceIds.map((id) => cv.sources.find((source) => source.id === id)!.text);
          if (line.origin === 'copied')
            expect(line.text.replaceAll('.', '')).toBe(cited.join(' ').replaceAll('.', ''));
          else if (line.origin !== 'user') expect(written).toContainEqual(line);
        }
      }
    }),
    SEEDED,
  );
});
