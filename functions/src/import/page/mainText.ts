import { isText, type AnyNode, type Element, type ParentNode } from 'domhandler';
import { maxBy, sumBy } from 'es-toolkit';
import { tidyAdText } from '../../../../src/domain/postings/adText';
import { countOwnLines } from '../../../../src/domain/postings/otherAds';
import { removeBoilerplate } from './boilerplate';
import { htmlToText } from './htmlText';
import { holdsText, isHidden, labelLines, namesOf, type Outline } from './outline';

/** How much of a page stands inside one element. */
interface Weight {
  /** Characters outside links. */
  text: number;
  /** Those of them that stand in sentences or list items. */
  prose: number;
  linkText: number;
  links: number;
  adWords: number;
}

const AD_WORDS =
  /erfaring|uddanne|kvalifikation|kompetence|opgaver|stillingen|ansøg|kolleg|vi søger|tilbyder|samarbejd|experience|qualifi|skills|responsib|knowledge|degree|abilit|colleague|looking for|we offer|you will|the role|position|candidate|team|erfahrung|aufgaben|erfarenhet/gi;
const SHORTEST_PROSE = 40;
/** Anything longer is a link that was never closed. */
const LONGEST_LINK = 1_000;

const FURNITURE_TAGS = new Set(['nav', 'footer', 'aside', 'dialog', 'form', 'label']);
const FURNITURE_NAME =
  /\b(?:\w*cookie\w*|consent|gdpr|onetrust|coi|modal|dialog|popup|overlay|nav(?:bar|igation)?|\w*menu|breadcrumbs?|footer|contentinfo|complementary|side ?bar|share|sharing|social|related|similar|recommend\w*|also viewed|newsletter|subscribe|job ?(?:alert|agent)|log ?in|sign ?(?:in|up)|skip|btn|button|toolbar|tooltip|carousel|material (?:icons|symbols)|comments?)\b/;
const FOLDED_SECTION = /accordion|collaps|tab ?pane|read ?more/;
const TEXT_TAGS = new Set(['p', 'ul', 'ol']);

/** A wrapper that is named like furniture, or hidden until a script runs, stays if the ad is inside it. */
const SHARE_THAT_IS_THE_AD = 0.55;
/** The shares that a child must hold to stand for its parent, and the most text that may lie loose beside it. */
const TO_NARROW = { prose: 0.85, adWords: 0.85, looseProse: 150 };
const TO_NARROW_AROUND_TITLE = { prose: 0.5, adWords: 0.8, looseProse: 400 };

/** A linked e-mail address or phone number is part of the ad's text. */
function isNavigationLink({ name, attribs: { href } }: Element): boolean {
  return name === 'a' && href !== undefined && !/^(?:mailto:[^?]|tel:)/i.test(href);
}

function weigh(node: AnyNode, weights: Map<AnyNode, Weight>, inItem: boolean = false): Weight {
  const weight = { text: 0, prose: 0, linkText: 0, links: 0, adWords: 0 };
  if (isText(node)) {
    const text = node.data.trim();
    if (!text || /cookie/i.test(text)) return weight;
    weight.text = text.length;
    weight.prose = inItem || text.length >= SHORTEST_PROSE ? text.length : 0;
    weight.adWords = text.match(AD_WORDS)?.length ?? 0;
  } else if (holdsText(node)) {
    for (const child of node.children) {
      const inner = weigh(child, weights, inItem || node.name === 'li');
      weight.text += inner.text;
      weight.prose += inner.prose;
      weight.linkText += inner.linkText;
      weight.links += inner.links;
      weight.adWords += inner.adWords;
    }
    if (isNavigationLink(node) && weight.text < LONGEST_LINK) {
      Object.assign(weight, { text: 0, prose: 0, linkText: weight.text, links: 1, adWords: 0 });
    }
  }
  weights.set(node, weight);
  return weight;
}

function isInput(node: AnyNode): boolean {
  return (
    holdsText(node) &&
    node.name === 'input' &&
    /^(?:text|email|search|password|file)$/.test(node.attribs.type ?? 'text')
  );
}

function isScriptLink({ name, attribs }: Element): boolean {
  return name === 'a' && /^(?:#$|javascript:|mailto:\?)/i.test(attribs.href ?? '');
}

function isFurniture(element: Element, { links, linkText, text }: Weight): boolean {
  if (FURNITURE_TAGS.has(element.name) || (links >= (text === 0 ? 2 : 3) && linkText > 2 * text)) return true;
  if (element.children.some(isInput) || isScriptLink(element)) return true;
  if (element.name === 'div' && links > 0 && text === 0) return true;
  const names = namesOf(element);
  return FURNITURE_NAME.test(names) || (isHidden(element) && !FOLDED_SECTION.test(names));
}

export interface MainText {
  text: string;
  /** The smallest element that holds the whole text. */
  container: ParentNode;
}

/**
 * The page without its menus, banners and other ads, which are taken out of its tree. An article reader keeps the
 * densest block; an ad is often several short sections and lists, so this keeps the smallest element around them all.
 */
export function extractMainText({ $ }: Outline, heading: Element | undefined): MainText {
  const root = $.root()[0] as ParentNode;
  const weights = new Map<AnyNode, Weight>();
  const of = (node: AnyNode, measure: keyof Weight): number => weights.get(node)?.[measure] ?? 0;
  const within = (parent: ParentNode, measure: keyof Weight): number =>
    sumBy(parent.children, (child) => of(child, measure));
  const aroundTitle = new Set<AnyNode>($(heading).parents().toArray());

  root.children.forEach((child) => weigh(child, weights));
  const enoughAdWords = Math.max(3, within(root, 'adWords') * SHARE_THAT_IS_THE_AD);
  const prune = (parent: ParentNode): void => {
    parent.children = parent.children.filter((child) => {
      const weight = weights.get(child);
      if (!holdsText(child) || !weight) return isText(child);
      return weight.adWords >= enoughAdWords || !isFurniture(child, weight);
    });
    parent.children.filter(holdsText).forEach(prune);
  };
  prune(root);
  root.children.forEach((child) => weigh(child, weights));

  const narrow = (parent: ParentNode): ParentNode => {
    const best = maxBy(
      parent.children.filter(holdsText),
      (child) => of(child, 'prose') + 100 * of(child, 'adWords'),
    );
    if (!best || TEXT_TAGS.has(best.name)) return parent;
    const share = (measure: keyof Weight): number => (of(best, measure) + 1) / (within(parent, measure) + 1);
    const looseProse = sumBy(parent.children, (child) =>
      holdsText(child) && !TEXT_TAGS.has(child.name) ? 0 : of(child, 'prose'),
    );
    const needed = aroundTitle.has(best) ? TO_NARROW_AROUND_TITLE : TO_NARROW;
    const holdsTheAd =
      share('prose') >= needed.prose && share('adWords') >= needed.adWords && looseProse < needed.looseProse;
    return holdsTheAd ? narrow(best) : parent;
  };
  const container = narrow(root);
  const lines = htmlToText($.html(container.children)).split('\n');
  const title = heading ? labelLines(heading).join(' ') : '';
  const adLines = removeBoilerplate(lines.slice(0, countOwnLines(lines)), title);
  return { text: tidyAdText(adLines.join('\n')), container };
}
