import { PORTS } from '../addresses';
import { startAdsServer } from '../ads/server';
import { startMailServer } from '../mail/server';
import { startModelServer } from '../model/server';
import { startPrinterServer } from '../printer/server';
import { startStoresServer } from '../stores/server';
import { onShutdown } from './lifecycle';

export async function startStandIns(): Promise<void> {
  const servers = await Promise.all([
    startModelServer(PORTS.model),
    startMailServer(PORTS.smtp, PORTS.inbox),
    startAdsServer(PORTS.ads),
    startPrinterServer(PORTS.printer),
    startStoresServer(PORTS.stores),
  ]);
  for (const server of servers) onShutdown(() => server.close());
}
