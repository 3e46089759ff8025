export async function fetchJson(url: string, init?: RequestInit) {
  const response = await fetch(url, init);
  const headers = Object.fromEntries(response.headers);
  return { status: response.status, headers, body: await response.json() };
}
