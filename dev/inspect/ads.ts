import { readAd, type AdReading } from '../../src/domain/postings/readAd';

export function answer({ text, today }: { text: string; today: string }): AdReading {
  return readAd(text, today);
}
