import type { Element } from 'domhandler';
import { attempt, isPlainObject, uniqBy } from 'es-toolkit';
import { jsonrepair } from 'jsonrepair';
import { fieldToText, oneLine } from './htmlText';
import type { Outline } from './outline';

/** A schema.org JobPosting. What the page leaves out is empty. */
export interface Posting {
  title: string;
  company: string;
  /** Still HTML: a list may hold many postings, and at most one is read. */
  description: string[];
  validThrough: string;
}

const TEXT_PROPERTIES = [
  'description',
  'responsibilities',
  'qualifications',
  'skills',
  'educationRequirements',
  'experienceRequirements',
  'jobBenefits',
];
const JOB_POSTING = /JobPosting/i;
const DEEPEST_NESTING = 8;
const MAX_NAME_LENGTH = 1_000;
const MOST_ITEMS = 20;
const LONGEST_REPAIRED = 200_000;

/** Sites leave raw line breaks, trailing commas and comment marks in their JSON-LD. */
function parseLeniently(source: string): unknown {
  const json = source
    .replace(/(?:\/\/|\/\*)? ?(?:<!\[CDATA\[|\]\]>) ?(?:\*\/)?/g, '')
    .trim()
    .replace(/^<!--|-->$|;$/g, '');
  const [, parsed] = attempt((): unknown => JSON.parse(json));
  if (parsed || json.length > LONGEST_REPAIRED) return parsed;
  return attempt((): unknown => JSON.parse(jsonrepair(json)))[1];
}

function thingsIn(value: unknown, depth: number = 0): Record<string, unknown>[] {
  if (typeof value !== 'object' || value === null || depth > DEEPEST_NESTING) return [];
  const inner = Object.values(value).flatMap((child) => thingsIn(child, depth + 1));
  return isPlainObject(value) ? [value, ...inner] : inner;
}

function wordsOf(value: unknown): string {
  if (Array.isArray(value)) return value.map(wordsOf).join('\n');
  if (isPlainObject(value)) return wordsOf(value.name ?? value.legalName ?? value['@value']);
  return typeof value === 'string' ? value : '';
}

function fromJsonLd({ $, elements }: Outline): Posting[] {
  const things = elements
    .filter(({ name, attribs }) => name === 'script' && /ld\+json/i.test(attribs.type ?? ''))
    .map((script) => $(script).text())
    .filter((source) => JOB_POSTING.test(source))
    .flatMap((source) => thingsIn(parseLeniently(source)));
  const namesById = new Map(
    things.flatMap((thing) => (thing['@id'] && thing.name ? [[thing['@id'], thing.name]] : [])),
  );
  const nameOf = (value: unknown): string => {
    const name = wordsOf(value) || wordsOf(isPlainObject(value) && namesById.get(value['@id']));
    return oneLine(fieldToText(name.slice(0, MAX_NAME_LENGTH)));
  };

  return things
    .filter((thing) => JOB_POSTING.test(wordsOf(thing['@type'])))
    .map((posting) => ({
      title: nameOf(posting.title ?? posting.name),
      company: nameOf([posting.hiringOrganization].flat()[0]),
      description: TEXT_PROPERTIES.map((property) => wordsOf(posting[property])).filter(Boolean),
      validThrough: wordsOf(posting.validThrough),
    }));
}

function fromMicrodata({ $, elements }: Outline): Posting[] {
  /** An item's own properties, without those of the items inside it. */
  const propertiesOf = (scope: Element): Element[] =>
    $(scope)
      .children()
      .toArray()
      .flatMap((child) => [
        ...('itemprop' in child.attribs ? [child] : []),
        ...('itemscope' in child.attribs || 'itemtype' in child.attribs ? [] : propertiesOf(child)),
      ]);
  const named = (properties: Element[], ...names: string[]): Element[] =>
    properties.filter(({ attribs }) => names.includes(attribs.itemprop ?? ''));
  const valueOf = (element: Element | undefined): string =>
    oneLine(element?.attribs.content ?? element?.attribs.datetime ?? $(element).text());

  return elements
    .filter(({ attribs }) => JOB_POSTING.test(attribs.itemtype ?? ''))
    .slice(0, MOST_ITEMS)
    .map(propertiesOf)
    .map((properties) => {
      const [employer] = named(properties, 'hiringOrganization');
      return {
        title: valueOf(named(properties, 'title')[0]),
        company: valueOf(employer && (named(propertiesOf(employer), 'name')[0] ?? employer)),
        description: named(properties, ...TEXT_PROPERTIES)
          .slice(0, MOST_ITEMS)
          .map((element) => element.attribs.content ?? $.html(element)),
        validThrough: valueOf(named(properties, 'validThrough')[0]),
      };
    });
}

export function findPostings(page: Outline): Posting[] {
  const linked = fromJsonLd(page);
  return uniqBy(
    linked.length > 0 ? linked : fromMicrodata(page),
    ({ title, company }) => `${title}\n${company}`,
  );
}

/** The description, followed by those other properties that it does not already hold. */
export function postingText({ description }: Posting): string {
  const [main = '', ...others] = description.map(fieldToText);
  const additions = others.filter((part) => part.includes(' ') && !oneLine(main).includes(oneLine(part)));
  return [main, ...new Set(additions)].join('\n\n').trim();
}
