const FILE_BYTE_COUNT = 40_000;

/** Makes every export of `services` render fixed-size buffers. Returns the session, whose methods are mocks. */
export function installFakeRenderSession(services) {
  const session = { renderPng: jest.fn(async () => new Uint8Array(FILE_BYTE_COUNT)), dispose: jest.fn() };
  services.imageRenderer.openSession = () => session;
  return session;
}

/** Holds the next render until the returned function is called. */
export function stallNextRender(session) {
  let resumeRender;
  const render = new Promise((resolve) => (resumeRender = () => resolve(new Uint8Array(FILE_BYTE_COUNT))));
  session.renderPng.mockReturnValueOnce(render);
  return resumeRender;
}
