import http from "node:http";

let releaseRequests = () => {};
afterEach(() => releaseRequests());

/** Holds back the requests whose path starts with `pathPrefix`. Returns the function that sends them. */
export function stallRequests(pathPrefix: string): () => void {
  const { end } = http.ClientRequest.prototype;
  const stalledCalls: (() => void)[] = [];
  const spy = jest.spyOn(http.ClientRequest.prototype, "end").mockImplementation(function (
    this: http.ClientRequest,
    ...endArguments
  ) {
    if (!this.path.startsWith(pathPrefix)) return end.apply(this, endArguments);
    stalledCalls.push(() => end.apply(this, endArguments));
    return this;
  });
  releaseRequests = () => {
    spy.mockRestore();
    stalledCalls.splice(0).forEach((call) => call());
  };
  return releaseRequests;
}
