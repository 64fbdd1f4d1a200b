/** Lets the next request whose URL or body contains `text` reach the server, and then fails it as a network error. */
export function loseNextResponse(text: string): void {
  const sendRequest = globalThis.fetch;
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const response = await sendRequest(url, options);
    if (!`${url} ${options?.body}`.includes(text)) return response;
    fetchSpy.mockRestore();
    throw new TypeError('Network request failed');
  });
}
