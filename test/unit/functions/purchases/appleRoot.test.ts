import { X509Certificate } from 'node:crypto';
import { expect, test } from 'vitest';
import { realStores } from '../../../../functions/src/purchases/stores';

test('production trusts Apple’s root certificate, and checks for revoked ones', async () => {
  const { rootCertificate, onlineChecks } = await realStores.apple();
  const fingerprint = new X509Certificate(rootCertificate).fingerprint256.replaceAll(':', '').toLowerCase();
  expect(fingerprint).toBe('63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179');
  expect(onlineChecks).toBe(true);
});
