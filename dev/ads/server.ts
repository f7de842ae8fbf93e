import { serve, type LocalServer } from '../serve';
import { adPage, indexPage, NON_ADS } from './pages';
import { SAMPLE_ADS } from './samples';

function pageAt(path: string): string | undefined {
  if (path === '/') return indexPage();
  const ad = SAMPLE_ADS.find(({ slug }) => path === `/jobs/${slug}`);
  return ad ? adPage(ad) : NON_ADS.get(path);
}

export function startAdsServer(port: number): Promise<LocalServer> {
  return serve(port, (request, response) => {
    const page = pageAt(request.url?.split('?')[0] ?? '/');
    response.writeHead(page ? 200 : 404, { 'Content-Type': 'text/html; charset=utf-8' });
    response.end(page ?? 'Not found');
  });
}
