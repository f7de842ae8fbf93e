import type { OutgoingFile } from './outgoingFile';

const addresses: string[] = [];

function linkTo({ bytes, mimeType }: OutgoingFile): HTMLAnchorElement {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  addresses.push(link.href);
  return link;
}

export async function shareFile(file: OutgoingFile): Promise<void> {
  Object.assign(linkTo(file), { download: file.name }).click();
}

export async function openFile(file: OutgoingFile): Promise<void> {
  Object.assign(linkTo(file), { target: '_blank' }).click();
}

export function clearSharedFiles(): void {
  for (const address of addresses.splice(0)) URL.revokeObjectURL(address);
}
