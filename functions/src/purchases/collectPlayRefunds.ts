import { millisecondsInDay } from 'date-fns/constants';
import { optionalSetting } from '../shared/settings';
import { applyRefund } from './bookkeeping';
import { readPlayRefunds, type PlayClient } from './googlePlay';

/** Nearly all that Google keeps. A refund counts once, so a missed run needs no cursor to catch up. */
const LOOK_BACK_MS = 29 * millisecondsInDay;

export async function collectPlayRefunds(play: PlayClient): Promise<void> {
  if (!optionalSetting('PLAY_PACKAGE_NAME')) return;
  for await (const refund of readPlayRefunds(play, Date.now() - LOOK_BACK_MS)) await applyRefund(refund);
}
