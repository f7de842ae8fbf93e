import type { CvContent } from '../../../../src/types/content';
import type { Brief } from '../brief';
import { requireFaithful } from '../checks/vet';
import { assembleCv } from './assemble';
import { planJobs, writeExperience } from './experience';
import { chooseItems, orderItems } from './items';
import { writeMotivation } from './motivation';
import { shortenCv } from './shorten';
import { writeSummary } from './summary';
import { translateLabels } from './translation';

export async function writeCv(brief: Brief): Promise<CvContent> {
  const jobs = planJobs(brief);
  const items = chooseItems(brief);
  const [summary, motivation, bullets, labels, orderedItems] = await Promise.all([
    writeSummary(brief),
    writeMotivation(brief),
    writeExperience(jobs, brief),
    translateLabels(items, brief),
    orderItems(items, brief),
  ]);
  const verdicts = [...summary, ...motivation, ...bullets, ...labels];
  requireFaithful(verdicts);

  const jobsByWeight = jobs.flatMap(({ heading }) => heading.entryId ?? []);
  return shortenCv(assembleCv(verdicts, orderedItems, brief), jobsByWeight, brief);
}
