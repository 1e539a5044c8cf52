export function decodeBase64(base64: string): Blob {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let i = 0; i < binary.length; i++) bytes[i] = binary.charCodeAt(i);
  return new Blob([bytes]);
}

/** One of the files that `buildPage` packs into the page. */
export function embeddedFile(id: string): Promise<ArrayBuffer> {
  const gzipped = decodeBase64(document.getElementById(id)?.textContent ?? '');
  return new Response(gzipped.stream().pipeThrough(new DecompressionStream('gzip'))).arrayBuffer();
}
